import maskText from "../../gallery/screenshots/maskText.js";
import createSorter from "../../server/sorter/index.js";
import { readTextLines } from "./readTextLines.js";

export default async function* sort(file) {
  const [rows, sorter] = await Promise.all([readTextLines(file), createSorter()]);
  const sorted = await sorter.sort(rows.map(({ text }, id) => ({ id, text: maskText(text) })));
  for (const { category } of sorted) yield { category };
}
