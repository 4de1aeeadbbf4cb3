import { batch, computed, signal } from "@preact/signals-core";
import keptPlace from "./keptPlace.js";
import { indexesBetween, within } from "./layOutGrid.js";

const SPARE_ROWS = 2;

/** Each photo stays in the slot that shows it, and a newcomer takes over a slot that is free. */
function fillSlots(slots, cells, keepsIdle) {
  const waiting = new Map(cells.map((cell) => [cell.id, cell]));
  const staying = slots.map((cell) => waiting.get(cell?.id));
  staying.forEach((cell) => waiting.delete(cell?.id));
  const newcomers = [...waiting.values()];
  return staying
    .map((cell, slot) => cell ?? newcomers.shift() ?? (keepsIdle ? slots[slot] : null))
    .concat(newcomers);
}

/**
 * The part of a grid that is near the screen. FlashList would make a record for every row on mount,
 * and only estimates the rows that it has not drawn; the handle, the month jump and drag-select
 * need every position exactly.
 */
export default function createGridWindow(firstLayout) {
  const layout = signal(firstLayout);
  const offset = signal(0);
  const row = computed(() => Math.floor(offset.value / layout.value.rowHeight));
  // None on opening and after a leap, so that the rows in view come first.
  const spareRows = signal(0);
  let drawn = { slots: [] };
  let heldId;

  function shiftTo(wanted) {
    const to = within(wanted, 0, layout.value.maxOffset);
    if (to === offset.value) return null;
    offset.value = to;
    return to;
  }

  const moveTo = (wanted) =>
    batch(() => {
      if (Math.abs(wanted - offset.value) > layout.value.height) spareRows.value = 0;
      return shiftTo(wanted);
    });

  return {
    layout,
    row,
    lacksSpareRows: computed(() => spareRows.value < SPARE_ROWS),
    drawSpareRows: () => void (spareRows.value = SPARE_ROWS),

    drawn: computed(() => {
      const { rowHeight, height, list, sectionsBetween, cellAt } = layout.value;
      const from = (row.value - spareRows.value) * rowHeight;
      const to = (row.value + 1 + spareRows.value) * rowHeight + height;
      const cells = indexesBetween(layout.value, from, to).map(cellAt);
      drawn = {
        layout: layout.value,
        slots: fillSlots(drawn.slots, cells, drawn.layout === layout.value),
        sections: list.months ? sectionsBetween(from, to) : []
      };
      return drawn;
    }),

    topSection: computed(() => layout.value.sectionAt(offset.value)),
    isPastFirstHeading: computed(() => offset.value > layout.value.sectionAt(0).top),

    noteScroll: (to) =>
      batch(() => {
        // Less than a point is only the scroll view's echo of a leap.
        if (Math.abs(to - offset.value) >= 1) spareRows.value = SPARE_ROWS;
        offset.value = to;
      }),

    // These return the offset that the scroll view has to take, or null when it is there already.
    moveTo,

    change(next) {
      if (next === layout.value) return null;
      const place = keptPlace(layout.value, next, { offset: offset.value, heldId });
      heldId = place.heldId;
      return batch(() => {
        layout.value = next;
        return shiftTo(place.offset);
      });
    },

    reveal(id) {
      const { list, cellAt, height, headingHeight, rowHeight } = layout.value;
      const index = list.indexOf(id);
      if (index < 0) return null;
      heldId = id;
      const middle = cellAt(index).top + rowHeight / 2;
      const isShown = middle >= offset.value + headingHeight && middle <= offset.value + height;
      return isShown ? null : moveTo(Math.round(middle - height / 2));
    }
  };
}
