import RNAsyncStorage from "./asyncStorage.js";
import backgroundTasks from "./backgroundTasks.js";
import crypto from "./crypto.js";
import fileSystem from "./fileSystem.js";
import mediaLibrary from "./mediaLibrary.js";
import notifications from "./notifications.js";
import pictures from "./pictures.js";
import secureStore from "./secureStore.js";
import { ExpoSharing, RNShare } from "./sharing.js";
import smallModules from "./smallModules.js";

export const expoModules = {
  ...backgroundTasks,
  ...crypto,
  ...fileSystem,
  ...mediaLibrary,
  ...notifications,
  ...pictures,
  ...secureStore,
  ...smallModules,
  ExpoSharing
};

export const turboModules = { RNAsyncStorage, RNShare, RNCWebViewModule: {} };
