import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const SHARED = ["constants", "utils", "locales"];

// What each shipped folder may import, besides itself and packages.
const MAY_IMPORT = {
  app: ["components", "contexts", "assets", ...SHARED],
  components: ["contexts", "gallery", "assets", ...SHARED],
  contexts: ["gallery", ...SHARED],
  gallery: SHARED,
  device: ["assets", "constants", "utils"],
  locales: ["constants"],
  utils: ["constants", "locales"],
  constants: [],
  plugins: ["constants", "locales"],
  server: []
};

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{js,jsx,cjs}`);
const SCREENS = ["App.js", ...filesIn(["app", "components", "contexts"])];
const RULES = filesIn(["gallery", ...SHARED]);
const ON_THE_PHONE = ["index.js", ...SCREENS, ...RULES, ...filesIn(["device"])];

const DRAWING_MODULES = [
  "expo-checkbox",
  "expo-font",
  "expo-image",
  "expo-linear-gradient",
  "expo-router",
  "expo-splash-screen",
  "expo-status-bar"
];

const PHONE_GLOBALS = [
  "AbortController",
  "TextDecoder",
  "TextEncoder",
  "URL",
  "URLSearchParams",
  "atob",
  "btoa",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "console",
  "performance",
  "process",
  "queueMicrotask",
  "requestAnimationFrame",
  "require",
  "setInterval",
  "setTimeout"
];

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "isWellFormed" },
  { property: "toWellFormed" },
  { property: "throwIfAborted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Promise", property: "withResolvers" },
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property })
  )
];

const forbidPackages = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ group, message }] }]
});

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/"]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      "prefer-const": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "react-hooks/exhaustive-deps": ["error", { additionalHooks: "^useLive$" }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
              target: folder,
              from: ".",
              except: [folder, "node_modules", ...allowed]
            })),
            { target: "App.js", from: "device" },
            { target: ["App.js", "index.js"], from: ["dev", "test", "bench"] }
          ]
        }
      ]
    }
  },
  {
    files: ON_THE_PHONE,
    // These run in the reader's WebView, and in Node while bundling.
    ignores: ["device/reading/worker/**", "device/reading/*.cjs"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...Object.keys({ ...globals.browser, ...globals.node }).filter(
          (name) => !PHONE_GLOBALS.includes(name)
        )
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES]
    }
  },
  {
    files: SCREENS,
    rules: forbidPackages(
      [
        "expo-*",
        ...DRAWING_MODULES.map((name) => `!${name}`),
        "@react-native-async-storage/*",
        "react-native-share",
        "react-native-webview",
        "axios",
        "node:*"
      ],
      "Only device/ touches the phone's data, hardware or network."
    )
  },
  {
    files: RULES,
    rules: forbidPackages(
      ["react", "react-*", "@react-native*/*", "expo", "expo-*", "@expo*/*", "axios", "node:*"],
      "The rules are handed the phone's services, so that they run anywhere."
    )
  }
]);
