import { BEGUN, EXACT, NO_MATCH } from "./grades.js";

const GAP = "[ \\t\\u00a0\\u2007-\\u200a\\u202f()'’\\u2010-\\u2015\\u2212-]{1,3}";
// Only a card or account number, in its groups of four, goes on over a line break.
const WRAP = "(?<=\\d{4} \\d{4}) ?\\n(?=\\d{4}(?![\\d.,:]\\d))";
const NUMBER = new RegExp(`\\d+(?:(?:[.,:/]|${GAP}|${WRAP})\\d+)*`, "g");

/** The numbers of a tidy text. `groups` are what spaces and dashes divide one into. */
export const numbersOf = (text) =>
  Array.from(text.matchAll(NUMBER), ({ 0: written, index }) => ({
    start: index,
    end: index + written.length,
    groups: written.replace(/[,:/]/g, ".").split(/[^\d.]+/)
  }));

/** Drops the points that only group digits, so that 12.50 stays apart from 1250. */
function withoutGrouping(group) {
  if (!group.includes(".") || group.startsWith("0.")) return group;
  const pieces = group.replace(/\.(?=\d{3}(?!\d))/g, "").split(".");
  return pieces.join(pieces.length > 2 ? "" : ".");
}

const spellingsOf = (groups) => [groups.join(""), groups.map(withoutGrouping).join("")];

/** Numbers as they are stored and matched: each whole and in its pieces, between bars. */
export function numberList(numbers) {
  const all = new Set();
  for (const { groups } of numbers) {
    for (const spelling of [...spellingsOf(groups), ...groups]) {
      all.add(spelling);
      if (spelling.includes(".")) for (const piece of spelling.split(".")) all.add(piece);
    }
  }
  return all.size ? `|${[...all].join("|")}|` : "";
}

const KEY_LENGTH = 3;

/** Every three digits in a row. A text can hold a number only if it has all of the number's. */
export function digitKeys(numbers) {
  const keys = new Set();
  for (const digits of numbers.split(/[|.]/)) {
    for (let at = KEY_LENGTH; at <= digits.length; at++)
      keys.add(digits.slice(at - KEY_LENGTH, at));
  }
  return [...keys];
}

// What must stand before and after a query's digits in a number list.
export const ANYWHERE = ["", ""];
export const FROM_START = ["|", ""];
export const WHOLE = ["|", "|"];

const zerosIn = (key) => key.split("0").length;

/** A number of a query. `gradeIn` takes a number list. */
export function numberTerm(groups, [before, after]) {
  const spellings = [...new Set(spellingsOf(groups))];
  const wanted = spellings.map((spelling) => before + spelling + after);
  const wholes = spellings.map((spelling) => `|${spelling}|`);
  return {
    digits: spellings[0].replace(/\./g, ""),
    // Prices and years make zeros common.
    key: digitKeys(spellings[0])
      .reverse()
      .sort((a, b) => zerosIn(a) - zerosIn(b))[0],
    gradeIn(list) {
      let grade = NO_MATCH;
      for (let index = 0; index < wanted.length; index++) {
        if (!list.includes(wanted[index])) continue;
        if (list.includes(wholes[index])) return EXACT;
        grade = BEGUN;
      }
      return grade;
    }
  };
}
