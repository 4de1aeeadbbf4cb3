import { PENDING } from "../../constants/categories.js";
import { doubtOf, isMisread } from "./readings.js";

/**
 * What is known of each screenshot. Its state holds:
 * - `pass`: "quick", "thorough" or "unreadable", with the quick pass's `doubt`;
 * - `sort`: "queued" or "failed", and absent when there is nothing to send;
 * - `category`, the sorter's. One set by hand is kept apart and always wins.
 */
export default function createLedger({ store, library }) {
  const states = store.table("screenshots");
  const chosenCategories = store.table("chosenCategories");
  const texts = store.documents("texts");
  const textListeners = [];
  // Counts each text's changes since launch, so that a late answer can be told from a fresh one.
  const revisions = new Map();
  const revisionOf = (id) => revisions.get(id) ?? 0;

  const group = (groupOf) =>
    library.group(
      (id) => library.isScreenshot(id) && groupOf(states.peek(id), chosenCategories.peek(id)),
      [states, chosenCategories]
    );

  function writeText(draft, id, text) {
    draft.set(texts, id, text);
    draft.afterSave(() => revisions.set(id, revisionOf(id) + 1));
    textListeners.forEach((listener) => listener(draft, id, text));
  }

  library.onForget((draft, id) => {
    if (!draft.get(states, id)) return;
    draft.remove(states, id);
    writeText(draft, id, undefined);
  });

  function nextSortState(before, { pass, text, isChanged }) {
    if (pass === "quick" && isMisread(text)) return {};
    if (!text) return { category: "other" };
    const isDue = isChanged || !(before.sort || before.category);
    return { category: before.category, sort: isDue ? "queued" : before.sort };
  }

  /** A reading is slow: by its end the photo may be edited, trashed or in the vault. */
  const changeIfUnchanged = (photo, edit) =>
    store.change((draft) => {
      const now = library.photo(photo.id);
      const traits = ["assetId", "width", "height", "date"];
      if (now && traits.every((trait) => now[trait] === photo[trait])) {
        edit(draft, states.peek(photo.id) ?? {});
      }
    });

  const byCategory = group((state, chosen) => chosen ?? state?.category ?? PENDING);
  const byPass = group((state) => (state?.pass === "thorough" ? null : (state?.pass ?? "unread")));
  const awaitsText = ({ category, pass } = {}) => !category && pass !== "unreadable";
  const bySort = group(
    (state, chosen) => !chosen && (state?.sort ?? (awaitsText(state) && "unread"))
  );

  return {
    states,
    texts,
    revisionOf,
    byCategory,
    byPass,
    bySort,

    /** `listener(draft, id, text)` joins the change that writes or erases a text. */
    onText: (listener) => void textListeners.push(listener),

    infoOf(id) {
      const { pass = "unread", sort, category } = states.get(id) ?? {};
      const revision = revisionOf(id);
      const chosen = chosenCategories.get(id);
      return { pass, sort, revision, category: chosen ?? category, isChosen: Boolean(chosen) };
    },

    readText: async (id) => (await texts.read([id]))[0] ?? "",

    saveReading: (photo, { pass, text, isChanged }) =>
      changeIfUnchanged(photo, (draft, before) => {
        if (before.pass === "thorough") return;
        draft.set(states, photo.id, {
          pass,
          doubt: pass === "quick" ? Number(doubtOf(text).toFixed(1)) : undefined,
          ...nextSortState(before, { pass, text, isChanged })
        });
        if (isChanged) writeText(draft, photo.id, text);
      }),

    markUnreadable: (photo) =>
      changeIfUnchanged(photo, (draft, before) => {
        draft.set(states, photo.id, { ...before, pass: "unreadable" });
      }),

    patch: (draft, id, fields) => draft.patch(states, id, fields),

    chooseCategory: (ids, category) =>
      store.change((draft) => ids.forEach((id) => draft.set(chosenCategories, id, category)))
  };
}
