import { computed, signal } from "@preact/signals-core";
import { TRASH_DAYS } from "../../constants/limits.js";
import { DAY } from "../../constants/time.js";

/**
 * What is in the trash, kept apart so that reading it costs nothing for the photos that are not. An
 * entry whose photo is out of sight is `hidden`, and keeps its date.
 */
export default function createEntries({ store, library, services, presence }) {
  const { trashedAt, takenAt } = library;
  const shown = new Set();
  const hidden = new Set();
  const revision = signal(0);
  const track = () => revision.value;
  const trackReturns = () => presence.isActive.value;

  store.onChange((changedIds) => {
    const touched = new Set(changedIds.get(trashedAt));
    for (const ids of changedIds.values()) {
      for (const id of ids) if (shown.has(id) || hidden.has(id)) touched.add(id);
    }
    let isChanged = false;
    for (const id of touched) {
      const isShown = library.isInTrash(id);
      isChanged ||= isShown !== shown.has(id);
      shown[isShown ? "add" : "delete"](id);
      hidden[!isShown && trashedAt.peek(id) !== undefined ? "add" : "delete"](id);
    }
    if (isChanged) revision.value++;
  });

  const latestFirst = (a, b) => trashedAt.peek(b) - trashedAt.peek(a) || takenAt(b) - takenAt(a);

  const list = computed(() => {
    track();
    return [...shown].sort(latestFirst);
  });

  const total = computed(() => {
    track();
    return library.sizes.totalOf(shown);
  });

  return {
    shown,
    hidden,
    dueAt: (id) => trashedAt.peek(id) + TRASH_DAYS * DAY,

    queries: {
      list: () => list.value,
      total: () => total.value,

      daysLeft(id) {
        trackReturns();
        const elapsed = Math.floor((services.clock.now() - trashedAt.get(id)) / DAY) || 0;
        return Math.max(0, TRASH_DAYS - Math.max(0, elapsed));
      }
    }
  };
}
