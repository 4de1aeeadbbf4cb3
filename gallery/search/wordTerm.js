import { compile } from "./automaton.js";
import { betterOf, EXACT, NO_MATCH } from "./grades.js";
import wordPattern from "./wordPattern.js";

const SPACE = 32;

function bestGrade({ start, columns, follow, openings }, list) {
  let best = NO_MATCH;
  for (let index = 0; index < openings.length; index++) {
    const opening = openings[index];
    for (let at = list.indexOf(opening); at !== -1; at = list.indexOf(opening, at)) {
      let state = start;
      let code;
      while (state && (code = list.charCodeAt(++at)) > SPACE) {
        state = state.next[columns[code]] ?? follow(state, code);
      }
      if (state && state.grade) best = betterOf(best, state.grade);
    }
  }
  return best;
}

/** A word of a query. `gradeIn` takes a word list, or a whole search form. */
export default function wordTerm(word) {
  let compiled;
  function machine() {
    if (compiled) return compiled;
    const { openings, ...rest } = compile(wordPattern(word));
    compiled = { ...rest, openings: openings.map((letter) => ` ${letter}`) };
    return compiled;
  }
  return {
    word,
    machine,
    // The words of a pasted text are there as they stand, and need no machine each.
    gradeIn: (list) =>
      !compiled && list.includes(` ${word} `) ? EXACT : bestGrade(machine(), list)
  };
}
