import { tidy } from "./letters.js";
import { ANYWHERE, FROM_START, numbersOf, numberTerm, WHOLE } from "./numbers.js";
import { isNumber, wordsOf } from "./words.js";
import wordTerm from "./wordTerm.js";

// Past these a paste has long since named its screenshot, and the rest is not looked at.
const MAX_QUERY_LENGTH = 12000;
const MAX_NEEDS = 64;
// More words than anyone types.
const PASTE_WORDS = 7;
const MAX_TYPED_GROUPS = 6;
const UZBEK_PHONE = /^998(\d{9})$/;

function wordReadings({ start, spellings, parts }, text, termFor) {
  const readings = spellings.map((spelling) => [termFor(spelling)]);
  // Apart, the a and the 52 of A52 are in every other text. The 5l of 1.5l is no code.
  const isShortCode =
    /^\D\d{1,2}$|^\d\D$/.test(spellings[0]) && !/[.,]/.test(text.charAt(start - 1));
  if (!parts.length || isShortCode) return readings;
  const partTerm = (part) => (isNumber(part) ? numberTerm([part], FROM_START) : termFor(part));
  return [...readings, [...new Set(parts)].slice(0, MAX_NEEDS).map(partTerm)];
}

const separateNumber = (groups) =>
  numberTerm(groups, groups.length === 1 && groups[0].length >= 4 ? ANYWHERE : WHOLE);

/** Digits with spaces between them are one number, or else two: "iphone 15 256". */
function numberReadings(groups, isPaste) {
  const readings = [[numberTerm(groups, ANYWHERE)]];
  const local = UZBEK_PHONE.exec(groups.join(""))?.[1];
  if (local) readings.push([numberTerm([local], WHOLE)]);
  // Pasting turns the line breaks between numbers into spaces.
  if (isPaste && groups.length > 2) {
    readings.push(groups.slice(0, MAX_NEEDS).map((group) => separateNumber([group])));
  }
  for (let cut = 1; cut < groups.length && groups.length <= MAX_TYPED_GROUPS; cut++) {
    const halves = [groups.slice(0, cut), groups.slice(cut)].map(separateNumber);
    const [longer, shorter] = halves.sort((a, b) => b.digits.length - a.digits.length);
    const isThousands = /^0\d\d(\.|$)/.test(groups[cut]);
    if (!isThousands && longer.digits !== shorter.digits) readings.push(halves);
  }
  return readings;
}

function needsOf(text, termFor) {
  const { words, signs } = wordsOf(text);
  const codes = words.filter(({ parts }) => parts.some(isNumber));
  const isInCode = ({ start, end, groups }) =>
    groups.length === 1 &&
    !groups[0].includes(".") &&
    codes.some((code) => code.start <= start && end <= code.end);
  const numbers = numbersOf(text).slice(0, MAX_NEEDS);

  const needs = new Map();
  const add = (name, readings) => {
    if (needs.size < MAX_NEEDS && !needs.has(name)) needs.set(name, readings());
  };
  // Readers seldom see emoji, so beside a word or a number they ask for nothing.
  for (const word of words.length || numbers.length ? words : signs) {
    add(word.spellings[0], () => wordReadings(word, text, termFor));
  }
  for (const { groups } of numbers.filter((number) => !isInCode(number))) {
    add(groups.join(" "), () => numberReadings(groups, words.length >= PASTE_WORDS));
  }
  return [...needs].sort(([a], [b]) => b.length - a.length).map(([, readings]) => readings);
}

// Each keystroke repeats the words before it, and each result card repeats the whole query.
let latest = { query: "", needs: [], terms: new Map() };

/**
 * What a query asks for, longest first. A text must meet every need. A need is a list of
 * readings, of which one is enough, and a reading is a list of terms, which must all be found.
 */
export default function parseQuery(query) {
  if (query === latest.query) return latest.needs;
  const terms = new Map();
  const termFor = (word) => {
    if (!terms.has(word)) terms.set(word, latest.terms.get(word) ?? wordTerm(word));
    return terms.get(word);
  };
  const needs = needsOf(tidy(query.trim().slice(0, MAX_QUERY_LENGTH)), termFor);
  latest = { query, needs, terms };
  return needs;
}
