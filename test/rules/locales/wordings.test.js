import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../../constants/languages.js";
import wordingsOf from "./wordingsOf.js";

const keysWhere = (language, isWrong) =>
  wordingsOf(language)
    .filter(isWrong)
    .map(({ key }) => key);

/** The placeholders of each key, over all its plural forms. */
function placeholdersOf(language) {
  const found = {};
  for (const { key, text } of wordingsOf(language)) {
    const names = text.match(/(?<={{)\w+/g) ?? [];
    found[key] = new Set([...(found[key] ?? []), ...names]);
  }
  return found;
}

for (const language of ["ru", "uz"]) {
  test(`${language} has the keys and placeholders that English has`, () => {
    assert.deepEqual(placeholdersOf(language), placeholdersOf("en"));
  });
}

for (const language of LANGUAGES) {
  test(`${language} has a plural form for every whole number`, () => {
    const rules = new Intl.PluralRules(language);
    const needed = [...new Set(Array.from({ length: 200 }, (_, count) => rules.select(count)))];
    const present = new Set(wordingsOf(language).map(({ key, form }) => `${key}_${form}`));
    const lacksOne = ({ key, form }) => form && needed.some((one) => !present.has(`${key}_${one}`));
    assert.deepEqual(keysWhere(language, lacksOne), []);
  });
}

test("the Russian singular shows its count where the plural does, as it also serves 21", () => {
  const counted = keysWhere("ru", ({ form, text }) => form === "many" && text.includes("{{count"));
  const hidesCount = ({ key, form, text }) =>
    form === "one" && counted.includes(key) && !text.includes("{{count");
  assert.deepEqual(keysWhere("ru", hidesCount), []);
});

test("Uzbek has U+02BB in oʻ and gʻ, and U+02BC elsewhere", () => {
  const wrongApostrophe = /[og]['`‘’ʼ]|[^og]ʻ|\p{L}['`‘’]\p{L}/iu;
  assert.deepEqual(
    keysWhere("uz", ({ text }) => wrongApostrophe.test(text)),
    []
  );
});

test("no sentence is left in English", () => {
  const english = new Set(wordingsOf("en").map(({ text }) => text));
  const isEnglish = ({ text }) => english.has(text) && /[a-z]{2} [a-z]{2}/.test(text);
  assert.deepEqual([...keysWhere("ru", isEnglish), ...keysWhere("uz", isEnglish)], []);
});
