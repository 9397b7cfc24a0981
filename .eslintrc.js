const aliases = require("./aliases");

const TEST_FILES = ["**/*.test.js", "**/*.test.jsx"];

/** Layers of src/, outermost first. A layer imports only itself and the layers after it. */
const LAYERS = [
  ["./src/screens"],
  ["./src/components", "./src/hooks"],
  ["./src/redux"],
  ["./src/api"],
  ["./src/i18n", "./src/utils", "./src/assets", "./src/context"],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Dependencies point one way: screens, components and hooks, redux, api, domain.",
}));

const boundaryZones = [
  ...layerZones,
  {
    target: ["./src", "./functions", "./scripts", "./App.js", "./index.js"],
    from: ["./dev", "./tests", "./benchmarks"],
    message: "Shipped code must work with dev/, tests/ and benchmarks/ deleted.",
  },
  {
    target: [...LAYERS.flat(), "./src/navigation", "./App.js"],
    from: "./src/native",
    message: "Only phone entry points import native adapters; use useAdapters().",
  },
  { target: "./src", from: "./functions/src", message: "The app shares only functions/domain." },
  { target: "./functions", from: "./src", message: "Only functions/ is uploaded." },
  { target: "./functions/domain", from: "./functions/src", message: "The domain is pure." },
];

module.exports = {
  root: true,
  extends: ["eslint:recommended", "@react-native"],
  plugins: ["import"],
  ignorePatterns: ["dist/", "coverage/", ".cache/", "android/", "ios/"],
  env: { es2022: true },
  settings: {
    "import/resolver": {
      "babel-module": { alias: aliases, cwd: __dirname, extensions: [".js", ".jsx", ".mjs"] },
    },
    "import/extensions": [".js", ".jsx", ".mjs"],
    "import/ignore": ["node_modules"],
  },
  rules: {
    "import/named": "error",
    "import/no-cycle": ["error", { ignoreExternal: true }],
    "import/no-restricted-paths": ["error", { basePath: __dirname, zones: boundaryZones }],
    "no-nested-ternary": "error",
  },
  overrides: [
    {
      files: ["*.js", "*.jsx", "*.mjs"],
      parser: "espree",
      parserOptions: { ecmaVersion: "latest", sourceType: "module", ecmaFeatures: { jsx: true } },
    },
    {
      files: ["src/**/*.js", "src/**/*.jsx", "App.js"],
      excludedFiles: TEST_FILES,
      rules: {
        "no-console": "error",
        "react-native/no-color-literals": "error",
        "react-native/no-unused-styles": "error",
      },
    },
    {
      files: ["src/**/*.js", "src/**/*.jsx", "App.js"],
      excludedFiles: ["src/api/**", "src/native/**", ...TEST_FILES],
      rules: {
        "no-restricted-imports": [
          "error",
          {
            paths: [
              { name: "lucide-react-native", message: "Import lucide-react-native/icons/*." },
            ],
            patterns: [{ group: ["firebase/*"], message: "Only src/api calls Firebase." }],
          },
        ],
      },
    },
    { files: ["functions/**", "scripts/**", "dev/**", "benchmarks/**"], env: { node: true } },
    { files: ["tests/**", ...TEST_FILES], env: { node: true, jest: true } },
    { files: TEST_FILES, rules: { "import/no-restricted-paths": "off" } },
  ],
};
