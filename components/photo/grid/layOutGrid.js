import firstIndexWhere from "../../../utils/firstIndexWhere.js";

const COLUMNS = 3;
const GAP = 2;
const BETWEEN = 0.5;

export const within = (value, least, most) => Math.max(least, Math.min(most, value));

/**
 * Where everything in a grid is, by arithmetic: the cost is one step for each month and none for
 * each photo. A plain array is one section with no heading. `list` must not be empty.
 */
export default function layOutGrid(list, { width, height, top, headingHeight, bottomRoom }) {
  const columnWidth = (width + GAP) / COLUMNS;
  // Whole, so that an offset of millions is exact in the phone's 32-bit layout numbers.
  const rowHeight = Math.round(columnWidth);
  const sections = [];
  let bottom = top;
  let count = 0;

  for (const month of list.months ?? [{ start: 0, ids: list }]) {
    const rowsTop = bottom + (list.months ? headingHeight : 0);
    const rowsEnd = rowsTop + Math.ceil(month.ids.length / COLUMNS) * rowHeight;
    sections.push({ month, firstIndex: count, top: bottom, rowsTop, bottom: rowsEnd });
    bottom = rowsEnd;
    count += month.ids.length;
  }

  /** The first section for which `holds`, or else the last. */
  const numberWhere = (holds) => firstIndexWhere(sections.length - 1, (at) => holds(sections[at]));
  const sectionWhere = (holds) => sections[numberWhere(holds)];
  const numberAt = (y) => numberWhere((section) => section.bottom > y);

  return {
    list,
    width,
    height,
    rowHeight,
    headingHeight: list.months ? headingHeight : 0,
    cellWidth: columnWidth - GAP,
    cellHeight: rowHeight - GAP,
    contentHeight: bottom + bottomRoom,
    maxOffset: Math.max(0, bottom + bottomRoom - height),

    sectionAt: (y) => sections[numberAt(y)],
    sectionsBetween: (from, to) => sections.slice(numberAt(from), numberAt(to) + 1),

    /** That month's section, or that of the nearest before it. */
    sectionOf: ({ start }) => sectionWhere(({ month }) => month.start <= start),

    /** The index of the photo at a point, or a half between two indexes where there is none. */
    indexAt(x, y) {
      const { month, firstIndex, rowsTop } = sections[numberAt(y)];
      const column = within(Math.floor(x / columnWidth), 0, COLUMNS - 1);
      const place = Math.floor((y - rowsTop) / rowHeight) * COLUMNS + column;
      return firstIndex + within(place, -BETWEEN, month.ids.length - BETWEEN);
    },

    cellAt(index) {
      const { month, firstIndex, rowsTop } = sectionWhere(
        (section) => section.firstIndex + section.month.ids.length > index
      );
      const place = index - firstIndex;
      return {
        id: month.ids[place],
        left: (place % COLUMNS) * columnWidth,
        top: rowsTop + Math.floor(place / COLUMNS) * rowHeight
      };
    }
  };
}

/** The indexes of the photos in the rows that touch that stretch. */
export function indexesBetween(layout, from, to) {
  const first = Math.ceil(layout.indexAt(0, from));
  const length = Math.floor(layout.indexAt(layout.width, to)) - first + 1;
  return Array.from({ length }, (_, step) => first + step);
}
