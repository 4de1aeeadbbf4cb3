// How well a word of a text answers a word of a query. Lower ranks first.
export const NO_MATCH = 0;
/** The same word, in either script. */
export const EXACT = 1;
/** The same word as people also type it: gosht for goʻsht. */
export const RESPELT = 2;
/** A word that starts with it or has its stem under another ending, or a number that holds it. */
export const BEGUN = 3;
/** A spelling that may as well be another word, or look-alike letters of the other script. */
export const DOUBTFUL = 4;
export const SLIPPED = 5;
/** Right only if the word is unfinished or mistyped, so left out once it is found whole. */
export const UNLIKELY = 6;
/** A slip in a part of a word, left out once anything is found without one. */
export const GUESSED = 7;

// These hold only on the way through a word, and its end turns them into one of the above.
/** The text lacks a mark that a short query has: som for soʻm. */
const UNMARKED = 8;
const MISREAD = 9;

export const GRADE_COUNT = 10;

export const betterOf = (one, other) => (one && (!other || one < other) ? one : other);

/** The worst grade worth showing beside the best one found. */
export function worstShownWith(best) {
  if (best <= RESPELT) return SLIPPED;
  return best === BEGUN ? UNLIKELY : GUESSED;
}

// An effect is what one step of a match does to its grade: a table from the old to the new.
export const KEEP = Array.from({ length: GRADE_COUNT }, (_, grade) => grade);

/** `clean` is for a match that is exact or respelt so far. A case left out ends the match. */
export function effect({ clean, exact = clean, unmarked, doubtful, slipped, misread }) {
  const table = new Array(GRADE_COUNT).fill(NO_MATCH);
  table[EXACT] = exact ?? NO_MATCH;
  table[RESPELT] = clean ?? NO_MATCH;
  table[UNMARKED] = unmarked ?? NO_MATCH;
  table[DOUBTFUL] = doubtful ?? NO_MATCH;
  table[SLIPPED] = slipped ?? NO_MATCH;
  table[MISREAD] = misread ?? NO_MATCH;
  return table;
}

const UNCHANGED = { unmarked: UNMARKED, doubtful: DOUBTFUL, slipped: SLIPPED, misread: MISREAD };

export const RESPELL = effect({ ...UNCHANGED, clean: RESPELT });
export const UNMARK = effect({ ...UNCHANGED, clean: UNMARKED });
export const DOUBT = effect({ clean: DOUBTFUL, unmarked: DOUBTFUL, doubtful: DOUBTFUL });
export const SLIP = effect({ clean: SLIPPED });
export const LIKELY_SLIP = effect({ clean: MISREAD });
