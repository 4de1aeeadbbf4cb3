import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";
import { ROOT, runExpo, scratchFolder } from "./runExpo.js";

const output = scratchFolder();
const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), "utf8"));

const HERMES_FOLDERS = {
  "linux-x64": "linux64-bin",
  "darwin-x64": "osx-bin",
  "darwin-arm64": "osx-bin"
};
const hermesFolder = HERMES_FOLDERS[`${process.platform}-${process.arch}`];
const needsHermes = { skip: !hermesFolder && "Hermes has no compiler for this computer" };

// An optimised compile would take a minute more and show nothing more.
const QUICKLY = ["--no-bytecode", "--no-minify", "--max-workers", "1"];

function exported(platform) {
  const { bundle, assets } = readJson(output, "metadata.json").fileMetadata[platform];
  const { sources } = readJson(output, `${bundle}.map`);
  return {
    bundle: path.join(output, bundle),
    assets,
    sources: sources.map((file) => file.replace(ROOT, "").replace(/^\//, ""))
  };
}

before(async () => {
  await runExpo(["export", "--source-maps", "--output-dir", output, ...QUICKLY], {
    env: {
      EXPO_PUBLIC_SERVER_URL: "https://sandiq.invalid",
      EXPO_OVERRIDE_METRO_CONFIG: path.join(import.meta.dirname, "metro.config.cjs")
    }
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

  test(`Hermes compiles the ${platform} bundle`, needsHermes, () => {
    const { bundle } = exported(platform);
    const compiler = path.join(
      ROOT,
      "node_modules/hermes-compiler/hermesc",
      hermesFolder,
      "hermesc"
    );
    const { status, stderr } = spawnSync(compiler, [
      "-w",
      "-O0",
      "-emit-binary",
      "-out",
      `${bundle}.hbc`,
      bundle
    ]);
    assert.equal(status, 0, String(stderr));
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
