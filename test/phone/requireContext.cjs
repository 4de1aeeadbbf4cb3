// Jest has no require.context. This Babel plugin gives App.js the one from expo-router's test kit.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (filename.includes("node_modules")) return;
      if (!call.get("callee").matchesPattern("require.context")) return;
      call.replaceWith(
        template.expression
          .ast`require("expo-router/testing-library").getMockContext(${call.node.arguments[0]})`
      );
    }
  }
});
