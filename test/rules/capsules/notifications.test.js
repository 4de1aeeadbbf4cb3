import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../../constants/time.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withPhotos from "./withPhotos.js";

const WEEK = 7 * DAY;

const counts = ({ notifications }) => ({
  pending: notifications.pending().length,
  delivered: notifications.delivered().length
});

test("permission is asked at the first sealing, as the app's own prompt", async () => {
  const { phone, gallery, ownerKey, seal } = await withPhotos({ profile: "android" });
  assert.deepEqual(phone.prompts.shown, []);
  phone.prompts.answer("notifications", () => gallery.presence.isPrompting.value);
  await seal({ note: "Remember the apricots" });
  await phone.settle();

  const [{ id, ...notification }] = phone.notifications.pending();
  assert.ok(id.startsWith(ownerKey));
  assert.deepEqual(notification, {
    at: phone.clock.now() + WEEK,
    title: "A capsule is ready to open",
    body: "Tap to see what you put away.",
    channelName: "Capsules"
  });
  assert.equal(phone.calls["notifications.schedule"], 1);
});

test("with permission refused a capsule is sealed and falls due, and a later yes is heeded", async () => {
  const { phone, capsules, seal } = await withPhotos();
  phone.prompts.answer("notifications", false);
  await seal();
  await seal({ delay: "year" });
  await phone.clock.advance(WEEK);
  assert.deepEqual([capsules.dueCount.value, capsules.remindersAreOff.value], [1, true]);

  await leaveAndReturn(phone, () => phone.notifications.setAllowed(true));
  assert.deepEqual([counts(phone).pending, capsules.remindersAreOff.value], [1, false]);
});

for (const call of ["allowed", "pendingIds", "schedule"]) {
  test(`a failure of notifications.${call} fails no sealing, and is mended on return`, async () => {
    const { phone, gallery, capsules, seal } = await withPhotos();
    phone.notifications.setAllowed(true);
    phone.faults.failNext(`notifications.${call}`, { times: 9 });
    const id = await seal();
    assert.deepEqual([capsules.get(id).state, gallery.problem.value], ["sealed", null]);
    assert.equal(counts(phone).pending, 0);
    await leaveAndReturn(phone, phone.faults.clear);
    assert.equal(counts(phone).pending, 1);
  });
}

test("an app killed while sealing has the capsule and one notification at its next launch", async () => {
  for (const writes of [1, 2]) {
    const { phone, seal } = await withPhotos();
    phone.notifications.setAllowed(true);
    phone.faults.killAfterWrites(writes);
    seal();
    await phone.settle();
    assert.equal(phone.isAlive, false);
    const { capsules } = await launchGallery(phone);
    assert.deepEqual([capsules.inState("sealed").length, counts(phone).pending], [1, 1]);
  }
});

test("pending notifications follow the app's language", async () => {
  const { phone, gallery, seal } = await withPhotos();
  await seal();
  await gallery.prefs.update({ language: "ru" });
  await phone.settle();
  const titles = phone.notifications.pending().map(({ title }) => title);
  assert.deepEqual(titles, ["Пора открыть капсулу"]);
});

test("a notification goes when its capsule is deleted or opened, though a cancel fails", async () => {
  const { phone, capsules, seal } = await withPhotos();
  const due = await seal();
  const sealed = [await seal({ delay: "month" }), await seal({ delay: "year" })];
  await phone.clock.advance(WEEK);
  assert.deepEqual(counts(phone), { pending: 2, delivered: 1 });
  await capsules.open(due);
  await capsules.remove(sealed[0]);
  assert.deepEqual(counts(phone), { pending: 1, delivered: 0 });

  phone.faults.failNext("notifications.cancel", { times: 9 });
  await capsules.remove(sealed[1]);
  await leaveAndReturn(phone, phone.faults.clear);
  assert.equal(counts(phone).pending, 0);
});

test("a notification whose capsule was lost with the database is cancelled", async () => {
  const { phone, seal } = await withPhotos();
  await seal();
  phone.kill();
  phone.storage.drop();
  await launchGallery(phone);
  assert.equal(counts(phone).pending, 0);
});

