import { findPhoneNumbersInText } from "libphonenumber-js";
import { LinkifyIt } from "linkify-it";
import { tidy } from "./letters.js";

const HOME_COUNTRY = "UZ";
const NEWER_DOMAINS = ["app", "dev", "online", "site", "store", "tech", "xyz", "link", "news"];

// Sixteen digits in fours, American Express's fifteen, or up to nineteen unbroken. Shorter and
// longer numbers are barcodes, personal numbers and accounts, of which a tenth pass Luhn by luck.
const CARD = /[2-689]\d{3}(?:[ \n-]{0,2}\d{4}){3}(?:\d{2,3})?|3[47]\d\d[ -]?\d{6}[ -]?\d{5}/;
const LONE_CARD = new RegExp(`(?<![\\d+])(?=(${CARD.source})(?!\\d))`, "g");
const ACCOUNT = /(?<!\d ?)\d{4}(?: \d{4}){4}(?! ?\d)/g;

// Without a plus, only the usual grouping tells a phone from an amount, a date or opening hours.
const UZBEK_PHONE =
  /(?<![\p{L}\d+#№])(\+?998 ?-?)?(\(\d\d\)|\d\d)[ -]?\d{3}[ -]?\d\d[ -]?\d\d(?![.,]?\d)/gu;
const FOREIGN_PHONE = /\+\d[\d ().-]{6,24}/g;
const DATE_OR_TIME = /(?<!\d)(\d\d?[./]\d\d[./]\d{4}|\d\d?:\d\d(:\d\d)?)(?!\d)/g;
// A full stop with no space after it: "Done.It works".
const RUN_ON_SENTENCE = /^[^/]*\.[A-Z][a-z]+$/;

function passesLuhn(digits) {
  const sum = [...digits].reverse().reduce((total, digit, place) => {
    const weighted = Number(digit) * (place % 2 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return sum % 10 === 0;
}

let linkify;

function addresses(text) {
  linkify ??= new LinkifyIt({ fuzzyLink: true }).tlds(NEWER_DOMAINS, true);
  return (linkify.match(text) ?? []).flatMap(({ schema, index, raw, url }) => {
    if (schema === "mailto:") {
      const value = url.slice(schema.length);
      const [name, domain] = value.split("@");
      const mailUrl = `mailto:${encodeURIComponent(name)}@${domain}`;
      return [{ start: index, kind: "mail", text: raw, value, url: mailUrl }];
    }
    if (schema ? !/^https?:$/.test(schema) : RUN_ON_SENTENCE.test(raw)) return [];
    const value = schema ? schema + raw.slice(schema.length) : `https://${raw}`;
    return [{ start: index, kind: "link", text: raw, value, url: value }];
  });
}

const blank = (found) => "\n".repeat(found.length);

const withoutDates = (text) => text.replace(DATE_OR_TIME, blank);

const cards = (text) =>
  [...withoutDates(text).replace(ACCOUNT, blank).matchAll(LONE_CARD)]
    .map(({ 1: written, index }) => ({
      start: index,
      kind: "card",
      text: written,
      value: written.replace(/\D/g, ""),
      url: null
    }))
    .filter(({ value }) => passesLuhn(value))
    // Where two overlap, the one on a single line is the card.
    .sort((a, b) => a.text.includes("\n") - b.text.includes("\n") || a.start - b.start);

const phonesLike = (pattern) => (text) =>
  [...withoutDates(text).matchAll(pattern)].flatMap(({ 0: candidate, index }) =>
    findPhoneNumbersInText(candidate, HOME_COUNTRY)
      .filter(({ startsAt }) => startsAt === 0)
      .map(({ endsAt, number: { number } }) => ({
        start: index,
        kind: "phone",
        text: candidate.slice(0, endsAt),
        value: number,
        url: `tel:${number}`
      }))
  );

/**
 * The cards, phones, links and mail addresses of a text, each once and in order. `text` is as
 * written, `value` is what to copy, and `url` what to open: null for a card.
 */
export default function findDetails(text) {
  let rest = tidy(text).replace(/[^\S\n]/g, " ");
  const found = [];
  for (const find of [addresses, cards, phonesLike(FOREIGN_PHONE), phonesLike(UZBEK_PHONE)]) {
    for (const detail of find(rest)) {
      const { start, text: written } = detail;
      if (!rest.startsWith(written, start)) continue;
      // Blanked, so that a link's digits are not also a card, nor a card's a phone.
      rest = rest.slice(0, start) + blank(written) + rest.slice(start + written.length);
      found.push(detail);
    }
  }
  return found
    .sort((a, b) => a.start - b.start)
    .filter(({ value }, index) => found.findIndex((other) => other.value === value) === index)
    .map(({ kind, text: written, value, url }) => ({
      kind,
      text: written.replace(/\s+/g, " "),
      value,
      url
    }));
}
