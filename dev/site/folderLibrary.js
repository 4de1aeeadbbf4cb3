import { createHash } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import exifr from "exifr";
import pLimit from "p-limit";
import sharp from "sharp";

const PICTURE = /\.(jpe?g|png|gif|webp|avif|hei[cf]|bmp|tiff?)$/i;
const EXIF_DATE = /^(\d{4}):(\d\d):(\d\d) /;
const EXIF_MARK = "Exif\0\0";

const hashOf = (text) => createHash("sha256").update(text).digest("hex").slice(0, 12);

/** As on a phone, hidden files and folders are left out. Links are not followed. */
async function picturesIn(folder) {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(
    ({ name }) => !name.startsWith(".")
  );
  const found = entries.map((entry) => {
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) return picturesIn(file).catch(() => []);
    return entry.isFile() && PICTURE.test(entry.name) ? [file] : [];
  });
  return (await Promise.all(found)).flat();
}

async function takenAt(exif) {
  const tiff = exif.includes(EXIF_MARK)
    ? exif.subarray(exif.indexOf(EXIF_MARK) + EXIF_MARK.length)
    : exif;
  const tags = await exifr
    .parse(tiff, { reviveValues: false, pick: ["DateTimeOriginal", "OffsetTimeOriginal"] })
    .catch(() => null);
  if (!EXIF_DATE.test(tags?.DateTimeOriginal)) return null;
  return (
    Date.parse(
      tags.DateTimeOriginal.replace(EXIF_DATE, "$1-$2-$3T") + (tags.OffsetTimeOriginal ?? "")
    ) || null
  );
}

async function describe(root, file) {
  const { size, mtimeMs } = await stat(file);
  // A phone lists a corrupt or empty file too, with no dimensions.
  const { autoOrient, exif } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  const exifDate = exif ? await takenAt(exif) : null;
  const folders = path.relative(path.dirname(root), path.dirname(file)).split(path.sep);
  const id = hashOf(path.relative(root, file));
  return {
    number: parseInt(id, 16),
    uri: `/dev/pictures/${id}`,
    name: path.basename(file),
    width: autoOrient?.width ?? null,
    height: autoOrient?.height ?? null,
    createdAt: exifDate,
    modifiedAt: Math.floor(mtimeMs),
    exifDate,
    size,
    isScreenshot: folders.some((folder) => /^screen/i.test(folder))
  };
}

/** The pictures in a folder and below it, which are only ever read. */
export default async function folderLibrary(folder) {
  const root = path.resolve(folder);
  const files = await picturesIn(root).catch((cause) => {
    throw new Error(
      `Cannot read pictures from ${root} (${cause.code}): set PHOTOS_DIR to a folder.`
    );
  });
  const photos = await pLimit(8).map(files, (file) => describe(root, file));
  return {
    kind: "folder",
    key: `folder-${hashOf(root)}`,
    photos,
    files: new Map(photos.map(({ uri }, index) => [uri, files[index]]))
  };
}
