import { ANY, link, node } from "./automaton.js";
import { KEEP, LIKELY_SLIP, RESPELL, SLIP } from "./grades.js";
import { CYRILLIC, LATIN, pairs, scriptOf } from "./letters.js";
import { DIGRAPHS, OTHER_DIGRAPHS } from "./spellings.js";

const LATIN_DIGRAPHS = [...new Set(DIGRAPHS.map(([latin]) => latin))];
const TYPED_DIGRAPHS = [...DIGRAPHS, ...OTHER_DIGRAPHS.filter(([latin]) => /^.h$/.test(latin))];

// What readers confuse, and the o and a of words that Uzbek and Russian share: somsa, самса.
const LIKELY_SLIPS = pairs(
  "l:i i:l e:c c:e o:a a:o u:v t:f и:н,п н:и,п п:л,н л:п,д е:с с:е о:а а:о"
);

export const isTrusted = ({ effect }) => effect === KEEP || effect === RESPELL;

/** A node from which any one letter leads on, or also sh, ch, ts, ya, yo or yu. */
function anySound(to, withDigraphs) {
  const before = node();
  link(before, ANY, to);
  if (!withDigraphs) return before;
  for (const digraph of LATIN_DIGRAPHS) link(before, digraph, to);
  return before;
}

const swappedAtJoint = (head, tail) =>
  head.slice(0, -1) + tail.charAt(0) + head.slice(-1) + tail.slice(1);

/**
 * Adds one slip to a word's pattern: a letter changed, added, dropped, or swapped with the next.
 * `places` has a node for each place in the word. A slip in the last letter leads to `changedEnd`
 * or `droppedEnd` instead, or it would match every word that starts with the letters before it.
 */
export function addSlips({ word, script, steps, places, changedEnd, droppedEnd }) {
  const crosses = script !== scriptOf(word);
  // All slips at a place sit behind one link, which a match that has had its slip does not pass.
  const slipAt = places.map(() => node());
  const anySoundTo = places.map((place, at) =>
    anySound(at === word.length ? changedEnd : place, crosses && script === LATIN)
  );
  const dropOrChange = (from, to) => {
    link(slipAt[from], "", to === word.length ? droppedEnd : places[to]);
    link(slipAt[from], "", anySoundTo[to]);
  };
  const slip = (from, letters, to) => link(slipAt[from], letters, places[to]);

  const stepsFrom = places.map(() => []);
  for (const step of steps) if (isTrusted(step)) stepsFrom[step.from].push(step);

  for (let from = 0; from < word.length; from++) {
    link(places[from], "", slipAt[from], SLIP);
    link(slipAt[from], "", anySoundTo[from]);
    dropOrChange(from, from + 1);
    for (const { to, letters, effect } of stepsFrom[from]) {
      for (const next of stepsFrom[to]) {
        slip(from, next.letters + letters, next.to);
        if (letters.length > 1 || next.letters.length > 1) {
          slip(from, swappedAtJoint(letters, next.letters), next.to);
        }
      }
      if (!crosses || effect !== KEEP) continue;
      if (to - from > 1) dropOrChange(from, to);
      if (letters.length === 2) {
        const [one, two] = letters;
        for (const broken of [one + ANY, ANY + two, two + one, one + ANY + two]) {
          slip(from, broken, to);
        }
      }
    }
    if (crosses && script === CYRILLIC) addBrokenDigraphs(word, from, stepsFrom[from + 1], slip);
  }
}

/** One slip inside a typed sh or ya, which in Cyrillic would count as two. */
function addBrokenDigraphs(word, from, middleSteps, slip) {
  const first = word[from];
  const second = word[from + 1];
  if (!second) return;
  for (const { 0: typed, 1: letter } of TYPED_DIGRAPHS) {
    const isSwapped = first === typed[1] && second === typed[0];
    if (isSwapped || (first === typed[0]) !== (second === typed[1])) slip(from, letter, from + 2);
    if (first !== typed[0] || word[from + 2] !== typed[1]) continue;
    slip(from, letter, from + 3);
    for (const { to, letters } of middleSteps) {
      if (to !== from + 2) continue;
      slip(from, letter + letters, from + 3);
      slip(from, letters + letter, from + 3);
    }
  }
}

/** Adds only the likeliest slips, which are worth showing even beside the word itself. */
export function addLikelySlips(steps, places) {
  for (const { from, to, letters, effect } of steps) {
    if (effect !== KEEP) continue;
    for (const { 0: meant, 1: read } of LIKELY_SLIPS) {
      if (meant === letters) link(places[from], read, places[to], LIKELY_SLIP);
    }
  }
}
