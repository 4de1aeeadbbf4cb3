import assert from "node:assert/strict";
import { createDecipheriv, createHash } from "node:crypto";
import { test } from "node:test";
import stageOf from "../../../gallery/account/stageOf.js";
import launchGallery, { namesOf } from "../../support/launchGallery.js";
import withVault, {
  look,
  photosOf,
  PIN,
  placesOf,
  PROFILES,
  relaunchUnlocked,
  sealedPaths
} from "./withVault.js";

const pathOf = (phone, folder, item) =>
  sealedPaths(phone, folder).find((path) => path.endsWith(item));

for (const profile of PROFILES) {
  test(`F14: a 2019 screenshot comes back with its bytes, name, date and category, on ${profile}`, async () => {
    const photos = [{ isScreenshot: true, createdAt: "2019-03-21T10:00:00Z", text: "Sumalak" }];
    const { phone, vault, screenshots, ids, originals } = await withVault({ profile, photos });
    await screenshots.chooseCategory(ids, "quotes");
    await vault.moveIn(ids);
    const outcome = await vault.exportItems(vault.items.value);
    assert.deepEqual(outcome, { exported: 1, damaged: 0, stayed: 0, error: null });

    const after = await relaunchUnlocked(phone);
    assert.deepEqual(await placesOf(phone, after, originals), ["library"]);
    assert.deepEqual(after.screenshots.inCategory("quotes").slice(), ids);
    assert.deepEqual(sealedPaths(phone), []);
  });
}

test("F14: when an export fails, the vault's copy stays and no broken photo is left", async () => {
  const app = await withVault({ photos: photosOf(1), moved: true });
  const { phone, vault } = app;
  const faults = {
    refused: () => phone.faults.failNext("photos.add"),
    short: phone.faults.shortenNextWrite,
    disk_full: () => phone.faults.setFreeBytes(1000)
  };
  for (const [name, cause] of Object.entries(faults)) {
    cause();
    const { stayed, error } = await vault.exportItems(vault.items.value);
    assert.deepEqual([stayed, error?.code === name], [1, name === "disk_full"]);
    phone.faults.clear();
    assert.deepEqual(
      [await placesOf(phone, app, app.originals), phone.photos.all()],
      [["vault"], []]
    );
  }
  phone.photos.setAccess("denied");
  await assert.rejects(vault.exportItems(vault.items.value), { code: "no_access" });
});

test("F13: with the database lost, the photos are listed again and take no other photo's place", async () => {
  const { phone, originals } = await withVault({ photos: photosOf(2), moved: true });
  phone.storage.drop();
  const newcomers = phone.photos.addMany([
    { name: "one.png", isScreenshot: true },
    { name: "two.jpg" }
  ]);
  originals.push(...newcomers.map(phone.photos.get));
  const app = await relaunchUnlocked(phone);
  const { vault, library, screenshots } = app;
  assert.deepEqual(await placesOf(phone, app, originals), ["vault", "vault", "library", "library"]);

  const oldItems = vault.items.value;
  await screenshots.chooseCategory(library.screenshots().slice(), "quotes");
  await vault.moveIn(library.photos().slice());
  await vault.exportItems(oldItems);
  await vault.exportItems(vault.items.value);
  assert.deepEqual(namesOf(library, screenshots.inCategory("quotes")), ["one.png"]);
  assert.deepEqual(await placesOf(phone, app, originals), Array(4).fill("library"));
});

test("F13: with either database unreadable, the vault opens and exports, and nothing is overwritten", async () => {
  for (const which of [0, 1]) {
    const { phone, originals, ownerKey } = await withVault({ photos: photosOf(2), moved: true });
    const stored = phone.dump().storage;
    phone.storage.damage(phone.storage.names()[which]);
    const { gallery, account } = await launchGallery(phone);
    assert.equal(stageOf(gallery).stage, "failed");

    await account.visit(ownerKey);
    const { collection } = stageOf(gallery);
    await phone.settle();
    await collection.vault.lock.unlock(PIN);
    await collection.vault.exportItems(collection.vault.items.value.slice(1));
    assert.deepEqual(await placesOf(phone, collection, originals), ["library", "vault"]);

    await account.visit(null);
    assert.equal(stageOf(gallery).stage, "failed");
    assert.deepEqual(phone.dump().storage, stored);
  }
});

