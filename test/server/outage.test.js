import assert from "node:assert/strict";
import { connect, createServer } from "node:net";
import { test } from "node:test";
import pg from "pg";
import { signIn } from "../../dev/server/signInClient.js";
import { onLoopback } from "./support/gateways.js";
import { serverForTests } from "./support/testServer.js";

const server = serverForTests();

/** Restarts the server with a wire to its database that can be "up", "cut" or "silent". */
async function restartOverWire(t, parts) {
  const { host, port } = new pg.Client(server.databaseUrl);
  const database = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let state = "up";

  function carry(from, to) {
    sockets.push(from);
    from.on("data", (bytes) => state === "up" && to.write(bytes));
    from.on("close", () => to.destroy()).on("error", () => {});
  }
  const wire = createServer((near) => {
    if (state === "cut") return near.destroy();
    const far = connect(database);
    carry(near, far);
    carry(far, near);
  });
  t.after(() => wire.close());

  const url = new URL(server.databaseUrl);
  url.host = `127.0.0.1:${await onLoopback(wire)}`;
  url.searchParams.delete("host");
  await server.restart({ databaseUrl: url.href, ...parts });
  return (newState) => {
    state = newState;
    if (state === "cut") for (const socket of sockets) socket.destroy();
  };
}

test("with the database down everything answers 503, and all is as before once it is back", async (t) => {
  const setWire = await restartOverWire(t);
  const token = await signIn(server, "steady@example.com");
  const { attempt, code } = await server.askForCode("midway@example.com");

  setWire("cut");
  for (const route of ["GET /health", "GET /account", "POST /sort", "DELETE /account"]) {
    const { status, body } = await server.call(route, { token });
    assert.deepEqual([status, body.error], [503, "unavailable"], route);
  }
  for (const [reply, offer] of [
    [await attempt.open(), ">Try again<"],
    [await attempt.submit({ code }), `value="${code}"`],
    [await attempt.submit({ contact: "90 123 45 68" }), 'value="90 123 45 68"']
  ]) {
    assert.deepEqual([reply.status, reply.error], [503, "unavailable"]);
    assert.ok(reply.page.includes(offer), offer);
  }

  setWire("up");
  assert.deepEqual((await server.call("GET /health")).body, { status: "ok" });
  assert.equal((await server.call("POST /sort", { token, json: [] })).status, 200);
  assert.ok((await attempt.submit({ code })).grant);
});

test("a database that falls silent is not waited for", { timeout: 60_000 }, async (t) => {
  const setWire = await restartOverWire(t, { databaseTimeout: 250 });
  const health = async () => (await server.call("GET /health")).status;
  const recovery = async () => (await health()) === 200 || recovery();
  await recovery();

  setWire("silent");
  const [onOpenConnection, onNewConnection] = [await health(), await health()];
  assert.deepEqual([onOpenConnection, onNewConnection], [503, 503]);
  setWire("up");
  await recovery();
});
