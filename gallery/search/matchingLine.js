import { betterOf, GRADE_COUNT, NO_MATCH, worstShownWith } from "./grades.js";
import { tidy } from "./letters.js";
import { numberList, numbersOf } from "./numbers.js";
import parseQuery from "./query.js";
import { wordList } from "./wordList.js";
import { wordsOf } from "./words.js";

const MAX_LENGTH = 90;
// Little enough that the match is on the first line of a narrow card.
const MAX_LEAD = 24;
const ELLIPSIS = "…";

/** The stretch of a number that holds the digits asked for. */
function placeOfDigits(text, { start, end }, digits) {
  const places = [];
  for (let at = start; at < end; at++) if (text[at] >= "0" && text[at] <= "9") places.push(at);
  const first = places
    .map((at) => text[at])
    .join("")
    .indexOf(digits);
  return { start: places[first], end: places[first + digits.length - 1] + 1 };
}

function findMatches(text, needs) {
  const { words, signs } = wordsOf(text);
  const listed = (items, listOf) => items.map((item) => ({ item, list: listOf([item]) }));
  const allWords = listed(words.concat(signs), wordList);
  const allNumbers = listed(numbersOf(text), numberList);
  return needs.flatMap((readings, need) => {
    const matches = [];
    let best = NO_MATCH;
    for (const terms of readings) {
      const found = terms.map((term) =>
        (term.word ? allWords : allNumbers).flatMap(({ item, list }) => {
          const grade = term.gradeIn(list);
          if (!grade) return [];
          const { start, end } = term.word ? item : placeOfDigits(text, item, term.digits);
          return [{ start, end, grade, need }];
        })
      );
      if (found.every((places) => places.length)) matches.push(...found.flat());
    }
    for (const { grade } of matches) best = betterOf(best, grade);
    return matches.filter(({ grade }) => grade <= worstShownWith(best));
  });
}

/** The matches of the line that meets the most needs, and meets them best. */
function bestLineOf(text, matches) {
  const lines = new Map();
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    const start = text.lastIndexOf("\n", match.start) + 1;
    if (!lines.has(start)) lines.set(start, { start, marks: [], grades: new Map() });
    const { marks, grades } = lines.get(start);
    marks.push(match);
    grades.set(match.need, betterOf(grades.get(match.need), match.grade));
  }
  // Needs come longest first, and a long word says more than a short one.
  const worth = ([need, grade]) => 4 * GRADE_COUNT - grade + GRADE_COUNT / (need + 1);
  const score = ({ grades }) => [...grades].reduce((sum, each) => sum + worth(each), 0);
  return [...lines.values()].reduce((best, line) => (score(line) > score(best) ? line : best));
}

/** Cuts at a space where there is one, and never inside a surrogate pair. */
function cutBetween(text, from, to, space) {
  if (space >= Math.min(from, to) && space <= Math.max(from, to)) return space;
  return text.codePointAt(to - 1) > 0xffff ? to - 1 : to;
}

function shortened(text, { start: lineStart, marks }) {
  const first = marks[0] ?? { start: lineStart, end: lineStart };
  const lineEnd = `${text}\n`.indexOf("\n", marks.at(-1)?.end ?? lineStart);
  const earliest = first.start - MAX_LEAD;
  const from =
    earliest <= lineStart
      ? lineStart
      : cutBetween(text, first.start, earliest, text.indexOf(" ", earliest));
  const latest = from + MAX_LENGTH;
  const to =
    latest >= lineEnd
      ? lineEnd
      : cutBetween(text, first.end, latest, text.lastIndexOf(" ", latest));

  const pieces = [];
  let at = from + text.slice(from).search(/\S/);
  const add = (piece, marked) => {
    if (pieces.at(-1)?.marked === marked) pieces.at(-1).text += piece;
    else if (piece) pieces.push({ text: piece, marked });
  };
  const addUpTo = (end, marked) => {
    if (end > at) add(text.slice(at, end).replace(/\s+/g, " "), marked);
    at = Math.max(at, end);
  };
  if (from > lineStart) add(ELLIPSIS, false);
  for (const { start, end } of marks.filter((mark) => mark.start < to)) {
    addUpTo(start, false);
    addUpTo(Math.min(end, to), true);
  }
  addUpTo(text.slice(0, to).trimEnd().length, false);
  if (to < lineEnd) add(ELLIPSIS, false);
  return pieces;
}

/**
 * The line of a text that answers a query best, shortened around the match, as pieces
 * `{ text, marked }`. Without a match it is the first line, unmarked.
 */
export default function matchingLine(text, query) {
  const tidyText = tidy(text).trim();
  if (!tidyText) return [];
  // A line has no room for more, and each costs a pass over the text.
  const needs = parseQuery(query).slice(0, 8);
  const matches = needs.length ? findMatches(tidyText, needs) : [];
  return shortened(
    tidyText,
    matches.length ? bestLineOf(tidyText, matches) : { start: 0, marks: [] }
  );
}
