const path = require("node:path");

const SOURCE = "\\.[jt]sx?$";
const PUBLISHED_AS_MODULES = ["@shopify/flash-list", "p-limit", "p-timeout", "yocto-queue"];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = preset.transform[SOURCE];
  const babelOptions = {
    caller: { ...caller, engine: "hermes" },
    configFile: require.resolve("./babel.config.cjs")
  };
  return {
    ...preset,
    rootDir: path.resolve(__dirname, "../.."),
    roots: [__dirname],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [...preset.setupFiles, require.resolve("./native/install.js")],
    transform: {
      ...preset.transform,
      [SOURCE]: [babelJest, babelOptions]
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${PUBLISHED_AS_MODULES.join("|")}|`)
    )
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 180_000 };
