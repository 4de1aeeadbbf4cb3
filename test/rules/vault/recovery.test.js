import assert from "node:assert/strict";
import { test } from "node:test";
import findVaults from "../../../gallery/vault/findVaults.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withVault, { OTHER_PIN, PIN, placesOf, relaunchUnlocked, sealedPaths } from "./withVault.js";

const ALL_IN_VAULT = Array(3).fill("vault");
const secretsOf = (phone) => phone.keychain.keys().filter((key) => key.startsWith("vault"));

test("with the keychain emptied, the recovery code opens every photo, however it is typed", async () => {
  const { phone, lock: before, originals } = await withVault({ moved: true });
  const code = await before.offerRecoveryCode();
  await before.keepRecoveryCode();
  assert.match(code, /^\d{32}$/);
  phone.keychain.drop();

  const { lock } = (await launchGallery(phone)).vault;
  assert.deepEqual([lock.phase.value, lock.recoveryStatus.value], ["keyless", "kept"]);
  await assert.rejects(lock.resetPin(code.slice(1), PIN), { code: "code_length" });
  await assert.rejects(lock.resetPin(`${9 - code[0]}${code.slice(1)}`, PIN), {
    code: "wrong_code"
  });
  const typed = ` ${code.match(/..../g).join(" -\n")} `.replace("0", "О").replace("1", "l");
  await lock.resetPin(typed, OTHER_PIN);
  const after = await relaunchUnlocked(phone, OTHER_PIN);
  assert.deepEqual(await placesOf(phone, after, originals), ALL_IN_VAULT);
});

test("a code ends a lockout, and an earlier code works until the new one is kept", async () => {
  const { phone, lock } = await withVault();
  const earlier = await lock.offerRecoveryCode();
  await lock.keepRecoveryCode();
  phone.faults.shortenNextWrite();
  await assert.rejects(lock.offerRecoveryCode(), { code: "save_failed" });
  const code = await lock.offerRecoveryCode();

  lock.lock();
  await Promise.allSettled(Array.from({ length: 5 }, () => lock.unlock("0000")));
  await lock.resetPin(earlier, OTHER_PIN);
  assert.deepEqual([lock.isBarred.value, await lock.offerRecoveryCode()], [false, code]);
  await lock.keepRecoveryCode();
  await lock.checkRecoveryCode(code);
  await assert.rejects(lock.checkRecoveryCode(earlier), { code: "wrong_code" });
});

test("F15: after a reinstall the PIN that iOS kept is forgotten, and a new one is set", async () => {
  const { phone } = await withVault({ moved: true });
  phone.reinstall();
  assert.ok(secretsOf(phone).length);
  const { lock } = (await launchGallery(phone)).vault;
  assert.equal(lock.phase.value, "unset");
  await assert.rejects(lock.unlock(PIN));
  await lock.setPin(OTHER_PIN);
  await assert.rejects(lock.checkPin(PIN), { code: "wrong_pin" });
});

test("F15: with no readable PIN or key, a new PIN neither reveals nor erases the photos", async () => {
  const { phone, originals } = await withVault({ moved: true });
  const before = phone.dump();
  const harms = [
    phone.keychain.drop,
    phone.keychain.damage,
    (key) => phone.keychain.set(key, "{}")
  ];
  for (const key of secretsOf(phone).filter((name) => /(pin|key)$/.test(name))) {
    for (const harm of harms) {
      harm(key);
      const { vault } = await launchGallery(phone);
      assert.equal(vault.lock.phase.value, "keyless");
      await assert.rejects(vault.lock.setPin(OTHER_PIN), { code: "vault_exists" });
      assert.equal((await vault.moveIn([0])).error.code, "vault_keyless");
      await leaveAndReturn(phone, () => phone.keychain.set(key, before.keychain[key]));
      assert.equal(vault.lock.phase.value, "locked");
    }
  }
  assert.deepEqual(await placesOf(phone, await relaunchUnlocked(phone), originals), ALL_IN_VAULT);
});

test("a folder that cannot be listed is not taken for an empty one", async () => {
  const { phone } = await withVault({ moved: true });
  phone.faults.failNext("files.list", { times: Infinity });
  const { lock } = (await launchGallery(phone)).vault;
  assert.equal(lock.phase.value, "unreadable");
  await assert.rejects(lock.setPin(OTHER_PIN), { code: "file_unreadable" });
  phone.faults.clear();
  await lock.refresh();
  await lock.unlock(PIN);
  assert.equal(sealedPaths(phone).length, 6);
});

test("an erase leaves nothing, and a new vault starts empty", async () => {
  const { phone, vault, lock } = await withVault({ moved: true });
  await lock.offerRecoveryCode();
  await lock.turnBiometricsOn(PIN);
  await Promise.allSettled(Array.from({ length: 5 }, () => lock.checkPin("0000")));
  await vault.erase();
  assert.deepEqual([phone.files.paths(), secretsOf(phone), lock.phase.value], [[], [], "unset"]);
  await lock.setPin(OTHER_PIN);
  assert.deepEqual(
    [
      vault.items.value,
      lock.recoveryStatus.value,
      lock.biometrics.value.state,
      lock.isBarred.value
    ],
    [[], "none", "off", false]
  );
});

test("signed out, the vault is locked, and is found and opened by its PIN", async () => {
  const { phone, gallery, account, lock, ownerKey, originals } = await withVault({ moved: true });
  await account.signOut().then(phone.settle);
  assert.deepEqual([lock.phase.value, phone.screenGuard.isProtected], ["locked", false]);
  assert.deepEqual(await findVaults(gallery.services), [{ ownerKey, count: 3 }]);

  await account.visit(ownerKey).then(phone.settle);
  const visited = gallery.collection.value;
  await visited.vault.lock.unlock(PIN);
  assert.deepEqual(await placesOf(phone, visited, originals), ALL_IN_VAULT);
});

test("deleting the account wipes the vault, and a move under way deletes no original", async () => {
  const { phone, vault, lock, account, ids } = await withVault();
  await lock.turnBiometricsOn(PIN);
  await vault.moveIn(ids.slice(0, 1));
  const letGo = phone.faults.hold("files.write");
  const moving = vault.moveIn(ids.slice(1));
  await phone.settle();
  const deleting = account.deleteAccount();
  await phone.settle();
  letGo();
  await Promise.all([moving, deleting]);
  const { files, biometrics } = phone.dump();
  assert.deepEqual(
    [files, biometrics, secretsOf(phone), phone.photos.all().length],
    [{}, {}, [], 2]
  );
});
