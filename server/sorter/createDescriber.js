import createTopicCounter from "./createTopicCounter.js";
import hashWords from "./hashWords.js";
import measureLayout from "./measureLayout.js";
import tokenize from "./tokenize.js";

/**
 * Turns a text into what the classifier sees: the `buckets` that its words hash to, and `measures`
 * of its layout and topics, each scaled to about 0 to 1.
 */
export default function createDescriber({ categories, vocabulary }) {
  const countTopics = createTopicCounter(vocabulary);
  const topics = vocabulary.topics.map(({ category, weight }) => ({
    category: categories.indexOf(category),
    weight
  }));

  function measureTopics(tokens) {
    const { counts, opening } = countTopics(tokens);
    const length = tokens.words.length + 4;
    const measures = [];
    const evidence = categories.map(() => ({ overall: 0, inOpening: 0 }));
    let allEvidence = 2;

    topics.forEach(({ category, weight }, topic) => {
      const count = counts[topic];
      measures.push(count && Math.log1p(count) / 1.5, 2 * Math.sqrt(count / length));
      if (!count || !weight) return;
      evidence[category].overall += count * weight;
      if (opening.includes(topic)) evidence[category].inOpening += weight;
      allEvidence += count * weight;
    });
    for (const { overall, inOpening } of evidence) {
      measures.push(Math.log1p(overall) / 2, Math.sqrt(overall / length));
      measures.push((3 * overall) / allEvidence, Math.log1p(inOpening));
    }
    return measures;
  }

  return function describe(text) {
    const tokens = tokenize(text);
    return {
      buckets: hashWords(tokens),
      measures: measureLayout(tokens).concat(measureTopics(tokens))
    };
  };
}
