import { computed } from "@preact/signals-core";
import vacantIds from "./vacantIds.js";

const RUN_LENGTH = 128;

/** Cuts `ids` into runs, keeping each old one that is intact and too long to join its neighbour. */
function cutIntoRuns(ids, oldRuns) {
  const byFirstId = new Map(oldRuns.map((run) => [run.ids[0], run]));
  const runs = [];
  for (let at = 0; at < ids.length;) {
    const old = byFirstId.get(ids[at]);
    const isIntact = old?.ids.every((id, offset) => id === ids[at + offset]);
    const piece = isIntact ? old : { ids: [ids[at]] };
    const last = runs.at(-1);
    at += piece.ids.length;
    if (!last || last.ids.length + piece.ids.length > RUN_LENGTH) runs.push(piece);
    else if (last.key === undefined) last.ids.push(...piece.ids);
    else runs[runs.length - 1] = { ids: last.ids.concat(piece.ids) };
  }
  return runs;
}

/**
 * Ordered lists of photo ids, each stored as a chain of short runs, `{ ids, next }`, and known by
 * the key of its first. So no row grows with its list, and an edit rewrites only the runs near it.
 */
export default function createSequences(store) {
  const table = store.table("albumRuns", { perRow: 8 });
  const everyId = computed(() => new Set(table.ids().flatMap((key) => table.peek(key).ids)));

  function chainFrom(firstKey) {
    const runs = [];
    for (let key = firstKey; key !== null; key = runs.at(-1).next) {
      runs.push({ key, ...table.get(key) });
    }
    return runs;
  }

  return {
    read: (firstKey) => [].concat(...chainFrom(firstKey).map((run) => run.ids)),

    anyHolds: (id) => everyId.value.has(id),

    /** Replaces a list, or with a null key begins one, and returns its key. Once in a change. */
    write(draft, firstKey, ids) {
      const oldRuns = chainFrom(firstKey);
      const runs = cutIntoRuns(ids, oldRuns);
      const kept = new Set(runs);
      const freedKeys = oldRuns.filter((run) => !kept.has(run)).map((run) => run.key);
      const vacant = vacantIds(table);
      const keys = runs.map((run) => run.key ?? freedKeys.shift() ?? vacant.next().value);

      freedKeys.forEach((key) => draft.remove(table, key));
      runs.forEach((run, at) => {
        const next = keys[at + 1] ?? null;
        if (next !== run.next) draft.set(table, keys[at], { ids: run.ids, next });
      });
      return keys[0] ?? null;
    }
  };
}
