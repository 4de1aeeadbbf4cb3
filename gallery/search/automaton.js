import { betterOf, EXACT, GRADE_COUNT, KEEP, NO_MATCH } from "./grades.js";

/** In a link's letters, stands for any one character. */
export const ANY = "*";

const ANY_CODE = ANY.charCodeAt(0);
const ALPHABET = `${ANY}0123456789abcdefghijklmnopqrstuvwxyzöğşçабвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳ`;

/** Where in a state's table each letter is. Letters of other scripts share 0, which stays empty. */
export const COLUMNS = new Uint8Array(0x10000);
for (let at = 0; at < ALPHABET.length; at++) COLUMNS[ALPHABET.charCodeAt(at)] = at + 1;
export const COLUMN_COUNT = ALPHABET.length + 1;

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

const newState = () => ({
  keys: [],
  members: [],
  grade: NO_MATCH,
  next: null,
  named: [],
  namesOtherScript: false,
  otherwise: false
});

function reach(state, place, grade) {
  const key = place.id * GRADE_COUNT + grade;
  if (state.keys.includes(key)) return;
  state.keys.push(key);
  if (place.isEnd) state.grade = betterOf(state.grade, grade);
  const { edges, skips } = place;
  if (edges.length) state.members.push({ edges, grade });
  for (let index = skips.length - 1; index >= 0; index--) {
    const { to, effect } = skips[index];
    if (effect[grade]) reach(state, to, effect[grade]);
  }
}

/** Where a letter leads from a state, or with no `code`, where all letters do. */
function advance({ members }, code) {
  let state = false;
  for (let member = members.length - 1; member >= 0; member--) {
    const { edges, grade } = members[member];
    for (let index = edges.length - 1; index >= 0; index--) {
      const wanted = edges[index].code;
      if (wanted !== code && wanted !== ANY_CODE && code) continue;
      const { to, effect } = edges[index];
      if (effect[grade]) reach((state ||= newState()), to, effect[grade]);
    }
  }
  return state;
}

/**
 * Turns a pattern into a machine that takes one table look-up per letter, however many spellings
 * the pattern holds. States are made as words need them. The state after a letter is
 * `state.next[COLUMNS[code]] ?? follow(state, code)`, and false when no match is left.
 * `state.otherwise` follows any letter but those in `state.named`, and `state.grade` is the grade
 * of a word that ends there.
 */
export function compile(pattern) {
  const states = new Map();

  function known(state) {
    if (!state) return false;
    const name = state.keys.length > 1 ? state.keys.join() : state.keys[0];
    const earlier = states.get(name);
    if (earlier) return earlier;
    states.set(name, state);
    state.otherwise = known(advance(state, ANY_CODE));
    const next = new Array(COLUMN_COUNT).fill(state.otherwise);
    next[0] = null;
    for (let member = state.members.length - 1; member >= 0; member--) {
      const { edges, grade } = state.members[member];
      for (let index = edges.length - 1; index >= 0; index--) {
        const { code, effect } = edges[index];
        const column = COLUMNS[code];
        if (!effect[grade] || (column && next[column] === null)) continue;
        next[column] = null;
        state.named.push(code);
        if (!column) state.namesOtherScript = true;
      }
    }
    state.next = next;
    return state;
  }

  function follow(state, code) {
    const reached = known(advance(state, code));
    if (COLUMNS[code]) state.next[COLUMNS[code]] = reached;
    return reached;
  }

  const start = newState();
  reach(start, pattern, EXACT);
  return { start: known(start), follow };
}

/** Whether every word that gets this far has the state's grade, whatever letters remain. */
export const isSettled = (state) => state && state.otherwise === state;

/** The length of the shortest word that a machine matches, counted no further than `limit`. */
export function shortestMatch({ start }, limit) {
  let length = 0;
  for (let state = start; state && !state.grade && length < limit; state = advance(state)) length++;
  return length;
}
