import assert from "node:assert/strict";
import { test } from "node:test";
import { PENDING } from "../../../constants/categories.js";
import { HOUR, MINUTE } from "../../../constants/time.js";
import createSimulatedPhone, { PROFILES } from "../../../dev/standIns/simulatedPhone.js";
import { THOROUGH_READS_PER_OPEN } from "../../../gallery/screenshots/thoroughPass.js";
import launchGallery, { idOf, leaveAndReturn, namesOf } from "../../support/launchGallery.js";

const RECIPE = "A simple recipe for bread with butter and honey";

/** Newest first. */
function phoneWith(screenshots, options) {
  const phone = createSimulatedPhone(options);
  const assetIds = phone.photos.addMany(
    screenshots.map((screenshot, n) => ({
      name: `screenshot-${n}`,
      isScreenshot: true,
      text: RECIPE,
      createdAt: phone.clock.now() - n * HOUR,
      ...screenshot
    }))
  );
  return { phone, assetIds };
}

async function launchSorting(phone) {
  const app = await launchGallery(phone);
  await app.screenshots.sorting.prefs.update({ isEnabled: true });
  await app.screenshots.search.load();
  await phone.settle();
  const find = (query) => namesOf(app.library, app.screenshots.search.find(query).ids);
  return { ...app, find, status: () => app.screenshots.reading.status.value };
}

for (const profile of PROFILES) {
  test(`F19: Russian and Uzbek Cyrillic are found on ${profile}`, async () => {
    const { phone } = phoneWith([{ text: "Плов с говядиной" }, { text: "Қўй гўшти" }], { profile });
    const { find } = await launchSorting(phone);
    assert.deepEqual([find("плов"), find("гўшти")], [["screenshot-0"], ["screenshot-1"]]);
  });
}

test("F19: misread Cyrillic waits unsorted while Tesseract is down, and is read once it is up", async () => {
  const { phone } = phoneWith([{ text: "Плов с говядиной и морковью" }], { profile: "android" });
  phone.faults.failNext("thoroughReader.read");
  const { screenshots, server, find, status } = await launchSorting(phone);
  assert.deepEqual([status().isReaderDown, status().unreadCount], [true, 1]);
  assert.deepEqual(server.sortRequests, []);

  await phone.clock.advance(MINUTE);
  assert.deepEqual(find("говядиной"), ["screenshot-0"]);
  assert.equal(screenshots.inCategory("recipes").length, 1);
});

test("F20: an unreadable picture holds up no other, and is tried again only by hand", async () => {
  const long = { width: 1080, height: 20_000, unreadable: true };
  const { phone, assetIds } = phoneWith([long, ...Array(10).fill({})]);
  const first = await launchSorting(phone);
  assert.equal(first.screenshots.inCategory("recipes").length, 10);

  phone.calls.reset();
  const { screenshots, status } = await launchSorting(phone);
  assert.equal(status().unreadableCount, 1);
  assert.ok(!phone.calls["quickReader.read"] && !phone.calls["thoroughReader.read"]);

  phone.photos.edit(assetIds[0], { unreadable: false });
  await screenshots.reading.retryUnreadable();
  await phone.settle();
  assert.deepEqual([status().unreadableCount, screenshots.inCategory("recipes").length], [0, 11]);
});

for (const isReadingAll of [false, true]) {
  test(`F20: a retry by hand reads each picture once${isReadingAll ? ", under Read all too" : ""}`, async () => {
    const { phone, assetIds } = phoneWith([{ unreadable: true }, { unreadable: true }]);
    const { screenshots, status } = await launchSorting(phone);
    phone.photos.edit(assetIds[0], { unreadable: false });
    phone.calls.reset();
    // Ends a loop that would never end.
    phone.faults.failNext("thoroughReader.read", { after: 10 });
    await screenshots.reading.retryUnreadable();
    if (isReadingAll) screenshots.reading.readAll();
    await phone.settle();
    assert.deepEqual([phone.calls["thoroughReader.read"], status().unreadableCount], [2, 1]);
  });
}

test("a screenshot is never given the text of another that took its asset id", async () => {
  const { phone } = phoneWith([{ text: "quince" }, { text: "fig" }], { profile: "android" });
  phone.faults.hold("quickReader.read");
  await launchGallery(phone);
  phone.kill();
  phone.faults.clear();
  phone.photos.rotateIds();

  const finishScan = phone.faults.hold("photos.list");
  const { find } = await launchSorting(phone);
  finishScan();
  await phone.settle();
  assert.deepEqual([find("quince"), find("fig")], [["screenshot-0"], ["screenshot-1"]]);
});

test("F20: a system reader that hangs is given up on, and Tesseract reads instead", async () => {
  const { phone } = phoneWith([{}, {}]);
  phone.faults.hold("quickReader.read");
  const { find } = await launchSorting(phone);
  await phone.clock.advance(MINUTE);
  assert.equal(find("honey").length, 2);
});