test("starting afresh after a broken row keeps the photos and the vault", async () => {
  const { phone, originals, ownerKey, vault, ids } = await withVault({ photos: photosOf(2) });
  await vault.moveIn(ids.slice(1));
  phone.storage.setRow(`sandiq-${ownerKey}`, "photos/0", "[");
  const { gallery } = await launchGallery(phone);
  await gallery.startAfresh();
  await phone.settle();

  const { stage, collection } = stageOf(gallery);
  assert.equal(stage, "home");
  await collection.vault.lock.unlock(PIN);
  assert.deepEqual(await placesOf(phone, collection, originals), ["vault", "library"]);
});

test("a damaged file shows as damaged, stays until it is deleted, and the rest open", async () => {
  const { phone, vault } = await withVault({ photos: photosOf(6), moved: true });
  const items = vault.items.value;
  const [flipped, cut, swapped, newer, noThumbnail, sound] = items;
  const damage = (item, spoil) => phone.files.damage(pathOf(phone, "photos", item), spoil);
  damage(flipped);
  damage(cut, (bytes) => bytes.slice(0, 6));
  damage(swapped, () => phone.files.get(pathOf(phone, "photos", sound)));
  damage(newer, (bytes) => bytes.fill(2, 4, 5));
  phone.files.damage(pathOf(phone, "thumbnails", noThumbnail));

  const codes = (await look(phone, vault.picture, items)).map(
    ({ error }) => error?.code ?? "opens"
  );
  assert.deepEqual(codes, ["damaged", "damaged", "damaged", "newer_format", "opens", "opens"]);
  assert.deepEqual(items.filter(vault.isDamaged), [flipped, cut, swapped]);
  assert.ok((await look(phone, vault.thumbnail, items)).every(({ uri }) => uri));

  const { exported, damaged } = await vault.exportItems(items);
  assert.deepEqual([exported, damaged], [2, 4]);
  await vault.deleteItems([flipped, cut, swapped]);
  assert.deepEqual((await relaunchUnlocked(phone)).vault.items.value, [newer]);
  assert.equal(sealedPaths(phone).length, 2);
});

test("only the thumbnails in view are decrypted, newest first, and all are dropped on lock", async () => {
  const { phone, vault, lock } = await withVault({ photos: photosOf(12), moved: true });
  const inView = vault.items.value.slice(0, 2);
  phone.calls.reset();
  const names = (await look(phone, vault.thumbnail, inView)).map(({ details }) => details.name);
  assert.deepEqual([names, phone.calls["files.read"]], [["navruz-11.jpg", "navruz-10.jpg"], 2]);

  const letGo = phone.faults.hold("crypto.unsealAsBase64");
  await look(phone, vault.picture, inView);
  lock.lock();
  letGo();
  for (const query of [vault.thumbnail, vault.picture]) {
    assert.deepEqual(await look(phone, query, inView), [null, null]);
  }
  for (const act of [vault.exportItems, vault.deleteItems, lock.offerRecoveryCode]) {
    await assert.rejects(act(inView), { code: "vault_locked" });
  }
});

test("the documented format opens with the recovery code and any AES-GCM library", async () => {
  const { phone, vault, lock, originals } = await withVault({ photos: photosOf(1), moved: true });
  const code = await lock.offerRecoveryCode();

  function contentOf(path, name, key) {
    const file = Buffer.from(phone.files.get(path));
    assert.equal(file.toString("latin1", 0, 5), "SNDQ\x01");
    const sealed = file.subarray(9 + file.readUInt32BE(5));
    const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, 12));
    decipher.setAAD(Buffer.from(`1/${name}/content`)).setAuthTag(sealed.subarray(-16));
    return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
  }

  const [keyPath] = sealedPaths(phone, "recovery");
  const [, id] = keyPath.match(/recovery\/(.+)\.offered$/);
  const wrappingKey = createHash("sha256").update(`${id}:${code}`).digest();
  const key = contentOf(keyPath, `recovery/${id}`, wrappingKey);
  const [item] = vault.items.value;
  assert.ok(
    contentOf(pathOf(phone, "photos", item), `photos/${item}`, key).equals(originals[0].bytes)
  );
});
