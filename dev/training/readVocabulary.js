import tokenize from "../../server/sorter/tokenize.js";
import { readFolder, readSections } from "./readSections.js";

// How a dictionary form loses its ending, and the section of endings.txt that it then takes.
const STEMMING = {
  en: [
    [/^(.{3,})e$/, "silent-e"],
    [/^(.+[^aeou])y$/, "final-y"],
    [/^(.{3,})$/, "word"]
  ],
  ru: [
    [/^(.{3,})(?:овать|евать)(?:ся)?$/, "verb-ova"],
    [/^(.{3,})[аяеиыу]ть(?:ся)?$/, "verb"],
    [/^(.{3,})(?:ый|ий|ая|ое|ые|ие|(?<!гер|кр)ой)$/, "adjective"],
    [/^(.{3,}?)(?:ия|[аяоеыиьй])$/, "noun"],
    [/^(.{3,})$/, "masculine"]
  ],
  uz: [
    [/^(.{2,})moq$/, "verb"],
    [/^(.{3,})$/, "noun"]
  ],
  all: []
};

function fold(text) {
  const { letters, words } = tokenize(text);
  return words.map(({ start, end }) => letters.toString("latin1", start, end)).join("");
}

// The letter before keeps an ending's "е" from being spelt as it is at a word's start.
const foldEnding = (ending) => fold(`b${ending}`).slice(1);

/** "a b + c -" is every ending made of one part from each side, where "-" is no part. */
const expandEndings = (line) =>
  line
    .split(" + ")
    .map((parts) => parts.split(" ").map((part) => part.replace("-", "")))
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)))
    .map(foldEnding);

function readParadigms() {
  const inflected = readSections("endings.txt").map(({ heading: [language, name], lines }) => ({
    language,
    name,
    endings: [...new Set(lines.flatMap(expandEndings))]
  }));
  const plain = Object.keys(STEMMING).flatMap((language) => [
    { language, name: "exact", endings: [""] },
    { language, name: "any", endings: null }
  ]);
  return [...inflected, ...plain];
}

function stemOf(word, language, isExact) {
  if (word === "#") return [word, "all", "exact"];
  if (word.endsWith("*")) return [word, language, "any"];
  const rule = STEMMING[language].find(([pattern]) => pattern.test(word));
  if (isExact || word.endsWith("!") || !rule) return [word, language, "exact"];
  return [rule[0].exec(word)[1], language, rule[1]];
}

/** On a Russian keyboard "oʻ" is typed as "у". Short words spelt so would be other words. */
function spellingsOf(term) {
  const spellings = term.length > 5 ? [term, term.replaceAll("o'", "u")] : [term];
  return spellings.map((spelling) => spelling.replaceAll("'", ""));
}

/** Compiles vocabulary/ into the topics, paradigms and terms that the model carries. */
export default function readVocabulary() {
  const paradigms = readParadigms();
  const compileWord = (...word) => {
    const [stem, language, name] = stemOf(...word);
    const paradigm = paradigms.findIndex((it) => it.language === language && it.name === name);
    return [fold(stem), paradigm];
  };

  const sections = readFolder("vocabulary");
  const terms = [];
  const forms = [];
  sections.forEach(({ heading, lines }, topic) => {
    for (const line of lines) {
      const [language, list] = line.toLowerCase().split(": ");
      const compile = (word) => compileWord(word, language, heading.includes("exact"));
      for (const term of list.split(", ")) {
        if (term.startsWith("*")) forms.push([topic, language, foldEnding(term.slice(1))]);
        else terms.push(...spellingsOf(term).map((it) => [topic, ...it.split(" ").map(compile)]));
      }
    }
  });
  return {
    topics: sections.map(({ name, heading: [topic, weight] }) => ({
      category: name,
      topic,
      weight: Number(weight)
    })),
    paradigms,
    forms,
    terms: [...new Map(terms.map((term) => [String(term), term])).values()]
  };
}
