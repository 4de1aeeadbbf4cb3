import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import { UNREVIEWED } from "../../../gallery/cleanup/review.js";
import { isSamePhoto } from "../../../gallery/library/identity.js";
import looksLikeScreenshot from "../../../gallery/library/looksLikeScreenshot.js";
import launchGallery, { idOf, leaveAndReturn, namesOf } from "../../support/launchGallery.js";

const monthsOf = (library) => library.photos().months.map((month) => month.key);

test("F4: a photo belongs to its local month", async (t) => {
  const zone = process.env.TZ ?? "";
  t.after(() => (process.env.TZ = zone));
  const cases = [
    ["Asia/Tashkent", "2026-02-28T19:30:00Z", "2026-03"],
    ["America/Los_Angeles", "2026-01-01T07:30:00Z", "2025-12"]
  ];
  for (const [timeZone, createdAt, month] of cases) {
    process.env.TZ = timeZone;
    const phone = createSimulatedPhone();
    phone.photos.add({ createdAt });
    assert.deepEqual(monthsOf((await launchGallery(phone)).library), [month]);
  }
});

test("F4: after a flight, Library and Cleanup follow the new zone, and lists still change", async (t) => {
  const zone = process.env.TZ ?? "";
  t.after(() => (process.env.TZ = zone));
  process.env.TZ = "Asia/Tashkent";
  const phone = createSimulatedPhone();
  const dates = ["2026-03-20", "2026-03-10", "2026-02-28T19:30:00Z"];
  phone.photos.addMany(dates.map((createdAt) => ({ createdAt })));
  const { library, trash, cleanup } = await launchGallery(phone);
  const counts = () =>
    library
      .photos()
      .months.map(({ key, ids }) => [key, ids.length, cleanup.pile(key).total(UNREVIEWED).count]);

  process.env.TZ = "America/Los_Angeles";
  const { undo } = await trash.add([library.photos().at(0)]);
  assert.deepEqual(counts(), [["2026-03", 2, 2]]);

  await leaveAndReturn(phone);
  await undo();
  assert.deepEqual(counts(), [
    ["2026-03", 2, 2],
    ["2026-02", 1, 1]
  ]);
});

test("F5: a date that another app wrote in the wrong unit counts as none", async () => {
  const phone = createSimulatedPhone({ now: "2026-06-15T09:00:00Z" });
  const modifiedAt = phone.clock.now();
  const dates = [-1, modifiedAt / 1e3, modifiedAt * 1e3, modifiedAt * 1e6, "0001-01-01"];
  phone.photos.addMany(dates.map((createdAt) => ({ createdAt, modifiedAt })));
  phone.photos.add({ createdAt: "1966-04-26", modifiedAt });
  const { library } = await launchGallery(phone);
  assert.deepEqual([monthsOf(library), library.photos().length], [["2026-06", "1966-04"], 6]);
});

test("F5: an undated screenshot takes its modification date, or the day it was first seen", async () => {
  const phone = createSimulatedPhone({ now: "2026-06-15T09:00:00Z" });
  const today = phone.clock.now();
  const undated = { isScreenshot: true, text: "A recipe for the weekend, with lamb" };
  phone.photos.addMany([
    { ...undated, createdAt: 0, modifiedAt: today },
    { ...undated, createdAt: null, modifiedAt: today },
    { ...undated, createdAt: null, modifiedAt: null, name: null, width: null, height: null }
  ]);
  const first = await launchGallery(phone);
  await first.screenshots.sorting.prefs.update({ isEnabled: true });
  await phone.clock.advance(40 * DAY);

  const { library, screenshots } = await launchGallery(phone);
  assert.deepEqual(monthsOf(library), ["2026-06"]);
  assert.equal(screenshots.inCategory("recipes").length, 3);
});

