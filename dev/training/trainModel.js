import { CATEGORIES } from "../../constants/categories.js";
import createRandom from "./createRandom.js";
import fitModel from "./fitModel.js";
import makeExamples from "./makeExamples.js";
import { readWrittenTexts } from "./readTexts.js";
import readVocabulary from "./readVocabulary.js";

const SEED = 2027;

/** A model of these public texts and the model-written ones. The same texts give the same model. */
export default function trainModel(publicTexts) {
  const random = createRandom(SEED);
  const design = { categories: CATEGORIES, vocabulary: readVocabulary() };
  const examples = makeExamples(design, [...publicTexts, ...readWrittenTexts()], random);
  return { ...design, ...fitModel(CATEGORIES, examples, random) };
}
