import { Directory, File, Paths } from "expo-file-system";
import { deleteIfPresent, freeBytes, readWhole, saving } from "./disk.js";
import { failingAs } from "./failures.js";
import withNativeObjects from "./withNativeObjects.js";

// Callers store relative paths, because iOS moves the app's container.
const uriOf = (path) => Paths.join(Paths.document, path);

function inReadyFolder(path) {
  const file = new File(uriOf(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export default {
  list: (path) =>
    failingAs("file_unreadable", () => {
      const folder = new Directory(uriOf(path));
      return folder.exists ? folder.list().map((entry) => entry.name) : [];
    }),

  read: (path) => failingAs("file_unreadable", () => readWhole(uriOf(path))),

  write: (path, bytes) => saving(() => inReadyFolder(path).write(bytes)),

  // No `overwrite`: with it, a move onto itself deletes the file.
  rename: (path, newPath) =>
    saving(() =>
      withNativeObjects((hold) => hold(new File(uriOf(path))).move(hold(inReadyFolder(newPath))))
    ),

  remove: (path) =>
    saving(() => {
      deleteIfPresent(new File(uriOf(path)));
      deleteIfPresent(new Directory(uriOf(path)));
    }),

  freeBytes: async () => freeBytes()
};
