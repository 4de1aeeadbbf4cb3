import {
  APOSTROPHE,
  CYRILLIC,
  DIGIT,
  HYPHEN,
  IN_WORD,
  kindOf,
  LATIN,
  plainLetters,
  scriptOf,
  SIGN
} from "./letters.js";
import { unmixed, withDigitsAsLetters } from "./lookAlikes.js";

const MAX_WORD_LENGTH = 40;
const NONE = [];

const cut = (word) => word.slice(0, MAX_WORD_LENGTH);

const withUzbekLetters = (word) =>
  cut(word.includes("'") ? word.replace(/o'/g, "ö").replace(/g'/g, "ğ").replace(/'/g, "") : word);

/** How many characters at this place join two parts of one word, or 0. */
function jointLength(text, at) {
  const kind = kindOf(text.charCodeAt(at));
  if (kind !== APOSTROPHE && kind !== HYPHEN) return 0;
  const next = text[at + 1];
  // A word goes on over a hyphen at a line's end, and over a space read after the mark of oʻ.
  const isWide =
    kind === HYPHEN
      ? next === "\n"
      : (next === " " && /[og][ʻ‘'`]/.test(text.slice(at - 1, at + 1))) ||
        kindOf(text.charCodeAt(at + 1)) === APOSTROPHE;
  const length = isWide ? 2 : 1;
  return kindOf(text.charCodeAt(at + length)) & IN_WORD ? length : 0;
}

function compoundWord(start, end, written, hasDigits) {
  const plain = plainLetters(written);
  const wholes = unmixed(plain.replace(/-/g, "").slice(0, 2 * MAX_WORD_LENGTH));
  const pieces = plain.match(/\d+|[^\d'-][^\d-]*/g) ?? NONE;
  const misread = hasDigits ? withDigitsAsLetters(wholes[0], scriptOf(wholes[0])) : NONE;
  return {
    start,
    end,
    spellings: wholes.map(withUzbekLetters).filter(Boolean),
    repairs: misread.map(withUzbekLetters),
    parts:
      pieces.length > 1 ? pieces.map((piece) => withUzbekLetters(unmixed(cut(piece))[0])) : NONE
  };
}

const simpleWord = (start, end, word) => ({
  start,
  end,
  spellings: [word],
  repairs: NONE,
  parts: NONE
});

/**
 * Splits a tidy text into words and signs (emoji, currencies), each with its place. `spellings`
 * are the word as one piece, `repairs` the same with digits taken for letters, and `parts` what
 * hyphens and digits divide it into. Plain numbers are left to numbers.js.
 */
export function wordsOf(tidyText) {
  // The padding lets every look ahead stay inside the string.
  const text = `${tidyText.toLowerCase()}   `;
  const words = [];
  const signs = [];
  for (let at = 0; at < tidyText.length;) {
    const start = at;
    let kind = kindOf(text.charCodeAt(at));
    let kinds = 0;
    while (kind & IN_WORD) {
      kinds |= kind;
      kind = kindOf(text.charCodeAt(++at));
      if (kind & (APOSTROPHE | HYPHEN)) {
        const length = jointLength(text, at);
        if (length) kinds |= kind;
        at += length;
        kind = kindOf(text.charCodeAt(at));
      }
    }
    if (kinds === LATIN || kinds === CYRILLIC) {
      words.push(simpleWord(start, at, cut(text.slice(start, at))));
    } else if (kinds & IN_WORD & ~DIGIT) {
      const word = compoundWord(start, at, text.slice(start, at), kinds & DIGIT);
      if (word.spellings.length) words.push(word);
    } else if (!kinds) {
      at += kind === SIGN && text.codePointAt(at) > 0xffff ? 2 : 1;
      if (kind === SIGN) signs.push(simpleWord(start, at, text.slice(start, at)));
    }
  }
  return { words, signs };
}

export const isNumber = (part) => kindOf(part.charCodeAt(0)) === DIGIT;
