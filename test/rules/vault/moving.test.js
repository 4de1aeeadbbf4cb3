import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import launchGallery, { namesOf } from "../../support/launchGallery.js";
import withVault, {
  photosOf,
  placesOf,
  PROFILES,
  relaunchUnlocked,
  sealedPaths
} from "./withVault.js";

const ALL = (place, count = 3) => Array(count).fill(place);
const removalsOf = (phone) => phone.prompts.shown.filter(({ kind }) => kind === "removal");

/** Moves every photo, and does `meddle` once all are copied but none has been asked for. */
async function moveMeddling({ phone, vault, ids }, meddle) {
  phone.setAppState("inactive");
  const moving = vault.moveIn(ids);
  await phone.settle();
  assert.deepEqual([sealedPaths(phone, "incoming").length, removalsOf(phone)], [ids.length, []]);
  await meddle();
  phone.setAppState("active");
  return moving.finally(phone.settle);
}

test("a move takes one prompt, shows its progress, and works while locked and offline", async () => {
  const { phone, vault, lock, library, ids, originals } = await withVault();
  const steps = [];
  vault.progress.subscribe((now) => now?.step === "copying" && steps.push([now.done, now.total]));
  lock.lock();
  phone.setNetwork({ online: false });
  const outcome = await vault.moveIn([...ids, ids[0]]);

  assert.deepEqual(outcome, { moved: 3, unconfirmed: 0, skipped: {}, error: null });
  assert.deepEqual(steps.join(" "), "0,3 1,3 2,3");
  assert.deepEqual([removalsOf(phone).length, library.photos().length], [1, 0]);
  assert.deepEqual([lock.phase.value, vault.progress.value], ["locked", null]);
  assert.deepEqual(await placesOf(phone, await relaunchUnlocked(phone), originals), ALL("vault"));
});

for (const profile of PROFILES) {
  test(`a refused deletion removes the copies, on ${profile}`, async () => {
    const app = await withVault({ profile });
    app.phone.prompts.answer("removal", false);
    const { moved, error } = await app.vault.moveIn(app.ids);
    assert.deepEqual(
      [moved, error.code],
      [0, profile === "oldAndroid" ? "remove_failed" : "declined"]
    );
    assert.deepEqual(sealedPaths(app.phone), []);
    assert.deepEqual(await placesOf(app.phone, app, app.originals), ALL("library"));
  });
}

test("an empty, unreadable, huge or cloud-only photo is skipped with its reason", async () => {
  const odd = [{ size: 0 }, { unreadable: true }, { size: 101e6 }, { inCloud: true }];
  const plain = [
    { name: null, createdAt: null },
    { name: "../oʻ\t«ё».JPG", unmeasured: true }
  ];
  const { phone, vault, library, ids } = await withVault({ photos: [...odd, ...plain] });
  const { moved, skipped } = await vault.moveIn(ids);
  assert.deepEqual([moved, skipped], [2, { unreadable: 2, tooLarge: 1, inCloud: 1 }]);
  assert.deepEqual([library.photos().length, phone.photos.downloads], [4, []]);
  await assert.rejects(vault.moveIn([...Array(2001).keys()]), { code: "move_limit" });
});

test("a Live Photo moves only if the owner agrees to lose its motion", async () => {
  const { vault, library, ids } = await withVault({
    photos: [{ name: "live.heic", live: true }, {}]
  });
  const asked = [];
  const answering = (answer) => ({ mayDropMotion: (counts) => asked.push(counts) && answer });

  assert.equal((await vault.moveIn(ids, answering(null))).error.code, "interrupted");
  assert.deepEqual((await vault.moveIn(ids, answering(false))).skipped, { live: 1 });
  assert.deepEqual([namesOf(library), asked[0]], [["live.heic"], { count: 1, total: 2 }]);
  assert.equal((await vault.moveIn(library.photos().slice(), answering(true))).moved, 1);
});

test("F11: a full disk stops the move, before it begins or midway, and leaves nothing", async () => {
  const app = await withVault({ photos: photosOf(5) });
  const { phone, vault, ids } = app;
  phone.faults.setFreeBytes(1e6);
  assert.equal((await vault.moveIn(ids)).error.code, "vault_needs_room");
  assert.equal(phone.calls["photos.readBytes"], 0);

  phone.faults.clear();
  vault.progress.subscribe((now) => {
    if (now?.step === "copying" && now.done === 3) phone.faults.setFreeBytes(100);
  });
  assert.equal((await vault.moveIn(ids)).error.code, "disk_full");
  assert.deepEqual([sealedPaths(phone), removalsOf(phone)], [[], []]);
  assert.deepEqual(await placesOf(phone, app, app.originals), ALL("library", 5));
});

test("F11: a short copy is caught, and its original stays", async () => {
  const { phone, vault, ids, originals } = await withVault({ photos: photosOf(5) });
  phone.faults.shortenNextWrite();
  assert.deepEqual((await vault.moveIn(ids)).skipped, { badCopy: 1 });
  assert.equal(sealedPaths(phone).length, 8);
  const places = await placesOf(phone, await relaunchUnlocked(phone), originals);
  assert.deepEqual(places, ["library", ...ALL("vault", 4)]);
});

test("a photo that old Android silently fails to delete stays in the library alone", async () => {
  const photos = photosOf(2).map((photo, at) => ({ ...photo, undeletable: at === 0 }));
  const app = await withVault({ profile: "oldAndroid", photos });
  const { moved, error } = await app.vault.moveIn(app.ids);
  assert.deepEqual([moved, error.code], [1, "remove_failed"]);
  assert.deepEqual(await placesOf(app.phone, app, app.originals), ["library", "vault"]);
});

