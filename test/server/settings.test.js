import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { ERRORS } from "../../server/errors.js";
import readSettings, { SETTINGS } from "../../server/settings.js";

const GOOD = {
  DATABASE_URL: "postgres://sandiq:password@db/sandiq",
  PUBLIC_URL: "https://sandiq.example.com",
  SMTP_URL: "smtps://user:password@smtp.example.com",
  MAIL_FROM: "Sandiq <hello@example.com>",
  SMS_URL: "https://sms.example.com/send",
  SMS_BODY: "to={to}&text={text}"
};

test("by default it listens on loopback, trusts no proxy and texts only Uzbekistan", () => {
  const { host, port, trustProxy, smsCountries } = readSettings(GOOD);
  assert.deepEqual([host, port, trustProxy, smsCountries], ["127.0.0.1", 8080, undefined, ["UZ"]]);
});

test("settings are read as people write them, and an empty one is unset", () => {
  const { port, smsCountries, trustProxy, smtp, limits } = readSettings({
    ...GOOD,
    PORT: " 3000\r",
    SMS_COUNTRIES: "uz, kz,",
    TRUST_PROXY: "loopback, 10.0.0.0/8",
    SMTP_URL: "",
    MAIL_FROM: " ",
    SMS_DAILY_NEW: "7"
  });
  assert.deepEqual(
    [port, smsCountries, trustProxy, smtp, limits.smsToNewNumbers.most],
    [3000, ["UZ", "KZ"], ["loopback", "10.0.0.0/8"], undefined, 7]
  );
  assert.equal(readSettings({ ...GOOD, TRUST_PROXY: "1" }).trustProxy, 1);
});

test("each missing or bad setting is named, and its value is not shown", () => {
  for (const [name, value] of [
    ["DATABASE_URL", undefined],
    ["DATABASE_URL", "mysql://root:hunter2@db/sandiq"],
    ["PUBLIC_URL", "http://sandiq.example.com"],
    ["PUBLIC_URL", "sandiq.example.com"],
    ["PORT", "99999"],
    ["PORT", "80a"],
    ["HOST", "http://0.0.0.0"],
    ["TRUST_PROXY", "true"],
    ["TRUST_PROXY", "0.0.0.0/0"],
    ["LOG_LEVEL", "loud"],
    ["SMTP_URL", "user:hunter2@smtp.example.com"],
    ["SMTP_URL", undefined],
    ["MAIL_FROM", undefined],
    ["MAIL_FROM", "Sandiq"],
    ["SMS_URL", undefined],
    ["SMS_URL", "https://user:hunter2@sms.example.com/send"],
    ["SMS_METHOD", "GET"],
    ["SMS_HEADERS", "Authorization: hunter2"],
    ["SMS_HEADERS", '{"Authorization": "hunter2\\n"}'],
    ["SMS_BODY", "to={to}&password=hunter2"],
    ["SMS_BODY", "to={to}&text={text}&from={sender}"],
    ["SMS_BODY", '{"to": {to}, "text": {text}}'],
    ["SMS_COUNTRIES", "UZB"],
    ["SMS_DAILY_NEW", "-1"]
  ]) {
    assert.throws(
      () => readSettings({ ...GOOD, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes("hunter2"),
      `${name}=${value}`
    );
  }
});

test("the manual lists every setting and every error code", () => {
  const manual = readFileSync(new URL("../../docs/server.md", import.meta.url), "utf8");
  const names = Object.keys({ ...SETTINGS, ...ERRORS });
  assert.deepEqual(
    names.filter((name) => !manual.includes(`\`${name}\``)),
    []
  );
});
