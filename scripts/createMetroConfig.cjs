const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ROOT_DIRECTORY = path.join(__dirname, "..");

async function getTransformOptions(_entryFiles, { platform }) {
  return {
    transform: {
      experimentalImportSupport: true,
      // A module then runs at its first use, which skips much of zod and react-native-web.
      inlineRequires: platform === "web",
      // Inlined, these would be bundled twice: as an ES module and as CommonJS.
      nonInlinedRequires: ["immer", "@floating-ui/core"],
    },
  };
}

/** The Metro configuration for the Expo project in `projectRoot`: the app, or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [ROOT_DIRECTORY] };
  config.transformer.getTransformOptions = getTransformOptions;
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, "src/assets/theme/global.css"),
    configPath: path.join(ROOT_DIRECTORY, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
