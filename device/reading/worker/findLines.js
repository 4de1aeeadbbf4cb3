import { chainMarks } from "./chainMarks.js";
import { findMarks } from "./findMarks.js";
import { clamp, heightOf, sharedHeight, sharedWidth, widthOf } from "./numbers.js";

const PLAIN_SHARE = 0.42;

/** The shades of a line's ink and paper, and how much of its surroundings is bare paper. */
function measureShades({ pixels, width, height }, line) {
  const counts = new Int32Array(256);
  const flip = line.isLight ? 255 : 0;
  const margin = 0.25 * heightOf(line);
  const step = Math.ceil(heightOf(line) / 12);
  let total = 0;
  for (let y = line.top - margin; y < line.bottom + margin; y += step) {
    for (let x = line.left; x < line.right; x++, total++) {
      const row = clamp(
        Math.round(y + line.slope * (x - (line.left + line.right) / 2)),
        0,
        height - 1
      );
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
  return { ink, paper, plain, isOnPlain: plain >= PLAIN_SHARE };
}

/** A photo's grain lines up by chance, so there a line needs more letters, and sharper ones. */
function looksLikeText(line) {
  const { count, order, sharpness, ink, paper } = line;
  if (sharpness < 0.13 * (paper - ink) || paper - ink < 20) return false;
  if (line.isOnPlain) return order >= 0.5 && widthOf(line) >= 0.9 * heightOf(line);
  return count >= 3 && sharpness >= 22 && order >= (count >= 8 ? 0.65 : count >= 5 ? 0.8 : 1);
}

/** A leaning line's place where it passes `other`. */
function alongside(line, other) {
  const shift = (line.slope * (other.left + other.right - line.left - line.right)) / 2;
  return { top: line.top + shift, bottom: line.bottom + shift };
}

const crosses = (line, other) =>
  sharedWidth(line, other) > 0 &&
  sharedHeight(alongside(line, other), other) > 0.4 * Math.min(heightOf(line), heightOf(other));

const continues = (line, other) =>
  line.isLight === other.isLight &&
  Math.abs(alongside(line, other).bottom - other.bottom) <= 0.2 * heightOf(line) &&
  Math.abs(Math.log(heightOf(line) / heightOf(other))) <= Math.log(1.5);

/** Finds each line of text once, from the layer in which it stands clearest. */
export function findLines(picture) {
  const candidates = findMarks(picture)
    .flatMap(chainMarks)
    .filter(({ order }) => order >= 0.5)
    .sort((a, b) => b.strength - a.strength);
  let lines = [];
  for (const candidate of candidates) {
    const crossed = lines.filter((line) => crosses(line, candidate));
    // A row of buttons or round icons can pass for large letters until their labels turn up.
    const frames = crossed.filter(
      (line) =>
        line.count <= 8 && candidate.count >= 3 && heightOf(line) > 1.9 * heightOf(candidate)
    );
    const rivals = crossed.filter((line) => !frames.includes(line));
    const covered = rivals.reduce((sum, line) => sum + sharedWidth(line, candidate), 0);
    if (covered > widthOf(candidate) - 0.3 * heightOf(candidate)) continue;
    const line = { ...candidate, ...measureShades(picture, candidate) };
    if (!looksLikeText(line) || (frames.length > 0 && !line.isOnPlain)) continue;
    const parts = rivals.filter((rival) => continues(rival, line));
    if (parts.length > 0) {
      parts[0].left = Math.min(line.left, ...parts.map(({ left }) => left));
      parts[0].right = Math.max(line.right, ...parts.map(({ right }) => right));
      lines = lines.filter((each) => !parts.includes(each, 1));
    } else if (covered < 0.4 * widthOf(line)) lines.push(line);
  }
  return lines;
}
