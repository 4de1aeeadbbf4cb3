const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("traineddata", "wasm");
config.transformer.babelTransformerPath = require.resolve("./metro.transformer.cjs");

module.exports = config;
