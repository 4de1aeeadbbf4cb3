const IN_LATIN = Object.fromEntries(
  (
    "аa бb вv гg дd еe ёyo жj зz иi йy кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsh ъ ыi ь " +
    "эe юyu яya ўo қk ғg ҳh іi"
  )
    .split(" ")
    .map((pair) => [pair[0], pair.slice(1)])
);
// Typists and readers mix q with k and x with h. The others are the coming Uzbek alphabet's.
const SAME_AS = { q: "k", x: "h", ş: "sh", ç: "ch", ı: "i" };

const MARKS = [
  [/[\p{N}#]/u, "#"],
  [/[\n\r]/, "\n"],
  [/\s/, " "],
  [/['`´ʻʼ‘’\p{M}\p{Cf}\udc00-\udfff]/u, "'"],
  [/["«»“”„]/, '"'],
  [/\p{Pd}/u, "-"],
  [/\p{Sc}/u, "$"],
  [/[•·★☆]/, "*"],
  [/…/, "."],
  [/№/, "N"],
  [/[©®]/, "~"],
  [/[\ud83c-\ud83e\p{Extended_Pictographic}]/u, "E"]
];

function describeUnit(unit) {
  const lower = unit.toLowerCase();
  const base = lower.normalize("NFKD")[0];
  const latin = IN_LATIN[lower] ?? SAME_AS[lower] ?? (/[a-z]/.test(base) ? base : null);
  const mark = MARKS.find(([pattern]) => pattern.test(unit))?.[1];
  return {
    letters: latin === null ? null : [...Buffer.from(latin)],
    isCapital: lower !== unit,
    isCyrillic: lower in IN_LATIN,
    startsWithY: lower === "е",
    mark: (mark ?? (/[!-~]/.test(unit) ? unit : "~")).charCodeAt(0)
  };
}

const units = new Array(0x10000).fill(null);
const [SPACE, NEWLINE, DIGIT, APOSTROPHE, Y] = Buffer.from(" \n#'y");
const [LOWER, CAPITALISED, UPPER, INITIAL] = Buffer.from("wWUI");

function shapeOfWord(capitals, length) {
  if (capitals === 0) return LOWER;
  if (capitals < length) return CAPITALISED;
  return length === 1 ? INITIAL : UPPER;
}

/**
 * Folds both scripts into one lower-case Latin spelling with no apostrophes, so that "goʻsht" and
 * "гўшт" are one word.
 *
 * - `words` point into `letters`. A run of digits, masked or not, is the word "#". `before` and
 *   `after` are the codes of the marks beside a word, or 0.
 * - `shape` is the text with a letter for each word (w, W, U or I, by its capitals), "#" for each
 *   digit, "E" for an emoji, and spaces only between digits: "Narxi: 45 000 soʻm" is "W:## ###w".
 */
export default function tokenize(text) {
  const letters = Buffer.allocUnsafe(text.length * 2);
  const shape = Buffer.allocUnsafe(text.length + 1);
  const words = [];
  let letterCount = 0;
  let shapeLength = 0;
  let before = NEWLINE;
  let at = 0;

  const unitAt = (index) => {
    const code = index < text.length ? text.charCodeAt(index) : NEWLINE;
    return (units[code] ??= describeUnit(String.fromCharCode(code)));
  };

  while (at <= text.length) {
    let unit = unitAt(at);
    const start = letterCount;
    let cyrillic = 0;
    let length = 0;

    if (unit.letters) {
      let capitals = 0;
      if (unit.startsWithY) letters[letterCount++] = Y;
      for (; unit.letters || unit.mark === APOSTROPHE; unit = unitAt(++at)) {
        if (!unit.letters) continue;
        for (let i = 0; i < unit.letters.length; i++) letters[letterCount++] = unit.letters[i];
        if (unit.isCapital) capitals++;
        if (unit.isCyrillic) cyrillic++;
        length++;
      }
      shape[shapeLength++] = shapeOfWord(capitals, length);
    } else if (unit.mark === DIGIT) {
      if (shapeLength && shape[shapeLength - 1] === DIGIT) shape[shapeLength++] = SPACE;
      for (; unit.mark === DIGIT; unit = unitAt(++at)) shape[shapeLength++] = DIGIT;
      letters[letterCount++] = DIGIT;
    } else {
      const { mark } = unit;
      at++;
      if (mark === SPACE || mark === APOSTROPHE || (mark === NEWLINE && before === mark)) continue;
      if (!before) words[words.length - 1].after = mark;
      shape[shapeLength++] = before = mark;
      continue;
    }
    words.push({ start, end: letterCount, isCyrillic: cyrillic * 2 > length, before, after: 0 });
    before = 0;
  }
  return { letters, words, shape: shape.toString("latin1", 0, shapeLength) };
}
