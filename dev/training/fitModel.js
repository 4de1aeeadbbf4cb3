import fitNetwork from "./fitNetwork.js";
import fitWords from "./fitWords.js";

/** The weights that tell the `label` of each described text. */
export default function fitModel(categories, examples, random) {
  return { ...fitWords(categories, examples, random), ...fitNetwork(categories, examples, random) };
}
