import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { test } from "node:test";
import collectLicences, { LICENCES_FILE } from "../../../dev/licences/collectLicences.js";
import { isCalledOff } from "../../../utils/describeError.js";
import wordingsOf from "./wordingsOf.js";

const root = new URL("../../../", import.meta.url);
const keys = wordingsOf("en").map(({ key }) => key);

const sources = ["app", "components", "contexts", "device", "gallery", "utils"]
  .flatMap((folder) =>
    readdirSync(new URL(folder, root), { recursive: true }).map((file) => `${folder}/${file}`)
  )
  .filter((path) => /\.jsx?$/.test(path))
  .map((path) => ({ path, code: readFileSync(new URL(path, root), "utf8") }));

const captures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match.at(-1));

/** The strings that an expression can give: both sides of a condition, but not what it compares. */
const stringsIn = (expression) =>
  captures(expression.replace(/[!=]== "[^"]*"/g, ""), /(["`])(.+?)\1/g);

const firstArguments = (code, callee) =>
  captures(code, new RegExp(`\\b(?:${callee})\\(((?:\`[^\`]*\`|[^,()\`])*)`, "g")).flatMap(
    stringsIn
  );

const faultsBy = (findIn) =>
  sources.flatMap(({ path, code }) => findIn(code).map((fault) => `${path}: ${fault}`));

function isWorded(key, code) {
  const named = captures(code, /(?:useTranslation\(|getFixedT\(.*, )\[?"?(\w*)/g);
  // A file that is handed its `t` may use any namespace.
  const namespaces = named.map((name) => name || "common").join("|") || "\\w+";
  const path = key.replace(/\$\{.*?\}|\./g, (part) => (part === "." ? "\\." : ".+"));
  const pattern = new RegExp(`^${path.includes(":") ? "" : `(${namespaces}):`}${path}($|\\.)`);
  return key.startsWith("${") || keys.some((known) => pattern.test(known));
}

test("every key that the source uses is worded", () => {
  const unworded = (code) => firstArguments(code, "t").filter((key) => !isWorded(key, code));
  assert.deepEqual(unworded('useTranslation(); t(a === "b" ? "tabs.none" : `tabs.${c}`)'), [
    "tabs.none"
  ]);
  assert.deepEqual(faultsBy(unworded), []);
});

test("every error code that the source raises is worded", () => {
  const worded = keys.map((key) => key.match(/^(?:errors:|\w+:errors\.)(\w+)$/)?.[1]);
  const unworded = (source) =>
    firstArguments(source, "SandiqError|failingAs").filter(
      (code) => !worded.includes(code) && !isCalledOff({ code })
    );
  assert.deepEqual(faultsBy(unworded), []);
});

test("every icon that the source names is in the font", () => {
  const glyphs = createRequire(import.meta.url)(
    "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json"
  );
  const unknown = (code) =>
    captures(code, /(?:\bicon=|\bicon: |<Icon\s+name=)("[^"]+"|\{[^{}]+\})/g)
      .flatMap(stringsIn)
      .filter((name) => !glyphs[name]);
  assert.deepEqual(faultsBy(unknown), []);
});

test("the licences shown are those of the libraries that the app depends on", () => {
  const shown = JSON.parse(readFileSync(LICENCES_FILE, "utf8"));
  assert.ok(
    JSON.stringify(shown) === JSON.stringify(collectLicences()),
    "They have changed. Run: node dev/licences/write.js"
  );
});