test("without the system's flag, the screen's size or the name marks a screenshot", () => {
  const screen = { width: 1080, height: 2400 };
  const judge = (asset) => looksLikeScreenshot({ width: 4000, height: 3000, ...asset }, screen);
  const names = ["SCREENSHOT_1.PNG", "my Screen Shot.png", "СКРИНШОТ.jpg", "Снимок_экрана 5.png"];
  [...names, "Skrinshot-2.jpg"].forEach((name) => assert.ok(judge({ name }), name));
  assert.ok(judge({ name: null, width: 1080, height: 2400 }));
  assert.ok(judge({ name: "a.png", width: 2399, height: 1081 }));
  assert.ok(!judge({ name: "screen.jpg", width: 1080, height: 1920 }));
  assert.ok(!judge({ name: null, width: null, height: null }));
});

test("where the system has a flag it decides, and the owner can overrule it", async () => {
  const phone = createSimulatedPhone({ profile: "ios" });
  phone.photos.add({ name: "screenshot.jpg", text: "Receipt from the bakery" });
  phone.photos.add({ name: "IMG_1.PNG", isScreenshot: true, text: "Receipt from the market" });
  const { library, screenshots } = await launchGallery(phone);
  assert.deepEqual(namesOf(library, library.screenshots()), ["IMG_1.PNG"]);

  await library.treatAsScreenshots([idOf(library, "screenshot.jpg")], true);
  await library.treatAsScreenshots([idOf(library, "IMG_1.PNG")], false);
  await screenshots.search.load();
  await phone.settle();
  assert.deepEqual(namesOf(library, screenshots.search.find("receipt").ids), ["screenshot.jpg"]);
});

test("F7: a photo that returns, under its old id or a new one, keeps its text and category", async () => {
  const phone = createSimulatedPhone({ profile: "android" });
  const assetId = phone.photos.add({ isScreenshot: true, text: "Tickets for the evening train" });
  const { library, screenshots } = await launchGallery(phone);
  const id = library.photos().at(0);
  await screenshots.chooseCategory([id], "documents");
  await screenshots.search.load();

  await leaveAndReturn(phone, () => phone.photos.setOutOfSight([assetId], true));
  assert.deepEqual([library.photo(id), screenshots.search.find("train").ids], [null, []]);

  phone.calls.reset();
  for (const comeBack of [
    () => phone.photos.setOutOfSight([assetId], false),
    phone.photos.reindex
  ]) {
    await leaveAndReturn(phone, comeBack);
    assert.deepEqual(screenshots.search.find("train").byGroup, { documents: [id] });
  }
  assert.ok(!phone.calls["thoroughReader.read"]);
});

test("of two identical copies under new ids, neither inherits the other's marks", async () => {
  const phone = createSimulatedPhone({ profile: "android" });
  const twin = { name: "IMG_1.jpg", createdAt: "2026-01-05", width: 40, height: 30 };
  phone.photos.addMany([twin, twin]);
  const { library } = await launchGallery(phone);
  await library.treatAsScreenshots([library.photos().at(0)], true);
  await leaveAndReturn(phone, phone.photos.reindex);
  assert.deepEqual([library.photos().length, library.screenshots().length], [2, 0]);
});

test("a cropped screenshot is measured and read again", async () => {
  const phone = createSimulatedPhone();
  const assetId = phone.photos.add({ isScreenshot: true, size: 900, text: "secret and public" });
  const { library, screenshots } = await launchGallery(phone);
  const id = library.photos().at(0);
  await library.sizes.measure([id]);
  assert.equal(library.sizes.get(id), 900);

  const crop = { height: 500, size: 300, text: "public" };
  await leaveAndReturn(phone, () => phone.photos.edit(assetId, crop));
  await library.sizes.measure([id]);
  assert.deepEqual([library.sizes.get(id), await screenshots.readText(id)], [300, "public"]);
});

test("dimensions that the system gives only on a lookup do not make it another photo", async () => {
  const phone = createSimulatedPhone({ profile: "android" });
  const assetId = phone.photos.add({ unmeasured: true });
  const { gallery, library } = await launchGallery(phone);
  const photo = library.photo(library.photos().at(0));
  const [asset] = await gallery.services.photos.lookup([assetId]);
  assert.ok(!photo.width && asset.width);
  assert.ok(isSamePhoto(photo, asset));
});
