import { tidy } from "./letters.js";
import { numberList, numbersOf } from "./numbers.js";
import { wordList } from "./wordList.js";
import { wordsOf } from "./words.js";

/** Raise this when the form of any text changes, so that stored forms are made again. */
export const SEARCH_FORM_VERSION = 1;

/** What is stored beside a text for search: "Osh 25 000 soʻm" gives "|25000|25|000| osh söm!". */
export default function searchForm(text) {
  const tidyText = tidy(text);
  const { words, signs } = wordsOf(tidyText);
  return numberList(numbersOf(tidyText)) + wordList(words.concat(signs));
}

/** The number list at the head of a form. */
export function numbersIn(form) {
  const firstWord = form.indexOf(" ");
  return firstWord === -1 ? form : form.slice(0, firstWord);
}
