export const DELETE_WORD = "DELETE";

/** In any case, with stray spaces or punctuation, or with the Cyrillic twins of E and T. */
export function isDeleteWord(typed) {
  const letters = typed
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
  return letters.replaceAll("\u0415", "E").replaceAll("\u0422", "T") === DELETE_WORD;
}
