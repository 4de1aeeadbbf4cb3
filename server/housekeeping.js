import { accountsToErase, clearExpiredSessions, eraseAccounts } from "./database/accounts.js";
import { clearExpiredCounters, eraseCounters } from "./database/counters.js";
import { clearExpiredSignIns, eraseSignIns } from "./database/signIns.js";

const EVERY_HOUR = 60 * 60 * 1000;

// The account's own row goes last, so a run that is cut off is finished by the next one.
async function eraseMarkedAccounts(db, logger) {
  const accounts = await accountsToErase(db);
  if (!accounts.length) return;
  const ids = accounts.map(({ id }) => id);
  const contacts = accounts
    .filter((account) => !account.hasSuccessor)
    .map(({ contact }) => contact);
  await eraseSignIns(db, accounts);
  await eraseCounters(db, [...ids, ...contacts]);
  const { rowCount } = await eraseAccounts(db, ids);
  logger.info({ accounts: rowCount }, "Erased");
}

async function keepHouse(db, logger) {
  try {
    await eraseMarkedAccounts(db, logger);
    await clearExpiredSignIns(db);
    await clearExpiredSessions(db);
    await clearExpiredCounters(db);
  } catch (failure) {
    logger.error({ failure }, "Housekeeping failed, and will run again in an hour");
  }
}

/** Runs now and every hour. Any number of processes may run it at once. Resolves to its stop. */
export default async function startHousekeeping(db, logger) {
  let latestRun = keepHouse(db, logger);
  await latestRun;
  const timer = setInterval(() => (latestRun = keepHouse(db, logger)), EVERY_HOUR);
  return () => {
    clearInterval(timer);
    return latestRun;
  };
}
