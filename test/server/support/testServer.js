import { after, before } from "node:test";
import { queryOnce } from "../../../dev/server/database.js";
import { startDevServer } from "../../../dev/server/index.js";
import { beginSignIn } from "../../../dev/server/signInClient.js";
import createLogger from "../../../server/logger.js";
import { createTestDatabase } from "../../support/database.js";

const everythingIsOther = {
  sort: async (items) => items.map(({ id }) => ({ id, category: "other" }))
};

/** Calls the API, and returns the reply's status, headers and parsed body. */
export async function call(serverUrl, route, { token, json, headers, ...options } = {}) {
  const [method, path] = route.split(" ");
  const response = await fetch(serverUrl + path, {
    method,
    body: JSON.stringify(json),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers
    },
    ...options
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export const otherThan = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, "0");

/** Every row of every table as text, by table, leaving out the empty ones. */
export async function dump(databaseUrl) {
  const tables = await queryOnce(
    databaseUrl,
    `SELECT tablename, query_to_xml(format('TABLE %I', tablename), false, true, '')::text AS rows
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY 1`
  );
  return Object.fromEntries(
    tables.filter(({ rows }) => rows).map(({ tablename, rows }) => [tablename, rows])
  );
}

/** Lets time pass, by moving every stored moment back. */
async function letPass(databaseUrl, interval) {
  const updates = await queryOnce(
    databaseUrl,
    `SELECT format('UPDATE %I SET %2$I = %2$I - interval %L;', table_name, column_name, $1::text)
     FROM information_schema.columns WHERE table_schema = 'public' AND udt_name = 'timestamptz'
     UNION ALL
     SELECT format('UPDATE counters SET expire = expire - 1000 * %s;',
                   extract(epoch FROM $1::interval))`,
    [interval]
  );
  await queryOnce(databaseUrl, updates.map(({ format }) => format).join("\n"));
}

/** A server with a database of its own for this file's tests. `parts` replace its usual ones. */
export function serverForTests(parts) {
  let database;
  const server = {
    log: [],
    async restart(changes) {
      await server.stop?.();
      const started = await startDevServer({
        databaseUrl: database.url,
        sorter: everythingIsOther,
        logger: createLogger({ destination: { write: (line) => server.log.push(line) } }),
        ...parts,
        ...changes
      });
      Object.assign(server, started, { databaseUrl: database.url });
    },
    /** Begins a sign-in and asks for a code. `code` is undefined when none was sent. */
    async askForCode(contact, options) {
      const sentBefore = server.inbox.messages.length;
      const attempt = beginSignIn(server.url, options);
      const reply = await attempt.submit({ contact });
      return { attempt, reply, ...server.inbox.messages[sentBefore] };
    },
    call: (route, options) => call(server.url, route, options),
    dump: () => dump(database.url),
    letPass: (interval) => letPass(database.url, interval)
  };
  before(async () => {
    database = await createTestDatabase();
    await server.restart();
  });
  after(async () => {
    await server.stop?.();
    await database?.drop();
  });
  return server;
}
