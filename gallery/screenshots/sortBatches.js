import { signal } from "@preact/signals-core";
import { CATEGORIES } from "../../constants/categories.js";
import { SORT_BATCH_SIZE, SORT_RETRY_MINUTES } from "../../constants/limits.js";
import { MINUTE } from "../../constants/time.js";
import maskText from "./maskText.js";

const NO_BACKOFF = { ids: [], failures: 0, since: 0, wait: 0, isServersWish: false };

/** Sends one batch of masked text at a time, and stores the answer or the wait before a retry. */
export default function createSortBatches(context, ledger, canSend) {
  const { services, store, library, account, network } = context;
  const { backend, clock } = services;
  const backoff = store.record("sortBackoff", NO_BACKOFF);
  const lastRequest = signal(null);
  const isQueued = (id) => ledger.bySort.keyOf(id) === "queued";
  const { revisionOf } = ledger;

  library.onForget((draft) => draft.afterSave(() => (lastRequest.value = null)));

  function nextBatch() {
    const retried = backoff.value.ids.filter(isQueued);
    return retried.length
      ? { ids: retried, failures: backoff.value.failures }
      : { ids: ledger.bySort.timeline("queued").slice(0, SORT_BATCH_SIZE), failures: 0 };
  }

  async function request(token, entries) {
    // Checked last of all: the owner may have hidden a photo or turned sorting off meanwhile.
    const items = entries.filter(({ id }) => isQueued(id)).map(({ item }) => item);
    if (!items.length || !canSend.value) return null;
    lastRequest.value = { sentAt: clock.now(), items };
    const reply = await backend.sort(token, items);
    return new Map(reply.map(({ id, category }) => [id, category]));
  }

  function saveCategories(draft, entries, categories) {
    for (const { id, revision, item } of entries) {
      if (!isQueued(id) || revision !== revisionOf(id)) continue;
      const category = CATEGORIES.find((known) => known === categories.get(item.id)) ?? "other";
      ledger.patch(draft, id, { category, sort: undefined });
    }
    if (backoff.value.wait) backoff.patch(draft, NO_BACKOFF);
  }

  function saveFailure(draft, { ids, failures }, error) {
    const waitFor = (fields) =>
      backoff.patch(draft, { ...NO_BACKOFF, ids, since: clock.now(), ...fields });
    if (error?.code === "rate_limited") {
      waitFor({ failures, wait: error.details.retryAfter, isServersWish: true });
    } else if (failures < SORT_RETRY_MINUTES.length) {
      waitFor({ failures: failures + 1, wait: SORT_RETRY_MINUTES[failures] * MINUTE });
    } else {
      ids.filter(isQueued).forEach((id) => ledger.patch(draft, id, { sort: "failed" }));
      backoff.patch(draft, NO_BACKOFF);
    }
  }

  async function vanishedAmong(ids) {
    const photos = ids.filter(isQueued).map(library.photo);
    const { absent = [], changed = [] } = await library.lookFor(photos).catch(() => ({}));
    return [...absent, ...changed].map(({ id }) => id);
  }

  /** A scan takes them off the queue. Any that it leaves there count as a failed try. */
  async function dropVanished(batch) {
    await library.refresh();
    const ids = await vanishedAmong(batch.ids);
    if (ids.length) await store.change((draft) => saveFailure(draft, { ...batch, ids }));
  }

  async function maskedEntries(ids) {
    const revisions = ids.map(revisionOf);
    const entries = [];
    for (const [place, text] of (await ledger.texts.read(ids)).entries()) {
      // A place in the batch is all the id that the server needs.
      const item = { id: String(place + 1), text: maskText(text ?? "") };
      entries.push({ id: ids[place], revision: revisions[place], item });
      await clock.pause();
    }
    return entries;
  }

  return {
    lastRequest,

    /** None once the clock is set back, which would otherwise stall the queue. */
    waitLeft() {
      const { since, wait } = backoff.value;
      return clock.now() < since ? 0 : since + wait - clock.now();
    },

    async send() {
      const batch = nextBatch();
      // In the background no scan has told of photos that were deleted or withheld.
      if ((await vanishedAmong(batch.ids)).length) return dropVanished(batch);
      const entries = await maskedEntries(batch.ids);
      let categories;
      try {
        categories = canSend.value && (await account.withToken((token) => request(token, entries)));
      } catch (error) {
        if (error.code !== "unauthorized" && network.value.online) {
          return store.change((draft) => saveFailure(draft, batch, error));
        }
      }
      if (categories) await store.change((draft) => saveCategories(draft, entries, categories));
    },

    retryAll: () =>
      store.change((draft) => {
        const failed = ledger.bySort.timeline("failed").slice();
        failed.forEach((id) => ledger.patch(draft, id, { sort: "queued" }));
        if (!backoff.value.isServersWish) backoff.patch(draft, NO_BACKOFF);
      })
  };
}
