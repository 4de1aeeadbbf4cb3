import { Image } from "expo-image";
import { addListener } from "expo-media-library";
import { withCodedFailures } from "../failures.js";
import { untilEnded } from "../system.js";
import { access, pickMore, requestAccess } from "./access.js";
import { add, confirmsRemoval, removalLimit, remove } from "./changes.js";
import { count, list, lookup, screenshotIds } from "./listing.js";
import { isInCloud, isLive, readBytes, size } from "./originals.js";
import { sweepTemporaryFiles } from "./temporaryFiles.js";
import { sweepThumbnails, thumbnail } from "./thumbnails.js";

export default withCodedFailures({
  access,
  requestAccess,
  pickMore,
  count,
  list,
  screenshotIds,
  lookup,
  subscribe: (listener) => untilEnded(addListener(() => listener())),
  uri: (assetId) => assetId,
  size,
  isInCloud,
  isLive,
  readBytes,
  thumbnail,
  add,
  remove,
  confirmsRemoval,
  removalLimit,
  async clearCaches() {
    sweepTemporaryFiles();
    sweepThumbnails();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  }
});
