import { COLUMN_COUNT, COLUMNS, isSettled } from "./automaton.js";

const ROOT = 0;
const GROWTH = 1.25;
const REMEMBERED_WORDS = 16000;
const MANY_CHILDREN = 9;
const MAX_TABLES = 0xffff;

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
  let tableOf = new Uint16Array(1);
  let nodeCount = 1;
  // A node with many children also has a table of them by letter. Table 0 stays empty.
  let tables = new Int32Array(COLUMN_COUNT);
  let tableCount = 1;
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
      [nextSibling, lastEntry, tableOf] = [nextSibling, lastEntry, tableOf].map(grown);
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

  function addTable(parent) {
    tableOf[parent] = tableCount++;
    while (tables.length < tableCount * COLUMN_COUNT) tables = grown(tables);
  }

  /** Finds or makes a child that the parent's table, if it has one, does not list. */
  function childFor(parent, code) {
    let count = 1;
    for (let child = firstChild[parent]; child; child = nextSibling[child], count++) {
      if (letters[child] === code) return child;
    }
    const made = newNode(code);
    nextSibling[made] = firstChild[parent];
    firstChild[parent] = made;
    if (count === MANY_CHILDREN && tableCount < MAX_TABLES) addTable(parent);
    const table = tableOf[parent] * COLUMN_COUNT;
    for (let child = table && made; child; child = nextSibling[child]) {
      if (COLUMNS[letters[child]]) tables[table + COLUMNS[letters[child]]] = child;
    }
    return made;
  }

  function nodeFor(word) {
    let parent = ROOT;
    for (let at = 0; at < word.length; at++) {
      const code = word.charCodeAt(at);
      parent = tables[tableOf[parent] * COLUMN_COUNT + COLUMNS[code]] || childFor(parent, code);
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

    function enter(child, reached, isInitial) {
      const { grade, otherwise } = reached;
      if (grade && isSettled(reached)) return giveToAllUnder(child, grade);
      if (grade && lastEntry[child]) give(grade, lastEntry[child]);
      const given = isInitial && isSettled(otherwise) && otherwise;
      if (given) give(given.grade, lastUnder.get(letters[child]));
      if (firstChild[child]) visitChildren(child, reached, given);
    }

    /** `given` is a state whose grade every slot under the parent already has. */
    function visitChildren(parent, state, given) {
      const { next, named } = state;
      const table = tableOf[parent] * COLUMN_COUNT;
      if (table && !state.otherwise && !state.namesOtherScript) {
        for (let index = named.length - 1; index >= 0; index--) {
          const column = COLUMNS[named[index]];
          const child = tables[table + column];
          const reached = child && (next[column] ?? follow(state, named[index]));
          if (reached) enter(child, reached, parent === ROOT);
        }
        return;
      }
      for (let child = firstChild[parent]; child; child = nextSibling[child]) {
        const reached = next[COLUMNS[letters[child]]] ?? follow(state, letters[child]);
        if (reached && reached !== given) enter(child, reached, parent === ROOT);
      }
    }

    visitChildren(ROOT, start, false);
    return { slots, grades };
  }

  return { add, match };
}
