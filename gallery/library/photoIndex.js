import { batch } from "@preact/signals-core";
import withRoomFor from "../../utils/withRoomFor.js";
import createGrouping from "./grouping.js";
import { createMonthFinder } from "./months.js";
import { takenAtOfRecord } from "./photoRecord.js";

/** Sorts photos into timelines, and keeps those current as the store loads and changes. */
export default function createPhotoIndex(store, records) {
  const groupings = [];
  let dates = new Float64Array();
  // Kept, so that a photo is found in the month it was filed under even if the time zone changes.
  let months = new Int16Array();
  const takenAt = (id) => dates[id];
  const monthOf = (id) => months[id];
  const builders = () => groupings.flatMap(({ grouping }) => grouping.builders());

  /** Returns whether every record is one that the index had not met. */
  function noteDates(ids, idCount) {
    dates = withRoomFor(dates, idCount);
    months = withRoomFor(months, idCount);
    const fresh = ids.map((id) =>
      records.peek(id) ? takenAtOfRecord(records.peek(id)) : dates[id]
    );
    const freshMonths = fresh.map(createMonthFinder());
    const redated = ids.filter(
      (id, at) => dates[id] !== 0 && (dates[id] !== fresh[at] || months[id] !== freshMonths[at])
    );
    const allNew = ids.length > 0 && ids.every((id) => dates[id] === 0);
    groupings.forEach(({ grouping }) => grouping.ungroup(redated, idCount));
    ids.forEach((id, at) => {
      dates[id] = fresh[at];
      months[id] = freshMonths[at];
    });
    return allNew;
  }

  store.onChange((changedIds) => {
    const idCount = store.lengthOf(records);
    const isFilling = noteDates(changedIds.get(records) ?? [], idCount);
    for (const { grouping, tables } of groupings) {
      for (const table of tables) grouping.regroup(changedIds.get(table) ?? [], idCount);
    }
    // While a load or a scan pours photos in, lists redraw only as they double.
    for (const builder of builders()) if (!isFilling || builder.hasDoubled()) builder.publish();
  });

  return {
    takenAt,
    monthOf,

    group(groupOf, tables) {
      const grouping = createGrouping(groupOf, { takenAt, monthOf });
      groupings.push({ grouping, tables: [records, ...tables] });
      return grouping.queries;
    },

    /** Moves the photos that the time zone now puts in another month. */
    refile() {
      const findMonth = createMonthFinder();
      const moved = [];
      dates.forEach((date, id) => date && findMonth(date) !== months[id] && moved.push(id));
      store.announceAgain(records, moved);
    },

    publish: () => batch(() => builders().forEach((builder) => builder.publish()))
  };
}
