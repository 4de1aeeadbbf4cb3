import assert from "node:assert/strict";
import { test } from "node:test";
import { computed } from "@preact/signals-core";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import albumOf from "./albumOf.js";

const FAMILY = "👨‍👩‍👧‍👦";

test("a name has 1 to 60 characters, as a person would count them", async () => {
  const { albums, album } = await albumOf(1);
  for (const name of [FAMILY.repeat(60), "oʻ".repeat(60), "g'".repeat(60), "Қ".repeat(60), "7"]) {
    assert.equal(albums.get(await albums.create(name)).name, name);
  }
  await albums.rename(album, "  Toʻy \n kuni\t");

  const refused = {
    album_name_blank: ["", " \n", "\u200B\u00A0\uFE0F"],
    album_name_too_long: ["a".repeat(61), FAMILY.repeat(61), `z${"\u0316".repeat(70_000)}`]
  };
  for (const [code, names] of Object.entries(refused)) {
    for (const name of names) {
      await assert.rejects(albums.create(name), { code });
      await assert.rejects(albums.rename(album, name), { code });
    }
  }
  assert.deepEqual([albums.ids().length, albums.get(album).name], [6, "Toʻy kuni"]);
});

test("photos join an album once each, oldest first, after those it has", async () => {
  const { albums, ids } = await albumOf(4);
  const [a, b, c, d] = ids;
  const album = await albums.create("Buxoro", [d, b, d]);
  const adding = [albums.add(album, [c, b, a, c]), albums.add(album, [a])];
  assert.deepEqual(await Promise.all(adding), [[a, c], []]);
  assert.deepEqual(albums.photos(album), [b, d, a, c]);
});

test("a caption belongs to one album, has up to 80 characters and can be erased", async () => {
  const { albums, album, ids } = await albumOf(2);
  const other = await albums.create("Buxoro", [ids[0]]);
  await albums.setCaption(album, ids[0], FAMILY.repeat(80));
  await assert.rejects(albums.setCaption(album, ids[0], "я".repeat(81)), {
    code: "caption_too_long"
  });
  await assert.rejects(albums.setCaption(other, ids[1], "Ark"), { code: "not_in_album" });
  assert.equal(albums.caption(album, ids[0]), FAMILY.repeat(80));
  assert.equal(albums.caption(other, ids[0]), "");
  await albums.setCaption(album, ids[0], "  ");
  assert.equal(albums.caption(album, ids[0]), "");
});

test("undoing a removal brings back places, captions and the cover", async () => {
  const { albums, album, ids } = await albumOf(5);
  await albums.setCaption(album, ids[3], "Minora");
  await albums.setCover(album, ids[3]);
  const undo = await albums.remove(album, [ids[3], ids[0]]);
  assert.deepEqual([albums.get(album).coverId, albums.caption(album, ids[3])], [ids[1], ""]);
  await undo();
  await undo();
  assert.deepEqual(albums.photos(album), ids);
  assert.deepEqual([albums.get(album).coverId, albums.caption(album, ids[3])], [ids[3], "Minora"]);
});

test("deleting an album deletes no photo, and leaves none of its words", async () => {
  const { phone, albums, album, library, ids } = await albumOf(3);
  const other = await albums.create("Buxoro", [ids[1]]);
  const held = computed(() => ids.map(albums.holds));
  await albums.setCaption(album, ids[0], "Minora");
  assert.deepEqual(held.value, [true, true, true]);

  await albums.delete(album);
  assert.deepEqual([albums.ids(), albums.get(album), albums.photos(album)], [[other], null, []]);
  assert.deepEqual(held.value, [false, true, false]);
  assert.deepEqual([library.photos().length, phone.photos.all().length], [3, 3]);
  assert.doesNotMatch(JSON.stringify(phone.dump().storage), /Xiva|Minora/);
  await assert.rejects(albums.add(album, ids), { code: "album_gone" });
});

