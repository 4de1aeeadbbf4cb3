/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES = { uz: "Oʻzbekcha", ru: "Русский", en: "English" };
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = "en";
