// Runs in Node. Metro puts the resulting string in this module's place: see metro.transformer.cjs.
const { buildSync } = require("esbuild");

const { outputFiles } = buildSync({
  entryPoints: [require.resolve("./worker/index.js")],
  bundle: true,
  minify: true,
  write: false,
  target: ["safari16.4", "chrome97"],
  // The engine asks for these only when it finds itself in Node.
  external: ["fs", "crypto"]
});

module.exports = outputFiles[0].text;
