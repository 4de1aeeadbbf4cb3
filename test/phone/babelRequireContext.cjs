// Gives App.js the require.context that Metro has and Jest lacks. It is always recursive.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (filename.includes("node_modules")) return;
      if (!call.get("callee").matchesPattern("require.context")) return;
      const [folder, , pattern] = call.node.arguments;
      call.replaceWith(template.expression.ast`((folder) =>
        Object.assign((key) => require(folder + "/" + key), {
          keys: () => require("node:fs")
            .readdirSync(folder, { recursive: true })
            .map((file) => "./" + file)
            .filter((key) => ${pattern}.test(key))
        }))(require("node:path").join(__dirname, ${folder}))`);
    }
  }
});
