import { heightOf, middleOf, quantile, sharedHeight, sumOf, widthOf } from "./numbers.js";

const WIDEST_GAP = 1.3;
const GREATEST_SIZE_STEP = 2.1;
const STEEPEST_SLOPE = 0.25;

/** An icon or a divider stands apart from its label and reaches both above and below it. */
function towersOver(mark, text, gap) {
  const reach = Math.min(text.top - mark.top, mark.bottom - text.bottom);
  const isWide = widthOf(mark) > 0.78 * heightOf(mark);
  const isOneShape = widthOf(mark) < 1.5 * heightOf(mark);
  return (
    isOneShape && gap > 0.25 * heightOf(text) && reach > (isWide ? 0.1 : 0.45) * heightOf(text)
  );
}

/** How well a mark continues a chain, from 0 (not at all) to 1. */
function fitOf(chain, mark) {
  const shared = sharedHeight(chain, mark);
  if (shared <= 0) return 0;
  const lower = Math.min(heightOf(chain), heightOf(mark));
  const taller = Math.max(heightOf(chain), heightOf(mark));
  const fits =
    shared >= 0.65 * lower &&
    taller <= GREATEST_SIZE_STEP * lower &&
    mark.right > chain.right &&
    mark.left - chain.right <= WIDEST_GAP * taller;
  if (!fits) return 0;
  const gap = mark.left - chain.right;
  return towersOver(mark, chain, gap) || towersOver(chain.marks.at(-1), mark, gap)
    ? 0
    : shared / taller;
}

function extend(chain, mark) {
  chain.marks.push(mark);
  const latest = chain.marks.slice(-3);
  chain.top = Math.min(...latest.map(({ top }) => top));
  chain.bottom = Math.max(...latest.map(({ bottom }) => bottom));
  chain.right = mark.right;
}

function toChains(marks) {
  const chains = [];
  const open = [];
  for (const mark of marks.sort((a, b) => a.left - b.left)) {
    let best = null;
    let bestFit = 0;
    let kept = 0;
    for (const chain of open) {
      if (mark.left - chain.right > WIDEST_GAP * GREATEST_SIZE_STEP * heightOf(chain)) continue;
      open[kept++] = chain;
      const fit = fitOf(chain, mark);
      if (fit > bestFit) [best, bestFit] = [chain, fit];
    }
    open.length = kept;
    if (best) extend(best, mark);
    else {
      open.push({ top: mark.top, bottom: mark.bottom, right: mark.right, marks: [mark] });
      chains.push(open.at(-1).marks);
    }
  }
  return chains;
}

function baselineAt(slope, marks) {
  const footOf = (mark) => mark.bottom - slope * middleOf(mark);
  const base = quantile(marks.map(footOf), 0.4);
  const standing = marks.filter(
    (mark) => Math.abs(footOf(mark) - base) <= Math.max(1, 0.09 * heightOf(mark))
  );
  return { slope, base, standing };
}

/** Level on a screen, but a photographed page or a story's caption can lean. */
function fitBaseline(marks) {
  const level = baselineAt(0, marks);
  if (marks.length < 6 || level.standing.length > 0.8 * marks.length) return level;
  const half = marks.length >> 1;
  const slopes = marks
    .slice(half)
    .map((mark, at) => (mark.bottom - marks[at].bottom) / (middleOf(mark) - middleOf(marks[at])));
  const leaning = baselineAt(quantile(slopes, 0.5), marks);
  const isBetter =
    leaning.standing.length > Math.max(1.2 * level.standing.length + 1, 0.6 * marks.length);
  return isBetter && Math.abs(leaning.slope) <= STEEPEST_SLOPE ? leaning : level;
}

/** Drops a squarish mark at either end that stands apart and lines up with no letter. */
function dropIcons(marks, standing, rise) {
  const isIcon = (mark, gap) =>
    gap > 0.4 * rise &&
    widthOf(mark) > 0.9 * rise &&
    widthOf(mark) < 1.4 * heightOf(mark) &&
    standing.every(({ top }) => Math.abs(top - mark.top) > 0.04 * rise);
  if (marks.length < 3) return marks;
  const first = isIcon(marks[0], marks[1].left - marks[0].right) ? 1 : 0;
  const last = isIcon(marks.at(-1), marks.at(-1).left - marks.at(-2).right) ? -1 : marks.length;
  return marks.slice(first, last);
}

function toLine(chain, { threshold, isLight }) {
  const { slope, base, standing } = fitBaseline(chain);
  const heights = standing.map(heightOf);
  const body = quantile(heights, 0.3);
  const rise = Math.min(Math.max(...heights), 1.55 * quantile(heights, 0.6));
  const marks = dropIcons(chain, standing, rise);
  const [left, right] = [marks[0].left, marks.at(-1).right];
  const bottom = base + (slope * (left + right)) / 2;
  const hanging = marks.filter((mark) => {
    const foot = base + slope * middleOf(mark);
    return mark.bottom - foot > 0.25 * body && Math.abs(foot - mark.top - body) <= 0.12 * body;
  });
  const edge = sumOf(marks, (mark) => mark.edge);
  const order = Math.min(1, (standing.length + hanging.length) / marks.length);
  return {
    left,
    right,
    // Small letters alone, as is common in Cyrillic, still get the room that capitals would take.
    top: bottom - (hanging.length > 0 ? Math.max(rise, 1.3 * body) : rise),
    bottom,
    slope,
    threshold,
    isLight,
    count: marks.length,
    order,
    sharpness: edge / sumOf(marks, (mark) => 2 * mark.runs),
    strength: edge * (0.5 + 0.5 * order)
  };
}

/**
 * Strings one layer's marks into possible lines. A line's `bottom` is its baseline, `order` is the
 * share of its marks that keep to it, and `sharpness` is the mean step in shade at their edges.
 */
export const chainMarks = (layer) =>
  toChains(layer.marks)
    .filter((marks) => marks.length > 1 || widthOf(marks[0]) > 1.6 * heightOf(marks[0]))
    .map((marks) => toLine(marks, layer));
