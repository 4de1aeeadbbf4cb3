import { wobble } from "../../paper/byHand.js";
import { fitPrint } from "../../paper/printShape.js";
import total from "../../../utils/total.js";

const GAP = 16;
const NOTE_GAP = { below: 7, beside: 14 };
const WIDEST_PRINT = 0.94;
const NARROWEST_NOTE = 76;
const NOTE_SHARES = [0.27, 0.36, 0.46, 0.56];
const ROW_WEIGHTS = [2, 3, 4];
// How much smaller its prints may be, for one page to differ from the next.
const VARIETY = 0.45;
const CLIPPED_NOTE_PENALTY = 3;

// The ways to deal a page's photos into rows, in reading order.
const GROUPINGS = [[], [[1]], [[1, 1], [2]], [[1, 1, 1], [1, 2], [2, 1], [3]]];

const best = (options) => options.reduce((one, other) => (other.score > one.score ? other : one));

/** The largest print that a cell has room for, with its note below it or beside it. */
function fillCell({ ratio, writing }, width, height, isAlone) {
  function option(side, noteWidth) {
    const wanted = writing.heightAt(noteWidth);
    const isBelow = side === "below";
    const note = { width: noteWidth, height: Math.min(wanted, isBelow ? height / 2 : height) };
    const noteRoom = isBelow ? note.height + NOTE_GAP.below : 0;
    const print = fitPrint(ratio, {
      maxWidth: isBelow
        ? width * (isAlone ? WIDEST_PRINT : 1)
        : width - noteWidth - NOTE_GAP.beside,
      maxHeight: height - noteRoom
    });
    const penalty = wanted > note.height ? (CLIPPED_NOTE_PENALTY * wanted) / note.height : 0;
    const score = Math.log(print.width * print.height) - penalty;
    return {
      side,
      print,
      note,
      score,
      width,
      height: Math.max(print.height + noteRoom, note.height)
    };
  }

  const besides = NOTE_SHARES.map((share) => share * width)
    .filter((noteWidth) => isAlone && noteWidth >= Math.max(NARROWEST_NOTE, writing.leastWidth))
    .reverse()
    .map((noteWidth) => option("beside", noteWidth));
  return best([option("below", width), ...besides]);
}

const weightingsFor = (rowCount) =>
  rowCount === 0
    ? [[]]
    : weightingsFor(rowCount - 1).flatMap((rest) => ROW_WEIGHTS.map((weight) => [weight, ...rest]));

function chooseRows(items, area, seed) {
  const options = GROUPINGS[items.length].flatMap((counts, number) =>
    weightingsFor(counts.length).map((weights) => {
      const rows = counts.map((count, row) => {
        const first = total(counts.slice(0, row));
        const width = (area.width - GAP * (count - 1)) / count;
        const height = ((area.height - GAP * (counts.length - 1)) * weights[row]) / total(weights);
        return items
          .slice(first, first + count)
          .map((item) => fillCell(item, width, height, count === 1 && items.length > 1));
      });
      const score = total(rows.flat().map((cell) => cell.score));
      return { rows, score: score + VARIETY * wobble(seed * 7 + number) };
    })
  );
  return best(options).rows;
}

/** `lean` is 0 for a print at the cell's left, 1 at its right, and 0.5 in the middle. */
function place({ side, print, note, width }, x, top, lean) {
  const left = x + lean * (width - print.width);
  const placed = { ...print, left, top };
  if (side === "below") {
    const under = { ...note, left: x, top: top + print.height + NOTE_GAP.below };
    return { print: placed, note: under, textAlign: ["left", "center", "right"][2 * lean] };
  }
  const beside = {
    width: width - print.width - NOTE_GAP.beside,
    height: note.height,
    left: lean ? x : left + print.width + NOTE_GAP.beside,
    top: top + Math.max(0, print.height - note.height) * 0.85
  };
  return { print: placed, note: beside, textAlign: lean ? "right" : "left" };
}

/**
 * Lays up to three `{ ratio, writing }` on a page as a person would: as large as their
 * shapes allow, and stepping from side to side. Gives each a `print` and a `note` rectangle.
 */
export default function arrangePage(items, area, seed) {
  const rows = chooseRows(items, area, seed);
  const heights = rows.map((cells) => Math.max(...cells.map((cell) => cell.height)));
  const spare = area.height - total(heights) - GAP * (rows.length - 1);
  // Room that is left goes around the rows, and into a step between neighbours in a row.
  const air = spare / (items.length + 1);
  let top = air;

  return rows.flatMap((cells, row) => {
    const side = items.length > 1 ? (row + seed) % 2 : 0.5;
    const rowHeight = heights[row] + air * (cells.length - 1);
    const placed = cells.map((cell, column) => {
      if (cells.length === 1) return place(cell, 0, top, side);
      const drop = ((rowHeight - cell.height) * column) / (cells.length - 1);
      return place(cell, column * (cell.width + GAP), top + drop, 0.5);
    });
    top += rowHeight + GAP + air;
    return placed;
  });
}

export const overlap = (one, other) =>
  one.left < other.left + other.width &&
  other.left < one.left + one.width &&
  one.top < other.top + other.height &&
  other.top < one.top + one.height;

/** A free place of that size by a side of the page, or undefined. */
export function findRoom(arrangement, area, size) {
  const taken = arrangement.flatMap(({ print, note }) => [print, note]);
  for (let top = area.height - size.height; top >= 0; top -= GAP) {
    for (const left of [area.width - size.width, 0]) {
      const room = { ...size, left, top };
      if (!taken.some((other) => overlap(room, other))) return room;
    }
  }
}
