// Kinds of character, as bits, so that a word's kinds add up.
export const LATIN = 1;
export const CYRILLIC = 2;
export const DIGIT = 4;
const OTHER_LETTER = 8;
export const APOSTROPHE = 16;
export const HYPHEN = 32;
export const SIGN = 64;
const SEPARATOR = 128;

export const IN_WORD = LATIN | CYRILLIC | DIGIT | OTHER_LETTER;

export const LATIN_LETTER = /[a-zöğşç]/;
export const CYRILLIC_LETTER = /[а-яёўқғҳ]/;

const KIND_TESTS = [
  [LATIN, LATIN_LETTER],
  [CYRILLIC, CYRILLIC_LETTER],
  [DIGIT, /\d/],
  // A reader often takes the mark of oʻ for a double quote.
  [APOSTROPHE, /['`´ʹʻʼʽʾʿˈˊˋ‘’‛′‵"“”]/],
  [HYPHEN, /[-‐‑]/],
  [OTHER_LETTER, /[\p{L}\p{M}]/u],
  [SIGN, /[\p{So}\p{Sc}\ud83c-\ud83e]/u]
];

const kinds = new Uint8Array(0x10000);

function learnKind(code) {
  const character = String.fromCharCode(code);
  kinds[code] = KIND_TESTS.find(([, test]) => test.test(character))?.[0] ?? SEPARATOR;
  return kinds[code];
}

/** The kind of a lower-case UTF-16 unit. */
export const kindOf = (code) => kinds[code] || learnKind(code);

export const scriptOf = (word) => (CYRILLIC_LETTER.test(word) ? CYRILLIC : LATIN);

/** Reads "a:b c:d,e" as [[a, b], [c, d], [c, e]]. */
export const pairs = (list) =>
  list.split(" ").flatMap((pair) => {
    const [from, to] = pair.split(":");
    return to.split(",").map((each) => [from, each]);
  });

/** Every string made of one choice from each list, in order. */
export const combinations = (lists) =>
  lists.reduce((heads, list) => heads.flatMap((head) => list.map((tail) => head + tail)), [""]);

// Letters that dropping the accent would get wrong: drafts of the coming Uzbek alphabet, and
// neighbours' letters that keyboards and readers put in place of Uzbek ones.
const STAND_INS = new Map(
  pairs(
    "ō:ö ŏ:ö õ:ö ḡ:ğ ǵ:ğ ǧ:ğ ġ:ğ ș:ş š:ş č:ç ı:i ß:ss æ:ae œ:oe ø:o ł:l đ:d ə:a " +
      "ӯ:ў ӽ:ҳ һ:ҳ ӄ:қ ҝ:қ ҡ:қ ґ:г ҷ:ч ә:а ө:о ү:у ұ:у ң:н є:е і:i ї:i ј:j ѕ:s"
  )
);

/**
 * A lower-case word without accents, its apostrophes as ' and its hyphens as -. A double quote may
 * be a mark or a gap between words, so it becomes both.
 */
export function plainLetters(word) {
  let plain = "";
  for (let at = 0; at < word.length; at++) {
    const letter = word[at];
    const kind = kindOf(word.charCodeAt(at));
    if (kind === APOSTROPHE) plain += /["“”]/.test(letter) ? "'-" : "'";
    else if (kind === OTHER_LETTER) plain += STAND_INS.get(letter) ?? withoutAccent(letter);
    else plain += kind & IN_WORD ? letter : "-";
  }
  return plain;
}

const withoutAccent = (letter) => letter.normalize("NFD").replace(/\p{M}/gu, "");

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/;
const STYLED = /[İ\ufb00-\ufb06\uff01-\uff5e]|\ud835[\udc00-\udfff]/;
const UNTIDY = new RegExp(`${INVISIBLE.source}|${STYLED.source}|\r\n?`, "g");

/** The text without invisible or styled characters. Its lower case has the same length. */
export const tidy = (text) =>
  text.normalize("NFC").replace(UNTIDY, (found) => {
    if (found[0] === "\r") return "\n";
    if (found === "İ") return "I";
    return INVISIBLE.test(found) ? "" : found.normalize("NFKC");
  });
