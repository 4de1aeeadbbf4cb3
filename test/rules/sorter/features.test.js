import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { CATEGORIES } from "../../../constants/categories.js";
import readVocabulary from "../../../dev/training/readVocabulary.js";
import createDescriber from "../../../server/sorter/createDescriber.js";
import createTopicCounter from "../../../server/sorter/createTopicCounter.js";
import { decodeModel, MODEL_PATH } from "../../../server/sorter/modelFile.js";
import tokenize from "../../../server/sorter/tokenize.js";

const model = decodeModel(readFileSync(MODEL_PATH));
const describe = createDescriber(model);
const countTopics = createTopicCounter(model.vocabulary);

function topicsOf(text) {
  const { counts } = countTopics(tokenize(text));
  return model.vocabulary.topics
    .filter(({ weight }, at) => weight && counts[at])
    .map(({ topic }) => topic);
}

test("the committed model was trained with today's categories, vocabulary and measures", () => {
  assert.deepEqual(model.categories, CATEGORIES);
  assert.ok(JSON.stringify(model.vocabulary) === JSON.stringify(readVocabulary()), "npm run train");
  const hiddenUnits = model.outputWeights.length / CATEGORIES.length - 1;
  assert.equal(model.hiddenWeights.length, (describe("").measures.length + 1) * hiddenUnits);
});

test("script, apostrophes, spacing and masking change nothing that the sorter sees", () => {
  const plain = describe("Qoʻy goʻshti\n500 g");
  for (const text of ["Қўй гўшти\n500 г", "Qo'y  go`shti \r\n\r\n### g", "Qöy göşti\n500g"]) {
    assert.deepEqual(describe(text), plain, text);
  }
});

test("a term is found under its endings, and not inside another word", () => {
  for (const text of ["tomatoes", "морковью", "sabzilarni", "пиёзни", "гушт"]) {
    assert.deepEqual(topicsOf(text), ["ingredient"], text);
  }
  for (const text of ["butterfly", "рисунок", "tuzatish"]) {
    assert.ok(!topicsOf(text).includes("ingredient"), text);
  }
});

test("a phrase counts instead of its words, across a line break too", () => {
  assert.deepEqual(topicsOf("столовая"), ["venue"]);
  assert.deepEqual(topicsOf("столовые\nложки"), ["measure"]);
});

test("a short word is read in the text's own language", () => {
  assert.deepEqual(topicsOf("with the ham"), ["ingredient"]);
  assert.deepEqual(topicsOf("bu ham, shu ham siz uchun"), []);
});
