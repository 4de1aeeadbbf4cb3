// A reader that knows only Latin letters turns "Привет" into "npuBeT" and "хлеб" into "xne6".
const CYRILLIC = "абвгғдеёжзийкқлмнопрстуўфхҳцчшщъыьэюя";
const TAKEN_FOR = "a6brraeex3uukknmhonpctyyoxxu4wwbbb3or";
const LOOK_ALIKES = new Map([...CYRILLIC].map((letter, index) => [letter, TAKEN_FOR[index]]));

const STRAY_CAPITAL = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;
const DIGIT_FOR_LETTER = /^[^0-25789]*(\p{Ll}[346]|[346]\p{Ll})[^0-25789]*$/u;
const UNLIKE_CYRILLIC = /[dfghijlqstvzFGLQSVZ]/g;

export const hasCyrillic = (text) => /\p{Script=Cyrillic}/u.test(text);

export const countLetters = (text) => text.match(/\p{L}/gu)?.length ?? 0;

/** What two readings of one word have in common, whichever script each took it for. */
export const shapeOf = (text) =>
  text
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, "")
    .replace(/\p{Script=Cyrillic}/gu, (letter) => LOOK_ALIKES.get(letter) ?? letter);

/** `"misread"` for Cyrillic in Latin look-alikes, `"sound"` for a real word, or `"unclear"`. */
export function judgeWord(word) {
  const letters = countLetters(word);
  if (hasCyrillic(word) || /\p{Lo}/u.test(word)) return "sound";
  if (letters < 3) return "unclear";
  const plainlyLatin = (word.match(UNLIKE_CYRILLIC)?.length ?? 0) / letters;
  const isOdd = STRAY_CAPITAL.test(word) || DIGIT_FOR_LETTER.test(word);
  const isBrandName = /^\P{L}*\p{Ll}?(\p{Lu}\p{Ll}{2,})+\P{L}*$/u.test(word);
  if (isOdd && !isBrandName && plainlyLatin <= 0.25) return "misread";
  return plainlyLatin > 0 ? "sound" : "unclear";
}
