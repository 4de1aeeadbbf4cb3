import assert from "node:assert/strict";
import { test } from "node:test";
import { signIn } from "../../dev/server/signInClient.js";
import { ApiError } from "../../server/errors.js";
import { limitsFor } from "../../server/limits.js";
import { otherThan, serverForTests } from "./support/testServer.js";

const server = serverForTests({ trustProxy: "loopback", smsCountries: ["UZ"] });
const from = (address) => ({ headers: { "X-Forwarded-For": address } });
const [STRANGER, ACCOMPLICE, OWNER] = ["192.0.2.1", "192.0.2.2", "192.0.2.3"].map(from);

async function newDayWith(figures, parts) {
  await server.letPass("1 day");
  await server.restart({ limits: limitsFor(figures), ...parts });
}

function assertLimited({ status, headers }, atMostSeconds) {
  assert.equal(status, 429);
  assert.match(headers.get("Retry-After"), /^[1-9]\d*$/);
  assert.ok(Number(headers.get("Retry-After")) <= atMostSeconds);
}

/** Asks once a minute until refused, and returns the codes that came and the refusal. */
async function askUntilRefused(contact, client) {
  for (const codes = []; codes.length < 30; await server.letPass("1 minute")) {
    const asked = await server.askForCode(contact, client);
    if (!asked.code) return { codes, ...asked };
    codes.push(asked.code);
  }
}

test("codes to one contact are capped, and one stranger cannot use up the owner's", async () => {
  await newDayWith();
  const counts = [];
  for (const client of [STRANGER, STRANGER, STRANGER, ACCOMPLICE, ACCOMPLICE, OWNER]) {
    const { codes, reply } = await askUntilRefused("flood@example.com", client);
    assertLimited(reply, 24 * 3600);
    counts.push(codes.length);
    await server.letPass("1 hour");
  }
  assert.deepEqual(counts, [5, 5, 0, 5, 5, 0]);
});

test("F24: starting over past the limit on codes still takes the one already sent", async () => {
  await newDayWith();
  const { codes, attempt, reply } = await askUntilRefused("90 123 45 67");
  assertLimited(reply, 3600);
  assert.equal(reply.field, "code");
  assert.match(reply.page, /Try again in 5\d minutes/);
  assert.ok((await attempt.submit({ code: codes.at(-1) })).grant);
});

test("wrong guesses have an hourly cap for the contact, which a new code does not reset", async () => {
  await newDayWith();
  const ask = (client) => server.askForCode("guessed@example.com", client);
  async function guessWrongly(client) {
    const { attempt } = await ask(client);
    const code = otherThan(server.inbox.messages.at(-1).code);
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => attempt.submit({ code })));
    return replies.filter(({ error }) => error === "code_wrong").length;
  }
  const counts = [];
  for (const client of [STRANGER, STRANGER, STRANGER, ACCOMPLICE, ACCOMPLICE]) {
    counts.push(await guessWrongly(client));
  }
  assert.deepEqual(counts, [5, 5, 0, 5, 5]);

  const capped = await ask(OWNER);
  assertLimited(await capped.attempt.submit({ code: capped.code }), 3600);
  await server.letPass("1 hour");
  assert.ok(await signIn(server, "guessed@example.com", OWNER));
});

test("codes are capped for a client address, and an IPv6 subscriber counts as one", async () => {
  await newDayWith({ codesPerClient: 1 });
  for (const [index, [address, status]] of [
    ["192.0.2.1", 303],
    ["::ffff:192.0.2.1", 429],
    ["198.51.100.9, 192.0.2.1", 429],
    ["2001:db8:0:1::1", 303],
    ["2001:db8:0:1:ffff::2", 429],
    ["2001:db8:0:2::1", 303]
  ].entries()) {
    const { reply } = await server.askForCode(`client${index}@example.com`, from(address));
    assert.equal(reply.status, status, address);
  }
});

test("a forwarded address is ignored unless a proxy is trusted", async () => {
  await newDayWith({ codesPerClient: 1 }, { trustProxy: undefined });
  await server.askForCode("first@example.com", STRANGER);
  assertLimited((await server.askForCode("second@example.com", OWNER)).reply, 3600);
});

