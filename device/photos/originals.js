import { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { MediaSubtype } from "expo-media-library";
import { readWhole } from "../disk.js";
import { failingAs } from "../failures.js";
import { isIOS } from "../system.js";
import askAsset from "./askAsset.js";
import { withTemporaryFile } from "./temporaryFiles.js";

export const isInCloud = async (assetId) =>
  isIOS && Boolean(await askAsset(assetId, (asset) => asset.getIsInCloud()));

export async function isLive(assetId) {
  const subtypes = isIOS ? await askAsset(assetId, (asset) => asset.getMediaSubtypes()) : null;
  return subtypes?.includes(MediaSubtype.LIVE_PHOTO) ?? false;
}

/** File takes Android's ids as they are. On iOS this downloads a photo that is only in iCloud. */
const fileUriOf = (assetId) => (isIOS ? askAsset(assetId, (asset) => asset.getUri()) : assetId);

export async function size(assetId) {
  try {
    const uri = (await isInCloud(assetId)) ? null : await fileUriOf(assetId);
    return (uri && new File(uri).size) || null;
  } catch {
    return null;
  }
}

export const readBytes = (assetId) =>
  failingAs("photo_unreadable", async () => {
    const uri = await fileUriOf(assetId);
    // This also keeps copyAsync from a photo without access, where it would never settle.
    if (!uri) throw new Error("The photo is gone");
    if (!isIOS || new File(uri).exists) return readWhole(uri);
    // iOS named a path that it does not let the app open.
    return withTemporaryFile("original", async (copy) => {
      await copyAsync({ from: assetId, to: copy });
      return readWhole(copy);
    });
  });
