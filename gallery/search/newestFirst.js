const SORTED_OUTRIGHT = 100;
const MERGED_AT_ONCE = 400;

/** Keeps slots in order of date. Added ones are only noted, and merged in when it is needed. */
export default function createNewestFirst(compare) {
  let sorted = [];
  const added = [];
  let ranks = new Int32Array(0);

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

  /** Sorts in a few of the added slots, and says whether there were any. */
  function settleSome() {
    if (!added.length) return false;
    const pieces = [];
    let from = 0;
    for (const slot of added.splice(-MERGED_AT_ONCE).sort(compare)) {
      const to = placeOf(slot, from);
      pieces.push(sorted.slice(from, to), [slot]);
      from = to;
    }
    sorted = [].concat(...pieces, sorted.slice(from));
    return true;
  }

  function sortedOutright({ slots, grades }) {
    const byGrade = [];
    slots.sort(compare).forEach((slot) => (byGrade[grades[slot]] ??= []).push(slot));
    return byGrade;
  }

  function pickedFromOrder({ slots, grades }) {
    while (added.length) settleSome();
    if (ranks.length < sorted.length) {
      ranks = new Int32Array(sorted.length);
      for (let rank = sorted.length - 1; rank >= 0; rank--) ranks[sorted[rank]] = rank;
    }
    const byGrade = [];
    const byRank = new Uint8Array(sorted.length);
    for (let index = slots.length - 1; index >= 0; index--) {
      const slot = slots[index];
      byGrade[(byRank[ranks[slot]] = grades[slot])] ??= [];
    }
    byGrade.forEach((list, grade) => {
      for (let rank = -1; (rank = byRank.indexOf(grade, rank + 1)) !== -1;) list.push(sorted[rank]);
    });
    return byGrade;
  }

  return {
    add: (slot) => added.push(slot),
    settleSome,
    /** For each grade that occurs, its slots, newest first. */
    byGrade: (found) =>
      found.slots.length <= Math.max(SORTED_OUTRIGHT, added.length)
        ? sortedOutright(found)
        : pickedFromOrder(found)
  };
}
