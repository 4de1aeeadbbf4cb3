import { EMPTY_HASH, extendHash, hashOf } from "./hash.js";

export const LANGUAGES = ["en", "ru", "uz"];
const [ENGLISH, RUSSIAN] = LANGUAGES.keys();
const SLOT_BITS = 16;

const slotOf = (hash) => hash >>> (32 - SLOT_BITS);
const hashOfText = (text, start = EMPTY_HASH) => Buffer.from(text).reduce(extendHash, start);

/**
 * A hash table with a node for each stem and way that it inflects. It is asked about every
 * beginning of every word, which a Map makes the sorter's slowest step. The next word of a phrase
 * is hashed on from its node's `onward`.
 */
function indexTerms({ paradigms, terms }) {
  const endingSets = paradigms.map(
    ({ endings }) => endings && new Set(endings.map((it) => hashOfText(it)))
  );
  const slots = new Array(2 ** SLOT_BITS).fill(null);

  function nodeFor(hash, paradigm) {
    const first = slots[slotOf(hash)];
    for (let node = first; node; node = node.nextInSlot) {
      if (node.hash === hash && node.paradigm === paradigm) return node;
    }
    return (slots[slotOf(hash)] = {
      hash,
      nextInSlot: first,
      language: LANGUAGES.indexOf(paradigms[paradigm].language),
      endings: endingSets[paradigm],
      topics: null,
      onward: null,
      paradigm
    });
  }

  for (const [topic, ...words] of terms) {
    let node = null;
    for (const [stem, paradigm] of words) {
      if (node) node.onward = extendHash(node.hash, node.paradigm);
      node = nodeFor(hashOfText(stem, node?.onward), paradigm);
    }
    node.topics = [...(node.topics ?? []), topic];
  }
  return slots;
}

/**
 * Finds the vocabulary's terms in a text, under any of their endings. Each find is the longest
 * phrase at its place, as `{ firstWord, lastWord, senses }`. A sense has `topics`, a `hash` and a
 * `language`, which is its place in LANGUAGES or -1 for a name.
 */
export default function createTermFinder(vocabulary) {
  const slots = indexTerms(vocabulary);

  function extend(find, tokens, at, hash) {
    const { letters, words } = tokens;
    const { start, end, isCyrillic } = words[at];
    const ruledOut = isCyrillic ? ENGLISH : RUSSIAN;
    for (let cut = start + 1; cut <= end; cut++) {
      hash = extendHash(hash, letters[cut - 1]);
      for (let node = slots[slotOf(hash)]; node !== null; node = node.nextInSlot) {
        if (node.hash !== hash || node.language === ruledOut) continue;
        if (node.endings !== null && !node.endings.has(hashOf(letters, cut, end))) continue;
        if (node.topics !== null && cut >= find.cut) {
          if (cut > find.cut) find.senses = [node];
          else find.senses.push(node);
          find.cut = cut;
          find.lastWord = at;
        }
        if (node.onward !== null && at + 1 < words.length)
          extend(find, tokens, at + 1, node.onward);
      }
    }
  }

  return function findTerms(tokens) {
    const finds = [];
    for (let at = 0; at < tokens.words.length; at++) {
      const find = { firstWord: at, lastWord: at, senses: null, cut: 0 };
      extend(find, tokens, at, EMPTY_HASH);
      if (find.senses) finds.push(find);
      at = find.lastWord;
    }
    return finds;
  };
}
