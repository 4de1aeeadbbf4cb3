import { MAX_TEXT_LENGTH } from "../../constants/limits.js";
import searchForm from "../../gallery/search/searchForm.js";
import createSearchIndex from "../../gallery/search/searchIndex.js";
import { readTextLines } from "./readTextLines.js";

/** Searches a file's texts as the app would. A later line counts as a newer screenshot. */
export default async function* search(file, ...queries) {
  const rows = await readTextLines(file, ["id"]);
  const index = createSearchIndex();
  rows.forEach(({ text }, line) =>
    index.set(line, searchForm(text.slice(0, MAX_TEXT_LENGTH)), line)
  );
  for (const [number, query] of queries.entries()) {
    // As in the app, the first result does not wait for the warm-up.
    if (number === 1) Array.from(index.prepare());
    yield { query, ids: (index.search(query) ?? []).map((line) => rows[line].id) };
  }
}
