import assert from "node:assert/strict";
import { test } from "node:test";
import { beginSignIn, signIn } from "../../dev/server/signInClient.js";
import { otherThan, serverForTests } from "./support/testServer.js";

const server = serverForTests();
const accountOf = async (token) => (await server.call("GET /account", { token })).body;

test("a code by SMS ends in a redirect to the app, a session and an account", async () => {
  const { attempt, code, to, channel } = await server.askForCode("90 123 45 67");
  assert.deepEqual([to, channel], ["+998901234567", "sms"]);

  const { status, headers, grant } = await attempt.submit({ code });
  assert.equal(status, 303);
  assert.equal(headers.get("Location"), `sandiq://signed-in?code=${grant}&state=${attempt.state}`);

  const { access_token: token, token_type: type } = await attempt.exchange(grant);
  assert.equal(type, "Bearer");
  const { id, createdAt, ...account } = await accountOf(token);
  assert.deepEqual(account, { provider: "phone", contact: to, displayName: "+998 90 123 45 67" });
  assert.match(id, /^[\da-f-]{36}$/);
  assert.equal(new Date(createdAt).toISOString(), createdAt);
});

test("a contact finds the same account however it is typed", async () => {
  const first = await accountOf(await signIn(server, "dilnoza@example.com"));
  assert.deepEqual([first.provider, first.displayName], ["mail", "dilnoza"]);
  assert.deepEqual(await accountOf(await signIn(server, " Dilnoza@Example. COM ")), first);
});

test("the session can be asked for in JSON too", async () => {
  const { attempt, code } = await server.askForCode("json@example.com");
  const json = attempt.exchangeFields((await attempt.submit({ code })).grant);
  const { body, headers } = await server.call("POST /auth/session", { json });
  assert.equal(headers.get("Cache-Control"), "no-store");
  assert.equal((await accountOf(body.access_token)).contact, "json@example.com");
});

test("a code works with spaces or a dash, and a half-typed one costs no guess", async () => {
  const { attempt, code } = await server.askForCode("typing@example.com");
  for (const typed of ["", "1", "12345", "1234567", "abcdef", "\0"]) {
    assert.equal((await attempt.submit({ code: typed })).error, "code_malformed");
  }
  assert.ok((await attempt.submit({ code: ` ${code.slice(0, 3)} - ${code.slice(3)}\n` })).grant);
});

test("a code works once, also when it is entered twice at the same moment", async () => {
  const { attempt, code } = await server.askForCode("once@example.com");
  const second = await server.askForCode("once@example.com");
  const replies = await Promise.all([1, 2, 3].map(() => attempt.submit({ code })));
  assert.equal(replies.filter(({ grant }) => grant).length, 1);
  assert.equal((await second.attempt.submit({ code })).error, "code_expired");
});

test("a code lasts ten minutes", async () => {
  const early = await server.askForCode("early@example.com");
  const late = await server.askForCode("late@example.com");
  await server.letPass("9 minutes");
  assert.ok((await early.attempt.submit({ code: early.code })).grant);
  await server.letPass("1 minute");
  assert.equal((await late.attempt.submit({ code: late.code })).error, "code_expired");
});

test("a code allows five guesses", async () => {
  for (const wrongGuesses of [4, 5]) {
    const { attempt, code } = await server.askForCode(`guess${wrongGuesses}@example.com`);
    for (let guess = 0; guess < wrongGuesses; guess++) {
      assert.equal((await attempt.submit({ code: otherThan(code) })).error, "code_wrong");
    }
    assert.equal(Boolean((await attempt.submit({ code })).grant), wrongGuesses < 5);
  }
});

test("a code signs in no contact but its own", async () => {
  const { attempt, code } = await server.askForCode("mine@example.com");
  await attempt.submit({ contact: "theirs@example.com" });
  assert.equal((await attempt.submit({ code })).error, "code_wrong");
});

test("a wrong PKCE verifier, a used grant and an old grant are refused", async () => {
  const { attempt, code } = await server.askForCode("pkce@example.com");
  const { grant } = await attempt.submit({ code });
  const errorWith = async (changes) => (await attempt.exchange(grant, changes)).error;
  assert.equal(await errorWith({ code_verifier: "x".repeat(43) }), "invalid_grant");
  assert.equal(await errorWith({ code_verifier: "" }), "invalid_request");
  assert.equal(await errorWith({ client_id: "other" }), "invalid_client");
  assert.equal(await errorWith({ grant_type: "password" }), "unsupported_grant_type");
  assert.equal(await errorWith({ redirect_uri: "other://signed-in" }), "invalid_redirect_uri");
  assert.equal(await errorWith(), undefined);
  assert.equal(await errorWith(), "invalid_grant");

  const slow = await server.askForCode("pkce@example.com");
  const entered = await slow.attempt.submit({ code: slow.code });
  await server.letPass("10 minutes");
  assert.equal((await slow.attempt.exchange(entered.grant)).error, "invalid_grant");
});

