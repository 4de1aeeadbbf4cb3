import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { SECOND } from "../../../constants/time.js";
import { LARGEST, OLD_SCREENSHOTS } from "../../../gallery/cleanup/piles.js";
import { DELETED, KEPT, UNREVIEWED } from "../../../gallery/cleanup/review.js";
import createShortlist from "../../../gallery/cleanup/shortlist.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withPhotos, { inMay, MAY } from "./withPhotos.js";

const totalOf = ({ cleanup }, key) => cleanup.pile(key).total(UNREVIEWED, KEPT);
const keep = ({ cleanup }, ids) =>
  Promise.all(ids.map((id) => cleanup.review.judge({ id, verdict: KEPT })));

async function openTab({ cleanup }, phone) {
  cleanup.refresh();
  await phone.settle();
}

test("a month's counts are there at once, and its size says what it leaves out", async () => {
  const app = await withPhotos([...inMay(3), { createdAt: "2026-05-10", inCloud: true }]);
  const { phone, ids, trash } = app;
  assert.deepEqual(totalOf(app, MAY), { count: 4, bytes: 0, unmeasured: 4, unknown: 0 });
  await openTab(app, phone);
  assert.deepEqual(totalOf(app, MAY), { count: 4, bytes: 6000, unmeasured: 0, unknown: 1 });
  assert.equal(phone.photos.downloads.length, 0);

  await trash.add([ids[1]]);
  assert.deepEqual([totalOf(app, MAY).bytes, trash.total().bytes], [4000, 2000]);
});

test("F2: each photo is measured once, across launches, and a new one by itself", async () => {
  const first = await withPhotos(inMay(200));
  const { phone } = first;
  await openTab(first, phone);
  const app = await launchGallery(phone);
  await openTab(app, phone);
  await leaveAndReturn(phone, () => phone.photos.add({ createdAt: "2026-06-10", size: 7 }));
  assert.deepEqual([phone.calls["photos.size"], totalOf(app, "2026-06").bytes], [201, 7]);
});

test("the count stops when the owner leaves, and misses no photo that was out of sight", async () => {
  const app = await withPhotos(inMay(300));
  const { phone, assetIds } = app;
  phone.photos.setOutOfSight(assetIds.slice(0, 5));
  app.cleanup.refresh();
  await leaveAndReturn(phone, () => {
    assert.ok(totalOf(app, MAY).unmeasured > 150);
  });
  assert.equal(totalOf(app, MAY).count, 295);
  await leaveAndReturn(phone, () => phone.photos.setOutOfSight(assetIds, false));
  assert.deepEqual(totalOf(app, MAY), { count: 300, bytes: 45_150_000, unmeasured: 0, unknown: 0 });
});

for (const [zone, createdAt, key] of [
  ["Asia/Tashkent", "2026-02-28T19:30:00Z", "2026-03"],
  ["America/Los_Angeles", "2026-01-01T07:30:00Z", "2025-12"]
]) {
  test(`F4: in ${zone} a photo taken around midnight is cleaned with its local month`, async (t) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    t.after(() => (process.env.TZ = timeZone));
    process.env.TZ = zone;
    const app = await withPhotos([{ createdAt }]);
    assert.deepEqual([totalOf(app, key).count, app.cleanup.pile(key).upcoming(5)], [1, app.ids]);
  });
}

test("F5: an undated screenshot is neither in January 1970 nor old", async () => {
  const today = { isScreenshot: true, modifiedAt: "2026-06-15T08:00:00Z" };
  const app = await withPhotos([0, null].map((createdAt) => ({ ...today, createdAt })));
  const counts = ["2026-06", "1970-01", OLD_SCREENSHOTS].map((key) => totalOf(app, key).count);
  assert.deepEqual(counts, [2, 0, 0]);
});

test("F7: review marks wait for photos that are out of sight, or under new ids", async () => {
  const app = await withPhotos(inMay(3));
  const { phone, ids, cleanup } = app;
  await keep(app, [ids[0]]);
  await leaveAndReturn(phone, () => phone.photos.setAccess("limited", []));
  assert.equal(totalOf(app, MAY).count, 0);
  await leaveAndReturn(phone, () => phone.photos.setAccess("all"));
  await leaveAndReturn(phone, () => phone.photos.reindex());
  assert.deepEqual(ids.map(cleanup.review.stateOf), [KEPT, UNREVIEWED, UNREVIEWED]);
  assert.equal(cleanup.pile(MAY).total(UNREVIEWED).count, 2);
});

