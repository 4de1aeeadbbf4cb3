import assert from "node:assert/strict";
import { test } from "node:test";
import { effect } from "@preact/signals-core";
import { HOUR } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";

const NOON = Date.parse("2026-05-09T12:00:00Z");
const listOf = (length, make) => Array.from({ length }, (_, at) => make(at));

const ALIKE = {
  "a burst": listOf(3, (at) => ({ name: `BURST_${at}.jpg`, createdAt: NOON })),
  "same-named files": listOf(3, (at) => ({ name: "image.jpg", createdAt: NOON - at * HOUR })),
  "undated copies": listOf(3, (at) => ({ name: `${at}.jpg`, createdAt: null, modifiedAt: NOON }))
};

/** Each photo has an album of its own, named by its size, which tells it from the others. */
async function withAlbums(photos) {
  const phone = createSimulatedPhone({ profile: "android" });
  const assetIds = phone.photos.addMany(photos.map((photo, at) => ({ ...photo, size: at + 1 })));
  const app = await launchGallery(phone);
  const sizeOf = ({ library }, id) => phone.photos.get(library.photo(id).assetId).size;
  const ids = app.library.photos().slice();
  for (const id of ids) await app.albums.create(String(sizeOf(app, id)), [id]);

  function assertAlbumsHold(now = app) {
    for (const { id, name } of now.albums.ids().map(now.albums.get)) {
      assert.equal(String(now.albums.photos(id).map((photoId) => sizeOf(now, photoId))), name);
    }
    assert.equal(now.library.photos().length, phone.photos.all().length);
  }
  return { ...app, phone, assetIds, ids, assertAlbumsHold };
}

for (const [kind, photos] of Object.entries(ALIKE)) {
  test(`F7: when a re-index hands old ids round ${kind}, each keeps its album and leaves the trash`, async () => {
    const { phone, trash, ids, assertAlbumsHold } = await withAlbums(photos);
    await trash.add([ids[0]]);
    await leaveAndReturn(phone, phone.photos.rotateIds);
    assertAlbumsHold();
  });

  test(`F7: a new photo that takes the old id of one of ${kind} takes none of its marks`, async () => {
    const { phone, assertAlbumsHold } = await withAlbums(photos.slice(1));
    phone.photos.add(photos[0]);
    await leaveAndReturn(phone, phone.photos.rotateIds);
    assertAlbumsHold();
  });
}

test("F7: a re-index empties no list on its way, and can be cut off after any write", async () => {
  const { phone, library, assertAlbumsHold } = await withAlbums(ALIKE["a burst"]);
  await leaveAndReturn(phone, () =>
    phone.photos.addMany(listOf(1100, () => ({ createdAt: NOON })))
  );
  const lengths = new Set();
  effect(() => void lengths.add(library.photos().length));
  await leaveAndReturn(phone, phone.photos.reindex);
  assert.deepEqual([...lengths], [1103]);

  for (const writes of [1, 2]) {
    phone.photos.rotateIds();
    phone.faults.killAfterWrites(writes);
    await leaveAndReturn(phone);
    assert.ok(!phone.isAlive);
    assertAlbumsHold(await launchGallery(phone));
  }
});

test("F7: a duplicate that was deleted long ago does not cost its twin's marks at a re-index", async () => {
  const [photo] = ALIKE["a burst"];
  const { phone, assertAlbumsHold } = await withAlbums([photo]);
  const duplicate = phone.photos.add(photo);
  await leaveAndReturn(phone);
  await leaveAndReturn(phone, () => phone.photos.remove(duplicate));
  await leaveAndReturn(phone, phone.photos.reindex);
  assertAlbumsHold();
});

test("photos that the system lists without dimensions are not doubled by a re-index", async () => {
  const photos = listOf(3, (at) => ({ createdAt: NOON - at * HOUR, unmeasured: true }));
  const { phone, assertAlbumsHold } = await withAlbums(photos);
  await leaveAndReturn(phone, phone.photos.rotateIds);
  assertAlbumsHold();
});

test("a photo keeps its album through any edit, also a crop that changes its date", async () => {
  const { phone, assetIds, assertAlbumsHold } = await withAlbums(ALIKE["undated copies"]);
  const edits = [
    { width: 900 },
    { name: "renamed.jpg", modifiedAt: NOON },
    { height: 700, createdAt: "1987-09-01" }
  ];
  phone.calls.reset();
  await leaveAndReturn(phone, () => assetIds.forEach((id, at) => phone.photos.edit(id, edits[at])));
  assertAlbumsHold();
  assert.equal(phone.calls["photos.list"], 1);
});

test("a photo cropped in the middle of a scan stays one photo", async () => {
  const { phone, assetIds, assertAlbumsHold } = await withAlbums(ALIKE["a burst"]);
  const app = await launchGallery(phone, { settle: false });
  app.library.scanStatus.subscribe(({ phase }) => {
    if (phase === "scanning") phone.photos.edit(assetIds[0], { width: 900 });
  });
  await phone.settle();
  assertAlbumsHold(app);
});

test("a size measured before the scan that finds a re-index does not stay", async () => {
  const { phone, library, ids } = await withAlbums(ALIKE["same-named files"]);
  phone.photos.rotateIds();
  await library.sizes.measure(ids);
  await leaveAndReturn(phone);
  await library.sizes.measure(ids);
  assert.deepEqual(ids.map(library.sizes.get), [1, 2, 3]);
});
