import maskText from "../../gallery/screenshots/maskText.js";
import createDescriber from "../../server/sorter/createDescriber.js";
import createCamera from "./createCamera.js";
import { languageOf } from "./readTexts.js";

const EXAMPLES_PER_CATEGORY_AND_LANGUAGE = 1800;

function groupsOf(rows, keyOf) {
  const keys = [...new Set(rows.map(keyOf))];
  return keys.map((key) => rows.filter((row) => keyOf(row) === key));
}

/**
 * Draws as many examples for each category in each language, and within those as many from each
 * source, so that neither a language nor a large source's style is taken for a category.
 */
export default function makeExamples(design, texts, random) {
  const describe = createDescriber(design);
  const capture = createCamera(random);

  function draw(rows, count) {
    const order = random.shuffled(rows);
    return Array.from({ length: count }, (_, at) => {
      const row = order[at % order.length];
      const text = capture(row, { onScreen: random.chance(row.isScreen ? 0.85 : 0.45) });
      const label = design.categories.indexOf(row.category);
      return { ...describe(maskText(text)), label, source: row.source };
    });
  }

  return groupsOf(texts, (row) => row.category + languageOf(row)).flatMap((group) => {
    const sources = groupsOf(group, ({ source }) => source);
    return sources.flatMap((rows) =>
      draw(rows, EXAMPLES_PER_CATEGORY_AND_LANGUAGE / sources.length)
    );
  });
}
