const SPARE = 3;

/**
 * The `length` largest of `everyId()`, without sorting them all. It holds every photo above a size
 * that rises as larger ones are met, and looks at all again only when too few of those are left.
 */
export default function createShortlist({ length, sizeOf, isEligible, everyId }) {
  let candidates = new Map();
  let floor = 0;
  let latest = null;

  const ranked = () => [...candidates].sort((a, b) => b[1] - a[1] || a[0] - b[0]);

  function consider(id) {
    const size = sizeOf(id);
    const qualifies = size > floor && isEligible(id);
    if (candidates.delete(id) || qualifies) latest = null;
    if (!qualifies) return;
    if (candidates.set(id, size).size < (SPARE + 1) * length) return;
    const best = ranked().slice(0, SPARE * length);
    candidates = new Map(best);
    floor = best.at(-1)[1];
  }

  return {
    consider,

    largest() {
      if (floor > 0 && candidates.size < length) {
        floor = 0;
        everyId().forEach(consider);
      }
      return (latest ??= ranked()
        .slice(0, length)
        .map(([id]) => id));
    }
  };
}
