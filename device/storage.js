import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { chunks } from "../utils/chunks.js";
import { saving } from "./disk.js";
import { failingAs } from "./failures.js";

// The SQLite of older Androids binds no more.
const KEYS_PER_QUERY = 999;

function open(name) {
  const database = createAsyncStorage(name);
  return {
    getMany: (keys) =>
      failingAs("storage_unreadable", async () => {
        const rows = Object.fromEntries(keys.map((key) => [key, null]));
        for (const some of chunks(keys, KEYS_PER_QUERY)) {
          Object.assign(rows, await database.getMany(some));
        }
        return rows;
      }),
    setMany: (rows) => saving(() => database.setMany(rows)),
    clear: () => saving(() => database.clear())
  };
}

export default { open };
