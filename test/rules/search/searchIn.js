import searchForm from "../../../gallery/search/searchForm.js";
import createSearchIndex from "../../../gallery/search/searchIndex.js";

/** An index whose ids are places in `texts`. A later text is a newer one. */
export function indexOf(texts) {
  const index = createSearchIndex();
  texts.forEach((text, id) => index.set(id, searchForm(text), id));
  return index;
}

/** The texts that a query finds, best first. */
export const searchIn = (texts, query) =>
  indexOf(texts)
    .search(query)
    .map((id) => texts[id]);
