// docs/phones.md describes the environment variables.

import { PERMISSION_TEXTS } from "./plugins/permissionTexts.js";

const BRAND_COLOR = "#C2410C";

// Expo's template and some libraries declare these for features that Everyhand does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
];

const LOCALES = Object.fromEntries(
  Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [
    language,
    {
      ios: {
        NSCameraUsageDescription: texts.camera,
        NSMicrophoneUsageDescription: texts.microphone,
        NSPhotoLibraryUsageDescription: texts.photos,
      },
    },
  ]),
);

const PLUGINS = [
  "expo-font",
  // PlatformRoot mirrors by the interface language, so the device's language must not mirror too.
  ["expo-localization", { supportsRTL: false, supportedLocales: Object.keys(LOCALES) }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-image-picker",
    {
      cameraPermission: PERMISSION_TEXTS.en.camera,
      microphonePermission: PERMISSION_TEXTS.en.microphone,
      photosPermission: PERMISSION_TEXTS.en.photos,
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash.png",
      imageWidth: 120,
      backgroundColor: "#FFFFFF",
      dark: { backgroundColor: "#171D29" },
    },
  ],
];

// The development variant has no pins, and an id of its own so that it cannot replace a release.
const isDevelopment = process.env.APP_VARIANT === "development";
const appId = `${process.env.APP_ID || "app.everyhand"}${isDevelopment ? ".dev" : ""}`;
const buildNumber = process.env.BUILD_NUMBER || "1";

export default {
  name: isDevelopment ? "Everyhand Dev" : "Everyhand",
  slug: "everyhand",
  scheme: "everyhand",
  version: "1.2.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: LOCALES,
  ios: { bundleIdentifier: appId, buildNumber, supportsTablet: true },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // The offline copy holds company content, which must not reach a private cloud backup.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/splash.png" },
  experiments: { baseUrl: "/app" },
  extra: {
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY, endpoint: process.env.BUGSNAG_ENDPOINT },
  },
  plugins: isDevelopment ? PLUGINS : [...PLUGINS, "./plugins/withServerPins.cjs"],
};
