const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const projectRoot = path.dirname(__dirname);

const UNBUNDLED_DIRECTORIES = [".cache", "android", "dist", "ios", "screenshots", "test-results"];

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === "react-native" ? "react-native-web" : moduleName,
    platform,
  );

/** Bundles the browser preview. Phones use the metro.config.js in the project root. */
module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  maxWorkers: 2,
  resolver: {
    blockList: UNBUNDLED_DIRECTORIES.map(
      (directory) => new RegExp(`^${escapeRegExp(path.join(projectRoot, directory, path.sep))}`),
    ),
    platforms: ["web"],
    resolveRequest,
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: [],
  },
  transformer: {
    assetRegistryPath: "react-native-web/dist/modules/AssetRegistry",
    // The default is an absolute path, which gives each checkout its own transform cache.
    asyncRequireModulePath: "metro-runtime/src/modules/asyncRequire",
  },
  serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
});
