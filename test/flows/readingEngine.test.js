import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { launchChromium } from "../../dev/chromium.js";
import { createChromiumHost } from "../../dev/reading/chromiumHost.js";
import { openEasel } from "../../dev/reading/easel.js";
import { createReader } from "../../device/reading/createReader.js";

const browser = await launchChromium();
const easel = await openEasel(browser);
const hostOn = (target) => ({
  ...createChromiumHost(browser, target),
  loadPicture: async (bytes) => bytes
});
const reader = createReader(hostOn("document"));

after(async () => {
  await reader.close();
  await browser.close();
});

const draw = (rows) =>
  easel.draw(
    rows.map(([text, style]) => `<div style="padding:12px;${style}">${text}</div>`).join("")
  );

async function assertReads(rows) {
  const text = await reader.read(await draw(rows));
  assert.deepEqual(
    text.split("\n"),
    rows.map(([line]) => line)
  );
}

test("F19: Russian, and Uzbek in both scripts, are read with messages sent as on Android", () =>
  assertReads([
    ["Плов с говядиной"],
    ["Қўй гўшти"],
    ["Ҳар куни янги ёғ"],
    ["Qoʻy goʻshti va sariyogʻ"],
    ["Купить Samsung Galaxy в рассрочку"]
  ]));

test("dark mode, buttons, faint print, links, leaning text and numbers are read", () =>
  assertReads([
    ["Coffee after the walk?", "background:#111;color:#eee"],
    ["Добавить в корзину", "margin:12px;border-radius:22px;background:#7000ff;color:#fff"],
    ["2 шт."],
    ["Delivered on Monday", "font-size:10px;color:#bbb"],
    ["Happy shopping", "color:#06c;text-decoration:underline"],
    [
      "Summer holiday",
      "color:#fff;background:repeating-linear-gradient(60deg,#124,#c63 9px,#296 23px)"
    ],
    ["Thank you for your visit", "margin:24px 0;rotate:-5deg"],
    ["8600 4172 0935 5518"],
    ["+998 93 507-81-46"]
  ]));

test("F20: a 1080 × 20,000 screenshot is read to its end, each line once", async () => {
  // At this spacing a line lies across every seam between bands.
  const lines = Array.from({ length: 24 }, (_, index) => `Order ${2030 + index}`);
  const rows = lines.map((line) => `<div style="line-height:${800 / 3}px">${line}</div>`);
  const picture = await easel.draw(`<div style="padding:${400 / 3}px 20px">${rows.join("")}</div>`);
  assert.deepEqual((await reader.read(picture)).split("\n"), lines);
});

test("damaged and empty pictures are unreadable, and blank ones have no text", async () => {
  const blank = await easel.draw("");
  for (const bytes of [new Uint8Array(), Buffer.from("no picture"), blank.subarray(0, 20)]) {
    await assert.rejects(reader.read(bytes), { code: "photo_unreadable" });
  }
  assert.equal(await reader.read(blank), "");
  assert.equal(
    await reader.read(await easel.draw("", { clip: { x: 0, y: 0, width: 1, height: 1 } })),
    ""
  );
});

test("code in the reader's worker can reach no server", async (t) => {
  let requests = 0;
  const server = createServer((request, response) => response.end(`${++requests}`));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const curious = createReader({
    ...hostOn("window"),
    loadWorkerScript: () => `
      addEventListener("securitypolicyviolation", (event) =>
        postMessage(JSON.stringify({ type: "text", text: event.effectiveDirective })));
      fetch("http://127.0.0.1:${server.address().port}", { mode: "no-cors" }).catch(() => {});`
  });
  t.after(() => Promise.all([curious.close(), server.close()]));
  assert.equal(await curious.read(new Uint8Array()), "connect-src");
  assert.equal(requests, 0);
});

test("F19: try read, which sends messages as on iOS, reads and sorts an untidy folder", async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), "sandiq-"));
  t.after(() => rm(folder, { recursive: true }));
  const recipe = [
    "Плов с говядиной",
    "Ингредиенты: рис, морковь, лук",
    "Обжарить мясо, добавить соль"
  ];
  await writeFile(
    path.join(folder, 'Скрин #1 "100%".PNG'),
    await draw(recipe.map((line) => [line]))
  );
  await writeFile(path.join(folder, "empty.jpg"), "");
  await writeFile(path.join(folder, "notes.txt"), "no picture");
  const command = path.join(import.meta.dirname, "../../dev/try/index.js");
  const { stdout, stderr } = await promisify(execFile)(process.execPath, [command, "read", folder]);
  assert.deepEqual(
    stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)),
    [
      { file: "empty.jpg", text: "", category: "other" },
      { file: 'Скрин #1 "100%".PNG', text: recipe.join("\n"), category: "recipes" }
    ]
  );
  assert.match(stderr, /^empty\.jpg: damaged, empty/);
});
