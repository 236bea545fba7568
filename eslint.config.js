const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const UI_LAYERS = ["screens", "components", "navigation", "contexts"];

function restrictImports(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const LAYER_ZONES = [
  { target: ["./src", "./index.js"], from: ["./dev", "./test"] },
  ...UI_LAYERS.map((layer) =>
    restrictImports(layer, ["services", "repositories", "database", "adapters"]),
  ),
  restrictImports("components", ["screens", "navigation"]),
  restrictImports("hooks", ["screens", "components", "repositories", "database", "adapters"]),
  restrictImports("services", [...UI_LAYERS, "hooks", "adapters"]),
  restrictImports("repositories", [...UI_LAYERS, "hooks", "services", "adapters"]),
  restrictImports("database", [...UI_LAYERS, "hooks", "services", "repositories", "adapters"]),
];

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "screenshots", "test-results"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { alias: { map: [["@", "./src"]], extensions: [".js", ".jsx", ".json"] } },
    },
    rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: ["src/**/*.{js,jsx}", "index.js"],
    ignores: ["**/*.test.*"],
    rules: {
      // Logs leave the app's sandbox, so the release source writes none.
      "no-console": "error",
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Object", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Map", property: "groupBy", message: HERMES_MESSAGE },
        { object: "Iterator", property: "from", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
        { object: "Intl", property: "RelativeTimeFormat", message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
          message: `Iterator helpers: ${HERMES_MESSAGE}`,
        },
      ],
    },
  },
  {
    files: ["**/*.test.*", "test/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.config.js", "bench/**", "e2e/**", "plugins/**", "scripts/**", "targets/**"],
    languageOptions: { globals: globals.node },
  },
]);
