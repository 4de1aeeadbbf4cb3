import { clamp, heightOf, widthOf } from "./numbers.js";

const HEIGHT = 36;
const MARGIN = 2;
const FAINTEST_INK = 190;
const SQUEEZE = 1;
const ROOM_ABOVE = 0.25;
const ROOM_BELOW = 0.4;
const ROOM_BESIDE = 0.9;
const SOFTNESS = 0.6;

function sample({ pixels, width, height }, x, y) {
  const column = clamp(x - 0.5, 0, width - 1.001);
  const row = clamp(y - 0.5, 0, height - 1.001);
  const at = (row | 0) * width + (column | 0);
  const across = column - (column | 0);
  const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * across;
  const lower = pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * across;
  return upper + (lower - upper) * (row - (row | 0));
}

function hasInk({ pixels, width, height }, column) {
  for (let row = 3; row < height - 4; row++)
    if (pixels[row * width + column] < FAINTEST_INK) return true;
  return false;
}

/** Moves a line's end past its punctuation, but not into a border or anything that goes on. */
function reachOut(strip, start, direction) {
  const { pixels, width, height } = strip;
  let end = start;
  for (let column = start + direction; column >= 0 && column < width; column += direction) {
    if (Math.max(pixels[column], pixels[(height - 1) * width + column]) < FAINTEST_INK) break;
    if (!hasInk(strip, column) && hasInk(strip, column - direction)) end = column;
  }
  return end;
}

/** The middle of the widest blank between two columns. */
export function findGap(strip, from, to) {
  let [middle, widest, blank] = [(from + to) >> 1, 0, 0];
  for (let column = Math.max(0, from); column < Math.min(to, strip.width); column++) {
    blank = hasInk(strip, column) ? 0 : blank + 1;
    if (blank > widest) [middle, widest] = [column - (blank >> 1), blank];
  }
  return middle;
}

/** A part of a strip with slim margins: in wide ones the models see full stops and quotes. */
export function cutColumns(strip, from, to) {
  while (to - from > 4 && !hasInk(strip, from) && !hasInk(strip, from + 1)) from++;
  while (to - from > 4 && !hasInk(strip, to - 1) && !hasInk(strip, to - 2)) to--;
  const width = to - from + 2 * MARGIN;
  const pixels = new Uint8ClampedArray(width * strip.height).fill(255);
  for (let row = 0; row < strip.height; row++) {
    const start = row * strip.width;
    pixels.set(strip.pixels.subarray(start + from, start + to), row * width + MARGIN);
  }
  return { pixels, width, height: strip.height, offset: from - MARGIN };
}

/** One line as Tesseract's models were trained to see it: level, black on white, 36 pixels high. */
export function cutLine(picture, line) {
  const rise = heightOf(line);
  const step = (rise * (1 + ROOM_ABOVE + ROOM_BELOW)) / HEIGHT;
  const stride = step * SQUEEZE;
  const left = line.left - ROOM_BESIDE * rise;
  const top = line.top - ROOM_ABOVE * rise;
  const middle = (line.left + line.right) / 2;
  const width = Math.ceil((widthOf(line) + 2 * ROOM_BESIDE * rise) / stride);
  const cut = line.isLight ? 255 - line.threshold : line.threshold;
  // Over a photo, all that is clearly not ink becomes paper.
  const paper = line.isOnPlain
    ? line.paper
    : Math.min(line.paper, cut + SOFTNESS * Math.max(16, cut - line.ink));
  const gain = 255 / (paper - line.ink);
  const samples = clamp(Math.round(step + 0.2), 1, 3);
  const pixels = new Uint8ClampedArray(width * HEIGHT);
  for (let row = 0; row < HEIGHT; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let part = 0; part < samples * samples; part++) {
        const x = left + (column + ((part % samples) + 0.5) / samples) * stride;
        const y = top + (row + (Math.floor(part / samples) + 0.5) / samples) * step;
        sum += sample(picture, x, y + line.slope * (x - middle));
      }
      const shade = sum / (samples * samples);
      pixels[row * width + column] = ((line.isLight ? 255 - shade : shade) - line.ink) * gain;
    }
  }
  const strip = { pixels, width, height: HEIGHT };
  const room = Math.round((ROOM_BESIDE * rise) / stride);
  return cutColumns(strip, reachOut(strip, room, -1), reachOut(strip, width - room - 1, 1) + 1);
}