test("Android's late notification still comes for a capsule that is already due", async () => {
  const { phone, seal } = await withPhotos({ profile: "android" });
  await seal();
  await phone.clock.advance(WEEK + MINUTE);
  await phone.runBackgroundTask();
  await phone.clock.advance(HOUR);
  assert.deepEqual(counts(phone), { pending: 0, delivered: 1 });
});

test("F21: a tap names its capsule, but not when replayed or under another owner", async () => {
  const { phone, server, seal } = await withPhotos({ profile: "android" });
  await seal({ delay: "year" });
  const id = await seal();
  await phone.clock.advance(WEEK + HOUR);
  const [notification] = phone.notifications.delivered();

  function launchByTap() {
    phone.kill();
    phone.notifications.tap(notification.id);
    return launchGallery(phone);
  }
  const { capsules } = await launchByTap();
  assert.equal(capsules.tappedId.value, id);
  await capsules.open(id);
  const replayed = await launchByTap();
  assert.equal(replayed.capsules.tappedId.value, null);

  await replayed.account.signOut();
  server.contact = "another@example.com";
  const other = await launchGallery(phone);
  const theirs = { photoIds: other.library.photos().slice(), delay: "week" };
  await Promise.all([other.capsules.seal(theirs), other.capsules.seal(theirs)]);
  await phone.clock.advance(WEEK + HOUR);
  assert.equal(other.capsules.get(id).state, "due");
  assert.equal((await launchByTap()).capsules.tappedId.value, null);
  assert.equal(counts(phone).pending, 1, "the first owner's notification is left alone");
});

test("F22: a dropped notification is scheduled again once, or else the badge shows", async () => {
  const { phone, seal } = await withPhotos();
  await seal({ delay: "year" });
  const scheduled = phone.notifications.pending();
  phone.notifications.dropAll();
  phone.calls.reset();
  await launchGallery(phone);
  await launchGallery(phone);
  assert.deepEqual(phone.notifications.pending(), scheduled);

  phone.notifications.dropAll();
  phone.switchOffFor(366 * DAY);
  const { capsules } = await launchGallery(phone);
  assert.equal(capsules.dueCount.value, 1);
  assert.equal(phone.calls["notifications.schedule"], 1);
});

test("on iOS 100 capsules each get their notification on time, topped up in the background", async () => {
  const { phone, capsules, seal } = await withPhotos();
  const dueAts = [];
  for (let count = 0; count < 100; count++) {
    // The later ones fall due first, and so displace the earlier.
    dueAts.push(capsules.get(await seal({ delay: count < 50 ? "year" : "month" })).dueAt);
    phone.clock.set(phone.clock.now() + MINUTE);
  }
  await phone.settle();
  assert.equal(counts(phone).pending, 60);

  for (const days of [40, 330]) {
    phone.kill();
    await phone.clock.advance(days * DAY);
    await launchGallery(phone, { inBackground: true });
    await phone.runBackgroundTask();
    const passed = dueAts.filter((at) => at <= phone.clock.now()).length;
    assert.deepEqual(counts(phone), { pending: 100 - passed, delivered: passed });
  }
  assert.deepEqual(
    phone.notifications.delivered().map(({ at }) => at),
    dueAts.sort((a, b) => a - b)
  );
});

test("on iOS 100 capsules that fall due at one moment are all announced", async () => {
  const { phone, seal } = await withPhotos();
  for (let count = 0; count < 100; count++) await seal();
  phone.kill();
  await phone.clock.advance(WEEK);
  await launchGallery(phone);
  await launchGallery(phone);
  assert.deepEqual(counts(phone), { pending: 0, delivered: 100 });
  assert.equal(phone.calls["notifications.schedule"], 100);
});

test("deleting the account cancels a notification that was still being scheduled", async () => {
  const { phone, account, seal } = await withPhotos();
  await seal();
  const release = phone.faults.hold("notifications.schedule");
  const sealing = seal();
  await phone.settle();
  const deleting = account.deleteAccount();
  await phone.settle();
  release();
  await Promise.all([sealing, deleting]);
  await phone.settle();
  assert.equal(counts(phone).pending, 0);
});
