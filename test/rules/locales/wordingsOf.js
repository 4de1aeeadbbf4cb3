import i18n from "../../../locales/i18n.js";

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const leavesOf = (tree, path) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[path + name, value]] : leavesOf(value, `${path}${name}.`)
  );

/** Every string of a language as `{ key, form, text }`, with keys such as "common:tabs.vault". */
export default function wordingsOf(language) {
  return Object.entries(i18n.getDataByLanguage(language))
    .flatMap(([namespace, tree]) => leavesOf(tree, `${namespace}:`))
    .map(([key, text]) => ({
      key: key.replace(PLURAL_FORM, ""),
      form: key.match(PLURAL_FORM)?.[1],
      text
    }));
}