test("a failed save changes nothing", async () => {
  const { phone, albums, album, ids } = await albumOf(3);
  await albums.remove(album, [ids[2]]);
  phone.faults.failNext("storage.setMany", { times: 2 });
  await assert.rejects(albums.add(album, ids), { code: "save_failed" });
  await assert.rejects(albums.move(album, ids[0], ids[1]), { code: "save_failed" });
  await albums.rename(album, "Xorazm");
  assert.deepEqual(albums.photos(album), ids.slice(0, 2));
});

test("a trashed photo leaves the count, cover and captions, and outlasts every edit", async () => {
  const { albums, album, ids, trash } = await albumOf(5);
  const [a, b, c, d, e] = ids;
  await albums.move(album, e, b);
  await albums.setCover(album, e);
  await albums.setCaption(album, e, "Minora");
  const shown = () => [
    albums.get(album).count,
    albums.get(album).coverId,
    albums.caption(album, e)
  ];

  await trash.add([e]);
  assert.deepEqual(shown(), [4, a, ""]);
  await albums.move(album, d, b);
  await albums.sortByDate(album);
  await albums.remove(album, [c, e]);

  await trash.restore([e]);
  assert.deepEqual(albums.photos(album), [a, e, b, d]);
  assert.deepEqual(shown(), [4, e, "Minora"]);
});

test("acceptance check 9: a vault photo is in no album or share, until it is exported", async () => {
  const { phone, albums, album, ids, vault } = await albumOf(3);
  const [a, b, c] = ids;
  await albums.setCover(album, b);
  await albums.setCaption(album, b, "Sir");
  const shown = () => [albums.photos(album), albums.get(album).coverId, albums.caption(album, b)];

  await vault.lock.setPin("2580");
  await vault.moveIn([b]);
  await phone.settle();
  assert.deepEqual(shown(), [[a, c], a, ""]);
  await albums.share(ids);
  assert.deepEqual(
    phone.share.sheets.flat().map(({ name }) => name),
    ["IMG_0.jpg", "IMG_2.jpg"]
  );

  await vault.exportItems(vault.items.value);
  assert.deepEqual(shown(), [ids, b, "Sir"]);
});

const WAYS_OUT_OF_SIGHT = {
  "access is narrowed": {
    hide: (photos, assetIds) => photos.setAccess("limited", assetIds.slice(2)),
    show: (photos) => photos.setAccess("all")
  },
  "a card is removed, and comes back with new ids": {
    hide: (photos, assetIds) => photos.setOutOfSight(assetIds.slice(0, 2), true),
    show(photos, assetIds) {
      photos.setOutOfSight(assetIds, false);
      photos.reindex();
    }
  }
};

for (const [way, { hide, show }] of Object.entries(WAYS_OUT_OF_SIGHT)) {
  test(`F7: an album is as before after ${way}`, async () => {
    const { phone, albums, album, ids, assetIds } = await albumOf(4, { profile: "android" });
    const [a, b, c, d] = ids;
    await albums.move(album, a, c);
    await albums.setCover(album, a);
    await albums.setCloth(album, "indigo");
    await albums.setCaption(album, b, "Minora");
    const before = albums.get(album);

    await leaveAndReturn(phone, () => hide(phone.photos, assetIds));
    assert.deepEqual(albums.photos(album), [c, d]);

    show(phone.photos, assetIds);
    const later = (await launchGallery(phone)).albums;
    assert.deepEqual([later.get(album), later.photos(album)], [before, [b, c, a, d]]);
    assert.equal(later.caption(album, b), "Minora");
  });
}

test("F7: a listing that fails midway takes nothing from an album", async () => {
  const { phone, album, ids } = await albumOf(300);
  phone.faults.failNext("photos.list", { after: 1 });
  const { albums, library } = await launchGallery(phone);
  assert.equal(library.scanStatus.value.phase, "failed");
  assert.deepEqual(albums.photos(album), ids);
});
