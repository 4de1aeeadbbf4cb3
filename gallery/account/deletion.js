import { computed, signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { SECOND } from "../../constants/time.js";

const RETRY_DELAY = 30 * SECOND;

const tokenKey = (ownerKey) => `deletion.${ownerKey}`;

/**
 * Deleting an account, in stored steps: "wiping" the phone, "sending" the request, and "finished",
 * or "needsSignIn" if the server no longer knows the token. Each is taken up again after a restart.
 */
export default function createDeletion({ services, store, network, wipe, report }) {
  const { keychain, backend, clock } = services;
  const steps = store.record("deletions", {});
  const hasFinished = signal(false);
  const wiping = pLimit(1);
  const sending = pLimit(1);
  let retry;
  let mayRetryAt = -Infinity;

  const ownersAt = (step) => Object.keys(steps.value).filter((key) => steps.value[key] === step);

  async function keepToken(ownerKey, token) {
    if (token) await keychain.set(tokenKey(ownerKey), token, { inBackground: true });
  }

  const dropToken = (ownerKey) => keychain.remove(tokenKey(ownerKey));

  const wipePhone = () =>
    wiping(async () => {
      for (const ownerKey of ownersAt("wiping")) {
        await wipe(ownerKey);
        await steps.update({ [ownerKey]: "sending" });
      }
    });

  async function send(ownerKey) {
    const token = await keychain.get(tokenKey(ownerKey));
    if (!token) return "needsSignIn";
    try {
      await backend.deleteAccount(token);
      return "finished";
    } catch (error) {
      mayRetryAt = clock.uptime() + (error.details?.retryAfter ?? 0);
      if (error.code !== "unauthorized") return "sending";
      await dropToken(ownerKey);
      return "needsSignIn";
    }
  }

  async function takeSteps() {
    await wipePhone();
    for (const ownerKey of clock.uptime() < mayRetryAt ? [] : ownersAt("sending")) {
      const next = await send(ownerKey);
      if (next !== "sending") await steps.update({ [ownerKey]: next });
    }
    for (const ownerKey of ownersAt("finished")) {
      hasFinished.value = true;
      await dropToken(ownerKey);
      await steps.update({ [ownerKey]: undefined });
    }
  }

  async function finish() {
    await sending(takeSteps).catch(report);
    clock.clearTimeout(retry);
    const isUnderWay = Object.values(steps.value).some((step) => step && step !== "needsSignIn");
    if (isUnderWay) retry = clock.setTimeout(finish, RETRY_DELAY);
  }

  network.subscribe(({ online }) => online && void finish());

  return {
    /** A step's name, or null. */
    status: computed(
      () => Object.values(steps.value).find(Boolean) ?? (hasFinished.value ? "finished" : null)
    ),
    keepToken,
    dropToken,
    wipePhone,
    finish,

    begin: (draft, ownerKey) => steps.patch(draft, { [ownerKey]: "wiping" }),

    /** Spends a new sign-in on that owner's unfinished deletion. False if there is none. */
    async finishWith(ownerKey, token) {
      hasFinished.value = false;
      if (!steps.value[ownerKey]) {
        // Left by a deletion that was cut off before it began, or by an uninstall.
        await dropToken(ownerKey);
        return false;
      }
      await keepToken(ownerKey, token);
      if (steps.value[ownerKey] === "needsSignIn") await steps.update({ [ownerKey]: "sending" });
      await finish();
      return true;
    }
  };
}
