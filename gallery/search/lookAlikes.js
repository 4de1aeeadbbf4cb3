import { combinations, CYRILLIC, CYRILLIC_LETTER, LATIN, LATIN_LETTER, pairs } from "./letters.js";

// Cyrillic and Latin letters that print alike, in lower or upper case.
const TWINS = pairs("а:a в:b е:e ё:e к:k м:m н:h о:o р:p с:c т:t у:y х:x");
// What a reader that knows only Latin makes of some of the rest.
const NEAR_TWINS = pairs("и:u й:u п:n г:r ь:b ы:bi,bl ш:w щ:w и:i б:6 з:3 ч:4 қ:k ҳ:x ў:y");

function lookUp(twins) {
  const into = { [LATIN]: {}, [CYRILLIC]: {} };
  for (const [cyrillic, latin] of twins) {
    (into[LATIN][cyrillic] ??= []).push(latin);
    into[CYRILLIC][latin] ??= [cyrillic];
  }
  return into;
}

const CLOSE = lookUp(TWINS);
const WIDE = lookUp([...TWINS, ...NEAR_TWINS]);
const FOREIGN_TO = { [LATIN]: CYRILLIC_LETTER, [CYRILLIC]: LATIN_LETTER };

/** The ways to draw these letters in one script. None when a letter has no twin there. */
export function drawnIn(script, letters, { roughly }) {
  const twins = (roughly ? WIDE : CLOSE)[script];
  const choices = [...letters].map((letter) =>
    FOREIGN_TO[script].test(letter) ? (twins[letter] ?? []) : [letter]
  );
  // Second choices would multiply over a whole word.
  return combinations(letters.length > 3 ? choices.map((list) => list.slice(0, 1)) : choices);
}

/** A word that mixes the scripts, as it reads in each script that can draw all of it. */
export function unmixed(word) {
  if (!LATIN_LETTER.test(word) || !CYRILLIC_LETTER.test(word)) return [word];
  for (const roughly of [false, true]) {
    const readings = [CYRILLIC, LATIN].flatMap((script) => drawnIn(script, word, { roughly }));
    if (readings.length) return readings;
  }
  return [word];
}

const LETTERS_FOR_DIGITS = {
  [LATIN]: [
    { 0: "o", 1: "l", 5: "s" },
    { 0: "o", 1: "i", 5: "s" }
  ],
  [CYRILLIC]: [{ 0: "о", 3: "з", 4: "ч", 6: "б" }]
};
// Digits inside a word, or one at its edge, but not an amount with its unit, such as 10g or 3шт.
const MISREAD = /^(?:0(?=\D{2})|[346](?=\D{3}))?\D+(?:\d{1,2}\D+)*(?:\D{2}0)?$/;

/** What a word such as c0ffee or 6орщ says if its digits are misread letters. */
export function withDigitsAsLetters(word, script) {
  if (!MISREAD.test(word)) return [];
  return LETTERS_FOR_DIGITS[script]
    .map((letters) => word.replace(/\d/g, (digit) => letters[digit] ?? digit))
    .filter((reading) => !/\d/.test(reading));
}
