import { MAX_TEXT_LENGTH } from "../../constants/limits.js";

const INVISIBLE = /\p{Cf}/gu;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{M}\p{N}]/gu;
const BETWEEN_WORDS = /([^\p{L}\p{M}\p{N}]+)/u;

// Reading breaks an address with spaces around its dots and its sign, and a screen wraps it.
const ADDRESS_BREAK = [
  /(?<=[@＠._-]|[([]at[)\]])\s{1,3}/,
  /\s{1,3}(?=[._]|[([]at[)\]]|[@＠](?:\s|[^\s.,]{1,63}\s?[.,]\s?\S))/,
  /(?<=(?:^|\s)[a-z\d._]{1,64})\r?\n(?=[a-z\d._]{0,64}@)/
];
const UNBROKEN_RUN = new RegExp(
  `\\S+(?:(?:${ADDRESS_BREAK.map(({ source }) => source).join("|")})\\S+)*`,
  "g"
);
// The sign is often misread, so a well-known mail host gives an address away too.
const ADDRESS_SIGN =
  /[@＠]|[([]at[)\]]|\S[©®&]\w{1,63}\.\w|\S(?:gmail|(?:mail|inbox|icloud|outlook|yahoo|yandex)\.\w)/i;

const DIGIT = /\p{N}/u;
const MISREAD_DIGITS = /^[OoDQIliZSBОоІіӀЗзЧбВ]+$/;
const APOSTROPHE = /^['‘’`]$/;
const QUANTITY = new RegExp(
  "^\\d{1,4}(?:[km]?g|gr|ml|oz|lbs?|tb?sp|[ckm]?m|mi|min|h|hrs?|[ap]m|st|nd|rd|th|[kmgt]b|mah|" +
    "[kpwx]|ta|yil|[км]?г|гр|м?л|шт|ст|[скм]?м|мин|ч|[кмг]б|р|руб|та|йил)$",
  "i"
);
const PASSPORT_SERIES = /(?<!\p{L})\p{Lu}{2}(?=[\s№:-]{1,3}(?:#\s?){6})/gu;
const IBAN_LETTERS = /(?<=####[\s-])(?:[a-z]{4}[\s-]){1,5}(?=#)/gi;

// Receipts and shops are full of codes that are no secret.
const CODE_NAME =
  /(?<!(?:qr|bar|zip|post|sort|promo|shtrix|промо|штрих)[ -]?)(?:code|\bkod|код)|\bpin\b|\botp\b|password|parol|парол/i;
const CODE_NAME_REACH = 80;
const CODE_OF_LETTERS = /\b[A-Za-z][a-z]{0,15}[A-Z][A-Za-z_]{1,15}\b/g;
const NAMED_SECRET = /((?:code|\bkod|код|password|parol|парол)[^\s:]{0,8} ?:\s{0,3})(\S+)/gi;

const hide = (text) => text.replace(LETTER_OR_DIGIT, "#");

const hideAddresses = (text) =>
  text.replace(UNBROKEN_RUN, (run) => (ADDRESS_SIGN.test(run) ? hide(run) : run));

const hideCodesOfLetters = (text) =>
  text
    .replace(CODE_OF_LETTERS, (word, at) => {
      const around = text.slice(Math.max(0, at - CODE_NAME_REACH), at + CODE_NAME_REACH);
      return CODE_NAME.test(around) && !CODE_NAME.test(word) ? hide(word) : word;
    })
    .replace(NAMED_SECRET, (_, name, secret) => name + hide(secret));

function hideNumbers(text) {
  // Words are at the even places, and what parts them is at the odd ones.
  const parts = text.split(BETWEEN_WORDS);
  const isNumber = parts.map((part) => DIGIT.test(part));
  const spread = (from, to) => {
    if (!isNumber[from] || APOSTROPHE.test(parts[to + 1] ?? "")) return;
    if (MISREAD_DIGITS.test(parts[to])) isNumber[to] = true;
  };
  for (let at = 2; at < parts.length; at += 2) spread(at - 2, at);
  for (let at = parts.length - 3; at >= 0; at -= 2) spread(at + 2, at);

  return parts
    .map((part, at) => {
      if (!isNumber[at]) return part;
      return QUANTITY.test(part) ? part.replace(/\d/g, "#") : hide(part);
    })
    .join("")
    .replace(PASSPORT_SERIES, hide)
    .replace(IBAN_LETTERS, hide);
}

/**
 * What may leave the phone of a screenshot's text. Every digit becomes "#", since no rule can tell
 * a one-time code from a year, and the sorter needs only a number's shape. So do the letters of a
 * number or a code, and mail addresses and @names.
 */
export default function maskText(text) {
  return hideNumbers(hideCodesOfLetters(hideAddresses(text.replace(INVISIBLE, ""))))
    .slice(0, MAX_TEXT_LENGTH)
    .replace(LONE_SURROGATE, "");
}
