import { cutColumns, findGap } from "./cutLine.js";
import { sumOf, widthOf } from "./numbers.js";

const SAME_SCRIPT = { eng: "uzb", rus: "uzb_cyrl", uzb_cyrl: "rus", uzb: "eng" };
const UZBEK_LETTER = /[қғҳў]|[og]['‘’]\p{L}/iu;
const GARBLED = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}|\p{L}[^\p{L}'‘’.\-/]+\p{L}|\d\p{Ll}{3}/u;
const PATIENCE = 4;

const countLetters = (text) => text.match(/\p{L}/gu)?.length ?? 0;

function judge(word, model, language) {
  const bare = word.text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, "");
  const letters = countLetters(bare);
  const isKnown = letters >= 3 && bare.split("-").every((part) => part && model.knows(part));
  const isGarbled = GARBLED.test(bare);
  const merit =
    word.confidence + (isKnown ? 6 * Math.min(letters - 2, 5) : 0) - (isGarbled ? 15 : 0);
  const isSure = letters === 0 ? word.confidence >= 80 : isKnown && merit >= 97;
  return { ...word, bare, letters, language, isKnown, isSure, merit };
}

const meritOf = (words) =>
  sumOf(words, (word) => word.merit * word.text.length) /
  (sumOf(words, (word) => word.text.length) || 1);

/** The stretches of a line between its sure words, as `[first, afterLast]`, last first. */
function findDoubts(words) {
  const doubts = [];
  words.forEach((word, index) => {
    if (word.isSure) return;
    if (doubts.at(-1)?.[1] === index) doubts.at(-1)[1]++;
    else doubts.push([index, index + 1]);
  });
  return doubts.reverse();
}

/** Two readings of one stretch, joined: between the spaces that both see, the better one. */
function pickBetter(words, others) {
  const groups = [];
  for (const word of [...words, ...others].sort((a, b) => a.left - b.left)) {
    if (!groups.length || word.left >= groups.at(-1).right - 6)
      groups.push({ right: 0, words: [] });
    groups.at(-1).right = Math.max(groups.at(-1).right, word.right);
    groups.at(-1).words.push(word);
  }
  const leaning = 0.25 * (meritOf(others) - meritOf(words));
  return groups.flatMap((group) => {
    const [held, offered] = [words, others].map((all) =>
      all.filter((word) => group.words.includes(word))
    );
    return meritOf(offered) + leaning > meritOf(held) + 2 ? offered : held;
  });
}

/**
 * Reads the lines of one picture. Each line goes to the model that has read most of the picture so
 * far, and only the words that it doubts go to the others.
 */
export function createLineReader(tesseract) {
  const wins = { eng: 0, rus: 0, uzb_cyrl: 0, uzb: 0 };
  const tries = { ...wins };
  const ranked = () => Object.keys(wins).sort((a, b) => wins[b] - wins[a]);
  const isPromising = (language) => wins[language] > 0 || tries[language] < PATIENCE;

  async function readWith(language, strip, from = 0, to = strip.width) {
    const model = await tesseract.model(language);
    const part = cutColumns(strip, from, to);
    const words = model.read(part);
    // The engine's word boxes are loose, so words are parted at the real blanks near them.
    const edges = words.map(({ left }, index) =>
      index === 0 ? from : findGap(strip, part.offset + left - 14, part.offset + left + 5)
    );
    return words.map((word, index) =>
      judge({ ...word, left: edges[index], right: edges[index + 1] ?? to }, model, language)
    );
  }

  async function readAgain(strip, doubted, isAlone) {
    const span = { left: doubted[0].left, right: doubted.at(-1).right };
    const longest = Math.max(...doubted.map(({ bare }) => bare.length));
    if (
      widthOf(span) < 12 ||
      (!isAlone && longest < 3 && (widthOf(span) < 40 || meritOf(doubted) > 75))
    )
      return doubted;
    let words = doubted;
    const offer = async (language) => {
      if (longest >= 4) tries[language]++;
      words = pickBetter(words, await readWith(language, strip, span.left, span.right));
    };
    const first = doubted[0].language;
    const otherScript = ranked().find((each) => each !== first && each !== SAME_SCRIPT[first]);
    if (isPromising(otherScript) || meritOf(words) < 80) await offer(otherScript);
    const unsure = words.filter((word) => !word.isSure && word.letters >= 3);
    for (const language of new Set(unsure.map((word) => SAME_SCRIPT[word.language]))) {
      if (isPromising(language)) await offer(language);
    }
    return words;
  }

  async function readLine(strip, language = ranked()[0]) {
    const words = await readWith(language, strip);
    for (const [first, afterLast] of findDoubts(words)) {
      const doubted = words.slice(first, afterLast);
      words.splice(
        first,
        doubted.length,
        ...(await readAgain(strip, doubted, doubted.length === words.length))
      );
    }
    // Without their hooks and breves many Uzbek words are Russian ones, which raise no doubt.
    const isUzbek = words.some(
      (word) => word.language === "uzb_cyrl" && UZBEK_LETTER.test(word.text)
    );
    if (language === "rus" && isUzbek && words.some((word) => word.language === "rus"))
      return readLine(strip, "uzb_cyrl");
    for (const word of words)
      if (word.isSure && word.letters >= 4) wins[word.language] += word.letters;
    return words;
  }

  return readLine;
}
