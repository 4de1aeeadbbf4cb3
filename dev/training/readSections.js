import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/**
 * Reads a data file: lines under "[heading words]", with "//" comments. Each section is
 * `{ heading, lines }`, where `heading` is the list of those words.
 */
export function readSections(file) {
  const sections = [];
  for (const line of readFileSync(path.resolve(import.meta.dirname, file), "utf8").split(/\r?\n/)) {
    const heading = /^\[([\w .-]+)\]$/.exec(line);
    if (heading) sections.push({ heading: heading[1].split(" "), lines: [] });
    else if (line && !line.startsWith("//")) sections.at(-1).lines.push(line);
  }
  return sections;
}

/** The sections of every file in a folder, each with its file's bare `name`. */
export const readFolder = (folder) =>
  readdirSync(path.resolve(import.meta.dirname, folder))
    .sort()
    .flatMap((file) =>
      readSections(path.join(folder, file)).map((section) => ({
        ...section,
        name: path.parse(file).name
      }))
    );

/** A data file keeps a screen on one line, with " | " for its line breaks. */
export const withLineBreaks = (line) => line.replaceAll(" | ", "\n");
