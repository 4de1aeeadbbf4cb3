import { computed } from "@preact/signals-core";
import { useEffect, useMemo } from "react";
import { CATEGORY_ICONS } from "../../constants/categories.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useShowError from "../../contexts/useShowError.js";

const NONE = [];

function viewsOf({ library, screenshots }, query) {
  const found = computed(() => (query ? screenshots.search.find(query) : null));

  function listOf(category) {
    if (!library.hasAccess.value) return NONE;
    if (found.value) return category ? (found.value.byGroup[category] ?? NONE) : found.value.ids;
    return category ? screenshots.inCategory(category) : library.screenshots();
  }

  const countOf = (category) => [category ?? "all", listOf(category).length];
  return {
    listOf,
    readCounts: () => Object.fromEntries([null, ...Object.keys(CATEGORY_ICONS)].map(countOf)),
    isStillSearching: () => found.value?.isComplete === false
  };
}

/** The screenshots that match a query and a chip, and how many each chip would show. */
export default function useScreenshotList(query, category) {
  const collection = useCollection();
  const showError = useShowError();
  const views = useMemo(() => viewsOf(collection, query), [collection, query]);
  const readList = useMemo(() => () => views.listOf(category), [views, category]);
  const hasQuery = query !== "";

  // Early, so that the first key finds it ready, and again with a new query if that failed.
  useEffect(() => {
    collection.screenshots.search.load().catch(showError);
  }, [collection, showError, hasQuery]);

  return {
    readList,
    list: useLiveInFront(readList),
    counts: useLiveInFront(views.readCounts),
    isStillSearching: useLiveInFront(views.isStillSearching)
  };
}
