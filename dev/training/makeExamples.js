import maskText from "../../gallery/screenshots/maskText.js";
import createDescriber from "../../server/sorter/createDescriber.js";
import createCamera from "./createCamera.js";
import { languageOf } from "./readTexts.js";

const EXAMPLES_PER_CATEGORY_AND_LANGUAGE = 1800;
// A page about one of these wanders into history or news and is still about it.
const MAY_DIGRESS = ["recipes", "products", "places", "movies"];

const SHARE_OF_SCREENS = 0.25;
const LARGEST_SOURCE = 150;

const weightOf = (source) => Math.sqrt(Math.min(source.length, LARGEST_SOURCE));
const groupOf = (row) => [row.category, languageOf(row), Boolean(row.isScreen)].join();
const isWrittenProse = ({ isWritten, isScreen }) => isWritten && !isScreen;

function groupsOf(rows, keyOf) {
  const keys = [...new Set(rows.map(keyOf))];
  return keys.map((key) => rows.filter((row) => keyOf(row) === key));
}

/**
 * Draws as many examples for each category in each language, and spreads them over its sources, so
 * that neither a language nor a large source's style is taken for a category.
 */
export default function makeExamples(design, texts, random) {
  const { chance, pick, shuffled } = random;
  const describe = createDescriber(design);
  const capture = createCamera(random);
  const digressions = texts.filter((row) => isWrittenProse(row) && row.category === "other");

  // Written prose is short, and length alone must not tell a category.
  function lengthened(row, siblings) {
    const { category, lang } = row;
    const more = pick(category === "quotes" ? [0, 0, 0, 0, 1] : [0, 0, 1, 2, 4]);
    const parts = [row, ...Array.from({ length: more }, () => pick(siblings))];
    if (MAY_DIGRESS.includes(category) && chance(0.2)) {
      parts.push(pick(digressions.filter((other) => other.lang === lang)));
    }
    const gap = ["chats", "quotes"].includes(category) ? "\n" : pick([" ", "\n"]);
    return { ...row, text: parts.map(({ text }) => text).join(gap) };
  }

  function draw(rows, count) {
    const order = shuffled(rows);
    return Array.from({ length: count }, (_, at) => {
      const row = order[at % order.length];
      const onScreen = chance(row.isScreen ? 0.85 : 0.45);
      const text = capture(isWrittenProse(row) ? lengthened(row, rows) : row, { onScreen });
      return { ...describe(maskText(text)), label: design.categories.indexOf(row.category) };
    });
  }

  return groupsOf(texts, groupOf).flatMap((group) => {
    const share = group[0].isScreen ? SHARE_OF_SCREENS : 1 - SHARE_OF_SCREENS;
    const sources = groupsOf(group, ({ source }) => source);
    const total = sources.reduce((sum, rows) => sum + weightOf(rows), 0);
    return sources.flatMap((rows) =>
      draw(rows, (EXAMPLES_PER_CATEGORY_AND_LANGUAGE * share * weightOf(rows)) / total)
    );
  });
}
