import { signal } from "@preact/signals-core";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { startOfMonth } from "date-fns/startOfMonth";
import firstIndexWhere from "../../utils/firstIndexWhere.js";
import Timeline from "./Timeline.js";

/** Keeps one timeline current, at a cost that depends only on the months that change. */
export default function createTimelineBuilder(takenAt) {
  const months = new Map();
  const published = signal(new Timeline());
  const newestFirst = (a, b) => takenAt(b) - takenAt(a) || a - b;
  let length = 0;
  let isStale = false;

  function splitByMonth(ids) {
    const idsByStart = new Map();
    let start = Infinity;
    let end;
    let neighbours;
    for (const id of ids) {
      const time = takenAt(id);
      // Neighbours mostly share a month, and calendar arithmetic is slow.
      if (time < start || time >= end) {
        start = startOfMonth(time).getTime();
        end = startOfMonth(addMonths(start, 1)).getTime();
        neighbours = idsByStart.get(start) ?? [];
        idsByStart.set(start, neighbours);
      }
      neighbours.push(id);
    }
    return idsByStart;
  }

  function rewriteMonths(ids, rewrite) {
    for (const [start, changed] of splitByMonth(ids)) {
      const before = months.get(start) ?? { key: lightFormat(start, "yyyy-MM"), start, ids: [] };
      const after = rewrite(before.ids, changed);
      if (after.length) months.set(start, { ...before, ids: after });
      else months.delete(start);
      length += after.length - before.ids.length;
      isStale = true;
    }
  }

  function merge(ids, newcomers) {
    newcomers.sort(newestFirst);
    let next = firstIndexWhere(ids.length, (at) => newestFirst(ids[at], newcomers[0]) > 0);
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
