import assert from "node:assert/strict";
import { test } from "node:test";
import { CATEGORIES } from "../../../constants/categories.js";
import createRandom from "../../../dev/training/createRandom.js";
import fitModel from "../../../dev/training/fitModel.js";
import makeExamples from "../../../dev/training/makeExamples.js";
import { readWrittenTexts } from "../../../dev/training/readTexts.js";
import readVocabulary from "../../../dev/training/readVocabulary.js";
import createSorter from "../../../server/sorter/index.js";
import { decodeModel, encodeModel } from "../../../server/sorter/modelFile.js";

test("training repeats exactly, and what it learns in English holds in Uzbek", async () => {
  const categories = ["recipes", "other"];
  const design = { categories: CATEGORIES, vocabulary: readVocabulary() };
  const texts = readWrittenTexts().filter(
    ({ category, lang }) => lang === "en" && categories.includes(category)
  );
  const [first, second] = [createRandom(1), createRandom(1)].map((random) =>
    encodeModel({ ...design, ...fitModel(CATEGORIES, makeExamples(design, texts, random), random) })
  );
  assert.ok(first.equals(second));

  const sorter = await createSorter(decodeModel(first));
  const sorted = await sorter.sort([
    { id: "recipes", text: "Piyozni toʻgʻrab, qozonda qovuring va tuz seping" },
    { id: "other", text: "Созламалар: мавзу, тил ва билдиришномалар" }
  ]);
  assert.deepEqual(
    sorted.map(({ category }) => category),
    categories
  );
});
