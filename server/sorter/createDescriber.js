import createLexicon from "./createLexicon.js";
import { EMPTY_HASH, extendHash, hashOf } from "./hash.js";
import measureLayout from "./measureLayout.js";
import tokenize from "./tokenize.js";

const BUCKET_BITS = 18;
export const BUCKETS = 2 ** BUCKET_BITS;

const [WORD, STEM, ENDING, PAIR, OPENING, CLOSING] = [1, 2, 3, 4, 5, 6];
const STEM_LENGTHS = [4, 6];
const ENDING_LENGTHS = [2, 3, 5];

const isTaken = new Uint8Array(BUCKETS);

function wordBuckets({ letters, words }) {
  const buckets = [];
  const add = (kind, hash) => {
    const bucket = Math.imul(extendHash(hash, kind), 0x9e3779b1) >>> (32 - BUCKET_BITS);
    if (!isTaken[bucket]) buckets.push(bucket);
    isTaken[bucket] = 1;
  };
  let previous = EMPTY_HASH;
  for (const { start, end, before, after } of words) {
    const word = hashOf(letters, start, end);
    add(WORD, word);
    for (const length of STEM_LENGTHS) {
      if (end - start >= length) add(STEM, hashOf(letters, start, start + length));
    }
    for (const length of ENDING_LENGTHS) {
      if (end - start > length + 1) add(ENDING, hashOf(letters, end - length, end));
    }
    if (before) add(OPENING, extendHash(word, before));
    else add(PAIR, extendHash(extendHash(previous, PAIR), word));
    if (after) add(CLOSING, extendHash(word, after));
    previous = word;
  }
  for (const bucket of buckets) isTaken[bucket] = 0;
  return buckets;
}

/**
 * Turns a text into what the classifier sees: `buckets`, the hashes of its words, their parts and
 * their neighbours, and `measures` of its layout and topics.
 */
export default function createDescriber({ categories, vocabulary }) {
  const countTopics = createLexicon(vocabulary);
  const topics = vocabulary.topics.map(({ category, weight }) => ({
    category: categories.indexOf(category),
    weight
  }));

  return function describe(text) {
    const tokens = tokenize(text);
    const measures = measureLayout(tokens);
    const length = tokens.words.length + 4;
    const evidence = categories.map(() => 0);
    let allEvidence = 2;

    countTopics(tokens).forEach((count, topic) => {
      measures.push(Math.log1p(count) / 1.5, 2 * Math.sqrt(count / length));
      const { category, weight } = topics[topic];
      if (!weight) return;
      evidence[category] += count * weight;
      allEvidence += count * weight;
    });
    for (const sum of evidence) {
      measures.push(Math.log1p(sum) / 2, Math.sqrt(sum / length), (3 * sum) / allEvidence);
    }
    return { buckets: wordBuckets(tokens), measures };
  };
}
