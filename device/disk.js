import { File, Paths } from "expo-file-system";
import { failingAs } from "./failures.js";
import withNativeObjects from "./withNativeObjects.js";

const NEARLY_FULL = 50e6;

// iOS gives null when it cannot tell, and then only a write can.
export const freeBytes = () => Paths.availableDiskSpace ?? Infinity;

/** iOS words its errors in the owner's language, so a full disk is told by looking at it. */
export const saving = (work) =>
  failingAs(() => (freeBytes() < NEARLY_FULL ? "disk_full" : "save_failed"), work);

export const readWhole = (uri) =>
  withNativeObjects(async (hold) => {
    const file = hold(new File(uri));
    const { size } = file;
    if (!size) throw new Error("The file is absent or empty");
    const bytes = await file.bytes();
    if (bytes.length !== size) throw new Error(`Read ${bytes.length} of ${size} bytes`);
    // iOS's garbage collector does not count native bytes, and would let a loop run out of memory.
    return bytes.slice();
  });

export function writeWhole(uri, bytes) {
  const file = new File(uri);
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
}

export function deleteIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}
