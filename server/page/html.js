import escapeHtml from "escape-html";

class Markup extends String {}

function asMarkup(value) {
  if (Array.isArray(value)) return value.map(asMarkup).join("");
  return value instanceof Markup ? value : escapeHtml(value || "");
}

/** A template tag that escapes every value but its own results, and leaves out falsy ones. */
export default function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(asMarkup)));
}
