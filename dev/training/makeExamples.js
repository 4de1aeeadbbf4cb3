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

  // Written prose is short, and length alone must not tell a category.
  function lengthened(row, rows) {
    if (!row.isWritten || row.isScreen) return row;
    const more = Array.from(
      { length: random.pick(row.category === "quotes" ? [0, 0, 0, 0, 1] : [0, 0, 1, 2, 4]) },
      () => random.pick(rows).text
    );
    const gap = ["chats", "quotes"].includes(row.category) ? "\n" : random.pick([" ", "\n"]);
    return { ...row, text: [row.text, ...more].join(gap) };
  }

  function draw(rows, count) {
    const order = random.shuffled(rows);
    return Array.from({ length: count }, (_, at) => {
      const row = lengthened(order[at % order.length], rows);
      const text = capture(row, { onScreen: random.chance(row.isScreen ? 0.85 : 0.45) });
      const label = design.categories.indexOf(row.category);
      return { ...describe(maskText(text)), label };
    });
  }

  return groupsOf(texts, (row) => row.category + languageOf(row)).flatMap((group) => {
    const sources = groupsOf(group, ({ source }) => source);
    return sources.flatMap((rows) =>
      draw(rows, EXAMPLES_PER_CATEGORY_AND_LANGUAGE / sources.length)
    );
  });
}
