import SandiqError from "../../utils/SandiqError.js";

const LONGEST_VALUE = 2048;

const isKey = (key) => /^[\w.-]+$/.test(key);

export function requireStorable(key, value) {
  if (!isKey(key) || typeof value !== "string" || value.length > LONGEST_VALUE) {
    throw new SandiqError("save_failed", { key });
  }
}

export default function createKeychain({ habits, isLocked, memory }) {
  const items = memory.table("keychain");

  const isShut = ({ inBackground }) =>
    habits.keychainLocksWithPhone && isLocked.get() && !inBackground;

  const serviceFor = (app) =>
    app.service("keychain", {
      get(key) {
        const item = items.get(key);
        if (!isKey(key) || (item && (item.damaged || isShut(item)))) {
          throw new SandiqError("storage_unreadable", { key });
        }
        return item?.value ?? null;
      },
      set(key, value, { inBackground = false } = {}) {
        requireStorable(key, value);
        // The first write fixes when an item can be read.
        const item = { value, inBackground: items.get(key)?.inBackground ?? inBackground };
        if (isShut(item)) throw new SandiqError("save_failed", { key });
        app.write(() => items.set(key, item));
      },
      remove: (key) => app.write(() => items.delete(key))
    });

  const oneOrAll = (key) => (key ? [key] : items.keys());

  return {
    serviceFor,
    dump: () => Object.fromEntries(items.entries().map(([key, { value }]) => [key, value])),
    controls: {
      keys: items.keys,
      get: (key) => items.get(key)?.value ?? null,
      set: (key, value) => items.set(key, { ...items.get(key), value, damaged: false }),
      drop: (key) => oneOrAll(key).forEach(items.delete),
      damage(key) {
        for (const each of oneOrAll(key)) items.set(each, { ...items.get(each), damaged: true });
      }
    }
  };
}
