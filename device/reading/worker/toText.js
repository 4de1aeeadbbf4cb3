const STUTTER = /^(\p{L})\1\1\p{L}*$/iu;
const SMALL_RUSSIAN_WORDS = new Map(Object.entries({ B: "в", c: "с", u: "и", Ha: "на", He: "не" }));

/** Settles marks that look the same, by the language and by the word that follows. */
function spell({ text, language }, index, words) {
  const next = words[index + 1]?.text ?? "";
  if (text === "|" && /^[a-z]/.test(next)) return "I";
  if (SMALL_RUSSIAN_WORDS.has(text) && /^[а-я]{3}/.test(next)) return SMALL_RUSSIAN_WORDS.get(text);
  return language === "uzb" ? text.replace(/([og])['‘’`]/gi, "$1ʻ") : text;
}

/** Icons and ticks pass for a letter or two, and they stand at the ends of a line. */
function isNoise({ bare, merit }, index, words) {
  if (STUTTER.test(bare)) return merit < 90;
  if (!bare) return merit < 85;
  if (index > 0 && index < words.length - 1) return merit < 15;
  return merit < (bare.length > 2 || /\d/.test(bare) ? 30 : 60);
}

/** Whether a word shows by itself that its line is text. Short ones turn up in any pattern. */
function isSolid({ text, bare, letters, merit, confidence }, line) {
  if (STUTTER.test(bare)) return false;
  const needed = line.isOnPlain && line.count >= bare.length - 1 && line.order >= 0.75 ? 45 : 72;
  if (/\d/.test(bare)) {
    return text.length >= 2 && confidence >= (bare.length - letters > 1 ? needed : 85);
  }
  if (letters >= 5) return merit >= 60 && confidence >= needed - 8 * (letters - 4);
  return letters >= 3 && merit >= 75 && confidence >= needed;
}

/** The engine is seldom sure of the space in "1 кг", but a character for each mark is proof too. */
function isAmount(words, line) {
  const text = words.map((word) => word.text).join("");
  const characters = text.replace(/[.,]/g, "").length;
  return (
    line.isOnPlain &&
    line.order === 1 &&
    characters === line.count &&
    /^\d[\d.,]*\p{Ll}{1,3}\.?$/u.test(text)
  );
}

/** A line's text, without what the models made of icons and of patterns in photos. */
export function toText(words, line) {
  if (isAmount(words, line)) return words.map(spell).join(" ");
  const isPlainlyText = line.isOnPlain && line.count >= 5 && line.order >= 0.8;
  const isReadable = ({ bare }) => isPlainlyText && bare.length >= 4 && !STUTTER.test(bare);
  const isEvidence = (word) =>
    isSolid(word, line) || (isReadable(word) && (word.merit > 10 || !word.letters));
  const longKnownWords = words.filter(({ isSure, letters }) => isSure && letters >= 5);
  if (!words.some(isEvidence) && longKnownWords.length < 2) return "";
  return words
    .filter((word, index) => isReadable(word) || !isNoise(word, index, words))
    .map(spell)
    .join(" ");
}
