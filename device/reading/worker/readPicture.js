import { MAX_TEXT_LENGTH } from "../../../constants/limits.js";
import { cutLine } from "./cutLine.js";
import { findLines } from "./findLines.js";
import { heightOf, middleOf, quantile, sharedHeight, sumOf } from "./numbers.js";
import { createLineReader } from "./readLine.js";
import { toText } from "./toText.js";

const BAND_HEIGHT = 3200;
const BAND_OVERLAP = 200;
const MOST_LINES_IN_A_BAND = 400;
const MOST_FRUITLESS_LINES = 25;

// Ordinary lines go first: they show the picture's languages surely and at little cost.
const oddnessOf = (line) =>
  Math.abs(Math.log(line.count / 18)) + (line.isOnPlain ? 0 : 120 / line.sharpness);

/** Lines side by side, such as an item and its price, become one row of text. */
function toRows(lines) {
  const lean = quantile(
    lines.map(({ slope }) => slope),
    0.5
  );
  const upright = lines.map((line) => {
    const drop = lean * middleOf(line);
    return { ...line, top: line.top - drop, bottom: line.bottom - drop };
  });
  const rows = [];
  for (const line of upright.sort((a, b) => a.bottom - b.bottom)) {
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
    lines.sort((a, b) => oddnessOf(a) - oddnessOf(b));
    let fruitless = 0;
    for (const line of lines.slice(0, MOST_LINES_IN_A_BAND)) {
      if (!line.isOnPlain && fruitless >= MOST_FRUITLESS_LINES) continue;
      line.text = toText(await readLine(cutLine(band, line)), line);
      if (!line.isOnPlain && !line.text) fruitless++;
      onProgress();
    }
    rows.push(...toRows(lines.filter(({ text }) => text)));
  }
  return rows.join("\n");
}
