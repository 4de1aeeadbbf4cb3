import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_TEXT_LENGTH } from "../../../constants/limits.js";
import maskText from "../../../gallery/screenshots/maskText.js";

const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 300 });
const stringOf = (characters, minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength });
const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

const SECRETS = {
  "a card": ["Karta: 8600 1234 5678 9012", "Karta: #### #### #### ####"],
  "a starred card": ["Visa 4276 12** **** 9012", "Visa #### ##** **** ####"],
  "a misread card": ["86OO l2З4 OOOO\nllll Humo", "#### #### ####\n#### Humo"],
  "a card joined to a word": ["karta8600123456789012ga", "#######################"],
  "a phone number": ["Тел. +998 (90) 123-45-67", "Тел. +### (##) ###-##-##"],
  "an account": ["р/с 20208000900123456001", "р/с ####################"],
  "an IBAN": ["IBAN GB29 NWBK 6016 1331 9268 19", "IBAN #### #### #### #### #### ##"],
  "a passport": ["Pasport AB1234567, АА № 7654321", "Pasport #########, ## № #######"],
  "a personal number": ["JSHSHIR 31201901234567 ИНН 301", "JSHSHIR ############## ИНН ###"],
  "a code that looks like a year": ["2024 — ваш код", "#### — ваш код"],
  "a code of letters and digits": ["Enter x7K9pq to sign in", "Enter ###### to sign in"],
  "a code of letters": ["XKQ-PZR is your login code", "###-### is your login code"],
  "a password": ["Wi-Fi paroli: mehmon", "Wi-Fi paroli: ######"],
  "a mail address": ["Write to ali.v@mail.uz today", "Write to ###.#@####.## today"],
  "a Cyrillic mail address": ["Почта иван@почта.рф", "Почта ####@#####.##"],
  "a mail address with a misread sign": ["To ali©umail.uz", "To ###©#####.##"],
  "a mail address that lost its sign": ["To aliQgmail.com", "To #########.###"],
  "a spelt-out mail address": ["To ali (at) uz.com", "To ### (##) ##.###"],
  "a wrapped mail address": ["To alival\niyev@ya.ru", "To ######\n####@##.##"],
  "a user name": ["Murojaat uchun @ali_uz", "Murojaat uchun @###_##"]
};

for (const [name, [text, masked]] of Object.entries(SECRETS)) {
  test(`${name} is masked`, () => assert.equal(maskText(text), masked));
}

test("words, units and the shape of numbers are kept for the sorter", () => {
  assert.equal(
    maskText("Qoʻy goʻshti 500g, 45 000 soʻm\nМука 2 ст. л., 250мл\nI'll come at 7pm 😊"),
    "Qoʻy goʻshti ###g, ## ### soʻm\nМука # ст. л., ###мл\nI'll come at #pm 😊"
  );
});

test("a receipt in capitals is not taken for a code", () => {
  assert.equal(maskText("TOTAL PAID\nSCAN THE QR CODE"), "TOTAL PAID\nSCAN THE QR CODE");
});

test("nothing is left of a number, however it is spaced, written or misread", () => {
  const group = stringOf([..."0123456789OolIОоЗб٣۷５𝟗①²"], 1, 6);
  const gap = fc.constantFrom("", " ", "  ", "-", " – ", ".", ") ", "\n", "\u00a0", "\u200b", "**");
  const groups = fc.array(fc.tuple(gap, group, gap), { maxLength: 4 });
  check(groups, fc.nat(9), groups, (before, digit, after) => {
    const number = [before, digit, after].flat(2).join("");
    assert.deepEqual(wordsOf(maskText(`Raqam ${number} перевод`)), ["Raqam", "перевод"]);
  });
});

test("nothing is left of a mail address, however it is spaced or wrapped", () => {
  const name = stringOf([..."abcxyzABCиван0189*+"], 1, 12);
  const spaced = (sign) => fc.constantFrom(sign, ` ${sign}`, `${sign} `, ` ${sign} `, `${sign}\n`);
  const address = fc.tuple(name, spaced("."), name, spaced("@"), name, spaced("."), name);
  check(address, (parts) => {
    assert.deepEqual(wordsOf(maskText(`Pochta ${parts.join("")} пишите`)), ["Pochta", "пишите"]);
  });
});

test("any text comes out with no digit, well formed and within the limit", () => {
  const piece = fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom("😊", "\ud83d", "\ude0a"));
  check(fc.nat(8), fc.array(piece), (room, pieces) => {
    const masked = maskText(" ".repeat(MAX_TEXT_LENGTH - room) + pieces.join(""));
    assert.ok(masked.length <= MAX_TEXT_LENGTH);
    assert.ok(masked.isWellFormed());
    assert.doesNotMatch(maskText(pieces.join("")), /\p{N}/u);
  });
});

test("an address that the limit cuts in two is still masked", () => {
  const masked = maskText(`${" ".repeat(MAX_TEXT_LENGTH - 5)}alisher@mail.uz`);
  assert.equal(masked.trim(), "#####");
});

test("long repetitive text, which would stall a backtracking pattern, is masked", () => {
  for (const unit of ["a", "aB", "a. ", " @", "O ", "1 ", "code ", "a\n", "1234 abcd "]) {
    assert.equal(maskText(unit.repeat(100_000 / unit.length)).length, MAX_TEXT_LENGTH);
  }
});
