import createTermFinder, { LANGUAGES } from "./createTermFinder.js";
import { EMPTY_HASH, extendHash, hashOf } from "./hash.js";

const REPEAT_WEIGHT = 0.35;
const OPENING_WORDS = 5;
const SHORTEST_STEM = 2;
// A short word in a language that the text hardly uses is a false friend: "ham" in Uzbek, "non" in
// English.
const SHORT_WORD = 4;
const MINOR_LANGUAGE_SHARE = 0.2;

function weighLanguages(finds) {
  const uses = new Float64Array(LANGUAGES.length);
  for (const { senses } of finds) {
    for (const { language } of senses) {
      if (language >= 0) uses[language] += 1 / senses.length;
    }
  }
  return {
    main: LANGUAGES[uses.indexOf(Math.max(...uses))],
    isMinor: (language) => language >= 0 && uses[language] < finds.length * MINOR_LANGUAGE_SHARE
  };
}

/** Counts grammatical forms, such as the past tense, by each word's longest listed ending. */
function createFormCounter(forms) {
  const byEnding = Object.fromEntries(LANGUAGES.map((language) => [language, new Map()]));
  for (const [topic, language, ending] of forms) {
    const topics = byEnding[language];
    const backwards = Buffer.from(ending).reverse();
    for (let length = 1; length < backwards.length; length++) {
      const part = hashOf(backwards, 0, length);
      if (!topics.has(part)) topics.set(part, null);
    }
    topics.set(hashOf(backwards), topic);
  }

  return function countForms({ letters, words }, language, counts) {
    const topics = byEnding[language];
    for (const { start, end } of words) {
      let hash = EMPTY_HASH;
      let longest = null;
      for (let at = end - 1; at >= start + SHORTEST_STEM; at--) {
        hash = extendHash(hash, letters[at]);
        const topic = topics.get(hash);
        if (topic === undefined) break;
        longest = topic ?? longest;
      }
      if (longest !== null) counts[longest]++;
    }
  };
}

/**
 * Gives a text's `counts` of terms by topic, and the topics of its `opening`, where a title would
 * be. A topic is the same in every language, which is how English and Russian texts teach the
 * sorter about Uzbek ones.
 */
export default function createTopicCounter(vocabulary) {
  const findTerms = createTermFinder(vocabulary);
  const countForms = createFormCounter(vocabulary.forms);

  return function countTopics(tokens) {
    const { words } = tokens;
    const finds = findTerms(tokens);
    const { main, isMinor } = weighLanguages(finds);
    const counts = new Float64Array(vocabulary.topics.length);
    const countedAt = new Array(counts.length).fill(-1);
    const opening = [];
    const seen = new Set();

    for (const { senses, firstWord, lastWord } of finds) {
      const isShort = words[lastWord].end - words[firstWord].start <= SHORT_WORD;
      for (const sense of senses) {
        if (isShort && isMinor(sense.language)) continue;
        for (const topic of sense.topics) {
          if (countedAt[topic] === firstWord) continue;
          countedAt[topic] = firstWord;
          counts[topic] += seen.has(sense.hash) ? REPEAT_WEIGHT : 1;
          if (firstWord < OPENING_WORDS) opening.push(topic);
        }
      }
      for (const { hash } of senses) seen.add(hash);
    }
    countForms(tokens, main, counts);
    return { counts, opening };
  };
}
