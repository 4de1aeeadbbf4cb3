// Compiling is most of a cold run, so Babel gets only what needs it, and only once for both systems.
const { createTransformer } = require("babel-jest");
const { transformSync } = require("esbuild");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const OWN_SOURCE = readFileSync(__filename, "utf8");
const IN_FLOW = /node_modules.@?react-native[\\/]/;
const WITH_WORKLETS = /draggable-flatlist|reanimated.*Easing\./;

const needsBabel = (source, file) =>
  !file.includes("node_modules") ||
  IN_FLOW.test(file) ||
  WITH_WORKLETS.test(file) ||
  /@flow|jest\.mock/.test(source);

const withEsbuild = (source, file, platform) =>
  transformSync(source, {
    loader: /\.tsx?$/.test(file) ? path.extname(file).slice(1) : "jsx",
    format: "cjs",
    jsx: "automatic",
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } }
  });

const compiled = new Map();

exports.createTransformer = ({ caller }) => {
  const babel = createTransformer({
    caller: { ...caller, engine: "hermes" },
    presets: ["babel-preset-expo"],
    plugins: [require.resolve("./babelRequireContext.cjs")]
  });

  const compile = (source, file, options) =>
    needsBabel(source, file)
      ? babel.process(source, file, options)
      : withEsbuild(source, file, caller.platform);

  return {
    getCacheKey: (source, ...rest) => babel.getCacheKey(source + OWN_SOURCE, ...rest),
    process(source, file, options) {
      const key = source.includes("EXPO_OS") ? `${file} ${caller.platform}` : file;
      if (!compiled.has(key)) compiled.set(key, compile(source, file, options));
      return compiled.get(key);
    }
  };
};
