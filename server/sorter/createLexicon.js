import { EMPTY_HASH, extendHash, hashOf } from "./hash.js";

const REPEAT_WEIGHT = 0.35;
// A short word in a language that the text hardly uses is a false friend: "ham" in Uzbek, "non" in
// English.
const SHORT_WORD = 4;
const MINOR_LANGUAGE_SHARE = 0.2;

const hashOfText = (text) => hashOf(Buffer.from(text));

function indexTerms({ paradigms, terms }) {
  const inflections = paradigms.map(({ language, endings }) => ({
    language,
    inLatin: language !== "ru",
    inCyrillic: language !== "en",
    endings: endings && new Set(endings.map(hashOfText))
  }));
  const root = { next: new Map() };
  for (const [topic, ...words] of terms) {
    let node = root;
    for (const [stem, paradigm] of words) {
      const key = hashOfText(stem);
      const inflection = inflections[paradigm];
      node.next ??= new Map();
      if (!node.next.has(key)) node.next.set(key, []);
      const siblings = node.next.get(key);
      node = siblings.find((sibling) => sibling.inflection === inflection);
      if (!node) siblings.push((node = { inflection, topics: [], next: null }));
    }
    node.topics.push(topic);
  }
  return root.next;
}

/** Puts in `best` the terms that cover the most words from `at` on, by the longest stem. */
function findTerms(stems, tokens, at, best) {
  const { letters, words } = tokens;
  const { start, end, isCyrillic } = words[at];
  let hash = EMPTY_HASH;
  for (let cut = start + 1; cut <= end; cut++) {
    hash = extendHash(hash, letters[cut - 1]);
    const nodes = stems.get(hash);
    if (!nodes) continue;
    for (const node of nodes) {
      const { inLatin, inCyrillic, endings } = node.inflection;
      if (!(isCyrillic ? inCyrillic : inLatin)) continue;
      if (endings && !endings.has(hashOf(letters, cut, end))) continue;
      if (node.topics.length && cut >= best.cut) {
        if (cut > best.cut) best.nodes = [];
        best.nodes.push(node);
        best.cut = cut;
        best.lastWord = at;
      }
      if (node.next && at + 1 < words.length) findTerms(node.next, tokens, at + 1, best);
    }
  }
}

/**
 * Counts a text's terms by topic. A topic is the same in every language, which is how English and
 * Russian texts teach the sorter about Uzbek ones.
 */
export default function createLexicon(vocabulary) {
  const stems = indexTerms(vocabulary);

  return function countTopics(tokens) {
    const { words } = tokens;
    const found = [];
    const uses = { en: 0, ru: 0, uz: 0, all: Infinity };
    for (let at = 0; at < words.length; at++) {
      const best = { nodes: null, cut: 0, firstWord: at, lastWord: at };
      findTerms(stems, tokens, at, best);
      if (!best.nodes) continue;
      for (const { inflection } of best.nodes) uses[inflection.language] += 1 / best.nodes.length;
      found.push(best);
      at = best.lastWord;
    }

    const counts = new Array(vocabulary.topics.length).fill(0);
    const countedAt = new Array(counts.length).fill(-1);
    const seen = new Set();
    for (const { nodes, firstWord, lastWord } of found) {
      const isShort = words[lastWord].end - words[firstWord].start <= SHORT_WORD;
      for (const node of nodes) {
        const isMinor = uses[node.inflection.language] < found.length * MINOR_LANGUAGE_SHARE;
        if (isShort && isMinor) continue;
        for (const topic of node.topics) {
          if (countedAt[topic] !== firstWord) counts[topic] += seen.has(node) ? REPEAT_WEIGHT : 1;
          countedAt[topic] = firstWord;
        }
        seen.add(node);
      }
    }
    return counts;
  };
}
