import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY, HOUR, MINUTE } from "../../../constants/time.js";
import launchGallery, { leaveAndReturn, namesOf } from "../../support/launchGallery.js";
import withPhotos, { inMay, PROFILES } from "../cleanup/withPhotos.js";
import answering from "./answering.js";

const NOTE = { isScreenshot: true, text: "The cellar key is under the blue pot" };
const holdsNote = (phone) => JSON.stringify(phone.dump().storage).includes("cellar");
const countsOf = ({ deleted, kept, changed, error }) => [deleted, kept, changed, error?.code];

async function withTrashed(photos, profile) {
  const app = await withPhotos(photos, { profile });
  const { phone } = app;
  const owner = answering(phone);
  await owner.watch(app).trash.add(app.ids);
  async function relaunch() {
    const launched = owner.watch(await launchGallery(phone));
    await phone.settle();
    return launched;
  }
  const returnAfter = (time) => leaveAndReturn(phone, () => phone.clock.advance(time));
  return { ...app, owner, relaunch, returnAfter, left: () => phone.photos.all().length };
}

for (const profile of PROFILES) {
  describe(profile, () => {
    test("acceptance check 6: 31 days on, opening the app asks, and the entry goes", async () => {
      const { phone, owner, relaunch, left } = await withTrashed([NOTE], profile);
      assert.ok(holdsNote(phone));
      phone.switchOffFor(31 * DAY);
      const { trash } = await relaunch();
      assert.deepEqual([owner.asked, trash.list(), left(), holdsNote(phone)], [[1], [], 0, false]);
    });

    test("days count down, and a return purges exactly what is due", async () => {
      const { trash, ids, owner, returnAfter } = await withTrashed(inMay(2), profile);
      await trash.restore([ids[1]]);
      await returnAfter(DAY);
      await trash.add([ids[1]]);
      assert.deepEqual(trash.list().map(trash.daysLeft), [30, 29]);
      await returnAfter(29 * DAY - 1);
      assert.deepEqual([trash.list().map(trash.daysLeft), owner.asked], [[2, 1], []]);
      await returnAfter(1);
      assert.deepEqual([trash.list(), owner.asked], [[ids[1]], [1]]);
    });

    test("a refusal keeps the entries, is told, and is not repeated until the next launch", async () => {
      const { trash, ids, owner, returnAfter, relaunch, left } = await withTrashed(
        inMay(2),
        profile
      );
      await trash.restore([ids[1]]);
      await returnAfter(HOUR);
      await trash.add([ids[1]]);
      owner.agrees = false;
      await returnAfter(30 * DAY - MINUTE);
      assert.deepEqual(countsOf(trash.outcome.value), [0, 1, 0, "declined"]);
      await returnAfter(2 * DAY);
      assert.deepEqual([owner.asked, trash.list().map(trash.daysLeft)], [[1], [0, 0]]);
      await relaunch();
      assert.deepEqual([owner.asked, left()], [[1, 2], 2]);
    });

    test("the background task deletes nothing, and clears what is already gone", async () => {
      const { phone, assetIds, owner, relaunch, left } = await withTrashed([NOTE, {}], profile);
      phone.switchOffFor(31 * DAY);
      phone.photos.remove(assetIds[0]);
      const { trash } = owner.watch(await launchGallery(phone, { inBackground: true }));
      await phone.runBackgroundTask();
      assert.deepEqual([trash.list().length, holdsNote(phone), owner.asked], [1, false, []]);
      await relaunch();
      phone.calls.reset();
      await leaveAndReturn(phone);
      assert.deepEqual([owner.asked, left(), phone.calls.bytesWritten], [[1], 0, 0]);
    });

    test("an id that now names another photo, an edited one or none spoils nothing", async () => {
      const { phone, library, trash, ids, assetIds, left } = await withTrashed(inMay(4), profile);
      phone.photos.setAnnouncing(false);
      phone.photos.reuseId(assetIds[0], { name: "wedding.jpg", createdAt: "2019-09-09" });
      phone.photos.edit(assetIds[1], { width: 640 });
      phone.photos.remove(assetIds[2]);
      assert.deepEqual(countsOf(await trash.deleteNow(ids)), [1, 0, 2, undefined]);
      await phone.settle();
      assert.deepEqual(
        [namesOf(library), trash.list(), left()],
        [["may-1.jpg", "wedding.jpg"], [], 2]
      );
    });

    test("an entry stays when the system agrees but the photo remains, or cannot be looked for", async () => {
      const { phone, trash, ids } = await withTrashed([{ undeletable: true }], profile);
      assert.deepEqual(countsOf(await trash.deleteNow(ids)), [0, 1, 0, "remove_failed"]);
      await phone.settle();
      phone.faults.failNext("photos.lookup", { after: 1 });
      await assert.rejects(trash.deleteNow(ids), { code: "phone_failed" });
      phone.photos.setAccess("denied");
      await assert.rejects(trash.deleteNow(ids), { code: "no_access" });
      assert.deepEqual(trash.list(), ids);
    });

    test("only what is still in the trash at the last moment is deleted", async () => {
      const { phone, library, trash, ids } = await withTrashed(inMay(3), profile);
      await trash.restore([ids[0]]);
      const release = phone.faults.hold("photos.lookup");
      const removal = trash.deleteNow(ids);
      await phone.settle();
      release();
      trash.restore([ids[1]]);
      assert.deepEqual(countsOf(await removal), [1, 0, 0, undefined]);
      await phone.settle();
      assert.deepEqual(namesOf(library), ["may-0.jpg", "may-1.jpg"]);
    });

    test("F7: a trash date outlives a removed card, even past its thirty days", async () => {
      const { phone, library, trash, ids, assetIds, owner, returnAfter } = await withTrashed(
        inMay(2),
        profile
      );
      const dates = ids.map(library.trashedAt.get);
      phone.photos.setOutOfSight(assetIds);
      await trash.deleteNow([ids[0]]);
      owner.agrees = false;
      await returnAfter(40 * DAY);
      assert.deepEqual(trash.list(), []);
      await leaveAndReturn(phone, () => phone.photos.setOutOfSight(assetIds, false));
      assert.deepEqual([trash.list(), ids.map(library.trashedAt.get)], [ids, dates]);
    });

    test("after a kill at any write, the Trash shows just the photos that remain", async () => {
      for (let writes = 0; writes <= 4; writes++) {
        const { phone, trash, ids, relaunch, left } = await withTrashed(inMay(3), profile);
        phone.faults.killAfterWrites(writes);
        trash.deleteNow(ids);
        await phone.settle();
        phone.faults.clear();
        const app = await relaunch();
        assert.deepEqual([app.trash.list().length, app.library.photos().length], [left(), 0]);
      }
    });

    test("a full disk does not stop the trash from being emptied", async () => {
      const { phone, trash, ids, left } = await withTrashed(inMay(3), profile);
      phone.faults.failNext("storage.setMany", { code: "disk_full" });
      await assert.rejects(trash.deleteNow(ids), { code: "disk_full" });
      await phone.settle();
      assert.deepEqual([trash.list(), left()], [[], 0]);
    });
  });
}

