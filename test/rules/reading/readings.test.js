import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  doubtOf,
  isMisread,
  mergeReadings,
  tidyReading
} from "../../../gallery/screenshots/readings.js";

const seeded = { seed: 7, numRuns: 200 };

test("a reading is composed, single-spaced and free of blank lines and control characters", () => {
  assert.equal(tidyReading("  Чаи\u0306\t с\u00a0мятой\u200b\0 \r\n\n 5 "), "Чай с мятой\n5");
});

test("a reading is cut to 4,000 characters, never inside one", () => {
  const start = "я".repeat(3999);
  assert.equal(tidyReading(`${start}яя`), `${start}я`);
  assert.equal(tidyReading(`${start}🍇`), start);
  assert.equal(tidyReading(`${start}я\u0301`), start);
});

test("tidying any text twice changes nothing more", () => {
  const isStable = (text) => tidyReading(tidyReading(text)) === tidyReading(text);
  fc.assert(fc.property(fc.string({ unit: "binary" }), isStable), seeded);
});

test("F19: silence, and Cyrillic in Latin look-alikes, count as misread", () => {
  for (const text of ["", " \n", "nnoB c roBAAMHOM", "9:41\nnpuBeT, KaK Aena?", "Kyŭ rywTu"]) {
    assert.ok(isMisread(text), text);
  }
});

test("English, Uzbek, brand names, codes and real Cyrillic do not", () => {
  for (const text of [
    "Add the rice and cook for 20 minutes",
    "Qoʻy goʻshti va sabzi",
    "iPhone YouTube WhatsApp PayPal eBay MacBook",
    "HOME TEAM TOTAL $34.00",
    "8600 1234 5678 9012",
    "Плов с говядиной"
  ]) {
    assert.ok(!isMisread(text), text);
  }
});

test("doubt rises from clean text through sparse text to look-alikes", () => {
  const clean = doubtOf("Fry the onions until golden, then add the lamb and the sliced carrots");
  const sparse = doubtOf("9:41 OK");
  assert.ok(clean < sparse && sparse < doubtOf("Samsung Galaxy HoBbIM TeneoOH"));
});

for (const [name, quick, thorough, merged] of [
  ["Cyrillic is Tesseract's", "nnoB c roBAAMHOM", "Плов с говядиной", "Плов с говядиной"],
  ["Latin is the system's", "Homemade pizza", "Hornemade pizza", "Homemade pizza"],
  ["a mixed line takes from both", "KynuTb Samsung", "Купить Sarnsung", "Купить Samsung"],
  [
    "a line that one missed stays",
    "Menu\nSALE\nTotal",
    "Menu\nTotal\nЧек",
    "Menu\nSALE\nTotal\nЧек"
  ],
  ["a missed number stays", "UToro 45000", "Итого", "Итого 45000"],
  ["a row in two parts is not doubled", "Flat white\n$10", "Flat white $10", "Flat white $10"],
  ["nor is one joined", "Flat white $10", "Flat white\n$10", "Flat white\n$10"],
  ["nor a number spaced otherwise", "Karta 86001234", "Karta 8600 1234", "Karta 8600 1234"],
  [
    "lines that differ a little both stay",
    "Narx 1200\nNarx 1300",
    "Narx 1300",
    "Narx 1200\nNarx 1300"
  ],
  ["silence loses nothing", "Hello", "", "Hello"]
]) {
  test(`merging: ${name}`, () => assert.equal(mergeReadings(quick, thorough), merged));
}

test("merging keeps each line once, whichever lines each reader missed", () => {
  const lines = ["Harbour Coffee", "Banana bread 6.00", "Savatga qoʻshish", "Total 34.50", "Wi-Fi"];
  const keepsEachOnce = (quick, thorough) => {
    const merged = mergeReadings(quick.join("\n"), thorough.join("\n")).split("\n");
    assert.deepEqual(merged.filter(Boolean).sort(), [...new Set([...quick, ...thorough])].sort());
  };
  fc.assert(fc.property(fc.subarray(lines), fc.subarray(lines), keepsEachOnce), seeded);
});
