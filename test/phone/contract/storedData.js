import { expect } from "@jest/globals";
import { bytesOf, rejectsWith } from "./helpers.js";

export default function storedData(promise, habits) {
  promise("each database keeps its own rows", async ({ storage }) => {
    await storage.open("one").setMany({ a: "Қўй гўшти", b: "" });
    await storage.open("two").setMany({ a: "other" });
    await storage.open("two").clear();
    const rows = await storage.open("one").getMany(["a", "b", "c"]);
    expect(rows).toEqual({ a: "Қўй гўшти", b: "", c: null });
    expect(await storage.open("two").getMany(["a"])).toEqual({ a: null });
    expect(await storage.open("two").getMany([])).toEqual({});
  });

  promise("thousands of rows can be read at once", async ({ storage }) => {
    const rows = Object.fromEntries(Array.from({ length: 2500 }, (_, n) => [`row${n}`, `${n}`]));
    await storage.open("one").setMany(rows);
    expect(await storage.open("one").getMany(Object.keys(rows))).toEqual(rows);
  });

  promise("a full disk saves none of a change", async ({ storage }, phone) => {
    const database = storage.open("one");
    await database.setMany({ a: "old" });
    phone.faults.setFreeBytes(10);
    await rejectsWith("disk_full", database.setMany({ a: "new", b: "x".repeat(50) }));
    expect(await database.getMany(["a", "b"])).toEqual({ a: "old", b: null });
  });

  promise("F3: a damaged database is not an empty one", async ({ storage }, phone) => {
    phone.storage.damage("one");
    await rejectsWith("storage_unreadable", storage.open("one").getMany(["a"]));
    await rejectsWith("save_failed", storage.open("one").setMany({ a: "1" }));
  });

  if (habits.largestReadableRow < Infinity) {
    promise("F3: a row over 2 MB saves but does not read back", async ({ storage }) => {
      await storage.open("one").setMany({ huge: "ж".repeat(1_100_000) });
      await rejectsWith("storage_unreadable", storage.open("one").getMany(["huge"]));
    });
  }

  promise("files are written, listed, read and removed", async ({ files }) => {
    const namesIn = async (folder) => (await files.list(folder)).sort();
    expect(await namesIn("owner")).toEqual([]);
    await files.write("owner/vault/a.bin", bytesOf("a long first version"));
    await files.write("owner/vault/a.bin", bytesOf("--short--").subarray(2, 7));
    await files.write("owner/vault/b.bin", bytesOf("b"));
    await files.write("owner/vault2", bytesOf("c"));
    expect(await namesIn("owner")).toEqual(["vault", "vault2"]);
    expect(await files.read("owner/vault/a.bin")).toEqual(bytesOf("short"));

    await files.remove("owner/vault/a.bin");
    await files.remove("owner/vault/a.bin");
    await rejectsWith("file_unreadable", files.read("owner/vault/a.bin"));
    expect(await namesIn("owner/vault")).toEqual(["b.bin"]);
    await files.remove("owner/vault");
    expect(await namesIn("owner")).toEqual(["vault2"]);
  });

  promise("an empty file is unreadable", async ({ files }) => {
    await files.write("empty", new Uint8Array());
    await rejectsWith("file_unreadable", files.read("empty"));
  });

  promise("a rename never costs a file", async ({ files }) => {
    await files.write("in/a", bytesOf("a"));
    await files.write("in/b", bytesOf("b"));
    for (const [from, to] of ["ab", "aa", "cd"]) {
      await rejectsWith("save_failed", files.rename(`in/${from}`, `in/${to}`));
    }
    await files.rename("in/a", "out/a");
    expect(await files.list("in")).toEqual(["b"]);
    expect(await files.read("in/b")).toEqual(bytesOf("b"));
    expect(await files.read("out/a")).toEqual(bytesOf("a"));
  });

  promise("a write can fall short silently, or meet a full disk", async ({ files }, phone) => {
    const bytes = new Uint8Array(100).fill(7);
    phone.faults.shortenNextWrite();
    await files.write("short", bytes);
    expect((await files.read("short")).length).toBeLessThan(100);
    phone.faults.setFreeBytes(40);
    expect(await files.freeBytes()).toBe(40);
    await rejectsWith("disk_full", files.write("torn", bytes));
  });
}
