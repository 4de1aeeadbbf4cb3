import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/postgres";

// Two creations at the same moment fail on the catalogue's unique index instead.
const ALREADY_EXISTS = ["42P04", "23505"];

const serverUrl = () => process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;

/** Runs one statement on a connection of its own, and returns the rows. */
export async function queryOnce(databaseUrl, statement, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

async function createIfAbsent(name) {
  const url = new URL(serverUrl());
  const found = await queryOnce(url.href, "SELECT FROM pg_database WHERE datname = $1", [name]);
  if (!found.length) {
    await queryOnce(url.href, `CREATE DATABASE ${pg.escapeIdentifier(name)}`).catch((error) => {
      if (!ALREADY_EXISTS.includes(error.code)) throw error;
    });
  }
  url.pathname = `/${name}`;
  return url.href;
}

/**
 * Creates a database, if absent, on the PostgreSQL that DATABASE_URL names, and returns its
 * address. A failure's message is one line that says what to set.
 */
export function ensureDatabase(name) {
  return createIfAbsent(name).catch((cause) => {
    throw new Error(
      `Cannot use PostgreSQL (${cause.message || cause.code}): set DATABASE_URL to a running ` +
        "server and a user who may create databases, such as " +
        "postgres://user:password@127.0.0.1:5432/postgres"
    );
  });
}

export const dropDatabase = (name) =>
  queryOnce(serverUrl(), `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
