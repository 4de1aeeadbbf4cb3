import appState from "./appState.js";
import createBackend from "./backend.js";
import backgroundTask from "./backgroundTask.js";
import biometrics from "./biometrics.js";
import clipboard from "./clipboard.js";
import clock from "./clock.js";
import crypto from "./crypto.js";
import files from "./files.js";
import haptics from "./haptics.js";
import keepAwake from "./keepAwake.js";
import keychain from "./keychain.js";
import links from "./links.js";
import network from "./network.js";
import notifications from "./notifications.js";
import phone from "./phone.js";
import photos from "./photos/index.js";
import quickReader from "./quickReader.js";
import createThoroughReader from "./reading/thoroughReader.jsx";
import screenGuard from "./screenGuard.js";
import serverAddress from "./serverAddress.js";
import share from "./share.js";
import createSignIn from "./signIn.js";
import storage from "./storage.js";

const serverUrl = serverAddress(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: !__DEV__ });

export default {
  appState,
  backend: createBackend(serverUrl),
  backgroundTask,
  biometrics,
  clipboard,
  clock,
  crypto,
  files,
  haptics,
  keepAwake,
  keychain,
  links,
  network,
  notifications,
  phone,
  photos,
  quickReader,
  screenGuard,
  share,
  signIn: createSignIn(serverUrl),
  storage,
  thoroughReader: createThoroughReader(photos)
};
