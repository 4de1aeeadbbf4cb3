import { COLUMNS, isSettled } from "./automaton.js";

const ROOT = 0;
const GROWTH = 1.25;
const REMEMBERED_WORDS = 30000;

function grown(array) {
  const larger = new array.constructor(Math.ceil(array.length * GROWTH));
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
  // By first letter, the last entry of a list of the slots with a longer word under it. It spares
  // the first keystroke a walk through a tenth of the tree.
  const lastUnder = new Map();
  // The words met first are mostly the common ones, which need not be spelt out each time.
  const remembered = new Map();

  function newNode(code) {
    const child = nodeCount++;
    if (child === letters.length) {
      [letters, firstChild] = [letters, firstChild].map(grown);
      [nextSibling, lastEntry] = [nextSibling, lastEntry].map(grown);
    }
    letters[child] = code;
    return child;
  }

  function newEntry(slot, earlier) {
    const entry = entryCount++;
    if (entry === entrySlot.length)
      [entrySlot, earlierEntry] = [entrySlot, earlierEntry].map(grown);
    entrySlot[entry] = slot;
    earlierEntry[entry] = earlier;
    return entry;
  }

  function nodeFor(word) {
    let parent = ROOT;
    for (let at = 0; at < word.length; at++) {
      const code = word.charCodeAt(at);
      let child = firstChild[parent];
      let before = 0;
      while (child && letters[child] !== code) child = nextSibling[(before = child)];
      if (!child) {
        // Last among its siblings, so that common letters, which come early, are found first.
        child = newNode(code);
        if (before) nextSibling[before] = child;
        else firstChild[parent] = child;
      }
      parent = child;
    }
    if (remembered.size < REMEMBERED_WORDS) remembered.set(word, parent);
    return parent;
  }

  function add(words, slot) {
    const initials = new Set();
    words.forEach((word) => {
      const last = remembered.get(word) ?? nodeFor(word);
      lastEntry[last] = newEntry(slot, lastEntry[last]);
      if (word.length > 1) initials.add(word.charCodeAt(0));
    });
    initials.forEach((code) => lastUnder.set(code, newEntry(slot, lastUnder.get(code) ?? 0)));
  }

  /** The slots with a word that the machine matches, and by slot the best grade that it gives. */
  function match({ start, follow }, slotCount) {
    const slots = [];
    const grades = new Uint8Array(slotCount);

    function give(grade, last) {
      for (let entry = last; entry; entry = earlierEntry[entry]) {
        const slot = entrySlot[entry];
        const known = grades[slot];
        if (!known) slots.push(slot);
        if (!known || grade < known) grades[slot] = grade;
      }
    }

    function giveToAllUnder(parent, grade) {
      // Most nodes have one child, which the loop follows without a call.
      for (let child = parent; child; child = firstChild[child]) {
        if (child !== parent) {
          for (let other = nextSibling[child]; other; other = nextSibling[other]) {
            giveToAllUnder(other, grade);
          }
        }
        if (lastEntry[child]) give(grade, lastEntry[child]);
      }
    }

    function visit(parent, state, given) {
      const { next } = state;
      for (let child = firstChild[parent]; child; child = nextSibling[child]) {
        const reached = next[COLUMNS[letters[child]]] ?? follow(state, letters[child]);
        if (!reached || reached === given) continue;
        if (reached.grade && isSettled(reached)) {
          giveToAllUnder(child, reached.grade);
          continue;
        }
        if (reached.grade && lastEntry[child]) give(reached.grade, lastEntry[child]);
        if (parent === ROOT && isSettled(reached.otherwise)) {
          give(reached.otherwise.grade, lastUnder.get(letters[child]));
          visit(child, reached, reached.otherwise);
        } else if (firstChild[child]) visit(child, reached, null);
      }
    }

    visit(ROOT, start, null);
    return { slots, grades };
  }

  return { add, match };
}
