import { readdirSync } from "node:fs";
import { sharedData } from "../../test/support/sharedData.js";
import { readTextLines } from "../try/readTextLines.js";
import { readFolder, withLineBreaks } from "./readSections.js";

/** The public texts, as `{ text, category, lang, source }`. */
export async function readPublicTexts() {
  const files = readdirSync(sharedData("texts")).sort();
  const read = (file) => readTextLines(sharedData("texts", file), ["category", "lang", "source"]);
  return (await Promise.all(files.map(read))).flat();
}

/** The texts in samples/, in the same form. `isScreen` marks those that show an app's controls. */
export const readWrittenTexts = () =>
  readFolder("samples").flatMap(({ name, heading: [lang, kind], lines }) =>
    lines.map((line) => ({
      text: withLineBreaks(line),
      category: name,
      lang,
      source: `model-written ${kind}`,
      isWritten: true,
      isScreen: kind === "screens"
    }))
  );

/** Uzbek is one language in either script. */
export const languageOf = ({ lang }) => lang.split("-")[0];
