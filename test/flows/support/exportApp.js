import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { MINUTE } from "../../../constants/time.js";
import buildOnce from "../../../dev/buildOnce.js";
import runExpo from "../../../dev/runExpo.js";

const EXPORTS = path.resolve(import.meta.dirname, "../../../dev/dist");
const KEPT_FOR = 20 * MINUTE;

const FLAGS = { plain: ["--no-minify"], minified: [] };

const SOURCES = [
  ..."App.js app assets components constants contexts device gallery locales utils".split(" "),
  ..."metro.config.cjs metro.transformer.cjs package-lock.json".split(" "),
  ..."app.json browser index.js metro.config.cjs public reading samples site/panel standIns"
    .split(" ")
    .map((name) => `dev/${name}`)
];

/** Recent exports stay, because another run may be serving them. */
async function removeOldExports() {
  for (const name of await readdir(EXPORTS)) {
    const folder = path.join(EXPORTS, name);
    if (Date.now() - (await stat(folder)).mtimeMs > KEPT_FOR)
      await rm(folder, { recursive: true, force: true });
  }
}

/** Exports the browser entry, unless no source has changed since, and returns the folder. */
export default function exportApp(build = "plain") {
  return buildOnce({ prefix: path.join(EXPORTS, build), sources: SOURCES }, async (output) => {
    await removeOldExports();
    await runExpo(["export", "--platform", "web", "--output-dir", output, ...FLAGS[build]])
      .finished;
  });
}
