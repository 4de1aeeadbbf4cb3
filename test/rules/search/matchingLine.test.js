import assert from "node:assert/strict";
import test from "node:test";
import matchingLine from "../../../gallery/search/matchingLine.js";

const shown = (text, query) =>
  matchingLine(text, query)
    .map((piece) => (piece.marked ? `[${piece.text}]` : piece.text))
    .join("");

test("the match is marked as the screenshot spells it", () => {
  assert.equal(shown("12:30\nПлов с говядиной\nМеню", "govyadina plov"), "[Плов] с [говядиной]");
  assert.equal(shown("  Qo‘y  go‘shti, 1 kg \r\nNarxi", "гушт"), "Qo‘y [go‘shti], 1 kg");
  assert.equal(shown("İzmir 🍕 ﬁsh kabob", "kabob"), "Izmir 🍕 fish [kabob]");
});

test("only the digits asked for are marked in a number", () => {
  assert.equal(shown("Karta 8600 1234 5678 9012", "345678"), "Karta 8600 12[34 5678] 9012");
  assert.equal(shown("Tel: (90) 123-45-67", "+998901234567"), "Tel: ([90) 123-45-67]");
});

test("the line with most of the query wins, then the one that matches best", () => {
  assert.equal(shown("Osh\nOsh va non\nNon", "non osh"), "[Osh] va [non]");
  assert.equal(shown("Oshxona\nBugun osh", "osh"), "Bugun [osh]");
  assert.equal(shown("Чай с молоком\nГовядина", "с говядиной"), "[Говядина]");
});

test("a long line is shortened around the match, between words", () => {
  const line = shown(`${"avval ".repeat(30)}palov${" keyin".repeat(30)}`, "palov");
  assert.match(line, /^…(avval ){2,4}\[palov\]( keyin)+…$/);
  assert.ok(line.length < 100);
});

test("shortening never splits an emoji", () => {
  for (const padding of ["", "."]) {
    assert.ok(shown(`${"🍕".repeat(60)}${padding}osh${"🍕".repeat(60)}`, "osh").isWellFormed());
  }
});

test("without a match the first line is shown unmarked", () => {
  assert.equal(shown("\nSalom\ndunyo", "plov"), "Salom");
  assert.equal(shown("Salom", ""), "Salom");
  assert.deepEqual(matchingLine(" ", "plov"), []);
});
