// Usage: node test/flows/run.js [node --test options] [test files]
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { loadSamples } from "../../dev/site/sampleLibraries.js";
import exportApp from "./support/exportApp.js";

const given = process.argv.slice(2);
const options = given.filter((argument) => argument.startsWith("--"));
const named = given.filter((argument) => !options.includes(argument));
const all = readdirSync(import.meta.dirname)
  .filter((name) => name.endsWith(".test.js"))
  .map((name) => path.join(import.meta.dirname, name));

const [exportFolder] = await Promise.all([process.env.METRO_URL ? "" : exportApp(), loadSamples()]);

const concurrency = Math.min(4, Math.max(2, availableParallelism() - 1));
const { status } = spawnSync(
  process.execPath,
  [
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${concurrency}`,
    ...options,
    ...(named.length ? named : all)
  ],
  { stdio: "inherit", env: { ...process.env, FLOWS_EXPORT: exportFolder } }
);
process.exitCode = status ?? 1;
