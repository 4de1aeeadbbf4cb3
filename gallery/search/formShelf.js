import { compile, wordsNode } from "./automaton.js";
import { digitKeys } from "./numbers.js";
import { numbersIn } from "./searchForm.js";
import { wordsIn } from "./wordList.js";
import createWordTree from "./wordTree.js";

/** Up to how many forms it is quicker to read through than to ask a tree about a term. */
function worthReading({ word, key }) {
  if (word) return word.length <= 2 ? 500 : 50;
  return key ? 1000 : Infinity;
}

/**
 * Holds search forms in numbered slots, and finds the slots that have one term. A slot is used
 * once, so what the trees remember of an emptied one can never be found again.
 */
export default function createFormShelf() {
  const forms = [];
  const numberLists = [];
  const everySlot = [];
  const wordTree = createWordTree();
  const digitTree = createWordTree();
  let slotsInTrees = 0;

  function read(term, slots, found) {
    const lists = term.word ? forms : numberLists;
    for (let index = 0, count = slots.length; index < count; index++) {
      const slot = slots[index];
      const grade = term.gradeIn(lists[slot]);
      if (!grade) continue;
      found.grades[slot] = grade;
      found.slots.push(slot);
    }
    return found;
  }

  const nothing = () => ({ slots: [], grades: new Uint8Array(forms.length) });

  function askTrees(term) {
    if (term.word) return wordTree.match(term.machine(), forms.length);
    const { slots } = digitTree.match(compile(wordsNode([term.key])), forms.length);
    return read(term, slots, nothing());
  }

  return {
    everySlot,
    nothing,
    formIn: (slot) => forms[slot],

    add(form) {
      everySlot.push(forms.length);
      numberLists.push(numbersIn(form));
      return forms.push(form) - 1;
    },

    empty(slot) {
      forms[slot] = numberLists[slot] = "";
    },

    isIndexed: () => slotsInTrees === forms.length,

    /** Puts about this many characters of waiting forms into the trees. */
    index(characters) {
      for (let done = 0; done < characters && slotsInTrees < forms.length; slotsInTrees++) {
        wordTree.add(wordsIn(forms[slotsInTrees]), slotsInTrees);
        digitTree.add(digitKeys(numberLists[slotsInTrees]), slotsInTrees);
        done += forms[slotsInTrees].length;
      }
    },

    /** Those of the slots that have the term, and their grades. Emptied ones may be among them. */
    find(term, slots) {
      if (!slotsInTrees || slots.length <= worthReading(term)) return read(term, slots, nothing());
      if (slots === everySlot) return read(term, slots.slice(slotsInTrees), askTrees(term));
      const waiting =
        slotsInTrees < forms.length ? slots.filter((slot) => slot >= slotsInTrees) : [];
      const { grades } = read(term, waiting, askTrees(term));
      return { slots: slots.filter((slot) => grades[slot]), grades };
    }
  };
}
