// Compiling these takes most of a cold run. Jest has no UI thread for their worklets, and most of
// their files are never used.
const LARGE_LIBRARIES =
  /node_modules.react-native-(reanimated|worklets|gesture-handler|screens|svg)/;
const AS_NEEDED = { worklets: false, reanimated: false, lazyImports: () => true };

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [require.resolve("./babelRequireContext.cjs")],
  overrides: [{ test: LARGE_LIBRARIES, presets: [["babel-preset-expo", AS_NEEDED]] }]
};
