import assert from "node:assert/strict";
import { test } from "node:test";
import { signIn } from "../../dev/server/signInClient.js";
import { sha256 } from "../../server/secrets.js";
import { otherThan, serverForTests } from "./support/testServer.js";

const server = serverForTests();
const statusOf = async (route, token) => (await server.call(route, { token })).status;
const idOf = async (token) => (await server.call("GET /account", { token })).body.id;
// The job runs at each start.
const runErasureJob = () => server.restart();

const withHashes = (secret) => [
  secret,
  ...["base64", "base64url", "hex"].map((encoding) => sha256(secret).toString(encoding))
];

/** Leaves a row in every table, and returns all that names the account or signs it in. */
async function useEverything(contact) {
  const token = await signIn(server, contact);
  await server.call("POST /sort", { token, json: [{ id: "1", text: "plov" }] });
  const unfinished = await server.askForCode(contact);
  const { grant } = await unfinished.attempt.submit({ code: unfinished.code });
  const { attempt, code } = await server.askForCode(contact);
  await attempt.submit({ code: otherThan(code) });
  return { contact, token, grant, code, id: await idOf(token) };
}

test("after the erasure job, the database and the logs hold no trace of the account", async () => {
  const users = [await useEverything("malika@example.com"), await useEverything("+998907654321")];
  const before = await server.dump();
  assert.equal(Object.keys(before).length, 6);
  for (const { token, grant, code } of users) {
    const stored = JSON.stringify(before);
    assert.ok(![token, grant, `>${code}<`].some((secret) => stored.includes(secret)));
    assert.equal(await statusOf("DELETE /account", token), 204);
  }
  await runErasureJob();

  const after = await server.dump();
  assert.deepEqual(Object.keys(after), ["counters", "deletion_receipts"]);
  const everything = JSON.stringify([after, server.log]);
  for (const { contact, token, grant, id, code } of users) {
    for (const trace of [contact.slice(-9), ...[contact, token, grant, id].flatMap(withHashes)]) {
      assert.ok(!everything.includes(trace), trace);
    }
    assert.doesNotMatch(server.log.join(""), new RegExp(`(?<!"pid":)\\b${code}\\b`));
  }
  assert.match(server.log.join(""), /"route":"\/auth\/authorize"/);
  assert.doesNotMatch(server.log.join(""), /127\.0\.0\.1|code_challenge/);
});

test("deletion ends every session of the account at once, and no one else's", async () => {
  const [phone, tablet] = [
    await signIn(server, "a@example.com"),
    await signIn(server, "a@example.com")
  ];
  const neighbour = await signIn(server, "b@example.com");
  assert.equal(await statusOf("DELETE /account", phone), 204);
  for (const token of [phone, tablet]) {
    assert.equal(await statusOf("GET /account", token), 401);
    assert.equal(await statusOf("POST /sort", token), 401);
  }
  await runErasureJob();
  assert.equal(await statusOf("DELETE /account", tablet), 204);
  assert.equal(await statusOf("GET /account", neighbour), 200);
});

test("a repeated deletion succeeds: in parallel, later, and after the erasure", async () => {
  const token = await signIn(server, "again@example.com");
  const remove = () => statusOf("DELETE /account", token);
  assert.deepEqual(await Promise.all([remove(), remove(), remove()]), [204, 204, 204]);
  assert.equal(await remove(), 204);
  await server.letPass("2 years");
  await runErasureJob();
  assert.equal(await remove(), 204);
});

test("a signed-out or lapsed token is never told that the account was deleted", async () => {
  const lapsed = await signIn(server, "kept@example.com");
  const id = await idOf(lapsed);
  await server.letPass("366 days");
  const signedOut = await signIn(server, "kept@example.com");
  await statusOf("DELETE /auth/session", signedOut);
  assert.equal(await statusOf("DELETE /account", lapsed), 401);
  assert.equal(await statusOf("DELETE /account", signedOut), 401);
  assert.equal(await idOf(await signIn(server, "kept@example.com")), id);
});

test("signing in before the erasure starts a new account, which the old token cannot delete", async () => {
  const oldToken = await signIn(server, "back@example.com");
  const oldId = await idOf(oldToken);
  await statusOf("DELETE /account", oldToken);
  const newToken = await signIn(server, "back@example.com");
  const newId = await idOf(newToken);
  assert.notEqual(newId, oldId);

  assert.equal(await statusOf("DELETE /account", oldToken), 204);
  await runErasureJob();
  assert.equal(await idOf(newToken), newId);
  assert.ok(!(await server.dump()).accounts.includes(oldId));
});

test("a sign-in begun after the deletion survives the erasure", async () => {
  await statusOf("DELETE /account", await signIn(server, "midway@example.com"));
  const { attempt, code } = await server.askForCode("midway@example.com");
  await runErasureJob();
  assert.ok((await attempt.submit({ code }, server.url)).grant);
});

test("the job runs every hour, and clears whatever has expired", async (t) => {
  await server.stop();
  t.mock.timers.enable({ apis: ["setInterval"] });
  await server.restart();
  await useEverything("idle@example.com");
  await server.letPass("366 days");
  t.mock.timers.tick(60 * 60 * 1000);
  await server.stop();
  assert.deepEqual(Object.keys(await server.dump()), ["accounts", "deletion_receipts"]);
});