test("acceptance check 7: a restored photo is back at its own date", async () => {
  const { library, trash, ids, returnAfter } = await withTrashed(inMay(3));
  await returnAfter(10 * DAY);
  for (const at of [2, 0, 1]) await trash.restore([ids[at]]);
  assert.deepEqual([library.photos().slice(), trash.list()], [ids, []]);
});

test("F8: of 5,000, the accepted batch goes, a refusal stops the rest, and a retry asks for those", async () => {
  const { phone, trash, left } = await withTrashed(inMay(5000), "android");
  const asked = () => phone.prompts.shown.splice(0).map((prompt) => prompt.assetIds.length);
  phone.prompts.answer("removal", true, false);
  assert.deepEqual(countsOf(await trash.deleteNow(trash.list())), [2000, 3000, 0, "declined"]);
  await phone.settle();
  assert.deepEqual([asked(), trash.list().length, left()], [[2000, 2000], 3000, 3000]);
  await trash.deleteNow(trash.list());
  assert.deepEqual([asked(), trash.list().length, left()], [[2000, 1000], 0, 0]);
});

test("F7: access narrowed behind a prompt that is then declined loses no trash date", async () => {
  const { phone, trash, ids, returnAfter } = await withTrashed(inMay(2));
  await returnAfter(10 * DAY);
  phone.prompts.answer("removal", () => void phone.photos.setAccess("limited", []));
  assert.equal((await trash.deleteNow(ids)).deleted, 0);
  await leaveAndReturn(phone, () => phone.photos.setAccess("all"));
  assert.deepEqual(trash.list().map(trash.daysLeft), [20, 20]);
});

test("Android's broken prompt keeps the entry and asks for a restart", async () => {
  const { phone, trash, ids, relaunch } = await withTrashed([{ unmeasured: true }], "android");
  phone.faults.breakRemovalUntilRestart();
  assert.deepEqual(countsOf(await trash.deleteNow(ids)), [0, 1, 0, "restart_needed"]);
  assert.equal((await (await relaunch()).trash.deleteNow(ids)).deleted, 1);
});

test("where only Sandiq asks, a question left open deletes nothing and ends with the session", async () => {
  const { phone, account, trash, ids } = await withPhotos(inMay(1), { profile: "oldAndroid" });
  await trash.add(ids);
  await leaveAndReturn(phone, () => phone.clock.set("2036-01-01"));
  assert.ok(trash.question.value.isDue);
  await phone.runBackgroundTask();
  await account.signOut();
  await phone.settle();
  assert.deepEqual([trash.question.value, phone.photos.all().length], [null, 1]);
});

test("a signed-out visit to the vault raises no prompt about that owner's trash", async () => {
  const { phone, gallery, account, ownerKey, owner, returnAfter } = await withTrashed(inMay(1));
  await account.signOut();
  await account.visit(ownerKey);
  await returnAfter(31 * DAY);
  assert.equal(gallery.collection.value.trash.list().length, 1);
  assert.deepEqual([owner.asked, phone.photos.all().length], [[], 1]);
});
