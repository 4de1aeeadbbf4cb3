import { compile } from "./automaton.js";
import { EXACT } from "./grades.js";
import { hasWord, listGrader } from "./wordList.js";
import wordPattern from "./wordPattern.js";

/** A word of a query. `gradeIn` takes a word list, or a whole search form. */
export default function wordTerm(word) {
  let compiled;
  const term = {
    word,
    machine: () => (compiled ??= compile(wordPattern(word))),
    gradeIn(list) {
      // The words of a pasted text are there as they stand, and need no machine each.
      if (hasWord(list, word)) return EXACT;
      term.gradeIn = listGrader(term.machine());
      return term.gradeIn(list);
    }
  };
  return term;
}
