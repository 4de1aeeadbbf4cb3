import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import { deleteIfPresent } from "../disk.js";

// Under the cache folder, the only private one that Android's share providers serve.
const copies = (...path) => new Directory(Paths.cache, "copies", ...path);
const inUse = new Set();

// Android parses these addresses strictly, and finds no file type in one that has an apostrophe.
const encoded = (name) =>
  encodeURIComponent(name).replace(/[!'*~]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);

/**
 * Runs `work` with a function that gives the address of a new file by that name. The files are
 * deleted afterwards. With `keep` they stay, if all went well, until the next sweep.
 */
export async function withTemporaryFiles(work, { keep = false } = {}) {
  const id = randomUUID();
  let count = 0;
  let isKept = false;
  inUse.add(id);
  try {
    const result = await work((name) => {
      const folder = copies(id, String(count++));
      folder.create({ intermediates: true });
      return `${folder.uri.replace(/\/$/, "")}/${encoded(name)}`;
    });
    isKept = keep;
    return result;
  } finally {
    inUse.delete(id);
    if (!isKept) deleteIfPresent(copies(id));
  }
}

export const withTemporaryFile = (name, work) =>
  withTemporaryFiles((addressFor) => work(addressFor(name)));

export function sweepTemporaryFiles() {
  if (!copies().exists) return;
  for (const folder of copies().list()) if (!inUse.has(folder.name)) folder.delete();
}
