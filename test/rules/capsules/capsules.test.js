import assert from "node:assert/strict";
import { test } from "node:test";
import { computed } from "@preact/signals-core";
import { DAY } from "../../../constants/time.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withPhotos from "./withPhotos.js";

const NOTE = "Remember the apricots";
const WEEK = 7 * DAY;

const storedRows = (phone) => Object.values(phone.dump().storage).flatMap(Object.values);
const shownIn = ({ capsules, library }, id) => capsules.photoIdsOf(id).map(library.isVisible);

test("a capsule gives out nothing until the moment it is due, and then all of it", async () => {
  const { phone, capsules, library, ids, seal } = await withPhotos();
  const chosen = [ids[2], ids[0]];
  const id = await seal({ photoIds: [...chosen, ids[2]], note: `  ${NOTE}\n` });
  const state = computed(() => capsules.get(id).state);

  await phone.clock.advance(WEEK - 1);
  assert.equal(state.value, "sealed");
  assert.deepEqual(capsules.photoIdsOf(id), []);
  assert.doesNotMatch(JSON.stringify(capsules.get(id)), /photo|apricots/);
  await assert.rejects(capsules.readNote(id), { code: "capsule_sealed" });
  await assert.rejects(capsules.open(id), { code: "capsule_sealed" });
  assert.equal(library.photos().length, 3);

  await phone.clock.advance(1);
  assert.deepEqual([state.value, capsules.dueCount.value], ["due", 1]);
  await capsules.open(id);
  assert.deepEqual([state.value, capsules.dueCount.value], ["opened", 0]);
  assert.deepEqual(capsules.photoIdsOf(id), chosen);
  assert.equal(await capsules.readNote(id), NOTE);
});

test("when the date goes back an opened capsule stays opened, and a due one waits again", async () => {
  const { phone, capsules, seal } = await withPhotos();
  const today = phone.clock.now();
  const [opened, waiting] = [await seal({ note: NOTE }), await seal()];
  await leaveAndReturn(phone, () => phone.clock.set(today + WEEK));
  assert.equal(capsules.dueCount.value, 2);
  await capsules.open(opened);

  await leaveAndReturn(phone, () => phone.clock.set(today - DAY));
  assert.equal(capsules.dueCount.value, 0);
  assert.equal(phone.notifications.pending().length, 1);

  const later = await launchGallery(phone);
  assert.deepEqual(["sealed", "opened"].map(later.capsules.inState), [[waiting], [opened]]);
  assert.equal(await later.capsules.readNote(opened), NOTE);
});

test("a photo counts as sealed until its last capsule is opened or deleted", async () => {
  const { phone, capsules, ids, seal } = await withPhotos();
  const held = computed(() => ids.map(capsules.isSealed));
  const first = await seal({ photoIds: ids.slice(0, 2) });
  const second = await seal({ photoIds: ids.slice(0, 1), delay: "year" });
  await phone.clock.advance(WEEK);
  assert.deepEqual(held.value, [true, true, false]);
  await capsules.open(first);
  assert.deepEqual(held.value, [true, false, false]);
  await capsules.remove(second);
  assert.deepEqual(held.value, [false, false, false]);
});

test("no photo, a 51st or a 501st character is refused, before any prompt", async () => {
  const { phone, capsules, ids, seal } = await withPhotos({ count: 51 });
  const photoIds = ids.slice(1);
  await assert.rejects(seal({ photoIds: [] }), { code: "capsule_empty" });
  await assert.rejects(seal({ photoIds: [9999] }), { code: "capsule_empty" });
  await assert.rejects(seal(), { code: "capsule_full" });
  await assert.rejects(seal({ photoIds, note: "я".repeat(501) }), { code: "note_too_long" });
  assert.deepEqual([capsules.inState("sealed"), phone.prompts.shown], [[], []]);

  for (const character of ["я", "oʻ", "g'", "🇺🇿", "👩🏽‍❤️‍💋‍👨🏿"]) {
    await seal({ photoIds, note: character.repeat(500) });
  }
  assert.equal(capsules.inState("sealed").length, 5);
});

test("no stored row reaches 64 KB, whatever the notes hold", async () => {
  const { phone, seal } = await withPhotos({ count: 50 });
  const accented = (accents) => `e${"\u20D0".repeat(accents)}`;
  await assert.rejects(seal({ note: accented(30_000) }), { code: "note_too_long" });
  for (const character of [accented(19), "\u0001", "\uD800"]) {
    await seal({ note: character.repeat(500) });
  }
  for (let count = 0; count < 32; count++) await seal();
  assert.ok(storedRows(phone).every((row) => Buffer.byteLength(row) < 64_000));
});

test("deleting a capsule erases its note and keeps its photos", async () => {
  const { phone, capsules, library, seal } = await withPhotos();
  const id = await seal({ note: NOTE });
  assert.ok(storedRows(phone).join().includes(NOTE));
  await Promise.all([capsules.remove(id), capsules.remove(id)]);
  assert.equal(capsules.get(id), null);
  assert.ok(!storedRows(phone).join().includes(NOTE));
  assert.equal(library.photos().length, 3);
});

test("a save that fails leaves no capsule and no notification", async () => {
  const { phone, capsules, seal } = await withPhotos();
  phone.faults.setFreeBytes(0);
  await assert.rejects(seal({ note: NOTE }), { code: "disk_full" });
  assert.deepEqual([capsules.inState("sealed"), phone.notifications.pending()], [[], []]);
});

test("F7: photos that go out of sight return to their capsule, also under new ids", async () => {
  const app = await withPhotos();
  const { phone, library, ids, seal } = app;
  const id = await seal();
  const hidden = [library.photo(ids[1]).assetId];
  await phone.clock.advance(WEEK);

  await leaveAndReturn(phone, () => phone.photos.setOutOfSight(hidden, true));
  assert.deepEqual(shownIn(app, id), [true, false, true]);
  phone.photos.setOutOfSight(hidden, false);
  phone.photos.reindex();
  assert.deepEqual(shownIn(await launchGallery(phone), id), [true, true, true]);
});

test("F16: a photo in the vault or the trash is a gap in its capsule until it is back", async () => {
  const app = await withPhotos({ photo: { isScreenshot: true, text: "A ticket to Khiva" } });
  const { phone, trash, vault, ids, seal } = app;
  const id = await seal();
  await phone.clock.advance(WEEK);

  await vault.lock.setPin("2580");
  await vault.moveIn([ids[0]]);
  await trash.add([ids[1]]);
  await phone.settle();
  assert.deepEqual(shownIn(app, id), [false, false, true]);

  await vault.exportItems(vault.items.value);
  await trash.restore([ids[1]]);
  await phone.settle();
  assert.deepEqual(shownIn(app, id), [true, true, true]);
});
