import assert from "node:assert/strict";
import { after, test } from "node:test";
import { beginSignIn } from "../../dev/server/signInClient.js";
import { createTestDatabase } from "../support/database.js";
import { startMailServer, startSmsGateway } from "./support/gateways.js";
import { spawnServer } from "./support/serverProcess.js";
import { call, otherThan } from "./support/testServer.js";

const database = await createTestDatabase();
const gateway = await startSmsGateway();
const mailServer = await startMailServer();
const settings = {
  DATABASE_URL: database.url,
  PUBLIC_URL: "https://sandiq.example.com",
  SMTP_URL: mailServer.url,
  MAIL_FROM: "hello@example.com",
  SMS_URL: `${gateway.url}/send?password=hunter2`,
  SMS_BODY: '{"to": "{to}", "text": "{text}"}'
};
const NPM_START = ["npm", "start", "-w", "server", "--silent", "--no-update-notifier"];
const processes = [spawnServer(settings), spawnServer(settings, NPM_START)];
const listening = () => Promise.all(processes.map((child) => child.listening()));
const allLines = () => processes.flatMap(({ lines }) => lines);

after(async () => {
  await Promise.all(processes.map((child) => child.stop()));
  await Promise.all([gateway.stop(), mailServer.stop(), database.drop()]);
});

test("two processes that start together migrate once", async () => {
  for (const url of await listening()) assert.equal((await call(url, "GET /health")).status, 200);
  const migrations = allLines().flatMap((line) => JSON.parse(line).migration ?? []);
  assert.ok(migrations.length);
  assert.deepEqual(migrations, [...new Set(migrations)]);
});

test("a code by real mail signs in across processes, and the real sorter answers", async () => {
  const [first, second] = await listening();
  const attempt = beginSignIn(first);
  await attempt.submit({ contact: "Malika@example.com" });
  const [code] = mailServer.mails.at(-1).text.match(/\d{6}/);
  const { grant } = await attempt.submit({ code }, second);
  const { access_token: token } = await attempt.exchange(grant);

  const text = "Плов. Ингредиенты: рис, морковь, лук, соль. Обжарить мясо в масле, варить час.";
  const { body } = await call(second, "POST /sort", { token, json: [{ id: "1", text }] });
  assert.deepEqual(body, [{ id: "1", category: "recipes" }]);
});

test("fifty parallel guesses at one code, over two processes, get five tries in all", async () => {
  const urls = await listening();
  const attempt = beginSignIn(urls[0]);
  await attempt.submit({ contact: "90 765 43 21" });
  const { text } = JSON.parse(gateway.requests.at(-1).body);
  const [, code] = text.match(/\n@sandiq\.example\.com #(\d{6})$/);

  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      attempt.submit({ code: otherThan(code, index + 1) }, urls[index % 2])
    )
  );
  assert.equal(replies.filter(({ error }) => error === "code_wrong").length, 5);
  assert.ok(replies.every(({ status }) => status === 400 || status === 429));
  assert.equal((await attempt.submit({ code })).error, "code_expired");
});

test("production has no inbox, no browser origin and no second redirect address", async () => {
  const [url] = await listening();
  const Origin = "http://localhost:8081";
  const { status, headers } = await call(url, "GET /dev/inbox", { headers: { Origin } });
  assert.deepEqual([status, headers.get("Access-Control-Allow-Origin")], [404, null]);
  assert.match(headers.get("Content-Security-Policy"), /form-action 'self' sandiq:$/);
  const page = await beginSignIn(url, { redirect_uri: `${Origin}/signed-in` }).open();
  assert.equal(page.error, "invalid_redirect_uri");
});

test("a gateway's failure is logged without the contact or the gateway's password", async () => {
  const [url] = await listening();
  mailServer.refusal = [451, "Try later"];
  gateway.answer = (response) => response.writeHead(500).end("Cannot text +998907654321");
  for (const contact of ["malika@example.com", "+998907654321"]) {
    assert.equal((await beginSignIn(url).submit({ contact })).status, 503);
  }
  await processes[0].stop();
  assert.match(allLines().join(""), /"responseCode":451.*"responseCode":500/);
  assert.doesNotMatch(allLines().join(""), /malika|907654321|hunter2|127\.0\.0\.1|Плов/);
});

test("on SIGTERM to npm it finishes the request under way, and exits with 0", async () => {
  const [, url] = await listening();
  const gatewayCalled = new Promise((resolve) => (gateway.answer = resolve));
  const underWay = beginSignIn(url).submit({ contact: "91 765 43 21" });
  const gatewayReply = await gatewayCalled;

  const exited = processes[1].stop();
  await processes[1].logged("Stopping");
  gatewayReply.end();
  assert.equal((await underWay).status, 303);
  assert.equal(await exited, 0);
});

test("it refuses to start with no settings or no database, and says what is wrong", async () => {
  for (const [given, complaint] of [
    [{}, /DATABASE_URL is missing.*PUBLIC_URL is missing.*SMTP_URL.*SMS_URL/],
    [{ ...settings, DATABASE_URL: database.url.replace("_test_", "_absent_") }, /DATABASE_URL/]
  ]) {
    const { exited, lines } = spawnServer(given);
    assert.equal(await exited, 1);
    assert.match(lines.join(" "), complaint);
    assert.doesNotMatch(lines.join(" "), /\.js:\d/);
  }
});
