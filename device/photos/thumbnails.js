import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import pLimit from "p-limit";
import { deleteIfPresent, readWhole } from "../disk.js";
import { failingAs } from "../failures.js";
import { isIOS } from "../system.js";

const JPEG = { format: SaveFormat.JPEG, compress: 0.85 };

// A decoded photo can take hundreds of megabytes.
const oneAtATime = pLimit(1);

// saveAsync always leaves a plain file here.
const deleteSavedFiles = () => deleteIfPresent(new Directory(Paths.cache, "ImageManipulator"));

async function shrink(assetId, side) {
  const toRelease = [];
  function own(object) {
    toRelease.push(object);
    return object;
  }
  try {
    // Android's loadAsync decodes at the smaller size. That of iOS does not, and keeps a disk copy.
    const limits = { maxWidth: side, maxHeight: side };
    const source = isIOS ? assetId : own(await Image.loadAsync(assetId, limits));
    const context = own(ImageManipulator.manipulate(source));
    let image = own(await context.renderAsync());
    const scale = side / Math.max(image.width, image.height);
    if (scale < 1) {
      const scaled = (length) => Math.max(1, Math.round(length * scale));
      context.resize({ width: scaled(image.width), height: scaled(image.height) });
      image = own(await context.renderAsync());
    }
    return await readWhole((await image.saveAsync(JPEG)).uri);
  } finally {
    deleteSavedFiles();
    toRelease.forEach((object) => object.release());
  }
}

export const thumbnail = (assetId, side) =>
  failingAs("photo_unreadable", () => oneAtATime(shrink, assetId, side));

/** For a file left by a kill. A thumbnail in the making sweeps when it is done. */
export function sweepThumbnails() {
  if (!oneAtATime.activeCount) deleteSavedFiles();
}
