/**
 * Everything that the phone keeps, as named tables. With a `store` (`{ entries, write(changes) }`)
 * the tables start from its entries and every change is written through to it.
 */
export default function createMemory(store, onChange) {
  const tables = new Map();
  const unsaved = new Map();
  let saving = Promise.resolve();

  function rowsOf(name) {
    if (!tables.has(name)) tables.set(name, new Map());
    return tables.get(name);
  }

  for (const [key, value] of store?.entries ?? []) {
    const slash = key.indexOf("/");
    rowsOf(key.slice(0, slash)).set(key.slice(slash + 1), value);
  }

  function save() {
    if (unsaved.size) {
      const changes = [...unsaved];
      const write = () => store.write(changes);
      unsaved.clear();
      saving = saving.then(write, write);
    }
    return saving;
  }

  function table(name, { quiet = false } = {}) {
    const rows = rowsOf(name);
    function changed(key, value) {
      if (!quiet) onChange();
      if (!store) return;
      if (!unsaved.size) Promise.resolve().then(save);
      unsaved.set(`${name}/${key}`, value);
    }
    function remove(key) {
      if (rows.delete(key)) changed(key, undefined);
    }
    return {
      get: (key) => rows.get(key),
      has: (key) => rows.has(key),
      keys: () => [...rows.keys()],
      values: () => [...rows.values()],
      entries: () => [...rows],
      set(key, value) {
        rows.set(key, value);
        changed(key, value);
      },
      delete: remove,
      clear(prefix = "") {
        for (const key of rows.keys()) if (key.startsWith(prefix)) remove(key);
      }
    };
  }

  function setting(name, initial, options) {
    const settings = table("settings", options);
    return {
      get: () => (settings.has(name) ? settings.get(name) : initial),
      set: (value) => settings.set(name, value)
    };
  }

  return { table, setting, save };
}
