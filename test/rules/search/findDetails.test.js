import assert from "node:assert/strict";
import test from "node:test";
import findDetails from "../../../gallery/search/findDetails.js";

const found = (text) => findDetails(text).map(({ kind, value }) => `${kind} ${value}`);

function each(texts, expected) {
  for (const text of texts) assert.deepEqual(found(text), expected, text);
}

test("each detail comes once, in order, with what to copy and what to open", () => {
  const text = "Tel 90 123-45-67, t.me/osh\nKarta: 4111 1111 1111 1111\nali@mail.uz +998901234567";
  assert.deepEqual(findDetails(text), [
    { kind: "phone", text: "90 123-45-67", value: "+998901234567", url: "tel:+998901234567" },
    { kind: "link", text: "t.me/osh", value: "https://t.me/osh", url: "https://t.me/osh" },
    { kind: "card", text: "4111 1111 1111 1111", value: "4111111111111111", url: null },
    { kind: "mail", text: "ali@mail.uz", value: "ali@mail.uz", url: "mailto:ali@mail.uz" }
  ]);
});

test("a card is found however it is grouped, and whatever stands beside it", () => {
  each(
    [
      "8600123456789012",
      "8600-1234-5678-9012",
      "8600\u00a01234\u00a05678\u00a09012",
      "8600 1234 5678\n9012",
      "8600 1234 5678 9012 12/27",
      "14:35 8600 1234 5678 9012",
      "12.03.2024 8600 1234 5678 9012",
      "2024\n8600 1234 5678 9012"
    ],
    ["card 8600123456789012"]
  );
  each(["3782 822463 10005"], ["card 378282246310005"]);
  each(
    ["4111 1111 1111 1111 5555 5555 5555 4444"],
    ["card 4111111111111111", "card 5555555555554444"]
  );
});

test("a number that fails Luhn, a masked card and an account are no cards", () => {
  each(
    [
      "8600 1234 5678 9013",
      "8600 12** **** 9012",
      "4111 1111 1111 1111 0001",
      "20208600123456789012",
      "0000 0000 0000 0000"
    ],
    []
  );
});

test("phones are Uzbek unless they say otherwise", () => {
  each(
    ["+998 90 123 45 67", "998901234567", "(90) 123-45-67", "901234567", "+998 90 123 45 67 14:35"],
    ["phone +998901234567"]
  );
  each(["+7 (916) 123-45-67"], ["phone +79161234567"]);
  each(
    ["90 123 45 67, 71 200 00 00", "+998901234567 71 200-00-00 2-qavat"],
    ["phone +998901234567", "phone +998712000000"]
  );
});

test("amounts, dates and opening hours are no phones", () => {
  each(["901 234 567 soʻm", "9500000.00", "12.03.2024 14:35", "6-14 6-19 6-22", "123456789"], []);
});

test("only http and https links open, at the address that is shown", () => {
  each(["javascript:alert(1)", "ftp://example.com/a", "file:///a.txt", "Done.It works"], []);
  each(
    ["(HTTP://example.com/a?b=1).", "http://exam\u202eple.com/a?b=1"],
    ["link http://example.com/a?b=1"]
  );
  each(["https://example.com/4111111111111111"], ["link https://example.com/4111111111111111"]);
});
