import { randomBytes } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/server/database.js";

/** An empty throwaway database on the PostgreSQL that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `sandiq_test_${randomBytes(6).toString("hex")}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
