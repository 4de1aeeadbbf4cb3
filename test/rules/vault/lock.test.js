import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE, SECOND } from "../../../constants/time.js";
import launchGallery, { leaveAndReturn } from "../../support/launchGallery.js";
import withVault, { cutOff, OTHER_PIN, PIN, PROFILES } from "./withVault.js";

const codeOf = (attempt) =>
  attempt.then(
    () => "accepted",
    (error) => error.code
  );
const guess = (lock, times) =>
  Promise.all(Array.from({ length: times }, () => codeOf(lock.unlock("0000"))));
const relaunched = async (phone) => (await launchGallery(phone)).vault.lock;

async function withLock({ biometrics, ...options } = {}) {
  const app = await withVault(options);
  if (biometrics) await app.lock.turnBiometricsOn(PIN);
  await app.phone.settle();
  app.lock.lock();
  return app;
}

test("a PIN has 4 to 8 digits, is stored only as a salted hash, and cannot be set twice", async () => {
  const { phone, lock } = await withLock();
  for (const pin of ["123", "123456789", "12a4", "1234\n", ""]) {
    assert.equal(await codeOf(lock.changePin(PIN, pin)), "pin_shape");
  }
  assert.equal(await codeOf(lock.setPin(OTHER_PIN)), "vault_exists");

  const stored = () => JSON.stringify(phone.dump().keychain);
  await lock.changePin(PIN, OTHER_PIN);
  const first = stored();
  await lock.changePin(OTHER_PIN, OTHER_PIN);
  assert.notEqual(stored(), first);
  assert.ok(!first.includes(OTHER_PIN));
});

test("F12: a PIN change submitted twice leaves the new PIN alone working", async () => {
  const { lock } = await withLock();
  await Promise.allSettled([lock.changePin(PIN, OTHER_PIN), lock.changePin(PIN, OTHER_PIN)]);
  const codes = await Promise.all([PIN, OTHER_PIN].map((pin) => codeOf(lock.unlock(pin))));
  assert.deepEqual(codes, ["wrong_pin", "accepted"]);
});

test("five wrong PINs bar entry for a minute, doubling, until a right one", async () => {
  const { phone, lock } = await withLock({ biometrics: true });
  assert.deepEqual(await guess(lock, 7), [
    ...Array(4).fill("wrong_pin"),
    ...Array(3).fill("pin_barred")
  ]);
  for (const minutes of [1, 2, 4]) {
    assert.equal(lock.waitLeft(), minutes * MINUTE);
    await phone.clock.advance(minutes * MINUTE - 1);
    assert.equal(await codeOf(lock.unlock(PIN)), "pin_barred");
    await lock.unlockByBiometrics();
    assert.deepEqual([lock.phase.value, lock.isBarred.value], ["locked", true]);
    await phone.clock.advance(1);
    assert.equal(lock.isBarred.value, false);
    if (minutes < 4) await guess(lock, 1);
  }
  await lock.unlock(PIN);
  await assert.rejects(lock.checkPin("0000"), { code: "wrong_pin", details: { count: 4 } });
});

test("every place that asks for the PIN shares one count, stored before the check", async () => {
  const { phone, lock } = await withLock();
  await Promise.allSettled([
    lock.checkPin("0000"),
    lock.changePin("0000", PIN),
    lock.turnBiometricsOn("0000")
  ]);
  phone.faults.failNext("keychain.set");
  assert.equal(await codeOf(lock.unlock(PIN)), "save_failed");
  phone.calls.reset();
  assert.ok(await cutOff(phone, 1, () => lock.unlock("0000")));
  assert.equal(phone.calls["crypto.sha256"], 0);
  assert.deepEqual(await guess(await relaunched(phone), 1), ["pin_barred"]);
});

test("changing the date, with or without a restart, neither skips nor stretches the wait", async () => {
  for (const shift of [DAY, -DAY]) {
    const { phone, lock } = await withLock();
    await guess(lock, 5);
    await phone.clock.advance(20 * SECOND);
    phone.clock.set(phone.clock.now() + shift);
    assert.equal(lock.waitLeft(), 40 * SECOND);
    const after = await relaunched(phone);
    assert.deepEqual([after.isBarred.value, after.waitLeft()], [true, 40 * SECOND]);
    await phone.clock.advance(40 * SECOND);
    assert.equal(await codeOf((await relaunched(phone)).unlock(PIN)), "accepted");
  }
});

