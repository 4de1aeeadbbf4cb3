const FEW = 100;

/** Items in order. Changes wait until the list is next read, and are then applied together. */
export default function createSortedList(compare) {
  const added = new Set();
  const removed = new Set();
  let items = [];

  function placeOf(item) {
    let low = 0;
    for (let high = items.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (compare(items[middle], item) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return {
    add: (item) => removed.delete(item) || added.add(item),
    remove: (item) => added.delete(item) || removed.add(item),
    reset(all) {
      added.clear();
      removed.clear();
      items = [...all].sort(compare);
    },
    read() {
      if (removed.size > FEW) items = items.filter((item) => !removed.has(item));
      else for (const item of removed) items.splice(placeOf(item), 1);
      if (added.size > FEW) items = [...items, ...added].sort(compare);
      else for (const item of added) items.splice(placeOf(item), 0, item);
      added.clear();
      removed.clear();
      return items;
    }
  };
}
