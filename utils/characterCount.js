import { countGraphemes } from "unicode-segmenter/grapheme";

// Uzbek's oʻ and gʻ are single letters, typed with whichever apostrophe the keyboard has.
const UZBEK_LETTER = /([og])[ʻʼ‘’'`]/gi;

/** The length of a text as a person would count it: an emoji or an accented letter is one. */
export default function characterCount(text) {
  return countGraphemes(text.replace(UZBEK_LETTER, "$1"));
}
