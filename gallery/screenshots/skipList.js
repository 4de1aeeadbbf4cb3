import { signal } from "@preact/signals-core";

/** The screenshots that a reading pass leaves for later, each with its reason. Reads are tracked. */
export default function createSkipList() {
  const reasons = new Map();
  const revision = signal(0);
  const track = () => revision.value;
  // How many at the head of each month are skipped, since a whole library can be.
  let skippedAtHead = new WeakMap();

  return {
    has(id) {
      track();
      return reasons.has(id);
    },

    add(id, reason) {
      reasons.set(id, reason);
      revision.value++;
    },

    release(isOver) {
      reasons.forEach((reason, id) => isOver(reason, id) && reasons.delete(id));
      skippedAtHead = new WeakMap();
      revision.value++;
    },

    /** The newest `count` ids of a timeline that are not skipped. */
    firstOthers(timeline, count) {
      track();
      const found = [];
      for (const { ids } of timeline.months) {
        let at = skippedAtHead.get(ids) ?? 0;
        while (reasons.has(ids[at])) at++;
        if (at) skippedAtHead.set(ids, at);
        for (; at < ids.length; at++) {
          if (!reasons.has(ids[at]) && found.push(ids[at]) === count) return found;
        }
      }
      return found;
    }
  };
}
