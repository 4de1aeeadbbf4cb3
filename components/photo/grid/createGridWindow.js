import { batch, computed, signal } from "@preact/signals-core";
import keptPlace from "./keptPlace.js";
import { indexesBetween, within } from "./layOutGrid.js";

const SPARE_ROWS = 2;
const FLING_POINTS_PER_MILLISECOND = 1;
const LONGEST_STEP_OF_FLING = 200;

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
  const topSection = computed(() => layout.value.sectionAt(offset.value));
  // None on opening and after a leap, so that the rows in view come first.
  const spareRows = signal(0);
  const isFlung = signal(false);
  let scrolledAt;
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

    drawn: computed(() => {
      const { rowHeight, height, list, sectionsBetween, cellAt } = layout.value;
      const from = (row.value - spareRows.value) * rowHeight;
      const to = (row.value + 1 + spareRows.value) * rowHeight + height;
      const cells = indexesBetween(layout.value, from, to).map(cellAt);
      const isSameLayout = drawn.layout === layout.value;
      const slots = fillSlots(drawn.slots, cells, isSameLayout);
      drawn = {
        layout: layout.value,
        slots,
        // As they were before the fling, but never from another layout.
        restingSlots: isFlung.value && isSameLayout ? drawn.restingSlots : slots,
        isBehind: isFlung.value || spareRows.value < SPARE_ROWS,
        sections: list.months ? sectionsBetween(from, to) : []
      };
      return drawn;
    }),

    topSection,
    pinnedSection: computed(() => {
      const { list, sectionAt } = layout.value;
      return list.months && offset.value > sectionAt(0).top ? topSection.value : null;
    }),

    noteScroll(to, time) {
      const [distance, elapsed] = [Math.abs(to - offset.value), time - scrolledAt];
      scrolledAt = time;
      batch(() => {
        offset.value = to;
        // Less than a point is only an echo of the last move.
        if (distance < 1) return;
        spareRows.value = SPARE_ROWS;
        isFlung.value =
          elapsed < LONGEST_STEP_OF_FLING && distance > elapsed * FLING_POINTS_PER_MILLISECOND;
      });
    },

    catchUp: () =>
      batch(() => {
        spareRows.value = SPARE_ROWS;
        isFlung.value = false;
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
