import assert from "node:assert/strict";
import { test } from "node:test";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";
import withVault, {
  cutOff,
  OTHER_PIN,
  photosOf,
  PIN,
  placesOf,
  PROFILES,
  relaunchUnlocked,
  sealedPaths
} from "./withVault.js";

/** Runs `trial(cut)` with a kill after 1, 2, 3… writes, and returns the different things it gave. */
async function atEveryWrite(trial) {
  const seen = new Set();
  for (let writes = 1, wasKilled = true; wasKilled; writes++) {
    const cut = async (phone, work) => void (wasKilled = await cutOff(phone, writes, work));
    seen.add(await trial(cut));
  }
  return [...seen];
}

async function countInVault(phone, originals, pin) {
  const places = await placesOf(phone, await relaunchUnlocked(phone, pin), originals);
  const count = places.filter((place) => place === "vault").length;
  assert.equal(places.filter((place) => place === "library").length, originals.length - count);
  assert.equal(phone.photos.all().length, originals.length - count);
  assert.equal(sealedPaths(phone).length, 2 * count);
  return count;
}

for (const profile of PROFILES) {
  test(`F11: a move killed after any write leaves each photo in one place, on ${profile}`, async () => {
    const deletesOneByOne = profile === "oldAndroid";
    const photos = photosOf(deletesOneByOne ? 5 : 2);
    const counts = await atEveryWrite(async (cut) => {
      const { phone, vault, ids, originals } = await withVault({ profile, photos });
      await cut(phone, () => vault.moveIn(ids));
      return countInVault(phone, originals);
    });
    assert.deepEqual(counts, deletesOneByOne ? [0, 1, 2, 3, 4, 5] : [0, 2]);
  });

  test(`F14: an export killed after any write leaves each photo in one place, on ${profile}`, async () => {
    const counts = await atEveryWrite(async (cut) => {
      const { phone, vault, originals } = await withVault({
        profile,
        photos: photosOf(2),
        moved: true
      });
      await cut(phone, () => vault.exportItems(vault.items.value));
      return countInVault(phone, originals);
    });
    assert.deepEqual(counts, [2, 1, 0]);
  });

  test(`F12: a PIN change killed after any write leaves one PIN, on ${profile}`, async () => {
    const pins = await atEveryWrite(async (cut) => {
      const { phone, lock, originals } = await withVault({ profile, moved: true });
      await cut(phone, () => lock.changePin(PIN, OTHER_PIN));
      const { checkPin } = (await launchGallery(phone)).vault.lock;
      const checks = await Promise.allSettled([PIN, OTHER_PIN].map((pin) => checkPin(pin)));
      const working = [PIN, OTHER_PIN].filter((_, at) => checks[at].status === "fulfilled");
      assert.equal(working.length, 1);
      assert.equal(await countInVault(phone, originals, working[0]), 3);
      return working[0];
    });
    assert.deepEqual(pins, [PIN, OTHER_PIN]);
  });
}

test("F11: a declined move can be killed while it is being undone", async () => {
  const counts = await atEveryWrite(async (cut) => {
    const { phone, vault, ids, originals } = await withVault({
      profile: "android",
      photos: photosOf(2)
    });
    phone.prompts.answer("removal", false);
    await cut(phone, () => vault.moveIn(ids));
    return countInVault(phone, originals);
  });
  assert.deepEqual(counts, [0]);
});

test("a prompt that outlives the app can be accepted after a background run", async () => {
  const { phone, vault, ids, assetIds, originals } = await withVault({ profile: "android" });
  phone.prompts.answer("removal", new Promise(() => {}));
  vault.moveIn(ids);
  await phone.settle();
  await launchGallery(phone, { inBackground: true });
  await phone.runBackgroundTask();

  assetIds.forEach(phone.photos.remove);
  assert.equal(await countInVault(phone, originals), 3);
  assert.ok((await launchGallery(phone)).vault.notes.value.wasInterrupted);
});

test("an export cut off is undone if its new photo is deleted before the next start", async () => {
  await atEveryWrite(async (cut) => {
    const { phone, vault, originals } = await withVault({ photos: photosOf(1), moved: true });
    await cut(phone, () => vault.exportItems(vault.items.value));
    if (!sealedPaths(phone, "photos").length) return;
    phone.photos.all().forEach(({ assetId }) => phone.photos.remove(assetId));
    assert.deepEqual(await placesOf(phone, await relaunchUnlocked(phone), originals), ["vault"]);
  });
});

test("an export cut off does not take a twin in the library for its own copy", async () => {
  const twin = { name: "twin.jpg", bytes: new Uint8Array(500).fill(7) };
  const { phone, vault, ids } = await withVault({ photos: [twin, twin] });
  await vault.moveIn(ids.slice(1));
  await phone.settle();
  assert.ok(await cutOff(phone, 1, () => vault.exportItems(vault.items.value)));
  const after = await relaunchUnlocked(phone);
  assert.deepEqual([after.vault.items.value.length, after.library.photos().length], [1, 1]);
});

test("setting the first PIN, killed after any write, leaves no vault or one that opens", async () => {
  const phases = await atEveryWrite(async (cut) => {
    const phone = createSimulatedPhone();
    const first = await launchGallery(phone);
    await cut(phone, () => first.vault.lock.setPin(PIN));
    const { lock } = (await launchGallery(phone)).vault;
    const phase = lock.phase.value;
    await (phase === "unset" ? lock.setPin(PIN) : lock.unlock(PIN));
    assert.equal(lock.phase.value, "unlocked");
    return phase;
  });
  assert.deepEqual(phases, ["unset", "locked"]);
});

test("a recovery killed after any write can be repeated with the same code", async () => {
  await atEveryWrite(async (cut) => {
    const { phone, lock, originals } = await withVault({ moved: true });
    const code = await lock.offerRecoveryCode();
    phone.keychain.drop();
    const restored = async () => (await launchGallery(phone)).vault.lock;
    const { resetPin } = await restored();
    await cut(phone, () => resetPin(code, OTHER_PIN));
    await (await restored()).resetPin(code, OTHER_PIN);
    assert.equal(await countInVault(phone, originals, OTHER_PIN), 3);
  });
});
