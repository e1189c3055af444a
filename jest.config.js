// These packages are published as ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "@bugsnag",
  "lucide-react-native",
  "immer",
  "react-redux",
  "@reduxjs",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.js"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
      "\\.mjs$": "babel-jest",
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/native/support/emptyModule.js",
      // Jest has no native networking, so the app reaches the test server through Node's.
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    },
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/test/native/support/globalSetup.cjs",
  globalTeardown: "<rootDir>/test/native/support/globalTeardown.cjs",
  testTimeout: 120_000,
};
