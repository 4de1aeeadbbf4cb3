import { Asset } from "expo-media-library";
import { Platform } from "react-native";
import { saving, writeWhole } from "../disk.js";
import { failingAs } from "../failures.js";
import { isIOS } from "../system.js";
import withNativeObjects from "../withNativeObjects.js";
import fileNameFor from "./fileNameFor.js";
import { lookup } from "./listing.js";
import { withTemporaryFile } from "./temporaryFiles.js";

const ANDROID_11 = 30;
const hasDeleteRequests = !isIOS && Platform.Version >= ANDROID_11;

// iOS words the error in the owner's language, around the number of PHPhotosError.userCancelled.
const DECLINED = isIOS ? /\b3072\b/ : /didn't grant/;

export const confirmsRemoval = isIOS || hasDeleteRequests;
export const removalLimit = hasDeleteRequests ? 2000 : Infinity;

function removalFailure({ message }) {
  if (/unregistered ActivityResultLauncher/.test(message)) return "restart_needed";
  return DECLINED.test(message) ? "declined" : "remove_failed";
}

export async function remove(assetIds) {
  if (!assetIds.length) return;
  await failingAs(removalFailure, () =>
    withNativeObjects((hold) => Asset.delete(assetIds.map((id) => hold(new Asset(id)))))
  );
}

export const add = ({ name, bytes }) =>
  saving(() =>
    withTemporaryFile(fileNameFor(name, bytes), async (uri) => {
      writeWhole(uri, bytes);
      const [asset] = await lookup([(await Asset.create(uri)).id]);
      if (!asset) throw new Error("The saved photo cannot be seen");
      return asset;
    })
  );
