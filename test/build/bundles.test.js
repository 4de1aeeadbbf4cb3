import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { ROOT, runExpo, scratchFolder } from "./runExpo.js";

const output = scratchFolder();
const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), "utf8"));

// For Linux, Hermes publishes its compiler only as an x64 program.
const canCompile = process.platform !== "linux" || process.arch === "x64";

function exported(platform) {
  const { bundle, assets } = readJson(output, "metadata.json").fileMetadata[platform];
  const { sources } = readJson(output, `${bundle}.map`);
  return { assets, sources: sources.map((file) => file.replace(ROOT, "").replace(/^\//, "")) };
}

before(async () => {
  const flags = ["--source-maps", "--output-dir", output, ...(canCompile ? [] : ["--no-bytecode"])];
  await runExpo(["export", ...flags], {
    env: { EXPO_PUBLIC_SERVER_URL: "https://sandiq.invalid" }
  });
});

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle has the adapters, every route and the reading data`, () => {
    const { assets, sources } = exported(platform);
    const routes = readdirSync(path.join(ROOT, "app"), { recursive: true })
      .filter((file) => file.endsWith(".js"))
      .map((file) => `app/${file}`);
    const absent = ["index.js", "device/index.js", ...routes].filter(
      (file) => !sources.includes(file)
    );
    assert.deepEqual(absent, []);
    assert.equal(assets.filter(({ ext }) => ext === "traineddata").length, 4);
    assert.ok(assets.some(({ ext }) => ext === "wasm"));
  });

  test(`the ${platform} bundle has nothing from dev/, test/, bench/ or server/`, () => {
    const tools = Object.keys(readJson(ROOT, "package.json").devDependencies);
    const folders = [
      "dev",
      "test",
      "bench",
      "server",
      ...tools.map((name) => `node_modules/${name}`)
    ];
    const isStray = (file) => folders.some((folder) => file.startsWith(`${folder}/`));
    assert.deepEqual(exported(platform).sources.filter(isStray), []);
  });
}
