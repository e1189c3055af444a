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
  "p-queue",
  "p-timeout",
];

// Reading a global is slow in Jest's sandbox, and React reads these for each element.
const INJECTED_GLOBALS = ["Array", "Error", "Map", "Math", "Object", "Set", "String"];

function createProject(platform) {
  const caller = { name: "metro", bundler: "metro", engine: "hermes", platform };
  const transformer = ["<rootDir>/test/native/support/transformer.cjs", { caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.js"],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: {
      "\\.[jt]sx?$": transformer,
      "\\.mjs$": transformer,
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
