import { betterOf, EXACT, GRADE_COUNT, KEEP, NO_MATCH } from "./grades.js";

/** In a link's letters, stands for any one character. */
export const ANY = "*";

const ANY_CODE = ANY.charCodeAt(0);
// Both alphabets, the digits, and one word's worth of any other letters.
const MAX_COLUMNS = 128;

let nodeCount = 0;

/** A place in a pattern. A word matches when its letters lead from the start to an end node. */
export const node = (isEnd = false) => ({ id: nodeCount++, isEnd, edges: [], skips: [] });

/** Lets `letters`, or nothing if empty, lead from one node to another, with an effect on the grade. */
export function link(from, letters, to, effect = KEEP) {
  if (!letters) {
    from.skips.push({ to, effect });
    return;
  }
  const next = letters.length === 1 ? to : node();
  from.edges.push({ code: letters.charCodeAt(0), to: next, effect });
  if (next !== to) link(next, letters.slice(1), to);
}

/** A node from which exactly these words match. */
export function wordsNode(words) {
  const nodes = new Map([["", node()]]);
  const nodeAfter = (letters) => {
    if (!nodes.has(letters)) {
      nodes.set(letters, node());
      link(nodeAfter(letters.slice(0, -1)), letters.slice(-1), nodes.get(letters));
    }
    return nodes.get(letters);
  };
  for (const word of words) nodeAfter(word).isEnd = true;
  return nodes.get("");
}

function reach(found, place, grade) {
  const key = place.id * GRADE_COUNT + grade;
  if (grade === NO_MATCH || found.keys.includes(key)) return;
  found.keys.push(key);
  if (place.isEnd) found.grade = betterOf(found.grade, grade);
  const { edges, skips } = place;
  if (edges.length) found.members.push({ edges, grade });
  for (let index = 0; index < skips.length; index++) {
    reach(found, skips[index].to, skips[index].effect[grade]);
  }
}

const nothingFound = () => ({ keys: [], members: [], grade: NO_MATCH, next: null });

/**
 * Turns a pattern into a machine that takes one table look-up per letter, however many spellings
 * the pattern holds. States are made as words need them. The state after a letter is
 * `state.next[columns[code]] ?? follow(state, code)`, and false when no match is left.
 * `state.grade` is the grade of a word that ends there.
 */
export function compile(pattern) {
  const states = new Map();
  // Column 0 is for every letter that no state made so far names.
  const columns = new Uint8Array(0x10000);
  let columnCount = 1;

  function stateOf(found) {
    if (!found.keys.length) return false;
    const name = found.keys.join();
    if (states.has(name)) return states.get(name);
    states.set(name, found);
    const next = new Array(MAX_COLUMNS).fill(advance(found, ANY_CODE));
    for (let member = 0; member < found.members.length; member++) {
      const { edges } = found.members[member];
      for (let index = 0; index < edges.length; index++) {
        const { code } = edges[index];
        if (code !== ANY_CODE) next[(columns[code] ||= columnCount++)] = null;
      }
    }
    found.next = next;
    return found;
  }

  function advance({ members }, code) {
    const found = nothingFound();
    for (let member = 0; member < members.length; member++) {
      const { edges, grade } = members[member];
      for (let index = 0; index < edges.length; index++) {
        const edge = edges[index];
        if (edge.code === code || edge.code === ANY_CODE) reach(found, edge.to, edge.effect[grade]);
      }
    }
    return stateOf(found);
  }

  const start = nothingFound();
  reach(start, pattern, EXACT);
  stateOf(start);
  const firstCodes = start.members.flatMap(({ edges }) => edges.map(({ code }) => code));

  return {
    start,
    columns,
    follow: (state, code) => (state.next[columns[code]] = advance(state, code)),
    /** What a matching word can start with. Just "" when that is any letter. */
    openings: start.next[0]
      ? [""]
      : [...new Set(firstCodes)].map((code) => String.fromCharCode(code))
  };
}
