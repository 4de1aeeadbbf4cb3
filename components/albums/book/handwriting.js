import { space } from "../../../constants/layout.js";

const USUAL_PAGE_WIDTH = 346;
// A page cannot grow, so its writing follows the owner's text size only this far, and
// never past the size of a long title, or the first page would have no room for its print.
const LARGEST_TEXT = 1.4;
const SIZES = { title: 40, longTitle: 28, caption: 21, date: 17 };
const LINE_SPACING = 1.12;
const SLANT_ROOM = space.xs;

/** The text styles of a page that wide. */
export function handFor(pageWidth, fontScale) {
  const pageScale = Math.max(0.88, pageWidth / USUAL_PAGE_WIDTH);
  function styleOf(usual) {
    const largest = Math.max(usual, SIZES.longTitle);
    const size = pageScale * Math.min(usual * fontScale, usual * LARGEST_TEXT, largest);
    return { fontSize: Math.round(size), lineHeight: Math.round(size * LINE_SPACING) };
  }
  return Object.fromEntries(Object.entries(SIZES).map(([use, size]) => [use, styleOf(size)]));
}

// Caveat's letters, in ems, taken on the wide side. The rest, such as emoji, are another font's.
const WIDTHS = [
  [/[ijl.,:;!'‘’ʻʼ ]/, 0.25],
  [/[mwжмтфшщыю—]/, 0.59],
  [/[\p{Ll}\p{P}]/u, 0.42],
  [/\d/, 0.47],
  [/\p{Lu}/u, 0.66]
];
const widthOf = (character) => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 1.25;

/**
 * About how much room a text takes, known before it is drawn: its `heightAt(width)` once it wraps,
 * and the `leastWidth` at which no word is broken.
 */
export function measureWriting(text, { fontSize, lineHeight }) {
  const lengthOf = (word) => [...word].reduce((sum, each) => sum + widthOf(each) * fontSize, 0);
  const words = text ? text.split(" ").map(lengthOf) : [];
  const gap = lengthOf(" ");

  function heightAt(width) {
    const line = width - SLANT_ROOM;
    let lines = 0;
    let used = Infinity;
    for (const word of words) {
      used += gap + word;
      if (used <= line) continue;
      lines += Math.ceil(word / line);
      used = word % line;
    }
    return lines * lineHeight;
  }

  return { heightAt, leastWidth: Math.max(0, ...words) + SLANT_ROOM };
}
