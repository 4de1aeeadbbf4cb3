/**
 * What the database knows of the vault. A record ties an `item` to the `photoId` that albums and
 * capsules still hold. That id is not in the file, since under a new database it would mean another
 * photo. While a move or an export is under way, its record also holds `original` or `leaving`.
 */
export default function createRecords({ store, services }) {
  const table = store.table("vaultItems", { perRow: 64 });
  const notes = store.record("vaultNotes", {
    hasMoved: false,
    wasInterrupted: false,
    owesSweep: false
  });
  const all = () => table.ids().map((slot) => ({ slot, ...table.peek(slot) }));

  return {
    notes,
    all,
    moving: () => all().filter((record) => record.original),
    leaving: () => all().filter((record) => record.leaving),

    /** An item whose record was lost gets a blank one. */
    of(items) {
      const byItem = new Map(all().map((record) => [record.item, record]));
      return items.map((item) => byItem.get(item) ?? { item });
    },

    put(draft, { slot, ...fields }) {
      if (slot !== undefined) draft.set(table, slot, fields);
      return { slot: slot ?? draft.add(table, fields), ...fields };
    },

    drop: (records) =>
      store.change((draft) => {
        for (const { slot } of records) if (slot !== undefined) draft.remove(table, slot);
      }),

    /** Stored with the change that calls for it, so that a kill leaves no plain copy in a cache. */
    oweSweep: (draft) => notes.patch(draft, { owesSweep: true }),

    async sweepIfOwed() {
      if (!notes.value.owesSweep) return;
      await services.photos.clearCaches();
      await notes.update({ owesSweep: false });
    }
  };
}
