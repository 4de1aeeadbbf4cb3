import { domainToASCII } from "node:url";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { z } from "zod";
import { ApiError } from "../errors.js";

export const DEFAULT_COUNTRY = "UZ";

const MAX_TYPED_LENGTH = 320;
const MOBILE_TYPES = ["MOBILE", "FIXED_LINE_OR_MOBILE"];

const mailAddress = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/^[^.]+(\.[^.]+)*@.+\.[a-z][a-z\d-]+$/);

/** Drops the invisible marks that come with pasting, and makes wide digits and dashes plain. */
export const tidy = (typed) =>
  typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Pd}/gu, "-")
    .trim();

export const providerOf = (contact) => (contact.includes("@") ? "mail" : "phone");

function spellMail(text) {
  const address = (text.match(/<([^<>]+)>$/)?.[1] ?? text)
    .toLowerCase()
    .replace(/^mailto:|^[([]|[.,;)\]]$/g, "")
    .replace(/[‘’ʻʼ]/g, "'")
    // Phone keyboards put a space after a full stop or a suggested word.
    .replace(/\s*([@.])\s*/g, "$1")
    .replace(/(?<=@)[\p{L}\p{M}\d.-]+$/u, (domain) => domainToASCII(domain));
  return mailAddress.safeParse(address).data;
}

function spellPhone(text) {
  const dialled = text.replace(/[\s().[\]-]/g, "");
  // As typed, with its plus left out, or after the old trunk prefix 8.
  return [dialled, `+${dialled}`, dialled.replace(/^8/, "")]
    .map((number) =>
      parsePhoneNumberFromString(number, { defaultCountry: DEFAULT_COUNTRY, extract: false })
    )
    .find((number) => MOBILE_TYPES.includes(number?.getType()))?.number;
}

/**
 * The one spelling of a typed contact: a lower-case mail address or an E.164 number. `asked` is
 * what the form asked for, which decides the complaint about a text that looks like neither.
 */
export function readContact(typed, asked) {
  const text = typed.length > MAX_TYPED_LENGTH ? "" : tidy(typed);
  const isMail = providerOf(text) === "mail";
  const contact = isMail ? spellMail(text) : spellPhone(text);
  if (!contact) throw new ApiError(isMail || asked === "mail" ? "mail_invalid" : "phone_invalid");
  return contact;
}

export const countryOf = (number) => parsePhoneNumberFromString(number).country;

export const formatContact = (contact) =>
  providerOf(contact) === "mail"
    ? contact
    : parsePhoneNumberFromString(contact).formatInternational();

export const displayNameOf = (contact) => formatContact(contact).split("@")[0];