test("a photo edited after its copy was made is not deleted", async () => {
  const app = await withVault();
  const outcome = await moveMeddling(app, () => app.phone.photos.edit(app.assetIds[0]));
  assert.deepEqual([outcome.moved, outcome.skipped], [2, { changed: 1 }]);
  assert.deepEqual(await placesOf(app.phone, app, app.originals), ["library", "vault", "vault"]);
});

test("another photo that takes an asset id is not deleted, and the copy is kept", async () => {
  const app = await withVault({ profile: "android" });
  const { phone, assetIds, library } = app;
  const { moved, unconfirmed } = await moveMeddling(app, () =>
    phone.photos.reuseId(assetIds[0], { name: "stranger.jpg" })
  );
  assert.deepEqual([moved, unconfirmed, namesOf(library)], [2, 1, ["stranger.jpg"]]);
});

test("an original that goes out of sight is neither gone nor there: both copies stay", async () => {
  const app = await withVault();
  const { phone, assetIds } = app;
  const outcome = await moveMeddling(app, () => phone.photos.setOutOfSight([assetIds[0]]));
  assert.deepEqual([outcome.moved, outcome.unconfirmed], [2, 1]);
  phone.photos.setOutOfSight([assetIds[0]], false);
  const places = await placesOf(phone, await relaunchUnlocked(phone), app.originals);
  assert.deepEqual(places, ["both", "vault", "vault"]);
});

for (const level of ["denied", "limited"]) {
  test(`access ${level} during the prompt keeps the copies, and confirms nothing`, async () => {
    const { phone, vault, ids, originals } = await withVault();
    phone.prompts.answer("removal", () => void phone.photos.setAccess(level, []));
    const { moved, unconfirmed } = await vault.moveIn(ids);
    assert.deepEqual([moved, unconfirmed], [0, 3]);
    phone.photos.setAccess("all");
    assert.deepEqual(await placesOf(phone, await relaunchUnlocked(phone), originals), ALL("both"));
  });
}

test("an original that is still listed but has lost its file does not cost the copy", async () => {
  const { phone, vault, ids, assetIds } = await withVault({ profile: "oldAndroid" });
  phone.prompts.answer("removal", () => void phone.photos.edit(assetIds[0], { unreadable: true }));
  assert.equal((await vault.moveIn(ids)).unconfirmed, 1);
  assert.equal(sealedPaths(phone, "photos").length, 1);
});

test("no original is deleted if the keychain loses the key during the move", async () => {
  const app = await withVault();
  const { error } = await moveMeddling(app, () => app.phone.keychain.drop());
  assert.deepEqual([error.code, app.phone.photos.all().length], ["vault_keyless", 3]);
});

test("stopping, or signing out, cancels a move that has not asked yet", async () => {
  for (const stop of [(app) => app.vault.stop(), (app) => app.account.signOut()]) {
    const app = await withVault();
    assert.equal((await moveMeddling(app, () => stop(app))).error.code, "interrupted");
    await launchGallery(app.phone);
    assert.deepEqual([sealedPaths(app.phone), removalsOf(app.phone)], [[], []]);
  }
});

test("whichever calls fail during a move and an export, no photo is lost", async () => {
  const calls = [
    ...["list", "read", "write", "rename", "remove", "freeBytes"].map((name) => `files.${name}`),
    ...["access", "lookup", "size", "readBytes", "thumbnail", "add", "remove", "clearCaches"].map(
      (name) => `photos.${name}`
    ),
    ...["storage.setMany", "keychain.get", "crypto.seal", "crypto.unseal", "crypto.sha256"]
  ];
  const fault = fc.tuple(
    fc.constantFrom(...calls),
    fc.record({ after: fc.nat(5), times: fc.constantFrom(1, 2, 99) })
  );
  const noneIsLost = fc.asyncProperty(
    fc.constantFrom(...PROFILES),
    fc.array(fault, { minLength: 1, maxLength: 3 }),
    fc.constantFrom(true, true, false),
    async (profile, faults, accepts) => {
      const { phone, vault, ids, originals } = await withVault({ profile, photos: photosOf(2) });
      faults.forEach(([name, when]) => phone.faults.failNext(name, when));
      phone.prompts.answer("removal", accepts);
      const expected = (error) => assert.equal(error.name, "SandiqError");
      await vault.moveIn(ids).catch(expected);
      await vault.exportItems(vault.items.value).catch(expected);
      phone.faults.clear();

      const after = await relaunchUnlocked(phone);
      await after.vault.exportItems(after.vault.items.value);
      const onPhone = phone.photos.all().map(({ bytes }) => Buffer.from(bytes));
      assert.ok(originals.every(({ bytes }) => onPhone.some((copy) => copy.equals(bytes))));
      assert.deepEqual(sealedPaths(phone), []);
    }
  );
  await fc.assert(noneIsLost, { seed: 4, numRuns: 40 });
});

test("an original that a re-index saves from deletion stays in the Library", async () => {
  const { phone, vault, library, ids } = await withVault();
  let settle;
  phone.prompts.answer("removal", () => {
    phone.photos.reindex();
    settle = phone.faults.hold("files.list");
    return false;
  });
  const moving = vault.moveIn([ids[0]]);
  await phone.settle();
  settle();
  assert.equal((await moving).unconfirmed, 1);
  await phone.settle();
  assert.equal(library.photos().length, ids.length);
});
