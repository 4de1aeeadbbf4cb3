import { isSupportedCountry } from "libphonenumber-js/max";
import { z } from "zod";
import { limitsFor } from "./limits.js";
import { PLACEHOLDER, fill, isJsonTemplate, placeholderValues } from "./senders/httpSms.js";
import { DEFAULT_COUNTRY } from "./signIn/contacts.js";

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])$/;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const capitals = z.string().toUpperCase();
const whole = (least, most) =>
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(least).max(most));
const listOf = (entry) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entry).min(1));
const subnet = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  ...[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]
]);
const count = [whole(1, 1e9), "a whole number, 1 or more"];

/** Each setting's schema, and what to say that it must be. */
export const SETTINGS = {
  DATABASE_URL: [z.string().regex(/^postgres(ql)?:\/\//), "a postgres:// address"],
  PUBLIC_URL: [
    z.url({ protocol: /^https$/ }).or(z.url({ protocol: /^http$/, hostname: LOOPBACK_HOST })),
    "the https:// address at which phones reach this server"
  ],
  PORT: [whole(0, 65_535), "a port number"],
  HOST: [z.union([z.ipv6(), z.hostname()]), "an address to listen on, such as 0.0.0.0"],
  TRUST_PROXY: [
    whole(0, 10).or(listOf(subnet.refine((range) => !range.endsWith("/0")))),
    "the number of proxies in front, or a list of their addresses or subnets"
  ],
  LOG_LEVEL: [
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(["info", "warn", "error"])),
    "info, warn or error"
  ],
  SMTP_URL: [z.url({ protocol: /^smtps?$/, hostname: /./ }), "an smtp:// or smtps:// address"],
  MAIL_FROM: [
    z.string().regex(/^([^<>\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/),
    "a sender, such as Sandiq <hello@example.com>"
  ],
  SMS_URL: [
    z
      .string()
      .regex(/^https?:\/\/[^/?@{]+([/?]|$)/)
      .refine((url) => URL.canParse(url)),
    "an http:// or https:// address with no user name before its host"
  ],
  SMS_METHOD: [capitals.pipe(z.enum(["GET", "POST", "PUT"])), "GET, POST or PUT"],
  SMS_HEADERS: [
    z.preprocess(parseJson, z.record(z.string().regex(/^[\w-]+$/), z.string().regex(/^[ -~]*$/))),
    "a JSON object of header names and values"
  ],
  SMS_BODY: [z.string(), "a template"],
  SMS_SUCCESS_TEXT: [z.string(), "a text"],
  SMS_COUNTRIES: [
    listOf(capitals.refine((country) => isSupportedCountry(country))),
    "a list of country codes, such as UZ,KZ"
  ],
  SMS_DAILY_NEW: count,
  SMS_DAILY_RETURNING: count,
  CODES_HOURLY_PER_CLIENT: count,
  TEXTS_DAILY_PER_ACCOUNT: count
};

function smsTemplateFaults({ SMS_URL, SMS_BODY = "", SMS_METHOD }) {
  const sample = placeholderValues({ to: "+998901234567", text: "text" });
  const used = [...`${SMS_URL} ${SMS_BODY}`.matchAll(PLACEHOLDER)].map(([, name]) => name);
  const hasNumber = used.includes("to") || used.includes("digits");
  return [
    !(hasNumber && used.includes("text")) &&
      "SMS_URL or SMS_BODY must hold {text}, and {to} or {digits}.",
    used.some((name) => !Object.hasOwn(sample, name)) &&
      "SMS_URL and SMS_BODY may hold no placeholder but {to}, {digits}, {text} and {id}.",
    isJsonTemplate(SMS_BODY) &&
      !parseJson(fill(SMS_BODY, sample)) &&
      "SMS_BODY must be valid JSON or form fields.",
    SMS_BODY && SMS_METHOD === "GET" && "SMS_METHOD cannot be GET when SMS_BODY is set."
  ].filter(Boolean);
}

function parse(environment) {
  const given = (name) => environment[name]?.trim();
  const hasMail = given("SMTP_URL") || given("MAIL_FROM");
  const hasSms = given("SMS_URL") || given("SMS_BODY") || given("SMS_HEADERS");
  const required = ["DATABASE_URL", "PUBLIC_URL"];
  if (hasMail) required.push("SMTP_URL", "MAIL_FROM");
  if (hasSms) required.push("SMS_URL");

  const values = {};
  const faults = [];
  for (const [name, [schema, expected]] of Object.entries(SETTINGS)) {
    if (given(name)) {
      values[name] = schema.safeParse(given(name)).data;
      if (values[name] === undefined) faults.push(`${name} must be ${expected}.`);
    } else if (required.includes(name)) faults.push(`${name} is missing. It must be ${expected}.`);
  }
  if (values.SMS_URL) faults.push(...smsTemplateFaults(values));
  if (!hasMail && !hasSms) faults.push("Set SMTP_URL and MAIL_FROM, or SMS_URL, to send codes.");
  if (faults.length) throw new Error(faults.join("\n"));
  return values;
}

/** Throws one error that names every missing or bad setting, and quotes no value. */
export default function readSettings(environment) {
  const values = parse(environment);
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    host: values.HOST ?? "127.0.0.1",
    port: values.PORT ?? 8080,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
    smtp: values.SMTP_URL && { url: values.SMTP_URL, from: values.MAIL_FROM },
    smsGateway: values.SMS_URL && {
      url: values.SMS_URL,
      method: values.SMS_METHOD ?? (values.SMS_BODY ? "POST" : "GET"),
      headers: values.SMS_HEADERS,
      body: values.SMS_BODY,
      successText: values.SMS_SUCCESS_TEXT
    },
    smsCountries: values.SMS_COUNTRIES ?? [DEFAULT_COUNTRY],
    limits: limitsFor({
      codesPerClient: values.CODES_HOURLY_PER_CLIENT,
      newNumberBudget: values.SMS_DAILY_NEW,
      returningNumberBudget: values.SMS_DAILY_RETURNING,
      textsPerAccount: values.TEXTS_DAILY_PER_ACCOUNT
    })
  };
}
