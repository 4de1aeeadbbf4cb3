import en from "./en.js";
import ru from "./ru.js";
import uz from "./uz.js";

export const TEXTS = { uz, ru, en };

/** The first of these language tags, such as "uz-Latn-UZ", that we have. */
export const chooseLanguage = (tags) =>
  tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find((tag) => Object.hasOwn(TEXTS, tag)) ??
  "en";
