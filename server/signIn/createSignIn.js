import { openSession } from "../database/accounts.js";
import * as signIns from "../database/signIns.js";
import { ApiError } from "../errors.js";
import { CODE_DIGITS, hashCode, isCode, randomCode, randomToken, sha256 } from "../secrets.js";
import { providerOf, tidy } from "./contacts.js";

const SECONDS_BETWEEN_CODES = 60;

function readCode(typed) {
  const code = tidy(typed).replace(/\D/g, "");
  if (code.length !== CODE_DIGITS) throw new ApiError("code_malformed");
  return code;
}

/**
 * An attempt is one opening of the page by the app. Codes belong to the contact and not to the
 * attempt, so one that arrives late still works after starting over or asking for another.
 */
export default function createSignIn({ db, limiter, channels }) {
  function channelTo(contact) {
    const provider = providerOf(contact);
    const channel = channels[provider];
    if (!channel) throw new ApiError(`${provider}_not_offered`);
    if (!channel.reaches(contact)) throw new ApiError("country_not_offered");
    return channel;
  }

  async function sendNewCode(channel, { contact, client, language }) {
    const refund = await limiter.take({
      codesPerAskerHourly: [contact, client],
      codesPerAskerDaily: [contact, client],
      codesPerContact: [contact]
    });
    const code = randomCode();
    const hashed = await hashCode(code);
    // Saved only once it is on its way: a refunded code must never be there to guess at.
    try {
      await channel.deliver({ contact, code, language, client });
    } catch (error) {
      await refund();
      throw error;
    }
    await signIns.saveCode(db, contact, hashed);
  }

  async function matchCode(guess, contact, client) {
    const refund = await limiter.take({
      guessesPerAsker: [contact, client],
      guessesPerContact: [contact]
    });
    const codes = await signIns.spendGuess(db, contact);
    const verdicts = await Promise.all(codes.map((code) => isCode(guess, code)));
    const match = codes[verdicts.indexOf(true)];
    if (codes.length && !match) {
      const guessesLeft = Math.max(...codes.map((code) => code.guessesLeft));
      throw new ApiError("code_wrong", { guessesLeft });
    }
    await refund();
    return match;
  }

  return {
    providers: Object.keys(channels),

    /** The contact typed in this attempt, if any, and whether it has a code to enter. */
    async progress(attempt) {
      const contact = await signIns.contactOfAttempt(db, attempt.hash);
      if (!contact) return {};
      const [age, isRationed] = await Promise.all([
        signIns.ageOfNewestCode(db, contact),
        channels[providerOf(contact)]?.isRationed()
      ]);
      return { contact, hasCode: age < Infinity, isRationed };
    },

    /** Resolves to whether a code was sent. None is while the last one is under a minute old. */
    async requestCode(attempt, { contact, client, language }) {
      const channel = channelTo(contact);
      await limiter.take({ codesPerClient: [client] });
      await signIns.saveAttempt(db, attempt.hash, contact);
      if ((await signIns.ageOfNewestCode(db, contact)) < SECONDS_BETWEEN_CODES) return false;
      await sendNewCode(channel, { contact, client, language });
      return true;
    },

    /** Resolves to the grant that the app trades for a session. */
    async enterCode(attempt, { typed, client }) {
      const guess = readCode(typed);
      const contact = await signIns.contactOfAttempt(db, attempt.hash);
      const code = contact && (await matchCode(guess, contact, client));
      if (!code) throw new ApiError("code_expired");
      const grant = randomToken();
      const trade = { contact, codeHash: code.hash, grantHash: sha256(grant), attempt };
      if (!(await signIns.tradeCode(db, trade))) throw new ApiError("code_expired");
      return grant;
    },

    /** Resolves to a new session's token. */
    async exchange({ grant, verifier, redirectUri }) {
      const challenge = sha256(verifier).toString("base64url");
      const grantHash = sha256(grant);
      const contact = await signIns.redeemGrant(db, { grantHash, challenge, redirectUri });
      if (!contact) throw new ApiError("invalid_grant");
      const token = randomToken();
      await openSession(db, { provider: providerOf(contact), contact, tokenHash: sha256(token) });
      return token;
    }
  };
}
