import { signal } from "@preact/signals-core";

/** Tables load together, a page of ids at a time, so a photo never shows without its marks. */
export const PAGE_SIZE = 128;

/**
 * Small values under whole-number ids, kept in memory and stored `perRow` to a row. `perRow` must
 * divide the page size. Reads are tracked by signals, except `peek`.
 */
export default function createTable(name, { perRow = PAGE_SIZE } = {}) {
  const rows = [];
  const version = signal(0);
  const rowKey = (row) => `${name}/${row}`;
  const peek = (id) => rows[Math.floor(id / perRow)]?.[id % perRow] ?? undefined;
  const track = () => version.value;

  function collectIds(row, ids) {
    const values = rows[row] ?? [];
    for (let offset = 0; offset < values.length; offset++) {
      if ((values[offset] ?? null) !== null) ids.push(row * perRow + offset);
    }
  }

  const rowsOf = (pages) =>
    pages.flatMap((page) =>
      Array.from({ length: PAGE_SIZE / perRow }, (_, row) => (page * PAGE_SIZE) / perRow + row)
    );

  return {
    name,
    peek,

    get(id) {
      track();
      return peek(id);
    },

    ids() {
      track();
      const ids = [];
      for (let row = 0; row < rows.length; row++) collectIds(row, ids);
      return ids;
    },

    planLoad(pages, length) {
      const wanted = rowsOf(pages).filter((row) => row * perRow < length);
      return {
        keys: wanted.map(rowKey),
        apply(stored) {
          const ids = [];
          for (const row of wanted) {
            rows[row] = stored[rowKey(row)];
            collectIds(row, ids);
          }
          if (ids.length) version.value++;
          return ids;
        }
      };
    },

    planSave(values) {
      const changed = new Map();
      for (const [id, value] of values) {
        const row = Math.floor(id / perRow);
        if (!changed.has(row)) changed.set(row, rows[row]?.slice() ?? []);
        changed.get(row)[id % perRow] = value ?? null;
      }
      return {
        rows: Array.from(changed, ([row, content]) => [rowKey(row), JSON.stringify(content)]),
        apply() {
          for (const [row, content] of changed) rows[row] = content;
          version.value++;
        }
      };
    }
  };
}