test("a kept photo comes back from the trash unreviewed, unless the delete is undone", async () => {
  const app = await withPhotos(inMay(4));
  const { phone, ids, assetIds, trash, cleanup } = app;
  await keep(app, ids);
  await trash.add(ids.slice(1));
  await (await trash.add([ids[0]])).undo();
  await trash.restore([ids[1]]);
  phone.photos.edit(assetIds[2], { width: 100 });
  await phone.clock.advance(SECOND);
  assert.deepEqual(trash.list(), [ids[3]]);
  await leaveAndReturn(phone, () => phone.photos.reindex());
  assert.deepEqual(ids.map(cleanup.review.stateOf), [KEPT, UNREVIEWED, UNREVIEWED, UNREVIEWED]);
});

test("old screenshots are those of over three months ago, by today's date", async () => {
  const dates = ["2026-03-20", "2026-03-18", "2026-03-10", "2025-01-10"];
  const screenshots = dates.map((createdAt) => ({ createdAt, isScreenshot: true }));
  const app = await withPhotos([...screenshots, { createdAt: "2024-01-10" }]);
  const { phone, ids, trash, cleanup } = app;
  const pile = cleanup.pile(OLD_SCREENSHOTS);
  const seen = () => [pile.upcoming(9), pile.total(UNREVIEWED).count, pile.total(DELETED).count];
  await trash.add([ids[1]]);
  assert.deepEqual(seen(), [[ids[2], ids[3]], 2, 0]);
  await leaveAndReturn(phone, () => phone.clock.set("2026-06-25"));
  assert.deepEqual(seen(), [[ids[0], ids[2], ids[3]], 3, 1]);
  await leaveAndReturn(phone, () => phone.clock.set("2026-06-01"));
  assert.deepEqual(seen(), [[ids[3]], 1, 0]);
});

test("the largest photos come a hundred at a time, largest first", async () => {
  const app = await withPhotos(inMay(130));
  await openTab(app, app.phone);
  const bySize = app.ids.toReversed();
  const round = app.cleanup.pile(LARGEST);
  assert.deepEqual(round.upcoming(Infinity), bySize.slice(0, 100));
  await keep(app, bySize.slice(0, 100));
  assert.deepEqual([round.upcoming(5), round.total(KEPT).count], [[], 100]);
  assert.deepEqual(app.cleanup.pile(LARGEST).upcoming(Infinity), bySize.slice(100));
});

test("the shortlist agrees with a full sort, whatever is measured or reviewed in between", () => {
  const change = fc.tuple(fc.nat(40), fc.oneof(fc.nat(12), fc.constant(0)));
  const property = fc.property(fc.array(change, { minLength: 100, maxLength: 200 }), (changes) => {
    const sizes = Array(41).fill(0);
    const shortlist = createShortlist({
      length: 2,
      sizeOf: (id) => sizes[id],
      isEligible: () => true,
      everyId: () => [...sizes.keys()]
    });
    for (const [id, size] of [...changes, ...sizes.map((_, each) => [each, 0])]) {
      sizes[id] = size;
      shortlist.consider(id);
      const sorted = sizes.filter(Boolean).sort((a, b) => b - a);
      const found = shortlist.largest().map((each) => sizes[each]);
      assert.deepEqual(found, sorted.slice(0, 2));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 30 });
});

test("the next month is the nearest earlier one with work left, and starting over spares the trash", async () => {
  const days = ["06-10", "05-10", "04-12", "04-10", "03-10"];
  const app = await withPhotos(days.map((day) => ({ createdAt: `2026-${day}` })));
  const { cleanup, trash, ids } = app;
  await Promise.all([keep(app, [ids[2]]), trash.add([ids[3]])]);
  assert.deepEqual([MAY, "2026-03", LARGEST].map(cleanup.monthAfter), [
    "2026-03",
    "2026-06",
    "2026-06"
  ]);

  await cleanup.pile("2026-04").startOver();
  assert.deepEqual([cleanup.monthAfter(MAY), trash.list()], ["2026-04", [ids[3]]]);
  assert.deepEqual(["2026-13", "constructor", undefined].map(cleanup.pile), [null, null, null]);
});
