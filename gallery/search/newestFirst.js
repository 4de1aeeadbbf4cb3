// Up to this many slots are sorted outright, and more are picked out of the kept order.
const FEW = 400;

/** Keeps slots in order of date. Added ones are only noted, and merged in when it is needed. */
export default function createNewestFirst(compare) {
  let sorted = [];
  const added = [];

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
    for (const slot of added.splice(-FEW).sort(compare)) {
      const to = placeOf(slot, from);
      pieces.push(sorted.slice(from, to), [slot]);
      from = to;
    }
    sorted = [].concat(...pieces, sorted.slice(from));
    return true;
  }

  function inOrder(slots) {
    if (slots.length <= Math.max(FEW, added.length)) return slots.sort(compare);
    while (added.length) settleSome();
    const isWanted = new Uint8Array(sorted.length);
    for (let index = slots.length - 1; index >= 0; index--) isWanted[slots[index]] = 1;
    return sorted.filter((slot) => isWanted[slot]);
  }

  return { add: (slot) => added.push(slot), settleSome, inOrder };
}
