import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import configPlugins from "expo/config-plugins.js";
import plist from "plist";
import { LANGUAGES } from "../../common/languages.js";
import { RELEASE_SETTINGS, runPrebuild } from "../support/prebuild.js";

const HOSTNAME = "everyhand.example.com";
const PINS = [RELEASE_SETTINGS.SERVER_PIN, RELEASE_SETTINGS.SERVER_BACKUP_PIN];

const project = await runPrebuild(RELEASE_SETTINGS);
after(project.remove);

const readProjectFile = (filePath) => readFileSync(path.join(project.directory, filePath), "utf8");
const readXml = (filePath) => configPlugins.XML.parseXMLAsync(readProjectFile(filePath));

const { manifest } = await readXml("android/app/src/main/AndroidManifest.xml");
const applicationAttributes = manifest.application[0].$;
const securityConfigName = applicationAttributes["android:networkSecurityConfig"].slice(1);
const { "network-security-config": securityConfig } = await readXml(
  `android/app/src/main/res/${securityConfigName}.xml`,
);
const infoPlist = plist.parse(readProjectFile("ios/Everyhand/Info.plist"));

/** The permissions that Gradle's merge of the app's and the npm packages' manifests leaves. */
async function listAndroidPermissions() {
  const libraryManifests = await Promise.all(
    Object.keys(JSON.parse(readFileSync("package-lock.json")).packages)
      .filter((packagePath) => packagePath.startsWith("node_modules/"))
      .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(async (filePath) => (await readXml(filePath)).manifest),
  );
  const entries = [manifest, ...libraryManifests].flatMap((item) => item["uses-permission"] ?? []);
  const getName = (entry) => entry.$["android:name"].replace("android.permission.", "");
  const removedNames = entries.filter((entry) => entry.$["tools:node"] === "remove").map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

test("Android pins both keys for the server's host", () => {
  const [{ domain, "pin-set": pinSet }] = securityConfig["domain-config"];
  assert.equal(domain[0]._, HOSTNAME);
  assert.deepEqual(
    pinSet[0].pin.map((pin) => pin._),
    PINS,
  );
});

test("Android forbids cleartext", () => {
  assert.equal(securityConfig["base-config"][0].$.cleartextTrafficPermitted, "false");
});

test("Android backup is off", () => {
  assert.equal(applicationAttributes["android:allowBackup"], "false");
});

test("Android has only the permissions in use", async () => {
  assert.deepEqual(await listAndroidPermissions(), [
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "WAKE_LOCK",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS pins both keys and has no cleartext exception", () => {
  const identities = PINS.map((pin) => ({ "SPKI-SHA256-BASE64": pin }));
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSPinnedDomains: { [HOSTNAME]: { NSPinnedLeafIdentities: identities } },
  });
});

test("the iOS target compiles the socket policy", () => {
  const xcodeProject = readProjectFile("ios/Everyhand.xcodeproj/project.pbxproj");
  const [sourcesPhase] = /Begin PBXSourcesBuildPhase.*End PBXSourcesBuildPhase/s.exec(xcodeProject);
  assert.match(sourcesPhase, /PinnedSocketPolicy\.m/);
  assert.match(readProjectFile("ios/Everyhand/PinnedSocketPolicy.m"), /evaluateServerTrust/);
});

test("React Native declares the hook that the socket policy calls", () => {
  const header = readProjectFile(
    "node_modules/react-native/React/CoreModules/RCTWebSocketModule.h",
  );
  assert.ok(header.includes("typedef SRWebSocket * (^SRWebSocketProvider)(NSURLRequest *request)"));
  assert.ok(header.includes("RCTSetCustomSRWebSocketProvider(SRWebSocketProvider provider)"));
});

test("iOS describes only the permissions in use", () => {
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    ["NSCameraUsageDescription", "NSMicrophoneUsageDescription", "NSPhotoLibraryUsageDescription"],
  );
});

test("the iOS target supports tablets", () => {
  const xcodeProject = readProjectFile("ios/Everyhand.xcodeproj/project.pbxproj");
  assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2"/);
});

for (const platform of ["android", "ios"]) {
  test(`a release for ${platform} fails without a pin`, async () => {
    const settings = { ...RELEASE_SETTINGS, SERVER_PIN: "" };
    await assert.rejects(runPrebuild(settings, platform), /SERVER_PIN must be a pin/);
  });
}

test("iOS has a camera permission text in every interface language", () => {
  for (const { code } of LANGUAGES) {
    const strings = readProjectFile(`ios/Everyhand/Supporting/${code}.lproj/InfoPlist.strings`);
    assert.match(strings, /NSCameraUsageDescription/);
  }
});
