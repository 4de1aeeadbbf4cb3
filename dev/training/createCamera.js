import { readSections, withLineBreaks } from "./readSections.js";
import { languageOf } from "./readTexts.js";
import toUzbekCyrillic from "./toUzbekCyrillic.js";

const sections = new Map(
  readSections("chrome.txt").map(({ heading, lines }) => [heading.join(" "), lines])
);
const listIn = (heading) => sections.get(heading).flatMap((line) => line.split(" | "));
const [STATUS_BARS, ICONS, TIMES, NAMES] = ["status-bars", "icons", "times", "names"].map(listIn);
const [TITLES, AUTHORS] = ["titles", "authors"].map(listIn);
const MISREAD_AS = new Map(
  listIn("misreadings").map((entry) => [entry[0], entry.split(" ").slice(1)])
);

// A phone's language is often not that of what it shows.
const PHONE_LANGUAGES = {
  en: ["en", "en", "en", "en", "en", "ru", "uz"],
  ru: ["ru", "ru", "ru", "ru", "en", "uz"],
  uz: ["uz", "uz", "uz", "ru", "ru", "en"]
};

/** Makes a clean text look as it would if it were shown in an app, captured and read. */
export default function createCamera(random) {
  const { between, chance, pick } = random;

  function crop(text, { category, isScreen }) {
    const pieces = text.split(/(?<=\n|\p{Ll}{3}[.!?] )/u);
    if (category === "quotes" && !isScreen)
      return chance(0.3) ? text.replace(/\n.{0,30}$/, "") : text;
    const length = between(Math.ceil(pieces.length * (isScreen ? 0.6 : 0.35)), pieces.length);
    const start = between(0, pieces.length - length);
    const part = pieces.slice(start, start + length).join("");
    return part.length < 70 ? text : part.trim();
  }

  // Real texts have more words that the vocabulary lacks than samples by its own writer do.
  function obscure(text) {
    const share = pick([0, 0, 0.1, 0.25, 0.5]);
    const backwards = (word) =>
      word[0] + [...word.slice(1, -2)].reverse().join("") + word.slice(-2);
    return text.replace(/\p{L}{5,}/gu, (word) => (chance(share) ? backwards(word) : word));
  }

  function wrap(text) {
    const line = new RegExp(`(?=.{${between(24, 52)}})(.{12,${between(24, 46)}}) `, "g");
    return text.replace(line, "$1\n");
  }

  function asMessages(text) {
    const time = pick(TIMES);
    const speakers = [pick(NAMES), pick(NAMES)];
    const dress = pick([
      (line) => `${line}${pick([" ", " ", "\n"])}${time}`,
      (line) => (chance(0.6) ? `${line}${pick([" ", "\n"])}${time}` : line),
      (line, at) => `${speakers[at % 2]}${pick([" ", "\n"])}${time}\n${line}`,
      (line, at) => `${speakers[at % 2]}: ${line}`,
      (line) => `- ${line}`
    ]);
    return text.split("\n").map(dress).join("\n");
  }

  const fill = (heading, text) =>
    withLineBreaks(pick(sections.get(heading) ?? ["{text}"]))
      .replaceAll("{name}", () => pick(NAMES))
      .replaceAll("{time}", pick(TIMES))
      .replace("{title}", pick(TITLES))
      .replace("{author}", pick(AUTHORS))
      .replace("{text}", () => text);

  function frame(text, row) {
    const language = pick(PHONE_LANGUAGES[languageOf(row)]);
    const app = row.category === "chats" || chance(0.15) ? "messenger" : "any";
    // A messenger with nothing else to go by is a chat, so only a long text is "other" in one.
    if (app === "messenger" && row.category === "other" && text.length < 250) return text;
    return fill(`${app} ${language}`, text);
  }

  function misread(text) {
    const slipShare = pick([0, 0.005, 0.02, 0.05]);
    const iconShare = pick([0, 0.03, 0.08, 0.2]);
    const icon = (gap) => (chance(iconShare) ? pick(ICONS) + gap : "");
    return text
      .replace(/./g, (letter) =>
        chance(slipShare) ? pick(MISREAD_AS.get(letter) ?? [letter]) : letter
      )
      .split("\n")
      .map(
        (line) => `${icon("\n")}${icon(" ")}${line} ${icon(" ")}${chance(iconShare) ? "" : "\n"}`
      )
      .join("");
  }

  return function capture(row, { onScreen }) {
    let { text } = row;
    if (chance(0.6)) text = crop(text, row);
    if (row.isWritten) text = obscure(text);
    if (row.isWritten && !row.isScreen && chance(0.4)) text = fill(`around ${row.category}`, text);
    if (row.lang === "uz" && chance(0.3)) text = toUzbekCyrillic(text);
    if (chance(0.03)) text = pick([text.toUpperCase(), text.toLowerCase()]);
    if (row.category === "chats" && !row.isScreen && chance(onScreen ? 0.85 : 0.15)) {
      text = asMessages(text);
    }
    if (!onScreen) return chance(0.04) ? text.replaceAll("\n", " ") : text;

    text = wrap(text);
    if (!row.isScreen && chance(0.75)) text = frame(text, row);
    if (chance(0.7)) text = `${pick(STATUS_BARS)}\n${text}`;
    return misread(text);
  };
}
