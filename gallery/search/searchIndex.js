import createFormShelf from "./formShelf.js";
import { betterOf, worstShownWith } from "./grades.js";
import createNewestFirst from "./newestFirst.js";
import parseQuery from "./query.js";
import wordTerm from "./wordTerm.js";

const CHARACTERS_PER_STEP = 6000;
const REMOVED = -1;

/** Narrows slots to those that meet every demand. Each gets the worst of its grades. */
function meetingAll([first, ...others], candidates, find) {
  let found = find(first, candidates);
  for (const demand of others) {
    if (!found.slots.length) break;
    const earlier = found.grades;
    const { slots, grades } = (found = find(demand, found.slots));
    for (let index = slots.length - 1; index >= 0; index--) {
      const slot = slots[index];
      if (earlier[slot] > grades[slot]) grades[slot] = earlier[slot];
    }
  }
  return found;
}

/** Finds screenshots by their search forms. See docs/search.md. */
export default function createSearchIndex() {
  const shelf = createFormShelf();
  const slotOf = new Map();
  const ids = [];
  const times = [];
  // As `ids`, but removals leave it alone, so that the order of equal dates holds still.
  const tieBreaks = [];
  const order = createNewestFirst((a, b) => times[b] - times[a] || tieBreaks[b] - tieBreaks[a]);
  let isPrepared = false;

  function remove(id) {
    const slot = slotOf.get(id);
    if (slot === undefined) return;
    slotOf.delete(id);
    shelf.empty(slot);
    ids[slot] = REMOVED;
  }

  function set(id, form, takenAt) {
    const known = slotOf.get(id);
    if (known !== undefined) {
      if (shelf.formIn(known) === form && times[known] === takenAt) return;
      remove(id);
    }
    const slot = shelf.add(form);
    slotOf.set(id, slot);
    ids[slot] = tieBreaks[slot] = id;
    times[slot] = takenAt;
    order.add(slot);
    if (isPrepared) shelf.index(Infinity);
  }

  /** Makes searches fast, in steps of a few milliseconds. Their results do not depend on it. */
  function* prepare() {
    // Builds the tables of endings.
    wordTerm("sandiq").machine();
    do yield;
    while (order.settleSome());
    while (!shelf.isIndexed()) {
      shelf.index(CHARACTERS_PER_STEP);
      yield;
    }
    isPrepared = true;
  }

  function meetingAny(readings, candidates) {
    const found = readings.map((terms) => meetingAll(terms, candidates, shelf.find));
    if (found.length === 1) return found[0];
    const merged = shelf.nothing();
    for (const { slots, grades } of found) {
      for (const slot of slots) {
        if (!merged.grades[slot]) merged.slots.push(slot);
        merged.grades[slot] = betterOf(merged.grades[slot], grades[slot]);
      }
    }
    return merged;
  }

  /** Ids, best first and then newest first. Null when the query is blank. */
  function search(query) {
    if (!query.trim()) return null;
    const needs = parseQuery(query);
    if (!needs.length) return [];
    const results = [];
    let worstShown = Infinity;
    order.byGrade(meetingAll(needs, shelf.everySlot, meetingAny)).forEach((slots, grade) => {
      if (grade > worstShown) return;
      for (let index = 0, count = slots.length; index < count; index++) {
        const id = ids[slots[index]];
        if (id !== REMOVED) results.push(id);
      }
      if (results.length) worstShown = Math.min(worstShown, worstShownWith(grade));
    });
    return results;
  }

  return { set, remove, search, prepare };
}
