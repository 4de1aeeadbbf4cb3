import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, HOUR, MINUTE } from "../../../constants/time.js";
import i18n from "../../../locales/i18n.js";
import characterCount from "../../../utils/characterCount.js";
import describeError from "../../../utils/describeError.js";
import formatsFor from "../../../utils/formatsFor.js";
import SandiqError from "../../../utils/SandiqError.js";

const inEach = (name, value) =>
  ["en", "ru", "uz"].map((language) => formatsFor(language)[name](value).replace(/\s/g, " "));

test("dates are written as each language writes them", () => {
  const time = new Date(2026, 2, 3, 9, 5).getTime();
  assert.deepEqual(inEach("date", time), ["3 March 2026", "3 марта 2026", "2026-yil 3-mart"]);
  assert.deepEqual(inEach("day", time), ["3 March", "3 марта", "3-mart"]);
  assert.deepEqual(inEach("month", time), ["March 2026", "Март 2026", "Mart 2026"]);
  assert.deepEqual(inEach("month", "2026-03"), inEach("month", time));
  assert.equal(formatsFor("ru").dateTime(time), "3 марта 2026, 09:05");
});

test("counts and sizes take each language's marks and units", () => {
  assert.deepEqual(inEach("count", 1234567), ["1,234,567", "1 234 567", "1 234 567"]);
  assert.deepEqual(inEach("bytes", 2_450_000_001), ["2.5 GB", "2,5 ГБ", "2,5 GB"]);
  assert.deepEqual(inEach("bytes", 999_600), ["1 MB", "1 МБ", "1 MB"]);
  assert.deepEqual(inEach("bytes", 0), ["0 B", "0 Б", "0 B"]);
  assert.equal(i18n.t("photos", { count: 100000 }), "100,000 photos");
});

test("a size has at most three digits, and is within a twentieth of the truth", () => {
  const isFair = fc.property(fc.nat(999_999), fc.nat(8), (digits, zeros) => {
    const bytes = digits * 10 ** zeros;
    const [amount, unit] = formatsFor("en").bytes(bytes).split(/\s/);
    const shown = amount * 1000 ** ["B", "KB", "MB", "GB", "TB"].indexOf(unit);
    return amount.replace(".", "").length <= 3 && Math.abs(shown - bytes) <= bytes / 20;
  });
  fc.assert(isFair, { seed: 1 });
});

test("durations have the right plurals, and a countdown shows zero only at its end", () => {
  assert.deepEqual(inEach("duration", MINUTE), ["1 minute", "1 минуту", "1 daqiqa"]);
  assert.deepEqual(inEach("duration", 22 * DAY), ["22 days", "22 дня", "22 kun"]);
  assert.deepEqual([-5, 1, 59_001, HOUR + 4 * MINUTE].map(formatsFor("en").countdown), [
    "0:00",
    "0:01",
    "1:00",
    "1:04:00"
  ]);
});

test("an emoji, an accented letter and each Uzbek letter count as one", () => {
  const singles = ["👨‍👩‍👧‍👦", "🇺🇿", "👍🏽", "❤️", "и\u0306", "ў", "oʻ", "Gʻ", "o'", "g‘", "o’", "a", " "];
  const countsEach = fc.property(
    fc.array(fc.constantFrom(...singles)),
    (characters) => characterCount(characters.join("")) === characters.length
  );
  fc.assert(countsEach, { seed: 1 });
});

test("a failure is worded by its code, and anything else by a general line", () => {
  const t = i18n.getFixedT("ru");
  assert.match(describeError(new SandiqError("disk_full"), t), /место/);
  for (const error of [new SandiqError("never_heard_of"), new TypeError("x is null"), undefined]) {
    assert.equal(describeError(error, t), t("errors:unknown"));
  }
});
