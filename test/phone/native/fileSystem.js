import * as expoFake from "../../../node_modules/expo-file-system/mocks/FileSystem.ts";
import { isIOS, nativeModule, seenPhoto, system } from "./system.js";

const LIBRARY_FOLDER = "file:///var/mobile/Media/DCIM/";

export const libraryPathOf = (id) => LIBRARY_FOLDER + encodeURIComponent(id);

function photoBytesAt(uri) {
  const isOpenPath = uri.startsWith(LIBRARY_FOLDER) && !system.deniesLibraryPaths;
  const photo = seenPhoto(isOpenPath ? decodeURIComponent(uri.slice(LIBRARY_FOLDER.length)) : uri);
  return photo?.unreadable ? undefined : photo?.bytes;
}

/** Expo's own in-memory disk, with the photo library and a real disk's faults added. */
class FileSystemFile extends expoFake.FileSystemFile {
  validatePath() {
    if (isIOS && !this.uri.startsWith("file://")) throw new Error("tried to create a file");
    if (!isIOS && /[[\]|^ ]/.test(this.uri)) throw new Error("Illegal character in path");
  }

  get exists() {
    return Boolean(photoBytesAt(this.uri)) || super.exists;
  }

  get size() {
    return this.exists ? this.bytesSync().length : null;
  }

  bytesSync() {
    return photoBytesAt(this.uri)?.slice() ?? super.bytesSync();
  }

  write(bytes) {
    const room = system.shortensNextWrite ? bytes.length - 1 : system.freeBytes;
    system.shortensNextWrite = false;
    super.write(bytes.subarray(0, room));
    if (bytes.length <= system.freeBytes) return;
    throw new Error(isIOS ? "Не удалось сохранить файл." : "ENOSPC (No space left on device)");
  }
}

export const fileAt = (uri) => new FileSystemFile(uri);
export const resetDisk = expoFake.__resetMockFileSystem;

export function saveInCache(path, bytes) {
  const file = fileAt(expoFake.cacheDirectory + path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export const cachedFiles = (folder = expoFake.cacheDirectory) =>
  new expoFake.FileSystemDirectory(folder)
    .listAsRecords()
    .flatMap(({ isDirectory, uri }) => (isDirectory ? cachedFiles(uri) : [uri]));

export default {
  FileSystem: nativeModule({
    FileSystemFile,
    FileSystemDirectory: expoFake.FileSystemDirectory,
    cacheDirectory: expoFake.cacheDirectory,
    documentDirectory: expoFake.documentDirectory,
    get availableDiskSpace() {
      return system.freeBytes;
    }
  }),
  ExponentFileSystem: nativeModule({
    async copyAsync({ from, to }) {
      if (!photoBytesAt(from)) throw new Error(`Failed to copy photo library asset: ${from}`);
      fileAt(to).write(photoBytesAt(from));
    }
  })
};
