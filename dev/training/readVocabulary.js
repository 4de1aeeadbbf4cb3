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
    [/^(.{3,}?)(?:ый|ий|ой|ая|ое|ые|ие|ия|[аяоеыиьй])?$/, "noun"]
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

/** "a b + c -" is every ending made of one part from each side, where "-" is no part. */
const expandEndings = (line) =>
  line
    .split(" + ")
    .map((parts) => parts.split(" ").map((part) => part.replace("-", "")))
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)))
    // The letter before keeps an ending's "е" from being spelt as it is at a word's start.
    .map((ending) => fold(`b${ending}`).slice(1));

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

/** Compiles vocabulary/ into the topics, paradigms and terms that the model carries. */
export default function readVocabulary() {
  const paradigms = readParadigms();
  const compileWord = (...word) => {
    const [stem, language, name] = stemOf(...word);
    const paradigm = paradigms.findIndex((it) => it.language === language && it.name === name);
    return [fold(stem), paradigm];
  };

  const sections = readFolder("vocabulary");
  const terms = sections.flatMap(({ heading, lines }, topic) =>
    lines.flatMap((line) => {
      const [language, list] = line.toLowerCase().replaceAll("'", "").split(": ");
      const isExact = heading.includes("exact");
      const compileTerm = (term) =>
        term.split(/[ -]/).map((word) => compileWord(word, language, isExact));
      return list.split(", ").map((term) => [topic, ...compileTerm(term)]);
    })
  );
  return {
    topics: sections.map(({ name, heading: [topic, weight] }) => ({
      category: name,
      topic,
      weight: Number(weight)
    })),
    paradigms,
    terms: [...new Map(terms.map((term) => [String(term), term])).values()]
  };
}
