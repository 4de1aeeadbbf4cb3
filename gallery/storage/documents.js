/** Large values under whole-number ids, one to a row and read only when asked for. */
export default function createDocuments(name, readRows) {
  const rowKey = (id) => `${name}/${id}`;

  return {
    name,

    async read(ids) {
      const stored = await readRows(ids.map(rowKey));
      return ids.map((id) => stored[rowKey(id)]);
    },

    planSave: (values) => ({
      // Emptied, not removed: a removal could not share the transaction.
      rows: Array.from(values, ([id, value]) => [rowKey(id), JSON.stringify(value) ?? ""]),
      apply() {}
    })
  };
}
