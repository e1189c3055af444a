const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ROOT_DIRECTORY = path.join(__dirname, "..");

/** The Metro configuration for the Expo project in `projectRoot`: the app, or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [ROOT_DIRECTORY] };
  return withNativeWind(config, {
    input: path.join(ROOT_DIRECTORY, "src/assets/theme/global.css"),
    configPath: path.join(ROOT_DIRECTORY, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
