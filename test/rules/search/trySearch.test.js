import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import test from "node:test";
import search from "../../../dev/try/search.js";

test("try search gives each query's ids as the file has them, best first", async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "sandiq-search-"));
  t.after(() => rm(folder, { recursive: true }));
  const file = path.join(folder, "texts.jsonl");
  const rows = [
    { id: "a", text: "Плов" },
    { id: 7, text: "plov" },
    { id: 0, text: "plovlar" }
  ];
  await writeFile(file, rows.map((row) => JSON.stringify(row)).join("\n"));
  const printed = [];
  for await (const result of search(file, "plov", "somsa", " ")) printed.push(result);
  assert.deepEqual(printed, [
    { query: "plov", ids: [7, "a", 0] },
    { query: "somsa", ids: [] },
    { query: " ", ids: [] }
  ]);
});
