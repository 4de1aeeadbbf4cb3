import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { MINUTE } from "../../constants/time.js";

const ATTEMPT = "signInAttempt";
const ATTEMPT_LIFE = 30 * MINUTE;
const SPENT_GRANT = ["refused", "unauthorized"];

/**
 * Signing in through the server's page. The attempt is stored and reused, because the owner leaves
 * to read the code, and the system may dismiss the browser or end the app meanwhile.
 */
export default function createSignIn({ services, language }, { beginSession, beforePrompt }) {
  const { keychain, backend, clock, signIn: browser } = services;
  const state = signal({ phase: "idle" });
  const inTurn = pLimit(1);
  let grant = null;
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

  // A grant outlasts a dropped connection, so that trying again costs no second code.
  async function redeem() {
    state.value = { phase: "finishing" };
    try {
      grant.token ??= await browser.exchange(grant.attempt, grant.code);
      await beginSession(grant.token);
    } catch (error) {
      if (SPENT_GRANT.includes(error.code)) grant = null;
      throw error;
    }
    grant = null;
    state.value = { phase: "idle" };
  }

  // The same redirect can arrive from the browser and as a link. The first one spends the attempt.
  const accept = (redirect) =>
    inTurn(async () => {
      const attempt = await storedAttempt();
      if (!attempt || attempt.state !== redirect.state) return;
      grant = { attempt, code: redirect.code };
      await keychain.remove(ATTEMPT);
      await redeem();
    }).catch(fail);

  async function prompt() {
    if (grant) return inTurn(() => grant && redeem());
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
