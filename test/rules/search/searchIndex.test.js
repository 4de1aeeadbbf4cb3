import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { MAX_TEXT_LENGTH } from "../../../constants/limits.js";
import matchingLine from "../../../gallery/search/matchingLine.js";
import searchForm, { SEARCH_FORM_VERSION } from "../../../gallery/search/searchForm.js";
import createSearchIndex from "../../../gallery/search/searchIndex.js";
import { indexOf, searchIn } from "./searchIn.js";

const prepare = (index) => Array.from(index.prepare());

const WORDS = (
  "plov плов plovni palov goʻsht гўшт gosht osh oshni oshxona s с sh ш чай чая retsept рецепты " +
  "resept c0ffee coffee wi-fi CAXAP сахар AB1234567 8600 1234 12.50 000 5 🍕 سلام"
).split(" ");
const phrase = (maxLength) =>
  fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength }).map((list) => list.join(" "));
const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: fc.constantFrom(..."ogshyaцьъоў015 '‘-\n.,|!*İ\u0301\ud83d"), maxLength: 20 })
);

test("exact matches come first, then the newest", () => {
  const texts = ["retsept", "рецепт дня", "recept", "retseptlar", "рецепты", "retsipt"];
  assert.deepEqual(searchIn(texts, "retsept"), [
    "рецепт дня",
    "retsept",
    "recept",
    "рецепты",
    "retseptlar",
    "retsipt"
  ]);
  assert.deepEqual(searchIn(["1234", "912345"], "1234"), ["1234", "912345"]);
  assert.deepEqual(searchIn(["osh non", "osh nonlar"], "non osh"), ["osh non", "osh nonlar"]);
});

test("far guesses are shown only while nothing better is found", () => {
  assert.deepEqual(searchIn(["rice", "prlce"], "price"), ["prlce", "rice"]);
  assert.deepEqual(searchIn(["price", "rice", "prlce"], "price"), ["price", "prlce"]);
  assert.deepEqual(searchIn(["shahar", "сахар"], "shahar"), ["shahar"]);
  assert.deepEqual(searchIn(["борщ", "борт", "bosh"], "borsh"), ["борщ"]);
  assert.deepEqual(searchIn(["сок", "Сохранить"], "sok"), ["сок"]);
  assert.deepEqual(searchIn(["som", "something"], "soʻm"), ["som"]);
  assert.deepEqual(searchIn(["spaghetti"], "spaget"), ["spaghetti"]);
  assert.deepEqual(searchIn(["contract", "contains"], "contra"), ["contract"]);
});

test("a blank query is no search, and one with nothing to look for finds nothing", () => {
  const index = indexOf(["plov"]);
  assert.equal(index.search(""), null);
  assert.equal(index.search(" \n\u00a0"), null);
  assert.deepEqual(index.search("(.*)"), []);
});

test("F16: nothing of a removed or replaced text can be found", () => {
  const index = indexOf(Array.from({ length: 1200 }, (_, id) => `maxfiy 8600 ${id}`));
  prepare(index);
  for (let id = 1; id < 1200; id++) index.remove(id);
  index.set(0, searchForm("ochiq"), 0);
  for (const query of ["maxfiy", "m", "махфий", "maxfiu", "8600", "8", "8600 7"]) {
    assert.deepEqual(index.search(query), [], query);
  }
  assert.deepEqual(index.search("ochiq"), [0]);
});

test("results are the same before, during and after the warm-up, whatever changes meanwhile", () => {
  const ids = fc.nat(1500);
  const change = fc.tuple(ids, fc.option(phrase(6)), fc.nat(50));
  const query = fc.tuple(phrase(2), fc.nat(5)).map(([text, cut]) => text.slice(0, -cut) || text);
  const texts = fc.sample(phrase(6), { numRuns: 1100, seed: 1 });
  const stored = new Map(texts.map((text, id) => [id, [searchForm(text), id % 37]]));
  const load = () => {
    const index = createSearchIndex();
    for (const [id, [form, takenAt]] of stored) index.set(id, form, takenAt);
    return index;
  };
  const index = load();
  const warmUp = index.prepare();
  for (const [[id, text, takenAt], typed] of fc.sample(fc.tuple(change, query), {
    numRuns: 60,
    seed: 2
  })) {
    warmUp.next();
    if (text) {
      stored.set(id, [searchForm(text), takenAt]);
      index.set(id, ...stored.get(id));
    } else {
      stored.delete(id);
      index.remove(id);
    }
    assert.deepEqual(index.search(typed), load().search(typed), typed);
  }
  assert.ok(warmUp.next().done);
});

test("any text is a valid query, and finds itself if it holds anything to look for", () => {
  fc.assert(
    fc.property(awkwardText, awkwardText, (text, other) => {
      const index = indexOf([text, other]);
      if (searchForm(text)) assert.ok(index.search(text).includes(0));
      assert.ok(matchingLine(other, text).every((piece) => piece.text));
    }),
    { numRuns: 500, seed: 3 }
  );
});

test("10,000 pasted characters are a valid query", () => {
  const receipt = "Toʻlov cheki\n12.03.2024\n14:35\n25 000\nPlov va choy uchun pul toʻlandi";
  const index = indexOf([receipt, "plov"]);
  assert.deepEqual(index.search(`${receipt.replaceAll("\n", " ")} `.repeat(140)), [0]);
  for (const unit of ["a", "щ", "ь", "sh", "7", "7 ", "a-", "a1", "aб", "o'", "🍕", "(a+)+"]) {
    assert.deepEqual(index.search(unit.repeat(10000)), [], unit);
  }
});

test("the stored form changes only with its version, and stays small", () => {
  assert.deepEqual(
    [SEARCH_FORM_VERSION, searchForm("Go'sht, ПЛOВ va Wi-Fi: 25 000,50 so‘m. Café c0ld")],
    [1, "|25000.50|25000|50|25|000.50|000|0| gösht! плов wifi cafe c0ld cold! söm! va wi fi ld! c!"]
  );
  const unit = fc.constantFrom(..."абвгдежзиклмнопрст    12");
  const size = { minLength: MAX_TEXT_LENGTH, maxLength: MAX_TEXT_LENGTH };
  const [noise] = fc.sample(fc.string({ unit, ...size }), { numRuns: 1, seed: 4 });
  assert.ok(Buffer.byteLength(searchForm(noise)) < 12000);
});
