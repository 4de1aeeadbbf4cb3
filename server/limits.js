import { createCounter } from "./database/counters.js";
import { ApiError } from "./errors.js";

const hourly = (most) => ({ most, seconds: 60 * 60 });
const daily = (most) => ({ most, seconds: 24 * 60 * 60 });

/**
 * A client is a network address, and an asker is one client asking about one contact. An asker
 * gets half of what its contact does, so one stranger cannot use up the owner's share.
 */
export function limitsFor({
  codesPerClient = 300,
  newNumberBudget = 1000,
  returningNumberBudget = 1000,
  textsPerAccount = 100_000
} = {}) {
  const budgetShare = Math.ceil(Math.min(newNumberBudget, returningNumberBudget) / 5);
  return {
    codesPerClient: hourly(codesPerClient),
    codesPerAskerHourly: hourly(5),
    codesPerAskerDaily: daily(10),
    codesPerContact: daily(20),
    guessesPerAsker: hourly(10),
    guessesPerContact: hourly(20),
    smsPerClient: daily(Math.max(20, budgetShare)),
    smsToNewNumbers: daily(newNumberBudget),
    smsToReturningNumbers: daily(returningNumberBudget),
    textsPerAccount: daily(textsPerAccount)
  };
}

export function createLimiter(db, limits) {
  const counters = Object.fromEntries(
    Object.entries(limits).map(([name, limit]) => [name, createCounter(db, name, limit)])
  );

  return {
    /**
     * Takes from every limit in `{ name: subjects }`, or from none and rejects `rate_limited`.
     * Resolves to a function that gives it back.
     */
    async take(subjectsByLimit, amount = 1) {
      const taken = [];
      const giveBack = () =>
        Promise.all(taken.map((name) => counters[name].subtract(subjectsByLimit[name], amount)));
      for (const [name, subjects] of Object.entries(subjectsByLimit)) {
        const retryAfter = await counters[name].add(subjects, amount);
        taken.push(name);
        if (retryAfter) {
          await giveBack();
          throw new ApiError("rate_limited", { retryAfter });
        }
      }
      return giveBack;
    },
    secondsUntilRoom: (name, subjects) => counters[name].secondsUntilRoom(subjects)
  };
}
