const aliases = require("./aliases");

const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.m?js$": [
      "babel-jest",
      {
        configFile: false,
        presets: [["@babel/preset-env", { targets: { node: "current" } }]],
        plugins: [["module-resolver", { alias: aliases, cwd: __dirname }]],
      },
    ],
  },
};

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@notifee",
  "@react-navigation",
  "@shopify",
  "@reduxjs",
  "@?firebase",
  "immer",
  "lucide-react-native",
  "react-redux",
  "standard-navigation",
];

module.exports = {
  testTimeout: 90000,
  // A worker keeps the modules of each file that it has run, so it is restarted at this size.
  workerIdleMemoryLimit: "1200MB",
  projects: [
    {
      displayName: "app",
      preset: "@react-native/jest-preset",
      resolver: "react-native-reanimated/jest/resolver",
      testMatch: ["<rootDir>/src/**/*.test.{js,jsx}", "<rootDir>/tests/app/**/*.test.{js,jsx}"],
      transform: { "\\.(m?js|jsx|ts|tsx)$": "babel-jest" },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
      setupFiles: [
        "<rootDir>/tests/app/setUpLibraryMocks.js",
        "<rootDir>/tests/app/setUpNativeOnlyMocks.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/tests/app/setUpAppTests.js"],
    },
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/{functions,scripts,dev}/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "server",
      testMatch: ["<rootDir>/tests/{rules,functions,scripts}/**/*.test.js"],
    },
    {
      ...nodeProject,
      displayName: "e2e",
      testEnvironment: "<rootDir>/tests/e2e/support/EndToEndEnvironment.js",
      testMatch: ["<rootDir>/tests/e2e/**/*.test.js"],
    },
  ],
};
