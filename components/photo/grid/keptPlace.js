import { indexesBetween } from "./layOutGrid.js";

/** With nothing left of what was on screen: the photo that followed it. */
function offsetAfterGap(before, after, offset) {
  const old = before.sectionAt(offset);
  const section = after.sectionOf(old.month);
  if (section.month.start !== old.month.start) return section.top;
  const staying = new Set(section.month.ids);
  const above = old.month.ids.slice(0, Math.ceil(before.indexAt(0, offset)) - old.firstIndex);
  const index = section.firstIndex + above.filter((id) => staying.has(id)).length;
  return after.cellAt(index).top - after.headingHeight;
}

/**
 * The offset at which `after` shows what `before` showed, and the photo that was held still. Handing
 * that photo back in the next time keeps a run of small changes from adding up to a drift.
 */
export default function keptPlace(before, after, { offset, heldId }) {
  // At the very top, new photos are meant to be seen.
  if (offset <= 0) return { offset: 0 };

  const shown = indexesBetween(before, offset, offset + before.height).map(before.cellAt);
  // The second is in the middle of its row, and stays in that row when one photo comes or goes.
  const candidates = [...shown.filter(({ id }) => id === heldId), ...shown.slice(1, 2), ...shown];

  for (const { id, top } of candidates) {
    const section = after.sectionOf(before.sectionAt(top).month);
    const place = section.month.ids.indexOf(id);
    if (place < 0) continue;
    return { offset: offset + after.cellAt(section.firstIndex + place).top - top, heldId: id };
  }
  return { offset: offsetAfterGap(before, after, offset) };
}
