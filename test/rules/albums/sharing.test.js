import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_SHARED_PHOTOS, SHARED_COPY_MINUTES } from "../../../constants/albums.js";
import { MINUTE } from "../../../constants/time.js";
import { PROFILES } from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import albumOf from "./albumOf.js";

const sheetsOf = (phone) => phone.share.sheets.map((items) => items.map((item) => item.assetId));
const copyCount = (phone) =>
  Object.keys(phone.dump().caches).filter((path) => path.startsWith("shared/")).length;

for (const profile of PROFILES) {
  test(`F23: one sheet carries all 12 photos on ${profile}, also after a double tap`, async () => {
    const { phone, gallery, albums, album, assetIds } = await albumOf(12, { profile });
    const letOpen = phone.faults.hold("share.photos");
    const taps = [1, 2].map(() => albums.share(albums.photos(album)));
    await phone.settle();
    assert.equal(gallery.presence.isPrompting.value, true);
    letOpen();
    assert.deepEqual(await Promise.all(taps), [true, false]);
    assert.deepEqual(sheetsOf(phone), [assetIds]);
  });
}

test("a share leaves out what is trashed, even meanwhile, deleted, or now another photo", async () => {
  const { phone, albums, ids, assetIds, trash } = await albumOf(5, { profile: "android" });
  await trash.add([ids[0]]);
  phone.photos.setAnnouncing(false);
  phone.photos.remove(assetIds[1]);
  phone.photos.reuseId(assetIds[2], { name: "passport.jpg", width: 10, height: 20 });
  await albums.share(ids);
  await phone.settle();

  const answer = phone.faults.hold("photos.lookup");
  const sharing = albums.share(ids.slice(3));
  await trash.add([ids[3]]);
  answer();
  await sharing;
  assert.deepEqual(sheetsOf(phone), [assetIds.slice(3), assetIds.slice(4)]);
});

test("a share that cannot work names its cause, and opens no sheet", async () => {
  const { phone, albums, ids, assetIds } = await albumOf(MAX_SHARED_PHOTOS + 1);
  const few = ids.slice(0, 3);
  await assert.rejects(albums.share(ids), { code: "share_over_limit" });

  phone.faults.failNext("share.photos", { code: "disk_full" });
  await assert.rejects(albums.share(few), { code: "share_no_room" });

  phone.photos.edit(assetIds[3], { unreadable: true });
  await assert.rejects(albums.share(ids.slice(0, 4)), { code: "share_unreadable" });

  const inCloud = { code: "share_in_cloud", details: { count: 2 } };
  assetIds.slice(0, 2).forEach((assetId) => phone.photos.edit(assetId, { inCloud: true }));
  phone.setNetwork({ online: false }, { announce: false });
  await assert.rejects(albums.share(few), inCloud);
  await leaveAndReturn(phone);
  phone.calls.reset();
  await assert.rejects(albums.share(few), inCloud);
  assert.ok(!phone.calls["share.photos"], "known to be offline, it copies nothing first");

  phone.setNetwork({ online: true });
  await phone.settle();
  await albums.share(few);
  assert.deepEqual(sheetsOf(phone), [assetIds.slice(0, 3)]);
});

test("shared copies stay for the other app, and are then cleared", async () => {
  const { phone, albums, ids } = await albumOf(2);
  const stay = SHARED_COPY_MINUTES * MINUTE;
  const waysToPass = [
    () => phone.clock.advance(stay),
    () => leaveAndReturn(phone, () => phone.clock.set(phone.clock.now() + stay)),
    () => launchGallery(phone)
  ];
  for (const pass of waysToPass) {
    await albums.share(ids);
    await leaveAndReturn(phone);
    assert.equal(copyCount(phone), 2);
    await pass();
    assert.equal(copyCount(phone), 0);
  }
});
