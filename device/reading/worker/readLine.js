import { clamp, widthOf } from "./numbers.js";
import { cutColumns, findGaps, findSpaceNear } from "./strips.js";
import { judgeWord, meritOf, pickBetter } from "./words.js";

const SAME_SCRIPT = { eng: "uzb", rus: "uzb_cyrl", uzb_cyrl: "rus", uzb: "eng" };
const PATIENCE = 4;
const SCRIPT_FAVOUR = 8;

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

async function mendDoubts(words, mend) {
  const mended = [...words];
  for (const [first, afterLast] of findDoubts(words)) {
    mended.splice(first, afterLast - first, ...(await mend(words.slice(first, afterLast))));
  }
  return mended;
}

const spanOf = (words) => ({ left: words[0].left, right: words.at(-1).right });

/**
 * Reads the lines of one picture. Each line goes to the model that has read most of the picture so
 * far, and only the words that it doubts go to the others.
 */
export function createLineReader(tesseract) {
  const wins = { eng: 0, rus: 0, uzb_cyrl: 0, uzb: 0 };
  const tries = { ...wins };
  const ranked = () => Object.keys(wins).sort((a, b) => wins[b] - wins[a]);
  const isPromising = (language) => tries[language] < PATIENCE + wins[language];
  const winsOfScript = (language) => wins[language] + wins[SAME_SCRIPT[language]];

  async function readWith(language, strip, { left, right }) {
    if (right <= left) return [];
    const model = await tesseract.model(language);
    const part = cutColumns(strip, left, right);
    const words = model.read(part);
    // The engine's word boxes are loose, so words are parted at the real blanks near them.
    const edges = words.map((word, index) =>
      index === 0 ? left : clamp(findSpaceNear(strip, part.offset + word.left), left, right)
    );
    return words.map((word, index) =>
      judgeWord({ ...word, left: edges[index], right: edges[index + 1] ?? right }, model)
    );
  }

  async function offer(language, strip, words) {
    if (words.some(({ letters, merit }) => letters >= 4 && merit >= 40)) tries[language]++;
    const held = words[0].language;
    const [forIt, against] = [language, held].map((each) =>
      SAME_SCRIPT[held] === language ? wins[each] : winsOfScript(each)
    );
    const favour = (SCRIPT_FAVOUR * (forIt - against)) / (forIt + against + 5);
    return pickBetter(words, await readWith(language, strip, spanOf(words)), favour);
  }

  function tryOtherScript(strip, words) {
    const [{ language }] = words;
    const other = ranked().find((each) => each !== language && each !== SAME_SCRIPT[language]);
    if (words.some(({ bare }) => bare.length >= 3)) {
      return isPromising(other) || meritOf(words) < 80 ? offer(other, strip, words) : words;
    }
    const isPossible = winsOfScript(other) > 0 || winsOfScript(language) === 0;
    const isWideEnough = widthOf(spanOf(words)) >= (isPossible ? 10 : 50);
    return isWideEnough && meritOf(words) < (isPossible ? 90 : 60)
      ? offer(other, strip, words)
      : words;
  }

  function trySameScript(strip, words) {
    const longest = words.reduce((a, b) => (b.letters > a.letters ? b : a));
    const sibling = SAME_SCRIPT[longest.language];
    if (longest.letters < (wins[longest.language] > 4 * wins[sibling] ? 4 : 3)) return words;
    // The model for Latin Uzbek takes twice as long as the others, so it is spared the noise.
    const isWorthIt =
      sibling === "uzb"
        ? isPromising(sibling) && (wins.uzb > 0 || longest.merit >= 15)
        : isPromising(sibling) || longest.merit < 85;
    return isWorthIt ? offer(sibling, strip, words) : words;
  }

  /** Headlines are often set so tight that a model misses the space between two words. */
  async function tryParting(strip, words) {
    const [{ language, letters, left, right }] = words;
    if (words.length > 1 || letters < 7) return words;
    const [widest, next] = findGaps(strip, left + 10, right - 10);
    if (!next || widest.width < Math.max(4, next.width + 2, 1.5 * next.width)) return words;
    const parts = [
      ...(await readWith(language, strip, { left, right: widest.middle })),
      ...(await readWith(language, strip, { left: widest.middle, right }))
    ];
    const isWord = ({ text, letters, isSure, merit }) =>
      /^\p{L}/u.test(text) && (letters > 2 ? isSure : merit >= 88);
    const areTwoWords =
      parts.length === 2 && parts.every(isWord) && parts[0].bare === parts[0].text;
    return areTwoWords && meritOf(parts) > meritOf(words) + 10 ? parts : words;
  }

  return async function readLine(strip, language = ranked()[0]) {
    let words = await readWith(language, strip, { left: 0, right: strip.width });
    for (const mend of [tryOtherScript, trySameScript, tryParting]) {
      words = await mendDoubts(words, (doubted) => mend(strip, doubted));
    }
    // Without their hooks and breves many Uzbek words are Russian ones, which raise no doubt.
    const isUzbek = words.some(({ text, merit }) => /[қғҳў]/i.test(text) && merit >= 80);
    if (isUzbek && language !== "uzb_cyrl" && words.some((word) => word.language === "rus")) {
      return readLine(strip, "uzb_cyrl");
    }
    for (const word of words) {
      if (word.isSure && word.letters >= 4) wins[word.language] += word.letters;
    }
    return words;
  };
}
