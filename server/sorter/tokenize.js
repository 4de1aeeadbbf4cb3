const IN_LATIN = Object.fromEntries(
  (
    "аa бb вv гg дd еe ёyo жj зz иi йy кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsh ъ ыy ь " +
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

const [SPACE, NEWLINE, DIGIT, APOSTROPHE, Y] = Buffer.from(" \n#'y");
const [LOWER, CAPITALISED, UPPER, INITIAL] = Buffer.from("wWUI");

function shapeOfWord(capitals, length) {
  if (capitals === 0) return LOWER;
  if (capitals < length) return CAPITALISED;
  return length === 1 ? INITIAL : UPPER;
}

const units = new Array(0x10000).fill(null);

/** Every text is read as ending with a line break. */
function unitAt(text, index) {
  const code = index < text.length ? text.charCodeAt(index) : NEWLINE;
  return (units[code] ??= describeUnit(String.fromCharCode(code)));
}

/**
 * Folds both scripts into one lower-case Latin spelling with no apostrophes, so that "goʻsht" and
 * "гўшт" are one word.
 *
 * - `words` point into `letters`. A run of digits, masked or not, is the word "#".
 * - `shape` is the text with a letter for each word (w, W, U or I, by its capitals), "#" for each
 *   digit, "E" for an emoji, and spaces only between digits: "Narxi: 45 000 soʻm" is "W:## ###w".
 */
export default function tokenize(text) {
  const letters = Buffer.allocUnsafe(text.length * 2);
  const shape = Buffer.allocUnsafe(text.length + 1);
  const words = [];
  let letterCount = 0;
  let shapeLength = 0;

  for (let at = 0; at <= text.length;) {
    let unit = unitAt(text, at);
    const start = letterCount;
    const previous = shapeLength ? shape[shapeLength - 1] : NEWLINE;

    if (unit.letters) {
      let length = 0;
      let capitals = 0;
      let cyrillic = 0;
      if (unit.startsWithY) letters[letterCount++] = Y;
      for (; unit.letters || unit.mark === APOSTROPHE; unit = unitAt(text, ++at)) {
        if (!unit.letters) continue;
        for (let i = 0; i < unit.letters.length; i++) letters[letterCount++] = unit.letters[i];
        if (unit.isCapital) capitals++;
        if (unit.isCyrillic) cyrillic++;
        length++;
      }
      shape[shapeLength++] = shapeOfWord(capitals, length);
      words.push({ start, end: letterCount, isCyrillic: cyrillic * 2 > length });
    } else if (unit.mark === DIGIT) {
      if (previous === DIGIT) shape[shapeLength++] = SPACE;
      for (; unit.mark === DIGIT; unit = unitAt(text, ++at)) shape[shapeLength++] = DIGIT;
      letters[letterCount++] = DIGIT;
      words.push({ start, end: letterCount, isCyrillic: false });
    } else {
      const { mark } = unit;
      const isBlankLine = mark === NEWLINE && previous === NEWLINE;
      if (mark !== SPACE && mark !== APOSTROPHE && !isBlankLine) shape[shapeLength++] = mark;
      at++;
    }
  }
  return { letters, words, shape: shape.toString("latin1", 0, shapeLength) };
}
