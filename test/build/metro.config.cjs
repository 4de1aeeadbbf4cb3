const config = require("../../metro.config.cjs");

module.exports = { ...config, transformerPath: require.resolve("./transformOnce.cjs") };
