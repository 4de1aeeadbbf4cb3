import { signal } from "@preact/signals-core";
import withRoomFor from "../../utils/withRoomFor.js";
import createTimelineBuilder from "./timelineBuilder.js";

const NO_GROUP = 0;

/** Photos divided by `groupOf(id)`, with a timeline for each group. */
export default function createGrouping(groupOf, calendar) {
  const groups = [{}];
  const numbers = new Map();
  const moves = signal(0);
  const track = () => moves.value;
  let numberById = new Uint8Array();

  const keyOf = (id) => groups[numberById[id] ?? NO_GROUP].key;

  function numberOf(key) {
    if (!key) return NO_GROUP;
    if (!numbers.has(key)) {
      numbers.set(key, groups.push({ key, ...createTimelineBuilder(calendar) }) - 1);
    }
    return numbers.get(key);
  }

  function move(ids, newKeyOf, idCount) {
    numberById = withRoomFor(numberById, idCount);
    const leavers = [];
    const joiners = [];
    for (const id of ids) {
      const number = numberOf(newKeyOf(id));
      if (number === numberById[id]) continue;
      if (numberById[id] !== NO_GROUP) (leavers[numberById[id]] ??= []).push(id);
      if (number !== NO_GROUP) (joiners[number] ??= []).push(id);
      numberById[id] = number;
    }
    leavers.forEach((left, number) => groups[number].remove(left));
    joiners.forEach((joined, number) => groups[number].add(joined));
    if (leavers.length || joiners.length) moves.value++;
  }

  return {
    regroup: (ids, idCount) => move(ids, groupOf, idCount),
    ungroup: (ids, idCount) => move(ids, () => null, idCount),
    builders: () => groups.slice(1),

    queries: {
      timeline: (key) => groups[numberOf(key)].published.value,

      /** Untracked. */
      keyOf,

      /** Those of `candidates` that are in any group, in their order, and the same by group. */
      split(candidates) {
        track();
        const ids = candidates.filter(keyOf);
        const byGroup = {};
        for (const id of ids) (byGroup[keyOf(id)] ??= []).push(id);
        return { ids, byGroup };
      }
    }
  };
}