test("a foreign redirect address or a request without PKCE gets no form and no code", async () => {
  const foreign = [
    "https://example.com/signed-in",
    "http://localhost:8081/signed-in",
    "sandiq://signed-in/",
    "sandiq://signed-in@example.com",
    "sandiq://signed-in?next=x",
    ""
  ];
  for (const [parameters, error] of [
    ...foreign.map((address) => [{ redirect_uri: address }, "invalid_redirect_uri"]),
    [{ client_id: "other" }, "invalid_client"],
    [{ code_challenge_method: "plain" }, "invalid_request"],
    [{ code_challenge: "" }, "invalid_request"],
    [{ response_type: "token" }, "invalid_request"],
    [{ state: "a\r\nSet-Cookie: a=b" }, "invalid_request"]
  ]) {
    const { attempt, reply, code } = await server.askForCode("foreign@example.com", parameters);
    for (const page of [reply, await attempt.open()]) {
      assert.deepEqual([page.status, page.error, page.field], [400, error, undefined]);
    }
    assert.equal(code, undefined);
  }
});

test("a form posted from another site sends nothing", async () => {
  const headers = { "Sec-Fetch-Site": "cross-site" };
  const { reply, code } = await server.askForCode("cross@example.com", { headers });
  assert.deepEqual([reply.status, code], [403, undefined]);
});

test("F24: the page opened again takes the code already sent", async () => {
  const { attempt, code } = await server.askForCode("91 111 22 33");
  await server.letPass("5 minutes");
  const { field, page } = await attempt.open();
  assert.equal(field, "code");
  assert.match(page, /\+998 91 111 22 33/);
  assert.equal((await beginSignIn(server.url).open()).field, "contact");
  assert.ok((await attempt.submit({ code })).grant);
});

test("F24: starting over at once sends no second code, and takes the first", async () => {
  const first = await server.askForCode("93 111 22 33");
  const again = await server.askForCode("+998931112233");
  assert.equal(again.code, undefined);
  assert.ok((await again.attempt.submit({ code: first.code })).grant);
});

test("F24: after starting over later, either code works, and using one ends both", async () => {
  for (const used of [0, 1]) {
    const first = await server.askForCode("94 111 22 33");
    await server.letPass("2 minutes");
    const second = await server.askForCode("94 111 22 33");
    const codes = [first.code, second.code];
    assert.ok((await second.attempt.submit({ code: codes[used] })).grant);
    assert.equal((await first.attempt.submit({ code: codes[1 - used] })).error, "code_expired");
  }
});

test("the page and its messages come in the asked language, or else the browser's", async () => {
  for (const [options, language, words] of [
    [{ ui_locales: "uz" }, "uz", /kirish kodi/],
    [{ ui_locales: "de RU-ru" }, "ru", /Код для входа/],
    [{ headers: { "Accept-Language": "fr, uz-Latn-UZ;q=0.8" } }, "uz", /kirish kodi/],
    [{ ui_locales: "constructor" }, "en", /sign-in code/]
  ]) {
    await server.letPass("1 minute");
    for (const contact of ["til@example.com", "97 111 22 33"]) {
      const { attempt, text } = await server.askForCode(contact, options);
      assert.match(text, words);
      assert.match((await attempt.open()).page, new RegExp(`<html lang="${language}"`));
    }
  }
});

test("what was typed comes back on the page as text", async () => {
  const { reply } = await server.askForCode(`"><script>alert('x')</script>`);
  assert.equal(reply.error, "phone_invalid");
  assert.match(reply.page, /value="&quot;&gt;&lt;script&gt;alert\(&#39;x&#39;\)/);
  assert.doesNotMatch(reply.page, /<script>/);
});

test("signing out ends that session and no other, and can be repeated", async () => {
  const token = await signIn(server, "two@example.com");
  const other = await signIn(server, "two@example.com");
  assert.equal((await server.call("DELETE /auth/session", { token })).status, 204);
  assert.equal((await server.call("DELETE /auth/session", { token })).status, 204);
  assert.equal((await accountOf(token)).error, "unauthorized");
  assert.equal((await accountOf(other)).contact, "two@example.com");
});

test("a session ends after a year without use, and use renews it", async () => {
  const used = await signIn(server, "year@example.com");
  const unused = await signIn(server, "year@example.com");
  await server.letPass("300 days");
  await accountOf(used);
  await server.letPass("300 days");
  assert.equal((await accountOf(used)).contact, "year@example.com");
  assert.equal((await accountOf(unused)).error, "unauthorized");
});
