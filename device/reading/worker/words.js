import { sumOf } from "./numbers.js";

const GARBLED = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}|\p{L}[^\p{L}'‘’.\-/]+\p{L}|\d\p{Ll}{3}/u;
const SAME_EDGE = 5;

/** Adds a word's `merit`: the engine's confidence, more if it is in the model's dictionary. */
export function judgeWord(word, model) {
  const bare = word.text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, "");
  const letters = bare.match(/\p{L}/gu)?.length ?? 0;
  const isKnown = letters >= 3 && bare.split("-").every((part) => part && model.knows(part));
  const isGarbled = GARBLED.test(bare);
  // Confidence also falls for a doubtful space or comma, while a long word is seldom met by chance.
  const floor = isKnown && !isGarbled ? Math.min(85, 28 * (letters - 2)) : 0;
  const bonus = isKnown ? 6 * Math.min(letters - 2, 5) : 0;
  const merit = Math.max(word.confidence, floor) + bonus - (isGarbled ? 15 : 0);
  // Read in the wrong script, a short word can still be a real one: "drama" gives "агата".
  const isSure =
    letters === 0 ? merit >= 80 : isKnown && (letters > 5 ? merit >= 97 : word.confidence >= 92);
  return { ...word, bare, letters, merit, isSure, isGarbled, language: model.language };
}

export const meritOf = (words) =>
  sumOf(words, ({ merit, text }) => merit * text.length) /
  (sumOf(words, ({ text }) => text.length) || 1);

/**
 * Joins two readings of one stretch: between the spaces that both see, the better one wins. Short
 * words look alike in both scripts, so they follow their neighbours and the `favour` for `offered`.
 */
export function pickBetter(held, offered, favour) {
  const groups = [];
  for (const word of [...held, ...offered].sort((a, b) => a.left - b.left)) {
    const last = groups.at(-1);
    if (last?.some(({ right }) => word.left < right - SAME_EDGE)) last.push(word);
    else groups.push([word]);
  }
  const choices = groups.map((group) => {
    const [old, fresh] = [held, offered].map((all) => all.filter((word) => group.includes(word)));
    const isShort = group.every(({ letters }) => letters <= 3);
    return { old, fresh, isShort, gain: meritOf(fresh) - meritOf(old) };
  });
  const overallGain = meritOf(offered) - meritOf(held);
  return choices.flatMap(({ old, fresh, isShort, gain }, index) => {
    const isLongShot = favour < -4 && meritOf(fresh) < 80 && !old.some((word) => word.isGarbled);
    const nextGain = choices.slice(index).find((choice) => !choice.isShort)?.gain ?? overallGain;
    const leaning = isShort ? 2.5 * favour + 0.5 * nextGain : favour + 0.2 * overallGain;
    return gain + leaning > 2 && !isLongShot ? fresh : old;
  });
}
