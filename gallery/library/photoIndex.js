import { batch } from "@preact/signals-core";
import withRoomFor from "../../utils/withRoomFor.js";
import createGrouping from "./grouping.js";
import { takenAtOfRecord } from "./photoRecord.js";

/** Sorts photos into timelines, and keeps those current as the store loads and changes. */
export default function createPhotoIndex(store, records) {
  const groupings = [];
  let dates = new Float64Array();
  const takenAt = (id) => dates[id];
  const builders = () => groupings.flatMap(({ grouping }) => grouping.builders());

  /** Returns whether every record is one that the index had not met. */
  function noteDates(ids, idCount) {
    dates = withRoomFor(dates, idCount);
    const fresh = ids.map((id) =>
      records.peek(id) ? takenAtOfRecord(records.peek(id)) : dates[id]
    );
    const redated = ids.filter((id, at) => dates[id] !== 0 && dates[id] !== fresh[at]);
    const allNew = ids.length > 0 && ids.every((id) => dates[id] === 0);
    groupings.forEach(({ grouping }) => grouping.ungroup(redated, idCount));
    ids.forEach((id, at) => (dates[id] = fresh[at]));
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

    group(groupOf, tables) {
      const grouping = createGrouping(groupOf, takenAt);
      groupings.push({ grouping, tables: [records, ...tables] });
      return grouping.queries;
    },

    publish: () => batch(() => builders().forEach((builder) => builder.publish()))
  };
}
