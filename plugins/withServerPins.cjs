const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");
const { readPinSettings } = require("./pinSettings.cjs");

const SECURITY_CONFIG_NAME = "network_security_config";
const SOCKET_POLICY_FILE = "PinnedSocketPolicy.m";

// The pin set has no expiration date, after which Android would stop pinning.
function buildSecurityConfig({ hostname, pins }) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config>
    <domain includeSubdomains="false">${hostname}</domain>
    <pin-set>
      ${pins.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join("\n      ")}
    </pin-set>
  </domain-config>
</network-security-config>
`;
}

function writeSecurityConfig(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  const content = buildSecurityConfig(readPinSettings(process.env));
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, `${SECURITY_CONFIG_NAME}.xml`), content);
  return config;
}

function referenceSecurityConfig(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:networkSecurityConfig"] = `@xml/${SECURITY_CONFIG_NAME}`;
  application.$["android:usesCleartextTraffic"] = "false";
  return config;
}

function setTransportSecurity(config) {
  const { hostname, pins } = readPinSettings(process.env);
  config.modResults.NSAppTransportSecurity = {
    NSAllowsArbitraryLoads: false,
    NSPinnedDomains: {
      [hostname]: { NSPinnedLeafIdentities: pins.map((pin) => ({ "SPKI-SHA256-BASE64": pin })) },
    },
  };
  return config;
}

/**
 * Pins the server's key in the native projects. The settings are read inside the mods, which only
 * `expo prebuild` runs, so that the web build needs none of them.
 */
module.exports = function withServerPins(config) {
  const socketPolicy = {
    filePath: SOCKET_POLICY_FILE,
    contents: readFileSync(path.join(__dirname, SOCKET_POLICY_FILE), "utf8"),
    overwrite: true,
  };
  return withPlugins(config, [
    [withDangerousMod, ["android", writeSecurityConfig]],
    [withAndroidManifest, referenceSecurityConfig],
    [withInfoPlist, setTransportSecurity],
    [IOSConfig.XcodeProjectFile.withBuildSourceFile, socketPolicy],
  ]);
};
