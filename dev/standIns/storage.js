import SandiqError from "../../utils/SandiqError.js";

const encoder = new TextEncoder();
const sizeOf = (text = "") => encoder.encode(text).length;
const totalSize = (texts) => texts.reduce((sum, text) => sum + sizeOf(text), 0);

export default function createStorage({ disk, habits, memory }) {
  const rows = memory.table("storage", { quiet: true });
  const damaged = memory.table("damagedDatabases");

  // A character takes three bytes at most, which spares most rows the measuring.
  const isTooLarge = (row) =>
    row?.length * 3 > habits.largestReadableRow && sizeOf(row) > habits.largestReadableRow;

  function drop(name) {
    rows.clear(name && `${name}/`);
    if (name) damaged.delete(name);
    else damaged.clear();
  }

  function dump() {
    const databases = {};
    for (const [path, value] of rows.entries()) {
      const [name] = path.split("/", 1);
      (databases[name] ??= {})[path.slice(name.length + 1)] = value;
    }
    return databases;
  }

  const open = (app, name) =>
    app.service("storage", {
      getMany(keys) {
        const found = keys.map((key) => [key, rows.get(`${name}/${key}`) ?? null]);
        if (damaged.has(name) || found.some(([, row]) => isTooLarge(row))) {
          throw new SandiqError("storage_unreadable");
        }
        return Object.fromEntries(found);
      },
      setMany(changes) {
        const values = Object.values(changes);
        const paths = Object.keys(changes).map((key) => `${name}/${key}`);
        if (damaged.has(name) || values.some((value) => typeof value !== "string")) {
          throw new SandiqError("save_failed");
        }
        const size = totalSize(values);
        disk.requireRoom(Math.max(size, 1));
        app.write(() => {
          disk.giveBack(totalSize(paths.map(rows.get)));
          disk.use(size);
          paths.forEach((path, index) => rows.set(path, values[index]));
        });
      },
      clear: () => app.write(() => drop(name))
    });

  return {
    dump,
    controls: {
      drop,
      names: () => Object.keys(dump()),
      damage: (name) => damaged.set(name, true),
      mend: damaged.delete,
      setRow: (name, key, value) =>
        value === null ? rows.delete(`${name}/${key}`) : rows.set(`${name}/${key}`, value)
    },
    serviceFor: (app) => ({ open: (name) => open(app, name) })
  };
}
