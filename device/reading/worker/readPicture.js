import { MAX_TEXT_LENGTH } from "../../../constants/limits.js";
import { cutLine } from "./cutLine.js";
import { findLines } from "./findLines.js";
import { heightOf, sharedHeight, sumOf } from "./numbers.js";
import { createLineReader } from "./readLine.js";

const BAND_HEIGHT = 3200;
const BAND_OVERLAP = 200;

function withoutNoise(words, line) {
  const isSolid = ({ bare, merit }) => bare.length >= 2 && merit >= (bare.length > 3 ? 60 : 78);
  const isPlainlyText = line.isOnPlain && line.count >= 5 && line.order >= 0.8;
  const isReadable = (word) => word.bare.length >= 4 && isPlainlyText;
  if (!words.some((word) => isSolid(word) || isReadable(word))) return [];
  return words.filter(
    (word) =>
      isReadable(word) ||
      word.merit >= (word.bare.length > 2 || /\d/.test(word.bare) ? 30 : word.bare ? 55 : 85)
  );
}

const spell = ({ text, language }) =>
  language === "uzb" ? text.replace(/([og])['‘’`]/gi, "$1ʻ") : text;

/** Lines side by side, such as an item and its price, become one row of text. */
function toRows(lines) {
  const rows = [];
  for (const line of lines.sort((a, b) => a.bottom - b.bottom)) {
    const [first] = rows.at(-1) ?? [];
    const isBeside =
      first && sharedHeight(first, line) > 0.6 * Math.min(heightOf(first), heightOf(line));
    if (isBeside) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.left - b.left)
      .map(({ text }) => text)
      .join(" ")
  );
}

/**
 * The text of a picture, `{ height, band(top, bottom) }`. A long one is read in overlapping bands,
 * each line in the band that holds its middle, until there is as much text as can be stored.
 */
export async function readPicture(tesseract, picture, onProgress) {
  const readLine = createLineReader(tesseract);
  const rows = [];
  const hasRoom = () => sumOf(rows, (row) => row.length + 1) <= MAX_TEXT_LENGTH;
  for (let start = 0; start < picture.height && hasRoom(); start += BAND_HEIGHT) {
    const top = Math.max(0, start - BAND_OVERLAP);
    const band = picture.band(top, Math.min(picture.height, start + BAND_HEIGHT + BAND_OVERLAP));
    const lines = findLines(band).filter((line) => {
      const middle = top + (line.top + line.bottom) / 2;
      return middle >= start && middle < start + BAND_HEIGHT;
    });
    // Long lines show best which languages the picture is in.
    for (const line of lines.sort((a, b) => b.count - a.count)) {
      line.text = withoutNoise(await readLine(cutLine(band, line)), line)
        .map(spell)
        .join(" ");
      onProgress();
    }
    rows.push(...toRows(lines.filter(({ text }) => text)));
  }
  return rows.join("\n");
}
