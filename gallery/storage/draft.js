/** The edits of one change. Nothing outside it sees them until they are saved. */
export default function createDraft(savedLengths) {
  const edits = new Map();
  const lengths = { ...savedLengths };
  const followUps = [];

  function set(table, id, value) {
    if (!edits.has(table)) edits.set(table, new Map());
    edits.get(table).set(id, value);
    if (id >= (lengths[table.name] ?? 0)) lengths[table.name] = id + 1;
  }

  const get = (table, id) =>
    edits.get(table)?.has(id) ? edits.get(table).get(id) : table.peek(id);

  return {
    edits,
    lengths,
    followUps,
    get,
    set,

    /** Stores a value under an id that this table has never used, and returns the id. */
    add(table, value) {
      const id = lengths[table.name] ?? 0;
      set(table, id, value);
      return id;
    },

    /** Changes some fields of a stored object. Does nothing once it has been removed. */
    patch(table, id, fields) {
      const before = get(table, id);
      if (before) set(table, id, { ...before, ...fields });
    },

    remove(table, id) {
      if (!table.peek || get(table, id) !== undefined) set(table, id, undefined);
    },

    afterSave: (followUp) => void followUps.push(followUp)
  };
}
