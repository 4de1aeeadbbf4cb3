import "intl-pluralrules";
import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE } from "../constants/languages.js";
import en from "./en/index.js";
import formatNumber from "./formatNumber.js";
import ru from "./ru/index.js";
import uz from "./uz/index.js";

export const NAMESPACES = Object.keys(en);

/** Groups the digits of `{{count}}`, and of any `{{name, number}}`. */
const numberFormatter = {
  type: "formatter",
  init() {},
  format: (value, format, language, { interpolationkey }) =>
    typeof value === "number" && (format === "number" || interpolationkey === "count")
      ? formatNumber(value, language)
      : value
};

/** Screens use `useTranslation(namespace)`; the rules, `i18n.getFixedT(language, namespace)`. */
const i18n = createInstance().use(numberFormatter);

i18n.init({
  resources: { en, ru, uz },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true }
});

export default i18n;
