import { randomUUID } from "node:crypto";
import { fileAt, saveInCache } from "./fileSystem.js";
import { fetchedPhoto, isIOS, nativeModule, system } from "./system.js";

function decode(id) {
  const photo = fetchedPhoto(id);
  if (!photo || photo.unreadable || !photo.bytes.length)
    throw new Error("Could not load the image");
  return photo;
}

function inMemory(members) {
  const object = { ...members, release: () => system.liveImages.delete(object) };
  system.liveImages.add(object);
  return object;
}

/** A saved picture holds its format and size as text, for tests to read. */
const renderedImage = ({ width, height }) =>
  inMemory({
    width,
    height,
    async saveAsync({ format }) {
      const bytes = Uint8Array.of(0xff, 0xd8, ...Buffer.from(`${format} ${width}x${height}`));
      return { uri: saveInCache(`ImageManipulator/${randomUUID()}.jpg`, bytes), width, height };
    }
  });

function manipulate(source) {
  let size;
  return inMemory({
    resize(newSize) {
      if (!(newSize.width > 0 && newSize.height > 0))
        throw new Error("width and height must be > 0");
      size = newSize;
    },
    async renderAsync() {
      const original = typeof source === "string" ? decode(source) : source;
      return renderedImage(size ?? original);
    }
  });
}

function photoInFile(path) {
  const bytes = Buffer.from(fileAt(`file://${encodeURI(path)}`).bytesSync());
  return [...system.photos.values()].find((photo) => bytes.equals(photo.bytes));
}

export default {
  ExpoImageManipulator: nativeModule({ manipulate }),

  ExpoImage: nativeModule({
    Image: class {},
    async loadAsync({ uri }, { maxWidth, maxHeight }) {
      const { width, height } = decode(uri);
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      system.cachedPictures.add(uri);
      return inMemory({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
    },
    clearMemoryCache: async () => true,
    clearDiskCache: async () => system.cachedPictures.clear()
  }),

  ExpoTextExtractor: nativeModule({
    isSupported: true,
    async extractTextFromImage(address) {
      if (!system.hasReaderModel) throw new Error("Waiting for the text optional module");
      return (isIOS ? photoInFile(address) : decode(address)).text.split("\n").filter(Boolean);
    }
  })
};
