import { readFile } from "node:fs/promises";

/** Reads a JSON Lines file whose every line has a `text`, and the other fields named. */
export async function readTextLines(file, otherFields = []) {
  const lines = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(file));
  return lines.split(/\r\n?|\n/).flatMap((line, index) => {
    if (!line.trim()) return [];
    try {
      const row = JSON.parse(line);
      if (typeof row?.text !== "string") throw new Error('"text" must be a string');
      const absent = otherFields.find((field) => row[field] === undefined);
      if (absent) throw new Error(`"${absent}" is missing`);
      return [row];
    } catch (cause) {
      throw new Error(`${file}, line ${index + 1}: ${cause.message}`, { cause });
    }
  });
}
