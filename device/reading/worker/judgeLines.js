import { clamp, heightOf, middleOf, quantile, widthOf } from "./numbers.js";

const PLAIN_SHARE = 0.42;

/** The shades of a line's ink and paper, and how much of its surroundings is bare paper. */
export function measureShades({ pixels, width, height }, line) {
  const counts = new Int32Array(256);
  const flip = line.isLight ? 255 : 0;
  const margin = 0.25 * heightOf(line);
  const step = Math.ceil(heightOf(line) / 12);
  let total = 0;
  for (let y = line.top - margin; y < line.bottom + margin; y += step) {
    for (let x = line.left; x < line.right; x++, total++) {
      const row = clamp(Math.round(y + line.slope * (x - middleOf(line))), 0, height - 1);
      counts[pixels[row * width + x] ^ flip]++;
    }
  }
  const shadeAt = (share) => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= share * total);
  };
  const [ink, paper] = [shadeAt(0.03), shadeAt(0.68)];
  const slack = Math.ceil(2 + 0.05 * (paper - ink));
  const bare = counts.subarray(Math.max(0, paper - slack), paper + slack + 1);
  const plain = bare.reduce((a, b) => a + b) / total;
  return { ink, paper, darkPaper: shadeAt(0.36), isOnPlain: plain >= PLAIN_SHARE };
}

const crispnessOf = ({ sharpness, paper, ink }) => sharpness / (paper - ink);

/** A photo's grain lines up by chance, so there a line needs more letters, and sharper ones. */
export function looksLikeText(line) {
  const { count, order, sharpness, ink, paper } = line;
  if (crispnessOf(line) < 0.13 || paper - ink < (count > 2 ? 20 : 45)) return false;
  if (line.isOnPlain) return order >= 0.5 && widthOf(line) >= 0.9 * heightOf(line);
  if (count >= 8) return order >= (sharpness >= 22 ? 0.65 : 0.8) && sharpness >= 11;
  if (count >= 5) return order >= (sharpness >= 28 ? 0.8 : 1) && sharpness >= 16;
  return count >= 3 && order === 1 && sharpness >= 30 && heightOf(line) >= 14;
}

/** A few marks in a row count only if they are nearly as crisp as the picture's longer lines. */
export function dropSmudges(lines) {
  const long = lines.filter(({ count, isOnPlain }) => count >= 6 && isOnPlain);
  const usual = Math.min(0.6, quantile(long.map(crispnessOf), 0.5) ?? 0.4);
  return lines.filter((line) => {
    const isTitle = line.count > 2 && line.order === 1 && heightOf(line) >= 40;
    return isTitle || line.count > 4 || crispnessOf(line) >= (line.count > 2 ? 0.5 : 0.7) * usual;
  });
}