test("a screenshot with no text is other, without a request", async () => {
  const { screenshots, server } = await launchSorting(phoneWith([{ text: " \n" }]).phone);
  assert.deepEqual([screenshots.inCategory("other").length, server.sortRequests], [1, []]);
});

test("Tesseract takes a few hundred at each open, and all when asked, with the screen on", async () => {
  const { phone } = phoneWith(Array(2 * THOROUGH_READS_PER_OPEN + 50).fill({}));
  const { screenshots, find, status } = await launchSorting(phone);
  assert.equal(find("honey").length, 2 * THOROUGH_READS_PER_OPEN + 50);
  assert.equal(status().unreadCount, THOROUGH_READS_PER_OPEN + 50);
  await leaveAndReturn(phone);
  assert.equal(status().unreadCount, 50);

  const release = phone.faults.hold("thoroughReader.read");
  screenshots.reading.readAll();
  await phone.settle();
  assert.equal([...phone.keepAwake.tags].length, 1);
  release();
  await phone.settle();
  assert.deepEqual([status().unreadCount, status().isReadingAll], [0, false]);
  assert.equal([...phone.keepAwake.tags].length, 0);
});

for (const profile of ["ios", "android"]) {
  test(`a prompt, a glance away or a retry is no new open for Tesseract, on ${profile}`, async () => {
    const { phone } = phoneWith(Array(THOROUGH_READS_PER_OPEN + 5).fill({}), { profile });
    const { library, capsules, screenshots, status } = await launchSorting(phone);
    await capsules.seal({ photoIds: [library.photos().at(0)], delay: "week" });
    await phone.settle();
    phone.setAppState("inactive");
    phone.setAppState("active");
    await screenshots.reading.retryUnreadable();
    await phone.settle();
    assert.deepEqual([phone.prompts.shown.length, status().unreadCount], [1, 5]);
  });
}

test("Tesseract begins with what the quick pass read worst", async () => {
  const russian = { text: "Плов с говядиной и морковью" };
  const { phone } = phoneWith([{}, {}, russian, {}], { profile: "android" });
  phone.faults.failNext("thoroughReader.read");
  const { library, screenshots, status } = await launchSorting(phone);
  phone.faults.failNext("thoroughReader.read", { after: 1 });
  await phone.clock.advance(MINUTE);
  assert.equal(status().unreadCount, 3);
  assert.equal(screenshots.infoOf(idOf(library, "screenshot-2")).pass, "thorough");
});

test("reading gives way while the owner scrolls, and stops while the app is away", async () => {
  const { phone } = phoneWith([{}, {}, {}]);
  const release = phone.faults.hold("quickReader.read");
  const { gallery, find } = await launchSorting(phone);
  gallery.presence.noteGesture();
  release();
  await phone.settle();
  assert.equal(find("honey").length, 1);

  await leaveAndReturn(phone, async () => {
    await phone.clock.advance(MINUTE);
    assert.equal(find("honey").length, 1);
  });
  assert.equal(find("honey").length, 3);
});

test("a cloud-only original is not downloaded over mobile data", async () => {
  const { phone } = phoneWith([{ inCloud: true }]);
  phone.setNetwork({ online: true, wifi: false });
  const { screenshots, find } = await launchSorting(phone);
  assert.deepEqual([[...phone.photos.downloads], screenshots.inCategory(PENDING).length], [[], 1]);

  phone.setNetwork({ online: true, wifi: true });
  await phone.settle();
  assert.deepEqual(find("honey"), ["screenshot-0"]);
});

test("cloud-only originals are asked about again by Read now, and not at each return", async () => {
  const { phone, assetIds } = phoneWith([...Array(50).fill({ inCloud: true }), {}]);
  phone.setNetwork({ wifi: false });
  const { library, screenshots, find } = await launchSorting(phone);
  phone.calls.reset();
  await leaveAndReturn(phone);
  assert.deepEqual([find("honey"), phone.calls["photos.isInCloud"]], [["screenshot-50"], 0]);

  phone.photos.edit(assetIds[7], { inCloud: false });
  screenshots.reading.readFirst([idOf(library, "screenshot-7")]);
  await phone.settle();
  assert.equal(find("honey").length, 2);
});

test("a full disk is reported, and reading goes on when there is room", async () => {
  const { phone } = phoneWith([{}]);
  const release = phone.faults.hold("quickReader.read");
  const { gallery, find } = await launchSorting(phone);
  phone.faults.setFreeBytes(0);
  release();
  await phone.settle();
  assert.deepEqual([gallery.problem.value.code, find("honey")], ["disk_full", []]);

  await leaveAndReturn(phone, phone.faults.clear);
  assert.deepEqual(find("honey"), ["screenshot-0"]);
});
