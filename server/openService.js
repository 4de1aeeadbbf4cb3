import createApp from "./createApp.js";
import connect from "./database/connect.js";
import migrate from "./database/migrate.js";
import startHousekeeping from "./housekeeping.js";

const HOUSEKEEPING_TIMEOUT = 60_000;

/** Migrates the database, starts housekeeping and builds the app from `parts` (see createApp). */
export default async function openService({ databaseUrl, databaseTimeout = 4000, ...parts }) {
  const { logger } = parts;
  await migrate(databaseUrl, logger);

  const pool = (connections, timeout) => connect(databaseUrl, { connections, timeout, logger });
  const db = pool(5, databaseTimeout);
  // Sorting has connections of its own, so that a flood of it leaves sign-in's free.
  const sortingDb = pool(4, databaseTimeout);
  const housekeepingDb = pool(1, HOUSEKEEPING_TIMEOUT);

  const app = createApp({ ...parts, db, sortingDb });
  const stopHousekeeping = await startHousekeeping(housekeepingDb, logger);

  async function close() {
    await stopHousekeeping();
    await Promise.all([db.close(), sortingDb.close(), housekeepingDb.close()]);
  }

  return { app, close };
}
