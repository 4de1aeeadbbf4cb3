/**
 * Keeps slots in order of date. Changes are only noted as they come, and merged in when the
 * order is next needed.
 */
export default function createNewestFirst({ compare, isLive }) {
  let sorted = [];
  const added = [];
  let hasRemovals = false;

  function merge(count) {
    const fresh = added.splice(-count).sort(compare);
    const pieces = [];
    let from = 0;
    for (const slot of fresh) {
      const to = placeOf(slot, from);
      if (to > from) pieces.push(sorted.slice(from, to));
      pieces.push(slot);
      from = to;
    }
    pieces.push(sorted.slice(from));
    sorted = pieces.flat();
  }

  function placeOf(slot, from) {
    let low = from;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compare(sorted[middle], slot) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    add: (slot) => added.push(slot),
    noteRemoval() {
      hasRemovals = true;
    },
    /** Sorts in up to `count` of the added slots, and says whether there were any. */
    settle(count) {
      const hadWork = added.length > 0;
      if (hadWork) merge(count);
      return hadWork;
    },
    slots() {
      if (added.length) merge(added.length);
      if (hasRemovals) sorted = sorted.filter(isLive);
      hasRemovals = false;
      return sorted;
    }
  };
}
