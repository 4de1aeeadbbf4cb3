import { computed, signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { SECOND } from "../../constants/time.js";

const RETRY_DELAY = 30 * SECOND;

const tokenKey = (ownerKey) => `deletion.${ownerKey}`;

/**
 * Deleting an account, in stored steps: "wiping" the phone, "sending" the request, and "needsSignIn"
 * if the server no longer knows the token. Each step is taken up again after a restart.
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

  const wipePhone = () =>
    wiping(async () => {
      for (const ownerKey of ownersAt("wiping")) {
        await wipe(ownerKey);
        await steps.update({ [ownerKey]: "sending" });
      }
    });

  async function send(ownerKey) {
    const token = await keychain.get(tokenKey(ownerKey));
    if (!token) return steps.update({ [ownerKey]: "needsSignIn" });
    try {
      await backend.deleteAccount(token);
    } catch (error) {
      if (error.code === "unauthorized") return steps.update({ [ownerKey]: "needsSignIn" });
      const retryAfter = error.details?.retryAfter ?? 0;
      mayRetryAt = clock.uptime() + retryAfter;
      clock.clearTimeout(retry);
      retry = clock.setTimeout(finish, retryAfter + RETRY_DELAY);
      return;
    }
    await steps.update({ [ownerKey]: undefined });
    hasFinished.value = true;
    await keychain.remove(tokenKey(ownerKey));
  }

  const finish = () =>
    sending(async () => {
      await wipePhone();
      if (clock.uptime() < mayRetryAt) return;
      for (const ownerKey of ownersAt("sending")) await send(ownerKey);
    }).catch(report);

  network.subscribe(({ online }) => online && void finish());

  return {
    /** A step's name, "finished" once the server has it, or null. */
    status: computed(
      () => Object.values(steps.value).find(Boolean) ?? (hasFinished.value ? "finished" : null)
    ),
    keepToken,
    wipePhone,
    finish,

    begin: (draft, ownerKey) => steps.patch(draft, { [ownerKey]: "wiping" }),

    /** Spends a new sign-in on that owner's unfinished deletion. False if there is none. */
    async finishWith(ownerKey, token) {
      hasFinished.value = false;
      if (!steps.value[ownerKey]) return false;
      await keepToken(ownerKey, token);
      if (steps.value[ownerKey] === "needsSignIn") await steps.update({ [ownerKey]: "sending" });
      await finish();
      return true;
    }
  };
}
