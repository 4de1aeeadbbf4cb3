import { setTimeout as wait } from "node:timers/promises";
import { hasAccount } from "../database/accounts.js";
import { ApiError } from "../errors.js";
import { countryOf } from "./contacts.js";
import { codeMail, codeSms } from "./messages.js";

const BUDGETS = ["smsToNewNumbers", "smsToReturningNumbers"];
const EVERYONE = ["everyone"];

function mailChannel({ mail }) {
  return {
    reaches: () => true,
    isRationed: async () => false,
    deliver: ({ contact, code, language }) =>
      mail.send({ to: contact, ...codeMail(code, language) })
  };
}

function phoneChannel({ sms, smsCountries, publicUrl, db, limiter, logger }) {
  const { hostname } = new URL(publicUrl);
  let latestSend = { took: 0, failed: false };

  const budgetWaits = () =>
    Promise.all(BUDGETS.map((budget) => limiter.secondsUntilRoom(budget, EVERYONE)));

  async function send(message, refund) {
    const start = performance.now();
    try {
      await sms.send(message);
      latestSend = { took: performance.now() - start, failed: false };
    } catch (error) {
      latestSend = { took: performance.now() - start, failed: true };
      if (!error.details?.mayHaveGone) await refund();
      throw error;
    }
  }

  // With one budget spent, a refusal would tell a new number from a returning one. So nothing is
  // sent, the reply copies the latest real one, and the page warns everyone alike.
  async function imitateSend(budget) {
    logger.warn({ budget }, "An SMS was held back: its daily budget is spent");
    await wait(latestSend.took);
    if (latestSend.failed) throw new ApiError("delivery_failed");
  }

  return {
    reaches: (number) => smsCountries.includes(countryOf(number)),
    isRationed: async () => (await budgetWaits()).some(Boolean),

    async deliver({ contact, code, language, client }) {
      const retryAfter = Math.min(...(await budgetWaits()));
      if (retryAfter) throw new ApiError("sms_paused", { retryAfter });
      const refundClient = await limiter.take({ smsPerClient: [client] });

      const budget = (await hasAccount(db, contact)) ? "smsToReturningNumbers" : "smsToNewNumbers";
      const refundBudget = await limiter.take({ [budget]: EVERYONE }).catch((error) => {
        if (error.code !== "rate_limited") throw error;
      });
      if (!refundBudget) return imitateSend(budget);

      const message = { to: contact, text: codeSms(code, language, hostname) };
      return send(message, () => Promise.all([refundClient(), refundBudget()]));
    }
  };
}

/** How a code reaches each kind of contact, for the senders that were handed in. */
export default function createChannels(parts) {
  return {
    ...(parts.sms && { phone: phoneChannel(parts) }),
    ...(parts.mail && { mail: mailChannel(parts) })
  };
}
