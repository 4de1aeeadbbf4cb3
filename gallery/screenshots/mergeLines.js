import { countLetters, hasCyrillic, judgeWord, shapeOf } from "./misreading.js";

const ALIKE = 0.5;

function pairsIn(shape) {
  const padded = ` ${shape} `;
  return new Set(Array.from({ length: shape.length + 1 }, (_, at) => padded.slice(at, at + 2)));
}

function countShared(some, others) {
  let shared = 0;
  for (const pair of some) if (others.has(pair)) shared++;
  return shared;
}

const likeness = (some, others) => (2 * countShared(some, others)) / (some.size + others.size);

const pairsOfUnmatched = (words) =>
  new Set(words.flatMap((word) => (word.matched ? [] : [...word.pairs])));

function toLine(text) {
  const words = text.split(" ").map((word) => {
    const shape = shapeOf(word) || word;
    return { text: word, shape, pairs: pairsIn(shape), matched: false };
  });
  return { words, pairs: pairsOfUnmatched(words) };
}

function mostAlike(candidates, { pairs }) {
  let best = null;
  let bestLikeness = 0;
  for (const candidate of candidates) {
    const candidateLikeness = likeness(pairs, candidate.pairs);
    if (candidateLikeness > bestLikeness) [best, bestLikeness] = [candidate, candidateLikeness];
    if (bestLikeness === 1) break;
  }
  return best;
}

/** The readers break lines in different places, so either line may be a part of the other. */
function findSameLine(lines, line) {
  const open = lines.filter(({ pairs }) => pairs.size > 0);
  const best = mostAlike(open, line);
  const shorter = Math.min(line.pairs.size, best?.pairs.size);
  return best && countShared(line.pairs, best.pairs) >= ALIKE * shorter ? best : null;
}

/** The one word, or the few in a row, that the other reader made of `word`. */
function findSameWords(words, word) {
  for (let first = 0; first < words.length; first++) {
    let joined = "";
    for (let last = first; last < words.length && !words[last].matched; last++) {
      joined += words[last].shape;
      if (joined === word.shape) return words.slice(first, last + 1);
      if (!word.shape.startsWith(joined)) break;
    }
  }
  return null;
}

function findSimilarWord(words, word) {
  const open = words.filter(({ matched }) => !matched);
  const best = mostAlike(open, word);
  return best && likeness(word.pairs, best.pairs) >= ALIKE ? best : null;
}

function goodWordsOf(line, isCyrillicLine) {
  const verdicts = line.words.map(({ text }) => judgeWord(text));
  if (!isCyrillicLine && !verdicts.includes("misread")) return line.words;
  const count = (wanted) => verdicts.filter((verdict) => verdict === wanted).length;
  const keepsUnclear = !isCyrillicLine && count("sound") > count("misread");
  return line.words.filter(({ text }, index) => {
    if (verdicts[index] !== "unclear") return verdicts[index] === "sound";
    return keepsUnclear || /\d\d/.test(text) || countLetters(text) === 0;
  });
}

function mergeInto(line, nextLine, quickLine) {
  const same = new Map();
  for (const word of quickLine.words) {
    const words = findSameWords(line.words, word) ?? findSameWords(nextLine?.words ?? [], word);
    for (const each of words ?? []) each.matched = true;
    if (words) same.set(word, words.at(-1));
  }
  const isCyrillicLine = line.words.some(({ text, matched }) => !matched && hasCyrillic(text));
  const goodWords = goodWordsOf(quickLine, isCyrillicLine);
  let position = 0;
  for (const word of quickLine.words) {
    const twin = same.get(word) ?? findSimilarWord(line.words, word);
    if (twin) {
      position = line.words.indexOf(twin) + 1 || line.words.length;
      if (!twin.matched && goodWords.includes(word) && !hasCyrillic(twin.text)) {
        twin.text = word.text;
      }
      twin.matched = true;
    } else if (goodWords.includes(word)) {
      line.words.splice(position++, 0, { ...word, matched: true });
    }
  }
  line.pairs = pairsOfUnmatched(line.words);
}

/** Tesseract's lines, with the system's spelling of Latin words and whatever only it could read. */
export function mergeLines(quickLines, thoroughLines) {
  const lines = thoroughLines.map(toLine);
  let position = 0;
  for (const quickLine of quickLines.map(toLine)) {
    const sameLine = findSameLine(lines, quickLine);
    const line = sameLine ?? { words: [] };
    if (!sameLine) lines.splice(position, 0, line);
    position = lines.indexOf(line) + 1;
    mergeInto(line, sameLine && lines[position], quickLine);
  }
  return lines.map(({ words }) => words.map(({ text }) => text).join(" "));
}
