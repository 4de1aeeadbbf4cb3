import { signal } from "@preact/signals-core";
import firstIndexWhere from "../../utils/firstIndexWhere.js";
import { keyOfMonth, utcStartOfMonth } from "./months.js";
import Timeline from "./Timeline.js";

const emptyMonth = (month) => ({ key: keyOfMonth(month), start: utcStartOfMonth(month), ids: [] });

/** Keeps one timeline current, at a cost that depends only on the months that change. */
export default function createTimelineBuilder({ takenAt, monthOf }) {
  const months = new Map();
  const published = signal(new Timeline());
  const newestFirst = (a, b) => takenAt(b) - takenAt(a) || a - b;
  let length = 0;
  let isStale = false;

  function splitByMonth(ids) {
    const idsByMonth = new Map();
    let month, neighbours;
    for (const id of ids) {
      if (monthOf(id) !== month) {
        month = monthOf(id);
        neighbours = idsByMonth.get(month) ?? [];
        idsByMonth.set(month, neighbours);
      }
      neighbours.push(id);
    }
    return idsByMonth;
  }

  function rewriteMonths(ids, rewrite) {
    for (const [month, changed] of splitByMonth(ids)) {
      const before = months.get(month) ?? emptyMonth(month);
      const after = rewrite(before.ids, changed);
      if (after.length) months.set(month, { ...before, ids: after });
      else months.delete(month);
      length += after.length - before.ids.length;
      isStale = true;
    }
  }

  function merge(ids, newcomers) {
    newcomers.sort(newestFirst);
    let next = firstIndexWhere(ids.length, (at) => newestFirst(ids[at], newcomers[0]) > 0);
    // A load or a scan mostly appends, which needs one copy of the month and not three.
    if (next === ids.length) return ids.concat(newcomers);
    const merged = ids.slice(0, next);
    for (const newcomer of newcomers) {
      while (next < ids.length && newestFirst(ids[next], newcomer) < 0) merged.push(ids[next++]);
      merged.push(newcomer);
    }
    return merged.concat(ids.slice(next));
  }

  function without(ids, leavers) {
    // One swipe: these run as native code, where a filter would call back for each photo.
    if (leavers.length === 1) {
      const at = ids.indexOf(leavers[0]);
      return ids.slice(0, at).concat(ids.slice(at + 1));
    }
    const leaving = new Set(leavers);
    return ids.filter((id) => !leaving.has(id));
  }

  return {
    published,
    add: (ids) => rewriteMonths(ids, merge),
    remove: (ids) => rewriteMonths(ids, without),
    hasDoubled: () => length >= 2 * published.peek().length,

    publish() {
      if (!isStale) return;
      isStale = false;
      published.value = new Timeline([...months.values()].sort((a, b) => b.start - a.start));
    }
  };
}
