import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";

const ROOT = path.dirname(import.meta.dirname);

function addTo(hash, source) {
  const file = path.join(ROOT, source);
  const found = statSync(file, { throwIfNoEntry: false });
  if (found?.isFile()) hash.update(source).update(readFileSync(file));
  else if (found) readdirSync(file).forEach((name) => addTo(hash, `${source}/${name}`));
  return hash;
}

/**
 * Returns a folder named after the contents of `sources` (paths in the repository), and has
 * `build(output)` fill it unless an earlier run did. A folder appears whole or not at all.
 */
export default async function buildOnce({ prefix, sources }, build) {
  const folder = `${prefix}-${sources.reduce(addTo, createHash("sha1")).digest("hex").slice(0, 12)}`;
  if (existsSync(folder)) return folder;
  const output = `${folder}.${process.pid}`;
  try {
    await mkdir(output, { recursive: true });
    await build(output);
    await rename(output, folder);
  } catch (error) {
    await rm(output, { recursive: true, force: true });
    // Another process may have finished the same build first.
    if (!existsSync(folder)) throw error;
  }
  return folder;
}
