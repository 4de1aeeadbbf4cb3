const path = require("node:path");

const SOURCE = "\\.[jt]sx?$";
const PUBLISHED_AS_MODULES = [
  "@shopify/flash-list",
  "p-limit",
  "p-timeout",
  "yocto-queue",
  "yoga-layout"
];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SOURCE];
  return {
    ...preset,
    rootDir: path.resolve(__dirname, "../.."),
    roots: [__dirname],
    resolver: "react-native-worklets/jest/resolver",
    // As Metro does. Its built files hold worklets made for an older Reanimated.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src"
    },
    setupFiles: [...preset.setupFiles, require.resolve("./native/install.js")],
    transform: { ...preset.transform, [SOURCE]: [require.resolve("./transform.cjs"), { caller }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${PUBLISHED_AS_MODULES.join("|")}|`)
    )
  };
}

// In one process, so that the two systems share what is compiled.
module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 1, testTimeout: 180_000 };
