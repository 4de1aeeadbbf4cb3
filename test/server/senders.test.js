import assert from "node:assert/strict";
import { createServer } from "node:net";
import { after, test } from "node:test";
import { TEXTS } from "../../server/locales/index.js";
import createHttpSms from "../../server/senders/httpSms.js";
import createSmtpMail from "../../server/senders/smtpMail.js";
import readSettings from "../../server/settings.js";
import { codeMail, codeSms } from "../../server/signIn/messages.js";
import { onLoopback, startMailServer, startSmsGateway } from "./support/gateways.js";

const gateway = await startSmsGateway();
const mailServer = await startMailServer();
after(() => Promise.all([gateway.stop(), mailServer.stop()]));

const SMS = { to: "+998901234567", text: 'Код "1&2=3" + 100% \\ {to} $&\n\n@host #1' };
const MAIL = { to: "o'neil@example.com", ...codeMail("012345", "ru") };

function smsSender(settings, options) {
  const basics = { DATABASE_URL: "postgres://db/sandiq", PUBLIC_URL: "https://example.com" };
  return createHttpSms({ ...readSettings({ ...basics, ...settings }).smsGateway, ...options });
}

async function requestMadeWith(settings) {
  await smsSender(settings).send(SMS);
  return gateway.requests.at(-1);
}

const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));

test("an SMS gateway that takes a bearer token and form fields", async () => {
  const { method, headers, body } = await requestMadeWith({
    SMS_URL: `${gateway.url}/send`,
    SMS_HEADERS: '{"Authorization": "Bearer abc"}',
    SMS_BODY: "mobile_phone={digits}&message={text}&from=4546"
  });
  assert.deepEqual(
    [method, headers.authorization, headers["content-type"]],
    ["POST", "Bearer abc", "application/x-www-form-urlencoded"]
  );
  assert.deepEqual(fieldsOf(body), {
    mobile_phone: "998901234567",
    message: SMS.text,
    from: "4546"
  });
});

test("an SMS gateway that takes Basic auth and nested JSON", async () => {
  const { headers, body } = await requestMadeWith({
    SMS_URL: `${gateway.url}/send`,
    SMS_HEADERS: '{"Authorization": "Basic YTpi"}',
    SMS_BODY:
      '{"messages":[{"recipient":"{digits}","id":"{id}","sms":{"content":{"text":"{text}"}}}]}'
  });
  assert.deepEqual(
    [headers.authorization, headers["content-type"]],
    ["Basic YTpi", "application/json"]
  );
  const [{ id, ...message }] = JSON.parse(body).messages;
  assert.match(id, /^\w{20}$/);
  assert.deepEqual(message, { recipient: "998901234567", sms: { content: { text: SMS.text } } });
});

test("an SMS gateway that takes a query string, as Kannel does", async () => {
  const { method, url, body } = await requestMadeWith({
    SMS_URL: `${gateway.url}/cgi-bin/sendsms?username=u&to={to}&text={text}`
  });
  assert.deepEqual([method, body], ["GET", ""]);
  assert.deepEqual(fieldsOf(url.split("?")[1]), { username: "u", ...SMS });
});

test("a gateway that refuses, redirects, reports an error or stays silent fails the send", async () => {
  const settings = { SMS_URL: `${gateway.url}/?to={to}&text={text}`, SMS_SUCCESS_TEXT: "Accepted" };
  await smsSender(settings).send(SMS);
  for (const [answer, mayHaveGone] of [
    [(response) => response.writeHead(401).end("Accepted"), false],
    [(response) => response.writeHead(302, { Location: "/elsewhere" }).end(), false],
    [(response) => response.end("No credit"), false],
    [(response) => response.destroy(), false],
    [() => {}, true]
  ]) {
    gateway.answer = answer;
    const sender = smsSender(settings, mayHaveGone && { timeout: 50 });
    await assert.rejects(sender.send(SMS), { code: "delivery_failed", details: { mayHaveGone } });
  }
  assert.ok(!gateway.requests.some(({ url }) => url === "/elsewhere"));
});

test("a code fits one SMS in every language", () => {
  for (const language of Object.keys(TEXTS)) {
    const text = codeSms("012345", language, "h".repeat(29));
    assert.ok(text.length <= (/^[\n -Za-z]+$/.test(text) ? 160 : 70), text);
  }
});

const mailSender = (options) =>
  createSmtpMail({ url: mailServer.url, from: "Sandiq <hello@example.com>", ...options });

test("a mail goes over SMTP to its one recipient, as text and HTML", async () => {
  await mailSender().send(MAIL);
  const { recipients, from, subject, text, html } = mailServer.mails.at(-1);
  assert.deepEqual(recipients, [MAIL.to]);
  assert.deepEqual(from.value, [{ name: "Sandiq", address: "hello@example.com" }]);
  assert.equal(subject, "Код для входа в Sandiq: 012345");
  assert.match(text, /012345[^]*10 минут/);
  assert.match(html, />\s*012345\s*</);
});

test("only an unknown mailbox is blamed on the address", async () => {
  for (const [refusal, code] of [
    [[550, "5.1.1 No such user"], "mail_refused"],
    [[550, "5.7.1 Relaying denied"], "delivery_failed"],
    [[451, "4.3.0 Try later"], "delivery_failed"]
  ]) {
    mailServer.refusal = refusal;
    await assert.rejects(mailSender().send(MAIL), { code });
  }
  mailServer.refusal = null;
  const url = mailServer.url.replace("p%40ss", "wrong");
  await assert.rejects(mailSender({ url }).send(MAIL), { code: "delivery_failed" });
});

test("a silent mail server fails the send", { timeout: 20_000 }, async (t) => {
  const silent = createServer((socket) => socket.resume());
  t.after(() => silent.close());
  const url = `smtp://127.0.0.1:${await onLoopback(silent)}`;
  await assert.rejects(mailSender({ url, timeout: 50 }).send(MAIL), { code: "delivery_failed" });
});
