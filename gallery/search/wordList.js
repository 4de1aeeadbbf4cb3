import { COLUMNS, isSettled, shortestMatch } from "./automaton.js";
import { betterOf, NO_MATCH } from "./grades.js";
import { isNumber } from "./words.js";

// Few words are longer.
const LONG_WORD = 10;
const GROUP_END = "!";
// A word goes on for as long as its characters are above this one.
const LAST_SEPARATOR = GROUP_END.charCodeAt(0);

/**
 * Words as they are stored and matched: every way to read each, once, after a space. Those of one
 * length stand together, longest first: " plov qora! osh!".
 */
export function wordList(words) {
  const all = new Set();
  for (let index = 0; index < words.length; index++) {
    const { spellings, repairs, parts } = words[index];
    all.add(spellings[0]);
    if (spellings.length === 1 && !parts.length) continue;
    for (const word of [...spellings, ...repairs]) all.add(word);
    for (const part of parts) if (!isNumber(part)) all.add(part);
  }
  const byLength = [];
  all.forEach((word) => (byLength[word.length] ??= [""]).push(word));
  return byLength
    .map((group) => group.join(" ") + GROUP_END)
    .reverse()
    .join("");
}

export const wordsIn = (list) => list.replaceAll(GROUP_END, "").split(" ").slice(1);

export const hasWord = (list, word) =>
  list.includes(` ${word} `) || list.includes(` ${word}${GROUP_END}`);

/** Makes a function that gives the best grade that a machine gives any word of a list. */
export function listGrader(machine) {
  const { start, follow } = machine;

  function gradeAt(list, first) {
    let state = start;
    for (let at = first, code; (code = list.charCodeAt(at)) > LAST_SEPARATOR; at++) {
      state = state.next[COLUMNS[code]] ?? follow(state, code);
      if (!state) return NO_MATCH;
      if (state.grade && isSettled(state)) break;
    }
    return state.grade;
  }

  return start.otherwise ? byLength(machine, gradeAt) : byFirstLetter(machine, gradeAt);
}

function byFirstLetter({ start }, gradeAt) {
  const openings = start.named.map((code) => ` ${String.fromCharCode(code)}`);
  return (list) => {
    let best = NO_MATCH;
    for (let index = 0; index < openings.length; index++) {
      const opening = openings[index];
      for (let at = list.indexOf(opening); at !== -1; at = list.indexOf(opening, at + 2)) {
        const grade = gradeAt(list, at + 1);
        if (grade) best = betterOf(best, grade);
      }
    }
    return best;
  };
}

/** Flags the pairs of letters that a match may start with, by the low seven bits of each. */
function openingPairs({ start, follow }) {
  const flags = new Uint8Array(128 * 128);
  const flag = (first, { otherwise, named }) => {
    const row = (first & 127) << 7;
    if (otherwise) flags.fill(1, row, row + 128);
    else for (let at = named.length - 1; at >= 0; at--) flags[row | (named[at] & 127)] = 1;
  };
  for (let first = 0; first < 128; first++) flag(first, start.otherwise);
  for (const first of start.named) flag(first, follow(start, first));
  return flags;
}

/** For a word that may have slipped in its first letter, so that any long enough word may match. */
function byLength(machine, gradeAt) {
  const shortest = shortestMatch(machine, LONG_WORD);
  const pairs = openingPairs(machine);
  return (list) => {
    let best = NO_MATCH;
    for (let at = list.indexOf(" ") + 1; at && at < list.length; at++) {
      const groupEnd = list.indexOf(GROUP_END, at);
      const space = list.indexOf(" ", at);
      const stride = (space !== -1 && space < groupEnd ? space : groupEnd) - at + 1;
      if (stride <= shortest) break;
      for (; at < groupEnd; at += stride) {
        if (!pairs[((list.charCodeAt(at) & 127) << 7) | (list.charCodeAt(at + 1) & 127)]) continue;
        const grade = gradeAt(list, at);
        if (grade) best = betterOf(best, grade);
      }
    }
    return best;
  };
}
