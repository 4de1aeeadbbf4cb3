import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { sha256 } from "../secrets.js";

const disguised = (subject) => sha256(subject).toString("base64url");
const keyOf = (subjects) => subjects.map(disguised).join(":");
const secondsLeft = ({ msBeforeNext }) => Math.max(1, Math.ceil(msBeforeNext / 1000));

/** Counts up to `most` in a window that all processes share, apart for each list of subjects. */
export function createCounter(db, name, { most, seconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: "pool",
    tableName: "counters",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: most,
    duration: seconds
  });

  return {
    /** Adds to the count. Resolves to 0 within the limit, and past it to the seconds to wait. */
    async add(subjects, amount) {
      try {
        await limiter.consume(keyOf(subjects), amount);
        return 0;
      } catch (refusal) {
        if (refusal instanceof RateLimiterRes) return secondsLeft(refusal);
        throw refusal;
      }
    },
    subtract: (subjects, amount) => limiter.reward(keyOf(subjects), amount),
    async secondsUntilRoom(subjects) {
      const count = await limiter.get(keyOf(subjects));
      return count?.remainingPoints === 0 ? secondsLeft(count) : 0;
    }
  };
}

export const clearExpiredCounters = (db) =>
  db.query("DELETE FROM counters WHERE expire <= $1", [Date.now()]);

/** Erases every count whose first subject is one of these. */
export const eraseCounters = (db, subjects) =>
  db.query("DELETE FROM counters WHERE split_part(key, ':', 2) = ANY ($1)", [
    subjects.map(disguised)
  ]);
