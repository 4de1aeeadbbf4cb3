// A strip is one line of text, black on white: `{ pixels, width, height }`.
const FAINTEST_INK = 200;
const DEEPEST_INTRUSION = 6;

function hasInk({ pixels, width, height }, column) {
  for (let row = 6; row < height - 5; row++) {
    if (pixels[row * width + column] < FAINTEST_INK) return true;
  }
  return false;
}

/** Rubs out what reaches in from the lines above and below. */
export function clearEdges({ pixels, width, height }) {
  for (let column = 0; column < width; column++) {
    for (const [start, step] of [
      [column, width],
      [(height - 1) * width + column, -width]
    ]) {
      let depth = 0;
      while (depth <= DEEPEST_INTRUSION && pixels[start + depth * step] < FAINTEST_INK) depth++;
      if (depth === 0 || depth > DEEPEST_INTRUSION) continue;
      for (; depth >= 0; depth--) pixels[start + depth * step] = 255;
    }
  }
}

/** Rubs out any row from `firstRow` down that is ink nearly all along. */
export function clearUnderline({ pixels, width, height }, firstRow) {
  for (let row = firstRow; row < height; row++) {
    const shades = pixels.subarray(row * width, (row + 1) * width);
    if (shades.filter((shade) => shade < FAINTEST_INK).length > 0.6 * width) shades.fill(255);
  }
}

/** Moves a line's end past its punctuation, but not into a border or anything that goes on. */
export function reachOut(strip, start, direction) {
  const { pixels, width, height } = strip;
  let end = start;
  for (let column = start + direction; column >= 0 && column < width; column += direction) {
    if (Math.max(pixels[column], pixels[(height - 1) * width + column]) < FAINTEST_INK) break;
    if (!hasInk(strip, column) && hasInk(strip, column - direction)) end = column;
  }
  return end;
}

/** The blanks between two columns, widest first. */
export function findGaps(strip, from, to) {
  const gaps = [];
  for (let column = Math.max(0, from); column < Math.min(to, strip.width); column++) {
    if (hasInk(strip, column)) continue;
    if (gaps.at(-1)?.right === column) gaps.at(-1).right++;
    else gaps.push({ left: column, right: column + 1 });
  }
  return gaps
    .map(({ left, right }) => ({ middle: (left + right) >> 1, width: right - left }))
    .sort((a, b) => b.width - a.width);
}

/** The likeliest space before a word that starts at about `column`. */
export function findSpaceNear(strip, column) {
  const fitOf = ({ middle, width }) => width - 0.2 * Math.abs(middle + width / 2 - column);
  const [best] = findGaps(strip, column - 16, column + 14).sort((a, b) => fitOf(b) - fitOf(a));
  return best?.middle ?? column;
}

/** A part of a strip with slim margins: in wide ones the models see full stops and quotes. */
export function cutColumns(strip, from, to) {
  while (to - from > 4 && !hasInk(strip, from) && !hasInk(strip, from + 1)) from++;
  while (to - from > 4 && !hasInk(strip, to - 1) && !hasInk(strip, to - 2)) to--;
  // With no run-up, the first character of a very short line is lost.
  const margin = to - from < 64 ? 3 : 1;
  const width = to - from + 2 * margin;
  const pixels = new Uint8ClampedArray(width * strip.height).fill(255);
  for (let row = 0; row < strip.height; row++) {
    const start = row * strip.width;
    pixels.set(strip.pixels.subarray(start + from, start + to), row * width + margin);
  }
  return { pixels, width, height: strip.height, offset: from - margin };
}
