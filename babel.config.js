const aliases = require("./aliases");
const { dependencies } = require("./package.json");

module.exports = {
  presets: [
    // Without the runtime's version, Babel copies its newer helpers into every module.
    ["module:@react-native/babel-preset", { enableBabelRuntime: dependencies["@babel/runtime"] }],
  ],
  plugins: [
    ["module-resolver", { alias: aliases, cwd: __dirname }],
    // The worklets plugin must be last.
    "react-native-worklets/plugin",
  ],
};
