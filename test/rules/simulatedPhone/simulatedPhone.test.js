// The machinery that other tests trust. test/phone/contract covers what the services promise.
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import createSortedList from "../../../dev/standIns/sortedList.js";

test("a kill after each write leaves just the writes before it, and no call settles", async () => {
  const left = [];
  for (let writes = 0; writes <= 5; writes++) {
    const phone = createSimulatedPhone();
    const { files, keychain, storage } = phone.launch();
    let hasEnded = false;
    phone.faults.killAfterWrites(writes);
    files
      .write("a", new Uint8Array(10))
      .then(() => Promise.all([keychain.set("b", "1"), storage.open("c").setMany({ d: "1" })]))
      .finally(() => (hasEnded = true));
    await phone.settle();
    const kept = phone.dump();
    left.push([kept.files.a?.length ?? 0, "b" in kept.keychain, "c" in kept.storage]);
    assert.equal(hasEnded, writes === 5);
    assert.equal(phone.isAlive, hasEnded);
  }
  assert.deepEqual(left.slice(0, 5), [
    [0, false, false],
    [5, false, false],
    [10, false, false],
    [10, true, false],
    [10, true, true]
  ]);
});

test("a new launch silences the held calls, prompts, timers and listeners of the last", async () => {
  const phone = createSimulatedPhone();
  const id = phone.photos.add();
  const { appState, clock, keychain, photos } = phone.launch();
  const heard = [];
  const hear = (news) => heard.push(news);
  let confirm;
  phone.prompts.answer("removal", new Promise((resolve) => (confirm = resolve)));
  const release = phone.faults.hold("keychain.set");
  keychain.set("a", "1").finally(hear);
  photos.remove([id]).finally(hear);
  await phone.settle();
  assert.equal(appState.current(), "inactive");
  appState.subscribe(hear);
  clock.setTimeout(hear, 5);

  phone.launch();
  release();
  confirm(true);
  phone.setAppState("background");
  await phone.clock.advance(10);
  assert.deepEqual([heard, phone.keychain.keys(), phone.photos.has(id)], [[], [], true]);
});

test("timers fire in order as time passes, and not when the date is set", async () => {
  const phone = createSimulatedPhone({ now: 0 });
  const { clock } = phone.launch();
  const fired = [];
  const note = () => fired.push(clock.uptime());
  clock.setTimeout(note, 30);
  clock.setTimeout(() => clock.pause().then(() => clock.setTimeout(note, 10)), 10);
  clock.clearTimeout(clock.setTimeout(note, 5));
  phone.clock.set(DAY);
  await phone.settle();
  assert.deepEqual(fired, []);
  await phone.clock.advance(50);
  assert.deepEqual([fired, clock.now()], [[20, 30], DAY + 50]);
});

test("a planned failure hits the calls named and no others", async () => {
  const phone = createSimulatedPhone();
  const { keychain } = phone.launch();
  phone.faults.failNext("keychain.get", { after: 1, times: 2, code: "no" });
  const calls = [1, 2, 3, 4].map(() => keychain.get("a").catch((error) => error.code));
  assert.deepEqual(await Promise.all(calls), [null, "no", "no", null]);
  assert.equal(phone.calls["keychain.get"], 4);
});

test("iOS keeps the nearest 64 notifications, and Android loses those due while off", async () => {
  for (const [profile, delivered, pending] of [
    ["ios", 1, 63],
    ["android", 0, 69]
  ]) {
    const phone = createSimulatedPhone({ profile, now: 0 });
    const { notifications } = phone.launch();
    await notifications.request();
    for (let day = 70; day > 0; day--)
      await notifications.schedule({ id: `${day}`, at: day * DAY });
    phone.switchOffFor(DAY + HOUR);
    assert.equal(phone.notifications.delivered().length, delivered);
    assert.equal(phone.notifications.pending().length, pending);
  }
});

test("a phone with a memory comes back the same, saving only changes to its base photos", async () => {
  const entries = new Map();
  const write = async (changes) =>
    changes.forEach(([key, value]) =>
      value === undefined ? entries.delete(key) : entries.set(key, structuredClone(value))
    );
  const basePhotos = Array.from({ length: 200 }, (_, day) => ({ createdAt: (day + 1) * DAY }));
  const load = () => createSimulatedPhone({ memory: { entries, write }, basePhotos });

  const phone = load();
  const { files, photos, storage } = phone.launch();
  const [removed, edited] = phone.photos.all();
  phone.photos.edit(edited.assetId, { name: "edited.jpg" });
  await photos.remove([removed.assetId]);
  await photos.add({ name: "new.jpg", bytes: removed.bytes });
  await files.write("vault/a", removed.bytes);
  await storage.open("one").setMany({ "photos/1": "row" });
  await phone.clock.advance(DAY);

  const reloaded = load();
  assert.deepEqual(reloaded.dump(), phone.dump());
  assert.deepEqual(new Set(reloaded.photos.all()), new Set(phone.photos.all()));
  assert.equal(reloaded.clock.now(), phone.clock.now());
  assert.ok(entries.size < 10);
});

test("the photo order is right after any run of changes, few or many", () => {
  const toggles = fc.array(fc.nat(400), { maxLength: 400, size: "max" });
  const holdsItsOrder = fc.property(fc.array(toggles), (batches) => {
    const list = createSortedList((a, b) => a - b);
    const model = new Set();
    for (const batch of batches) {
      for (const item of batch) {
        if (model.delete(item)) list.remove(item);
        else if (model.add(item)) list.add(item);
      }
      assert.deepEqual(
        list.read(),
        [...model].sort((a, b) => a - b)
      );
    }
  });
  fc.assert(holdsItsOrder, { seed: 1, numRuns: 40 });
});
