import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { signIn } from "../../dev/server/signInClient.js";
import { ERRORS } from "../../server/errors.js";
import { serverForTests } from "./support/testServer.js";

const sorted = [];
let holdUp;
const sorter = {
  async sort(items) {
    sorted.push(items);
    await holdUp;
    const breaking = items.find(({ id }) => id === "breaks");
    if (breaking) throw new TypeError(`Cannot sort ${breaking.text}`);
    return items.map(({ id }) => ({ id, category: "recipes" }));
  }
};
const server = serverForTests({
  sorter,
  maxWaitingBatches: 10,
  appOrigins: ["http://localhost:8081"]
});

let session;
const sort = async (options) => {
  session ??= signIn(server, "sorting@example.com");
  return server.call("POST /sort", { token: await session, ...options });
};
const items = (count, text = "plov") =>
  Array.from({ length: count }, (_, index) => ({ id: String(index), text }));

test("a batch comes back as ids and categories", async () => {
  assert.deepEqual((await sort({ json: items(1) })).body, [{ id: "0", category: "recipes" }]);
  assert.deepEqual((await sort({ json: [] })).body, []);
});

test("twenty texts of 4,000 characters reach the sorter whole, in any script", async () => {
  for (const character of ["a", "ў", "🍚", "\u0001"]) {
    const json = items(20, character.repeat(4000));
    assert.equal((await sort({ json })).status, 200, character);
    assert.deepEqual(sorted.at(-1), json);
  }
});

test("bad input gets a 4xx that names the cause, and is not sorted", async () => {
  const sortedBefore = sorted.length;
  for (const [options, status, error, message] of [
    [{ json: items(21) }, 400, "too_many_items", /20/],
    [{ json: Array(400_000).fill(0) }, 400, "too_many_items", /20/],
    [{ json: items(2, "я".repeat(4001)) }, 400, "text_too_long", /0\.text.*4000/],
    [{ json: [{ id: "1", text: "a", image: "…" }] }, 400, "unknown_field", /image/],
    [{ body: '[{"id":"1","text":"a","__proto__":{}}]' }, 400, "unknown_field", /__proto__/],
    [{ json: [{ id: 1, text: "a" }] }, 400, "invalid_request", /0\.id.*string/],
    [{ json: [{ id: "1" }] }, 400, "invalid_request", /0\.text/],
    [{ json: { items: items(1) } }, 400, "invalid_request", /array/],
    [{ body: '[{"id":"1","text":"a"' }, 400, "invalid_json", /JSON/],
    [{ body: "" }, 400, "invalid_request", /array/],
    [{ json: items(1, "a".repeat(1_100_000)) }, 413, "body_too_large", /large/],
    [{ body: "a", headers: { "Content-Type": "image/png" } }, 415, "unsupported_media_type", /json/]
  ]) {
    const reply = await sort(options);
    assert.deepEqual([reply.status, reply.body.error], [status, error]);
    assert.match(reply.body.message, message);
  }
  assert.equal(sorted.length, sortedBefore);
});

test("any JSON is either sorted or refused as the client's fault", async () => {
  const nearMiss = fc.array(fc.record({ id: fc.jsonValue(), text: fc.jsonValue() }));
  const isAnswered = async (json) => {
    const { status, body } = await sort({ json });
    assert.ok(status === 200 || (status === 400 && body.error in ERRORS));
  };
  const anyJson = fc.oneof(fc.jsonValue(), nearMiss);
  await fc.assert(fc.asyncProperty(anyJson, isAnswered), { seed: 1, numRuns: 60 });
});

test("past a full queue a batch is told to come back, and other calls are still answered", async () => {
  let release;
  holdUp = new Promise((resolve) => (release = resolve));
  const replies = Array.from({ length: 12 }, () => sort({ json: items(1) }));
  const { status, body, headers } = await Promise.race(replies);
  const token = await signIn(server, "meanwhile@example.com").finally(release);

  assert.deepEqual([status, body.error, headers.get("Retry-After")], [429, "busy", "30"]);
  assert.ok(token);
  assert.equal((await Promise.all(replies)).filter((reply) => reply.status === 200).length, 11);
});

test("no token, or one that was never given, gets 401", async () => {
  for (const route of ["POST /sort", "GET /account", "DELETE /account"]) {
    for (const Authorization of ["", "Bearer", "Basic YTpi", `Bearer ${"a".repeat(43)}`]) {
      const { status, body } = await server.call(route, { headers: { Authorization } });
      assert.deepEqual([status, body.error], [401, "unauthorized"], `${route} ${Authorization}`);
    }
  }
});

test("an unknown or misspelt path gets a JSON error", async () => {
  for (const path of ["/", "/sort", "/auth/assets/none.css", "/auth/assets/%E0%A4%A"]) {
    assert.equal((await server.call(`GET ${path}`)).body.error, "not_found");
  }
});

test("only an origin that was handed in may call from a browser", async () => {
  const headersFor = async (Origin) =>
    (await server.call("GET /health", { headers: { Origin } })).headers;
  const allowed = await headersFor("http://localhost:8081");
  assert.equal(allowed.get("Access-Control-Allow-Origin"), "http://localhost:8081");
  assert.equal(allowed.get("Access-Control-Expose-Headers"), "Retry-After");
  assert.equal((await headersFor("https://example.com")).get("Access-Control-Allow-Origin"), null);
});

test("read text is neither stored nor logged, also when it is refused or sorting fails", async () => {
  const text = "zarchava\n    at zarchava (zarchava.js:1:1)";
  await sort({ json: items(3, text) });
  await sort({ json: [{ id: "zarchava", text, zarchava: 1 }] });
  await sort({ body: "zarchava" });
  const failed = await sort({ json: [{ id: "breaks", text }] });
  assert.deepEqual([failed.status, failed.body.error], [500, "internal_error"]);

  assert.match(server.log.join(""), /TypeError.*sort\.test\.js/);
  const kept = JSON.stringify([await server.dump(), server.log, failed.body]);
  assert.match(kept, /sorting@example\.com/);
  assert.doesNotMatch(kept, /zarchava/);
});
