const BRAND_COLOR = "#C2410C";

export default {
  name: "Everyhand",
  slug: "everyhand",
  scheme: "everyhand",
  version: "1.0.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.everyhand", supportsTablet: true },
  android: {
    package: "app.everyhand",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
  },
  web: { output: "single", favicon: "./assets/splash.png" },
  experiments: { baseUrl: "/app" },
  plugins: [
    "expo-font",
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#171D29" },
      },
    ],
  ],
};
