const SPACE = 32;
const ROOT = 0;
const GROWTH = 1.25;

function withRoomFor(length, array) {
  if (length <= array.length) return array;
  const larger = new array.constructor(Math.ceil(length * GROWTH));
  larger.set(array);
  return larger;
}

/**
 * A tree of words by their letters, where each word lists the slots that hold it. It lives in
 * typed arrays, which take a fraction of the memory of objects and give the collector no work.
 */
export default function createWordTree() {
  // By node. As a link, 0 means none.
  let letters = new Uint16Array(1);
  let firstChild = new Int32Array(1);
  let nextSibling = new Int32Array(1);
  let lastEntry = new Int32Array(1);
  let nodeCount = 1;
  // By entry: one for each word of each slot.
  let entrySlot = new Int32Array(1);
  let earlierEntry = new Int32Array(1);
  let entryCount = 1;

  function makeRoom(characters) {
    letters = withRoomFor(nodeCount + characters, letters);
    firstChild = withRoomFor(nodeCount + characters, firstChild);
    nextSibling = withRoomFor(nodeCount + characters, nextSibling);
    lastEntry = withRoomFor(nodeCount + characters, lastEntry);
    entrySlot = withRoomFor(entryCount + characters, entrySlot);
    earlierEntry = withRoomFor(entryCount + characters, earlierEntry);
  }

  /** Adds each word that follows a space in the list. */
  function add(list, slot) {
    makeRoom(list.length);
    for (let at = list.indexOf(" "); at !== -1 && at < list.length;) {
      let parent = ROOT;
      let code;
      while ((code = list.charCodeAt(++at)) > SPACE) {
        let child = firstChild[parent];
        let before = 0;
        while (child && letters[child] !== code) {
          before = child;
          child = nextSibling[child];
        }
        if (!child) {
          // Last among its siblings, so that common letters, which come early, are found first.
          child = nodeCount++;
          letters[child] = code;
          if (before) nextSibling[before] = child;
          else firstChild[parent] = child;
        }
        parent = child;
      }
      entrySlot[entryCount] = slot;
      earlierEntry[entryCount] = lastEntry[parent];
      lastEntry[parent] = entryCount++;
    }
  }

  /** Writes into `grades`, by slot, the best grade that the machine gives any word of that slot. */
  function grade({ start, columns, follow }, grades) {
    function visit(parent, state) {
      const { next } = state;
      for (let child = firstChild[parent]; child; child = nextSibling[child]) {
        const reached = next[columns[letters[child]]] ?? follow(state, letters[child]);
        if (!reached) continue;
        const found = reached.grade;
        for (let entry = found && lastEntry[child]; entry; entry = earlierEntry[entry]) {
          const slot = entrySlot[entry];
          const known = grades[slot];
          if (!known || found < known) grades[slot] = found;
        }
        if (firstChild[child]) visit(child, reached);
      }
    }
    visit(ROOT, start);
  }

  return { add, grade };
}
