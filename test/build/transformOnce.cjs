// Metro compiles each file once for each system, though most come out the same for both.
const worker = require(require("expo/metro-config").unstable_transformerPath);

const ASKS_FOR_THE_SYSTEM = /\bPlatform\b|EXPO_OS/;
const compiled = new Map();

module.exports = {
  ...worker,
  transform(config, root, file, source, options) {
    const isSame = options.type === "module" && !ASKS_FOR_THE_SYSTEM.test(source);
    const key = isSame ? `${file} ${source}` : `${file} ${options.platform}`;
    if (!compiled.has(key))
      compiled.set(key, worker.transform(config, root, file, source, options));
    return compiled.get(key);
  }
};
