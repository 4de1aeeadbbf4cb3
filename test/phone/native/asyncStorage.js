import { isIOS, system } from "./system.js";

function fail(message) {
  const details = { code: "AsyncStorageError", userInfo: { type: "SqliteException" } };
  throw Object.assign(new Error(message), details);
}

function rowsOf(name) {
  if (system.damagedDatabases.has(name)) fail("database disk image is malformed");
  if (!system.databases.has(name)) system.databases.set(name, new Map());
  return system.databases.get(name);
}

export default {
  async getValues(name, keys) {
    if (system.apiLevel < 30 && keys.length > 999) fail("too many SQL variables");
    const rows = keys.map((key) => ({ key, value: rowsOf(name).get(key) ?? null }));
    if (!isIOS && rows.some(({ value }) => Buffer.byteLength(value ?? "") > 2 ** 21)) {
      fail("Row too big to fit into CursorWindow");
    }
    return rows;
  },
  async setValues(name, rows) {
    const size = rows.reduce((sum, { value }) => sum + value.length, 0);
    if (size > system.freeBytes) fail("database or disk is full");
    for (const { key, value } of rows) rowsOf(name).set(key, value);
  },
  clearStorage: async (name) => rowsOf(name).clear()
};
