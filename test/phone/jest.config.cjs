const path = require("node:path");

const SOURCE = "\\.[jt]sx?$";
const PUBLISHED_AS_MODULES = ["@shopify/flash-list", "p-limit", "p-timeout", "yocto-queue"];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE];
  return {
    ...preset,
    rootDir: path.resolve(__dirname, "../.."),
    roots: [__dirname],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [...preset.setupFiles, require.resolve("./native/install.js")],
    transform: {
      ...preset.transform,
      [SOURCE]: [
        babelJest,
        {
          ...babelOptions,
          presets: ["babel-preset-expo"],
          plugins: [require.resolve("./babelRequireContext.cjs")]
        }
      ]
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${PUBLISHED_AS_MODULES.join("|")}|`)
    )
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 180_000 };
