import { MAX_TEXT_LENGTH } from "../../constants/limits.js";
import { mergeLines } from "./mergeLines.js";
import { countLetters, judgeWord } from "./misreading.js";

const MISREAD_FROM = 0.5;
const INVISIBLE = /(?![\s\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

function cutWhole(text) {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  let end = MAX_TEXT_LENGTH;
  while (end > 0 && /^[\p{M}\p{Cs}]/u.test(text.slice(end, end + 2))) end--;
  return text.slice(0, end).trimEnd();
}

/** The text as it is stored: composed, single-spaced, without blank lines and within the limit. */
export function tidyReading(text) {
  const spaced = text
    .replace(INVISIBLE, "")
    .normalize("NFC")
    .replace(/\s+/g, (gap) => (/[\n\r\u2028\u2029]/.test(gap) ? "\n" : " "));
  return cutWhole(spaced.trim());
}

/** How badly the quick pass seems to have read, from 0 (clean text) to 1 (nothing of use). */
export function doubtOf(quickText) {
  if (!quickText.trim()) return 1;
  const letters = { sound: 0, unclear: 0, misread: 0 };
  for (const word of quickText.split(/\s+/)) letters[judgeWord(word)] += countLetters(word);
  // Only about half of all misread words give themselves away.
  const misread = (2 * letters.misread) / (letters.sound + letters.unclear + letters.misread || 1);
  const sparse = 0.4 * Math.max(0, 1 - letters.sound / 60);
  return Math.min(1, Math.max(misread, sparse));
}

/** Whether the quick text is empty or plainly Cyrillic taken for Latin, and so not worth sorting. */
export const isMisread = (quickText) => doubtOf(quickText) >= MISREAD_FROM;

/** The text to store: Tesseract's Cyrillic, the system's Latin, and what only one of them saw. */
export function mergeReadings(quickText, thoroughText) {
  const quick = tidyReading(quickText);
  const thorough = tidyReading(thoroughText);
  if (!quick || !thorough || quick === thorough) return thorough || quick;
  return tidyReading(mergeLines(quick.split("\n"), thorough.split("\n")).join("\n"));
}
