import { ANY, link, node } from "./automaton.js";
import { DISGUISED, stemsOf } from "./endings.js";
import {
  BEGUN,
  DOUBT,
  DOUBTFUL,
  effect,
  EXACT,
  GUESSED,
  NO_MATCH,
  RESPELT,
  SLIPPED,
  UNLIKELY
} from "./grades.js";
import { CYRILLIC, LATIN, scriptOf } from "./letters.js";
import { drawnIn } from "./lookAlikes.js";
import { addLikelySlips, addSlips, isTrusted } from "./slips.js";
import { DIGRAPHS, LONGER_WORD, OTHER_DIGRAPHS, soundCount, spellingSteps } from "./spellings.js";

const END = node(true);
const ANY_REST = node(true);
link(ANY_REST, ANY, ANY_REST);
const MORE_LETTERS = node();
link(MORE_LETTERS, ANY, ANY_REST);
// A Cyrillic с or ц is a whole sound, never the first half of sh or ch.
const MORE_BUT_H = node();
for (const letter of "abcdefgijklmnopqrstuvwxyzöğşç0123456789") link(MORE_BUT_H, letter, ANY_REST);

const HALF_TYPED = [
  [DIGRAPHS, effect({ clean: BEGUN, unmarked: UNLIKELY })],
  [OTHER_DIGRAPHS, effect({ clean: UNLIKELY })]
];

/** One slip turns many a word of five letters into another: price and rice, шаҳар and сахар. */
function slipInWhole(length) {
  if (length > LONGER_WORD) return SLIPPED;
  return length === LONGER_WORD ? UNLIKELY : GUESSED;
}

/** The less of a word there is to go by, the less a slip in it is worth. */
function slipInPart(size, { guessedFrom, sureFrom }) {
  if (size >= sureFrom) return SLIPPED;
  return size >= guessedFrom ? GUESSED : NO_MATCH;
}

const asWholeWord = (slipped) =>
  effect({
    exact: EXACT,
    clean: RESPELT,
    unmarked: RESPELT,
    doubtful: DOUBTFUL,
    slipped,
    misread: SLIPPED
  });

const asStartOfWord = (size) =>
  effect({
    clean: BEGUN,
    unmarked: UNLIKELY,
    doubtful: size >= LONGER_WORD ? DOUBTFUL : NO_MATCH,
    slipped: slipInPart(size, { guessedFrom: 6, sureFrom: 8 })
  });

const withEndingAdded = ({ set }, slipped) =>
  effect({
    clean: BEGUN,
    slipped,
    misread: SLIPPED,
    ...(!set.isRussian && { unmarked: BEGUN, doubtful: DOUBTFUL })
  });

const withEndingSwapped = ({ size, set }) =>
  effect({
    clean: BEGUN,
    unmarked: set.isRussian ? NO_MATCH : BEGUN,
    doubtful: size >= (set.isRussian ? 4 : 3) ? DOUBTFUL : NO_MATCH,
    slipped: slipInPart(size, { guessedFrom: 5, sureFrom: 6 })
  });

const placesIn = (word) => Array.from({ length: word.length + 1 }, () => node());

/** The word as it sounds, written in one script. */
function bySound({ word, size, stems, maySlip }, script, steps) {
  const typedIn = scriptOf(word);
  const places = placesIn(word);
  for (const step of steps) link(places[step.from], step.letters, places[step.to], step.effect);

  const slipped = slipInWhole(script === typedIn ? word.length : size);
  const last = places[word.length];
  const finished = node();
  link(last, "", finished);
  link(finished, "", END, asWholeWord(slipped));
  const more = script === LATIN && /.[сц]$/.test(word) ? MORE_BUT_H : MORE_LETTERS;
  link(last, "", more, asStartOfWord(size));

  for (const stem of stems) {
    // In Latin letters a short stem under a Russian ending is mostly English: pasta, past, paste.
    if (stem.set.isRussian && script === LATIN && stem.size < LONGER_WORD) continue;
    const endings = stem.set.nodeIn(script);
    if (stem.length === word.length) link(finished, "", endings, withEndingAdded(stem, slipped));
    else link(places[stem.length], "", endings, withEndingSwapped(stem));
  }
  if (typedIn === LATIN && script === CYRILLIC) addHalfTypedSounds(word, places);
  if (maySlip) {
    addSlips({ word, script, steps, places, changedEnd: finished, droppedEnd: END });
    if (slipped === UNLIKELY && size === LONGER_WORD) addLikelySlips(steps, places);
  }
  return places[0];
}

/** On the way to borsh, bors must not lose борщ. */
function addHalfTypedSounds(word, places) {
  for (const [digraphs, halfTyped] of HALF_TYPED) {
    for (const { 0: typed, 1: letter } of digraphs) {
      for (let length = 1; length < typed.length; length++) {
        if (!word.endsWith(typed.slice(0, length))) continue;
        link(places[word.length - length], letter, ANY_REST, halfTyped);
      }
    }
  }
}

/** The word as it looks, drawn with the letters of the wrong script: PECTOPAH for ресторан. */
function byLook({ word, size, stems }, wrongScript, steps) {
  const places = placesIn(word);
  const closeness = { roughly: size >= LONGER_WORD - 1 };
  let drawnUpTo = 0;
  for (const { from, to, letters } of steps.filter(isTrusted)) {
    if (from > drawnUpTo) break;
    for (const drawn of drawnIn(wrongScript, letters, closeness)) {
      link(places[from], drawn, places[to], DOUBT);
      drawnUpTo = Math.max(drawnUpTo, to);
    }
  }
  // Most words have a letter with no twin.
  if (drawnUpTo < (stems[0]?.length ?? word.length)) return node();
  // HOME is how НОМЕР starts.
  link(places[word.length], "", word.length > LONGER_WORD ? ANY_REST : END);
  if (wrongScript === LATIN) {
    for (const stem of stems) {
      if (stem.size >= 4) link(places[stem.length], "", stem.set.nodeIn(DISGUISED));
    }
  }
  return places[0];
}

/** The pattern of every word that one word of a query finds. */
export default function wordPattern(word) {
  // A word with a digit is a code, and is guessed at no more than a number is.
  const isCode = /\d/.test(word);
  const size = soundCount(word);
  const typed = isCode
    ? { word, size: 0, stems: [], maySlip: false }
    : { word, size, stems: stemsOf(word), maySlip: word.length >= LONGER_WORD && size >= 4 };
  const start = node();
  for (const script of [LATIN, CYRILLIC]) {
    const steps = spellingSteps(word, script, typed.size);
    link(start, "", bySound(typed, script, steps));
    if (script === scriptOf(word) || typed.size >= LONGER_WORD) {
      link(start, "", byLook(typed, script === LATIN ? CYRILLIC : LATIN, steps));
    }
  }
  return start;
}
