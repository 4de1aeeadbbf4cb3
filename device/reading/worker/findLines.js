import { chainMarks } from "./chainMarks.js";
import { findMarks } from "./findMarks.js";
import { dropSmudges, looksLikeText, measureShades } from "./judgeLines.js";
import { heightOf, sharedHeight, sharedWidth, sumOf, widthOf } from "./numbers.js";

/** A leaning line's place where it passes `other`. */
function alongside(line, other) {
  const shift = (line.slope * (other.left + other.right - line.left - line.right)) / 2;
  return { top: line.top + shift, bottom: line.bottom + shift };
}

function stretchOver(line, other) {
  const ends = { left: Math.min(line.left, other.left), right: Math.max(line.right, other.right) };
  Object.assign(line, alongside(line, ends), ends);
}

const isLevelWith = (line, other) =>
  sharedHeight(alongside(line, other), other) > 0.4 * Math.min(heightOf(line), heightOf(other));

const continues = (line, other) =>
  line.isLight === other.isLight &&
  Math.abs(alongside(line, other).bottom - other.bottom) <=
    0.35 * Math.max(heightOf(line), heightOf(other)) &&
  Math.abs(Math.log(heightOf(line) / heightOf(other))) <= Math.log(2);

// A row of buttons, or a fence in a photo, can pass for large letters and must not hide real ones.
const couldFrame = (line, inner) =>
  inner.count >= 3 &&
  heightOf(line) > 1.9 * heightOf(inner) &&
  (line.count <= 8 || !line.isOnPlain);

const standsOutFrom = (frame, inner) =>
  (inner.isOnPlain && frame.count <= 8) || (inner.count >= 5 && inner.sharpness > frame.sharpness);

/** Mends words that fell in two, and notes how far each line is from those beside it. */
function joinNeighbours(lines) {
  const joined = [];
  for (const line of lines.sort((a, b) => a.left - b.left)) {
    const before = joined.findLast((other) => isLevelWith(other, line) && other.right < line.right);
    const gap = before ? line.left - before.right : Infinity;
    const touches = gap < 0.35 * heightOf(line) && before.isLight === line.isLight;
    if (touches && (gap < 0 || continues(before, line))) {
      const ends = { left: before.left, right: line.right };
      if (line.count > before.count) Object.assign(before, line);
      stretchOver(before, ends);
    } else {
      if (before) before.gapAfter = Math.min(before.gapAfter, gap);
      joined.push({ ...line, gapBefore: gap, gapAfter: Infinity });
    }
  }
  return joined;
}

/** Finds each line of text once, from the layer in which it stands clearest. */
export function findLines(picture) {
  const candidates = findMarks(picture)
    .flatMap(chainMarks)
    .filter(({ order }) => order >= 0.5)
    .sort((a, b) => b.strength - a.strength);
  let lines = [];
  for (const candidate of candidates) {
    const crossed = lines.filter(
      (line) => sharedWidth(line, candidate) > 0 && isLevelWith(line, candidate)
    );
    const frames = crossed.filter((line) => couldFrame(line, candidate));
    const rivals = crossed.filter((line) => !frames.includes(line));
    const covered = sumOf(rivals, (line) => sharedWidth(line, candidate));
    if (covered > widthOf(candidate) - 0.3 * heightOf(candidate)) continue;
    const line = { ...candidate, ...measureShades(picture, candidate) };
    if (!looksLikeText(line) || !frames.every((frame) => standsOutFrom(frame, line))) continue;
    const parts = rivals.filter((rival) => continues(rival, line));
    if (parts.length > 0) {
      for (const part of [line, ...parts]) stretchOver(parts[0], part);
      lines = lines.filter((each) => !parts.includes(each, 1));
    } else if (covered < Math.min(heightOf(line), 0.4 * widthOf(line))) lines.push(line);
  }
  return dropSmudges(joinNeighbours(lines));
}
