const expo = require("@expo/metro-config/babel-transformer");
const { createHash } = require("node:crypto");
const path = require("node:path");

// The reader's worker runs in a WebView and not in the app, so the bundle carries it as text.
const WORKER_SCRIPT = require.resolve("./device/reading/workerScript.cjs");

module.exports = {
  transform(file) {
    if (path.resolve(file.options.projectRoot, file.filename) !== WORKER_SCRIPT)
      return expo.transform(file);
    return expo.transform({
      ...file,
      src: `module.exports = ${JSON.stringify(require(WORKER_SCRIPT))};`
    });
  },
  getCacheKey: (options) =>
    createHash("sha256")
      .update(expo.getCacheKey(options))
      .update(require(WORKER_SCRIPT))
      .digest("hex")
};