test("a count that cannot be read costs one wait, and not the vault", async () => {
  const { phone } = await withLock();
  phone.keychain.damage(phone.keychain.keys().find((key) => key.endsWith("tries")));
  const lock = await relaunched(phone);
  assert.equal(await codeOf(lock.unlock(PIN)), "pin_barred");
  await phone.clock.advance(MINUTE);
  assert.equal(await codeOf(lock.unlock(PIN)), "accepted");
});

test("F17: the vault guards the screen, and locks on leaving, on a kill and after two idle minutes", async () => {
  const { phone, lock } = await withVault();
  const state = () => [lock.phase.value, phone.screenGuard.isProtected];
  await phone.clock.advance(2 * MINUTE - 1);
  lock.noteTouch();
  await phone.clock.advance(2 * MINUTE - 1);
  assert.deepEqual(state(), ["unlocked", true]);
  await phone.clock.advance(1);
  assert.deepEqual(state(), ["locked", false]);

  await lock.unlock(PIN);
  await leaveAndReturn(phone, () => assert.deepEqual(state(), ["locked", true]));
  assert.deepEqual([...state(), lock.returns.value], ["locked", false, 1]);
  await lock.unlock(PIN);
  assert.equal((await relaunched(phone)).phase.value, "locked");
});

test("F17: a PIN accepted after the owner has left opens nothing", async () => {
  const { phone, lock } = await withLock();
  const letGo = phone.faults.hold("crypto.sha256");
  const unlocking = lock.unlock(PIN);
  await phone.settle();
  await leaveAndReturn(phone);
  letGo();
  await unlocking.then(phone.settle);
  assert.deepEqual([lock.phase.value, phone.screenGuard.isProtected], ["locked", false]);
});

for (const profile of PROFILES) {
  test(`F17: the app's own prompts do not lock the vault, on ${profile}`, async () => {
    const { phone, vault, lock, ids } = await withLock({ profile, biometrics: true });
    await lock.unlockByBiometrics();
    await vault.moveIn(ids);
    await phone.clock.advance(MINUTE);
    assert.deepEqual([lock.phase.value, lock.returns.value], ["unlocked", 0]);
  });
}

test("F17: leaving from under a prompt locks too, even if no timer ran meanwhile", async () => {
  const waysToLock = [
    ["ios", () => {}],
    ["android", (phone) => phone.clock.advance(2 * MINUTE)],
    ["android", (phone) => phone.clock.set(phone.clock.now() + 2 * MINUTE)],
    ["android", (phone, answer) => answer(false) ?? phone.clock.advance(3 * SECOND)]
  ];
  for (const [profile, whileAway] of waysToLock) {
    const { phone, vault, lock, ids } = await withVault({ profile });
    let answer;
    phone.prompts.answer("removal", new Promise((resolve) => (answer = resolve)));
    const moving = vault.moveIn(ids);
    await phone.settle();
    assert.equal(lock.phase.value, "unlocked");
    await leaveAndReturn(phone, () => whileAway(phone, answer));
    answer(false);
    await moving;
    assert.equal(lock.phase.value, "locked");
  }
});

for (const profile of PROFILES) {
  test(`F18: after a new enrolment only the PIN opens, until it turns biometrics on, on ${profile}`, async () => {
    const { phone, lock: before } = await withLock({ profile, biometrics: true });
    phone.prompts.answer("biometrics", false);
    await before.unlockByBiometrics().then(phone.settle);
    assert.deepEqual([before.phase.value, before.biometrics.value.state], ["locked", "on"]);

    phone.biometrics.enrolAnother();
    await before.unlockByBiometrics();
    assert.equal(before.phase.value, "locked");
    const lock = await relaunched(phone);
    assert.equal(lock.biometrics.value.state, "changed");
    assert.equal(await codeOf(lock.turnBiometricsOn("0000")), "wrong_pin");
    await lock.turnBiometricsOn(PIN).then(phone.settle);
    await lock.unlockByBiometrics().then(phone.settle);
    assert.equal(lock.phase.value, "unlocked");

    await leaveAndReturn(phone, () => phone.biometrics.setKind(null));
    assert.deepEqual(lock.biometrics.value, { kind: null, state: "changed" });
  });
}
