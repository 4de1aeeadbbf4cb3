import { clamp, heightOf, middleOf, widthOf } from "./numbers.js";
import { clearEdges, clearUnderline, cutColumns, reachOut } from "./strips.js";

const HEIGHT = 36;
// In heights of a capital letter.
const ROOM_ABOVE = 0.42;
const ROOM_BELOW = 0.45;
const ROOM_BESIDE = 1.2;
const ROOM_BESIDE_ON_PHOTO = 0.8;
// A model's time goes by columns, and it reads narrowed letters just as well.
const SQUEEZE = 1.15;

function sample({ pixels, width, height }, x, y) {
  const column = clamp(x - 0.5, 0, width - 1.001);
  const row = clamp(y - 0.5, 0, height - 1.001);
  const at = (row | 0) * width + (column | 0);
  const across = column - (column | 0);
  const upper = pixels[at] + (pixels[at + 1] - pixels[at]) * across;
  const lower = pixels[at + width] + (pixels[at + width + 1] - pixels[at + width]) * across;
  return upper + (lower - upper) * (row - (row | 0));
}

/** Over a photo, all that is clearly not ink turns white. */
function whitePointOf({ ink, paper, darkPaper, threshold, isLight, isOnPlain }) {
  if (isOnPlain) return paper - 0.06 * (paper - ink);
  const edge = isLight ? 255 - threshold : threshold;
  return clamp(
    darkPaper,
    Math.max(edge, ink + 0.45 * (paper - ink)),
    edge + 0.6 * Math.max(16, edge - ink)
  );
}

/** One line as Tesseract's models were trained to see it: level, black on white, 36 pixels high. */
export function cutLine(picture, line) {
  const rise = heightOf(line);
  const step = (rise * (1 + ROOM_ABOVE + ROOM_BELOW)) / HEIGHT;
  const stride = step * SQUEEZE;
  const [before, after] = [line.gapBefore, line.gapAfter].map((gap) =>
    clamp(gap, 1, (line.isOnPlain ? ROOM_BESIDE : ROOM_BESIDE_ON_PHOTO) * rise)
  );
  const left = line.left - before;
  const top = line.top - ROOM_ABOVE * rise;
  const middle = middleOf(line);
  const width = Math.ceil((widthOf(line) + before + after) / stride);
  const gain = 255 / Math.max(8, whitePointOf(line) - line.ink);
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
  clearUnderline(strip, Math.ceil((line.bottom - top) / step));
  clearEdges(strip);
  const first = reachOut(strip, Math.floor(before / stride), -1);
  const last = reachOut(strip, width - 1 - Math.floor(after / stride), 1);
  return cutColumns(strip, first, last + 1);
}
