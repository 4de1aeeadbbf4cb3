import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createReader } from "../../../device/reading/createReader.js";
import { loadPicture } from "../../../device/reading/loadPicture.js";

/** A reader whose pages take a picture's bytes for its text, unless `pageHabits` says otherwise. */
function setUp({ pageHabits = [], ...host } = {}) {
  const pages = [];
  const waiting = new Set();
  const timers = {
    setTimeout: (run) => waiting.add(run) && run,
    clearTimeout: (run) => waiting.delete(run)
  };
  function openPage(onMessage, onGone) {
    const habit = pageHabits[pages.length];
    const tell = (message) => queueMicrotask(() => onMessage(JSON.stringify(message)));
    const page = {
      isOpen: true,
      stop: onGone,
      close: () => (page.isOpen = false),
      post(text) {
        const { type, data } = JSON.parse(text);
        if (type === "read") tell({ type: "want", name: "picture", offset: 0 });
        if (type !== "piece" || habit === "hangs") return;
        if (habit === "dies") onGone();
        else if (habit === "wants a model") tell({ type: "want", name: "model", offset: 0 });
        else tell({ type: "text", text: atob(data) });
      }
    };
    if (habit !== "never loads") tell({ type: "loaded" });
    pages.push(page);
    return page;
  }
  const reader = createReader(
    { openPage, loadWorkerScript: () => "{}", loadPicture: async (id) => Buffer.from(id), ...host },
    timers
  );
  async function runOutTimers(times = 1) {
    for (let turn = 0; turn < times; turn++) {
      await setImmediate();
      for (const run of [...waiting]) if (waiting.delete(run)) run();
    }
  }
  return { reader, pages, runOutTimers, whichAreOpen: () => pages.map(({ isOpen }) => isOpen) };
}

test("a page opens at the first read, serves reads in turn and closes when idle", async () => {
  const { reader, runOutTimers, whichAreOpen } = setUp();
  assert.deepEqual(whichAreOpen(), []);
  assert.deepEqual(await Promise.all([reader.read("a"), reader.read("b")]), ["a", "b"]);
  assert.deepEqual(whichAreOpen(), [true]);
  await runOutTimers();
  assert.equal(await reader.read("c"), "c");
  assert.deepEqual(whichAreOpen(), [false, true]);
});

test("a page that the system stops, at work or at rest, is replaced unnoticed", async () => {
  const { reader, pages, whichAreOpen } = setUp({ pageHabits: ["dies"] });
  assert.equal(await reader.read("a"), "a");
  pages[1].stop();
  assert.equal(await reader.read("b"), "b");
  assert.deepEqual(whichAreOpen(), [false, false, true]);
});

test("a long run gets a fresh page now and then", async () => {
  const { reader, whichAreOpen } = setUp();
  for (let count = 0; count < 250; count++) await reader.read("a");
  assert.deepEqual(whichAreOpen(), [false, true]);
});

for (const [name, habit, code] of [
  ["F20: a picture that hangs two pages", "hangs", "photo_unreadable"],
  ["F20: a picture that kills two pages", "dies", "photo_unreadable"],
  ["a page that never loads", "never loads", "reader_unavailable"],
  ["a model that cannot be loaded", "wants a model", "reader_unavailable"]
]) {
  test(`${name} gives ${code}, and the next picture is read`, async () => {
    const loadFile = () => Promise.reject(new Error("The disk is full"));
    const { reader, runOutTimers } = setUp({ pageHabits: [habit, habit], loadFile });
    const refusal = assert.rejects(reader.read("long"), { code });
    const next = reader.read("next");
    await runOutTimers(2);
    await refusal;
    assert.equal(await next, "next");
  });
}

test("a picture that never arrives is unreadable, and opens no page", async () => {
  const { reader, runOutTimers, pages } = setUp({ loadPicture: () => new Promise(() => {}) });
  await Promise.all([
    assert.rejects(reader.read("a"), { code: "photo_unreadable" }),
    runOutTimers()
  ]);
  assert.equal(pages.length, 0);
});

test("the page gets a photo's own bytes, unless it is HEIC or huge", async () => {
  const load = (start, width, height) =>
    loadPicture({
      lookup: async () => [{ width, height }],
      readBytes: async () => Buffer.from(start, "latin1"),
      thumbnail: async (assetId, side) => `a JPEG of ${side}`
    });
  assert.deepEqual(await load("\x89PNG", 1080, 20000), Buffer.from("\x89PNG", "latin1"));
  assert.equal((await load("\xff\xd8\xff", null, null)).length, 3);
  assert.equal(await load("\0\0\0\x18ftypheic", 1179, 2556), "a JPEG of 2556");
  assert.equal(await load("\xff\xd8\xff", 16000, 12000), "a JPEG of 1920");
});
