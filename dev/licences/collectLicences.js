import { readdirSync, readFileSync } from "node:fs";

const root = new URL("../../", import.meta.url);
export const LICENCES_FILE = new URL("assets/licences.json", root);

const read = (path) => readFileSync(new URL(path, root), "utf8");

// Lines broken for a terminal would be ragged on a phone.
const reflowed = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, " "))
    .join("\n\n");

const noticesIn = (folder) =>
  readdirSync(new URL(folder, root))
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .sort()
    .map((file) => reflowed(read(`${folder}/${file}`)))
    .join("\n\n");

function libraryNamed(name) {
  const folder = `node_modules/${name}`;
  const { license, homepage, repository } = JSON.parse(read(`${folder}/package.json`));
  const source = homepage ?? repository.url ?? repository;
  return { name, licence: license, notice: noticesIn(folder) || `${license}: ${source}` };
}

/** The app's libraries, fonts and reading data. Many share a notice, so each is kept once. */
export default function collectLicences() {
  const works = [
    ...Object.keys(JSON.parse(read("package.json")).dependencies).map(libraryNamed),
    { name: "tessdata_fast", licence: "Apache-2.0", notice: noticesIn("assets/reading") }
  ];
  const notices = [...new Set(works.map(({ notice }) => notice))];
  return {
    works: works.map((work) => ({ ...work, notice: notices.indexOf(work.notice) })),
    notices
  };
}
