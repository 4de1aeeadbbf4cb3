import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { MINUTE } from "../../constants/time.js";

const ATTEMPT = "signInAttempt";
const ATTEMPT_LIFE = 30 * MINUTE;

/**
 * Signing in through the server's page. The attempt is stored and reused, because the owner leaves
 * to read the code, and the system may dismiss the browser or end the app meanwhile.
 */
export default function createSignIn({ services, language }, { beginSession, beforePrompt }) {
  const { keychain, backend, clock, signIn: browser } = services;
  const state = signal({ phase: "idle" });
  const inTurn = pLimit(1);
  let stopListening;

  const storedAttempt = async () => JSON.parse(await keychain.get(ATTEMPT));
  const fail = (error) => void (state.value = { phase: "idle", error });

  async function currentAttempt() {
    const stored = await storedAttempt();
    const isFresh = stored && Math.abs(clock.now() - stored.begunAt) < ATTEMPT_LIFE;
    if (isFresh && stored.language === language.value) return stored;
    const begun = await browser.begin(language.value);
    const attempt = { ...begun, language: language.value, begunAt: clock.now() };
    await keychain.set(ATTEMPT, JSON.stringify(attempt));
    return attempt;
  }

  // The same redirect can arrive from the browser and as a link. The first one spends the attempt.
  const accept = (redirect) =>
    inTurn(async () => {
      const attempt = await storedAttempt();
      if (!attempt || attempt.state !== redirect.state) return;
      state.value = { phase: "finishing" };
      await keychain.remove(ATTEMPT);
      await beginSession(await browser.exchange(attempt, redirect.code));
      state.value = { phase: "idle" };
    }).catch(fail);

  async function prompt() {
    await backend.health();
    await beforePrompt();
    const redirect = await browser.prompt(await currentAttempt());
    if (redirect) await accept(redirect);
    if (state.value.phase === "prompting") state.value = { phase: "idle", wasDismissed: true };
  }

  return {
    state,

    /** Never rejects: the outcome is in `state`. */
    async start() {
      if (state.value.phase !== "idle") return;
      state.value = { phase: "prompting" };
      await prompt().catch(fail);
    },

    listen() {
      stopListening ??= browser.subscribe(accept);
    }
  };
}
