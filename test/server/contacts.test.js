import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatContact, readContact } from "../../server/signIn/contacts.js";

test("a number has one spelling however it is typed or pasted", () => {
  for (const typed of [
    "901234567",
    "90 123 45 67",
    "(90) 123-45-67",
    "90.123.45.67",
    "998901234567",
    "998 90 123 45 67",
    "+998 (90) 123–45–67",
    "(+998) 90 123 45 67",
    " + 998 90 123 45 67\n",
    "00998901234567",
    "8 90 123 45 67",
    "\u202a+998\u00a090\u00a0123\u201145\u201167\u202c",
    "＋９９８９０１２３４５６７"
  ]) {
    assert.equal(readContact(typed), "+998901234567", typed);
  }
});

test("each of Uzbekistan's mobile prefixes is taken, and 99 8… is not read as +998", () => {
  for (const prefix of [20, 33, 50, 77, 88, 90, 91, 93, 94, 95, 97, 98, 99]) {
    for (const rest of ["0012345", "1234567", "5551234", "8123456", "9876543"]) {
      assert.equal(readContact(`${prefix} ${rest}`), `+998${prefix}${rest}`);
    }
  }
});

test("a foreign number is read with or without its plus", () => {
  assert.equal(readContact("+7 (701) 123-45-67"), "+77011234567");
  assert.equal(readContact("7 916 123 45 67"), "+79161234567");
});

test("what cannot take an SMS is refused", () => {
  const others = ["71 233 45 67", "+44 909 879 0000", "call 901234567", "9".repeat(5000)];
  for (const typed of ["", "90 123 45 6", "90 123 45 678", "00 000 00 00", ...others]) {
    assert.throws(() => readContact(typed, "phone"), { code: "phone_invalid" }, typed);
  }
});

test("a mail address has one spelling however it is typed or pasted", () => {
  for (const typed of [
    "Ali.Vali@Example.UZ",
    " ali. vali @example. uz ",
    "ali.vali@example.uz.",
    "mailto:ali.vali@example.uz",
    "Ali Vali <ali.vali@example.uz>",
    "(ali.vali@example.uz)",
    "\u200bali.vali＠example.uz"
  ]) {
    assert.equal(readContact(typed), "ali.vali@example.uz", typed);
  }
  assert.equal(readContact("O’Neil+x@example.com"), "o'neil+x@example.com");
  assert.equal(readContact("ivan@Пример.рф"), "ivan@xn--e1afmkfd.xn--p1ai");
});

test("what is not exactly one mail address is refused", () => {
  for (const typed of [
    "ali",
    "ali@example",
    "ali vali@example.uz",
    "ali..vali@example.uz",
    "a@example.uz, b@example.uz",
    "a@example.uz\r\nBcc: b@example.uz",
    "a\0@example.uz",
    "a@127.0.0.1",
    `${"a".repeat(250)}@example.uz`
  ]) {
    assert.throws(() => readContact(typed, "mail"), { code: "mail_invalid" }, typed);
  }
});

test("any text is refused by name, or read into a spelling that reads the same again", () => {
  const typing = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.emailAddress(),
    fc.stringMatching(/^\+?[\d ()-]{9,14}$/),
    fc.stringMatching(/^[a-z.@<>() ]{1,8}@[a-zя.-]{1,8}\.uz$/)
  );
  const isStable = (typed) => {
    let contact;
    try {
      contact = readContact(typed);
    } catch (error) {
      return assert.match(error.code, /^(phone|mail)_invalid$/);
    }
    assert.equal(readContact(formatContact(contact)), contact);
  };
  fc.assert(fc.property(typing, isStable), { seed: 1, numRuns: 1000 });
});
