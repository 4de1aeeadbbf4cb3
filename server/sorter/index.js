import { readFile } from "node:fs/promises";
import { classify } from "./classifier.js";
import createDescriber from "./createDescriber.js";
import { decodeModel, MODEL_PATH } from "./modelFile.js";

/** The sorter, with the committed model unless it is given another. It keeps no text. */
export default async function createSorter(model) {
  model ??= decodeModel(await readFile(MODEL_PATH));
  const describe = createDescriber(model);

  return {
    sort: async (items) =>
      items.map(({ id, text }) => ({ id, category: classify(model, describe(text)) }))
  };
}
