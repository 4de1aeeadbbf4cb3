import pLimit from "p-limit";
import SandiqError from "../../utils/SandiqError.js";
import createDoor from "./door.js";
import createRecognition from "./recognition.js";
import createRecovery from "./recovery.js";
import createSecrets, { requirePinShape } from "./secrets.js";
import createTries from "./tries.js";
import wipeVault from "./wipeVault.js";

/** Every way into the vault. They take turns, so no two guesses share one count. */
export default function createLock(context, { beforeOpening }) {
  const { services, ownerKey, report } = context;
  const secrets = createSecrets(context);
  const tries = createTries(context, secrets);
  const recognition = createRecognition(context, secrets);
  const recovery = createRecovery(context);
  const queue = pLimit(1);
  let isClosed = false;

  const inTurn =
    (work) =>
    (...values) =>
      queue(() => (isClosed ? Promise.reject(new SandiqError("closed")) : work(...values)));

  const door = createDoor(context, {
    waitLeft: tries.waitLeft,
    // If this fails, the wait is only longer after a restart.
    saveWait: () => inTurn(tries.saveWait)().catch(() => {})
  });

  async function check() {
    try {
      const phase = await secrets.inspect();
      if (phase === "locked") await tries.load();
      if (phase !== "unset") await Promise.all([recognition.load(), recovery.load()]);
      door.send("COUNTED");
      door.send("FOUND", { phase });
    } catch {
      door.send("FOUND", { phase: "unreadable" });
    }
  }

  const isSet = () => ["locked", "unlocked"].includes(door.phase.value);

  async function requireSecrets() {
    const found = isSet() && (await secrets.load());
    if (found) return found;
    // An open vault stays open: the key in memory may be the last way to get its photos out.
    if (door.phase.value !== "unlocked") await check();
    throw new SandiqError("vault_keyless");
  }

  function requireKey() {
    if (!door.key.value) throw new SandiqError("vault_locked");
    return door.key.value;
  }

  async function forgiveTries() {
    await tries.reset().catch(report);
    door.send("COUNTED");
  }

  async function keyForPin(pin) {
    requirePinShape(pin);
    if (tries.waitLeft()) throw new SandiqError("pin_barred");
    const { key, isPin } = await requireSecrets();
    // Counted first, so that killing the app at the sight of a refusal gains no try.
    await tries.countOne();
    if (await isPin(pin)) return forgiveTries().then(() => key);
    door.send("COUNTED");
    throw new SandiqError(tries.waitLeft() ? "pin_barred" : "wrong_pin", { count: tries.left() });
  }

  async function keyForOwner() {
    const mayAsk = door.phase.value === "locked" && !tries.waitLeft();
    if (!mayAsk || recognition.status.value.state !== "on") return null;
    if (!(await recognition.recognise())) return null;
    await forgiveTries();
    return (await requireSecrets()).key;
  }

  async function keyForNewVault(pin) {
    requirePinShape(pin);
    if ((await secrets.inspect()) !== "unset") throw new SandiqError("vault_exists");
    const key = await secrets.create(pin);
    await Promise.all([forgiveTries(), recognition.load(), recovery.load()]);
    return key;
  }

  async function keyForCode(code, newPin) {
    requirePinShape(newPin);
    const key = await recovery.keyFor(code);
    await secrets.restoreKey(key);
    await secrets.savePin(newPin);
    await forgiveTries();
    return key;
  }

  const opensBy = (event, earnKey) =>
    inTurn((...values) => door.open(event, () => beforeOpening().then(() => earnKey(...values))));

  return {
    key: door.key,
    requireKey,

    /** Read afresh, so that nothing is sealed under a key that the keychain has since lost. */
    keyForSealing: inTurn(async () => (await requireSecrets()).key),

    wipe: inTurn(() => wipeVault(services, ownerKey).finally(check)),

    close() {
      isClosed = true;
      door.close();
      return queue(() => {});
    },

    forScreens: {
      /** "checking", "unreadable", "unset", "keyless", "locked" or "unlocked". */
      phase: door.phase,
      isSet,
      isBarred: door.isBarred,
      waitLeft: tries.waitLeft,
      returns: context.presence.returns,
      biometrics: recognition.status,
      recoveryStatus: recovery.status,

      refresh: inTurn(() => (isSet() ? recognition.load() : check())),
      lock: () => door.send("LOCK"),
      noteTouch: () => door.send("TOUCHED"),

      setPin: opensBy("PIN_ACCEPTED", keyForNewVault),
      unlock: opensBy("PIN_ACCEPTED", keyForPin),
      unlockByBiometrics: opensBy("RECOGNISED", keyForOwner),
      resetPin: opensBy("PIN_ACCEPTED", keyForCode),

      checkPin: inTurn(async (pin) => void (await keyForPin(pin))),
      checkRecoveryCode: inTurn(async (code) => void (await recovery.keyFor(code))),

      changePin: inTurn(async (pin, newPin) => {
        requirePinShape(newPin);
        await keyForPin(pin);
        await secrets.savePin(newPin);
      }),

      turnBiometricsOn: inTurn((pin) => keyForPin(pin).then(recognition.turnOn)),
      turnBiometricsOff: inTurn(recognition.turnOff),

      offerRecoveryCode: inTurn(() => recovery.offer(requireKey())),
      keepRecoveryCode: inTurn(recovery.keep)
    }
  };
}
