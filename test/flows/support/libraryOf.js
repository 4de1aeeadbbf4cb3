import { generatedLibrary, loadSamples, sampleLibrary } from "../../../dev/site/sampleLibraries.js";

/** Gives each photo a picture: its own `bytes` or `file`, its text on a page, or a sample. */
async function listedLibrary(specs) {
  const pool = (await loadSamples()).photos.filter((photo) => !photo.isScreenshot);
  const files = new Map();

  async function withPicture({ bytes, file, ...photo }, index) {
    if (!bytes && !file && !photo.isScreenshot && photo.text === undefined) {
      const { uri, size, width, height } = pool[index % pool.length];
      return { uri, size, width, height, ...photo };
    }
    const uri = `/dev/pictures/${index}`;
    const content =
      file ??
      Buffer.from(
        bytes ?? (await (await import("../../../dev/samples/draw.js")).drawNote(photo.text ?? ""))
      );
    files.set(uri, content);
    return { uri, size: content.byteLength, ...photo };
  }

  return {
    kind: "listed",
    key: "listed",
    photos: await Promise.all(specs.map(withPicture)),
    files
  };
}

export default async function libraryOf(photos) {
  if (photos === undefined) return sampleLibrary();
  if (Array.isArray(photos)) return listedLibrary(photos);
  if (typeof photos === "string")
    return (await import("../../../dev/site/folderLibrary.js")).default(photos);
  return generatedLibrary(typeof photos === "number" ? { count: photos } : photos);
}
