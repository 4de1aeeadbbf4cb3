import { batch, computed, signal } from "@preact/signals-core";
import keptPlace from "./keptPlace.js";
import { indexesBetween, within } from "./layOutGrid.js";

const SPARE_ROWS = 3;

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
  let drawn = { slots: [] };
  let heldId;

  function moveTo(wanted) {
    const to = within(wanted, 0, layout.value.maxOffset);
    if (to === offset.value) return null;
    offset.value = to;
    return to;
  }

  return {
    layout,

    drawn: computed(() => {
      const { rowHeight, height, list, sectionsBetween, cellAt } = layout.value;
      const from = (row.value - SPARE_ROWS) * rowHeight;
      const to = (row.value + SPARE_ROWS) * rowHeight + height;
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
    noteScroll: (to) => void (offset.value = to),

    // These return the offset that the scroll view has to take, or null when it is there already.
    moveTo,

    change(next) {
      if (next === layout.value) return null;
      const place = keptPlace(layout.value, next, { offset: offset.value, heldId });
      heldId = place.heldId;
      return batch(() => {
        layout.value = next;
        return moveTo(place.offset);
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
