import { signal } from "@preact/signals-core";
import { chunks } from "../../utils/chunks.js";
import searchForm, { SEARCH_FORM_VERSION } from "../search/searchForm.js";
import createSearchIndex from "../search/searchIndex.js";

const FORMS_PER_READ = 250;

/** Keeps the search index in step with the stored texts. It is loaded when first wanted. */
export default function createFinder({ services, store, library, presence }, ledger) {
  const forms = store.documents("searchForms");
  const index = createSearchIndex();
  const revision = signal(0);
  const isLoaded = signal(false);
  // What the load has read for these may already be out of date.
  const writtenMeanwhile = new Set();
  let loading;
  let isClosed = false;

  function saveForm(draft, id, text) {
    const form = text ? searchForm(text) : null;
    draft.set(forms, id, form ? [SEARCH_FORM_VERSION, form] : undefined);
    draft.afterSave(() => {
      if (!isLoaded.peek()) writtenMeanwhile.add(id);
      if (form) index.set(id, form, library.takenAt(id));
      else index.remove(id);
      revision.value++;
    });
  }
  ledger.onText(saveForm);

  const refold = (ids) =>
    store.change(async (draft) => {
      const texts = await ledger.texts.read(ids);
      ids.forEach((id, at) => saveForm(draft, id, texts[at]));
    });

  async function load() {
    await store.loadAll();
    for (const ids of chunks(ledger.states.ids(), FORMS_PER_READ)) {
      if (isClosed) return;
      const outdated = [];
      for (const [at, stored] of (await forms.read(ids)).entries()) {
        const id = ids[at];
        if (!stored || writtenMeanwhile.has(id)) continue;
        if (stored[0] === SEARCH_FORM_VERSION) index.set(id, stored[1], library.takenAt(id));
        else outdated.push(id);
      }
      if (outdated.length) await refold(outdated);
      await services.clock.pause();
    }
    writtenMeanwhile.clear();
    isLoaded.value = true;
    // Search is right from here on. This only makes it faster.
    for (const steps = index.prepare(); !isClosed && !steps.next().done;) await presence.giveWay();
  }

  return {
    load() {
      loading ??= load().catch((error) => {
        loading = null;
        throw error;
      });
      return loading;
    },

    close: () => void (isClosed = true),

    /** Tracked. Visible matches, best first, also by category. Null for a blank query. */
    find(query) {
      const state = { revision: revision.value, isComplete: isLoaded.value };
      const matches = index.search(query);
      return matches && { ...state, ...ledger.byCategory.split(matches) };
    }
  };
}