test("an SMS goes only to the listed countries", async () => {
  await newDayWith();
  const { reply, code } = await server.askForCode("+7 701 123 45 67");
  assert.deepEqual([reply.error, code], ["country_not_offered", undefined]);
});

/** All that a stranger can see by asking for a code and guessing, without the number itself. */
async function seenByAsking(number) {
  const fixed = { state: "state", code_challenge: "c".repeat(43) };
  const { attempt, reply, code } = await server.askForCode(number, fixed);
  const replies = [
    reply,
    await attempt.open(),
    await attempt.submit({ code: otherThan(code ?? 0) })
  ];
  const seen = replies.map(({ status, page }) => [status, page.replace(number, "")]);
  return { seen, wasSent: Boolean(code) };
}

test("new numbers cannot spend returning ones' budget, and no reply tells them apart", async () => {
  await newDayWith();
  await signIn(server, "93 000 00 01");
  await newDayWith({ newNumberBudget: 2, returningNumberBudget: 3 });

  for (const [newNumber, isSent] of [
    ["94 000 00 01", true],
    ["94 000 00 02", false]
  ]) {
    const returning = await seenByAsking("93 000 00 01");
    const unknown = await seenByAsking(newNumber);
    assert.deepEqual([returning.wasSent, unknown.wasSent], [true, isSent]);
    assert.deepEqual(unknown.seen, returning.seen);
    assert.equal(/can’t send every SMS today/.test(unknown.seen[1]), !isSent);
    await server.askForCode("94 000 00 03");
    await server.letPass("10 minutes");
  }

  await server.askForCode("93 000 00 01");
  await server.letPass("10 minutes");
  for (const number of ["93 000 00 01", "94 000 00 04"]) {
    const { reply } = await server.askForCode(number);
    assertLimited(reply, 24 * 3600);
    assert.equal(reply.error, "sms_paused");
  }
  assert.equal(server.inbox.messages.length, 5);
  assert.ok(await signIn(server, "unaffected@example.com"));
});

test("one address gets only a share of the SMS budget, also in parallel", async () => {
  await newDayWith({ newNumberBudget: 22 });
  const numbers = Array.from({ length: 22 }, (_, index) => `95 000 00 ${10 + index}`);
  await Promise.all(numbers.map((number) => server.askForCode(number, STRANGER)));
  assert.equal(server.inbox.messages.length, 20);
  assert.ok(await signIn(server, "95 000 00 99", OWNER));
});

test("while the gateway is down the page says so, and no limit is used up", async () => {
  let isDown = true;
  const sms = {
    async send(message) {
      if (isDown) throw new ApiError("delivery_failed");
      await server.inbox.sms.send(message);
    }
  };
  await newDayWith({ newNumberBudget: 1 }, { sms });
  for (let tries = 0; tries < 6; tries++) {
    const { reply } = await server.askForCode("97 000 00 01");
    assert.deepEqual([reply.status, reply.error, reply.field], [503, "delivery_failed", "contact"]);
    assert.match(reply.page, /value="97 000 00 01"/);
  }
  isDown = false;
  assert.ok(await signIn(server, "97 000 00 01"));
});

const batch = Array.from({ length: 20 }, (_, id) => ({ id: String(id), text: "plov" }));
const sortBatch = (token) => server.call("POST /sort", { token, json: batch });

test("a first sort of 20,000 screenshots passes the usual limit", async () => {
  await newDayWith();
  const token = await signIn(server, "hoarder@example.com");
  for (let sent = 0; sent < 20_000; sent += 10 * batch.length) {
    const replies = await Promise.all(Array.from({ length: 10 }, () => sortBatch(token)));
    assert.ok(replies.every(({ status }) => status === 200));
  }
});

test("sorting is limited for each account apart, until the next day", async () => {
  await newDayWith({ textsPerAccount: 30 });
  const token = await signIn(server, "greedy@example.com");
  assert.equal((await sortBatch(token)).status, 200);
  const refused = await sortBatch(token);
  assertLimited(refused, 24 * 3600);
  assert.equal(refused.body.error, "rate_limited");
  assert.equal((await sortBatch(await signIn(server, "modest@example.com"))).status, 200);
  await server.letPass(`${refused.headers.get("Retry-After")} seconds`);
  assert.equal((await sortBatch(token)).status, 200);
});
