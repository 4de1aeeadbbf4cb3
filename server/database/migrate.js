import path from "node:path";
import { runner } from "node-pg-migrate";

/** Processes that start together take turns, and the later ones find nothing to do. */
export default async function migrate(databaseUrl, logger) {
  const applied = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: path.join(import.meta.dirname, "migrations"),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log() {}
  }).catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`DATABASE_URL names a database that cannot be used: ${reason}`, { cause });
  });
  for (const { name } of applied) logger.info({ migration: name }, "Migrated");
}
