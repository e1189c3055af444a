import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

/** Forbids files in `target` to import from any of `from`. */
const forbidImports = (target, from) => ({ target, from });

const IMPORT_ZONES = [
  forbidImports(
    ["./src", "./server", "./common", "./App.js", "./index.js"],
    ["./dev", "./test", "./bench"],
  ),
  forbidImports("./common", ["./src", "./server"]),
  forbidImports("./server", ["./src"]),
  forbidImports("./src", ["./server"]),
  forbidImports("./server/lib/**", "./server/!(lib)/**"),
  forbidImports("./server/*/!(*[rR]outes).js", "./server/*/*[rR]outes.js"),
  forbidImports("./src/screens", ["./src/navigators"]),
  forbidImports("./src/components", ["./src/navigators", "./src/screens"]),
  forbidImports("./src/hooks", ["./src/navigators", "./src/screens", "./src/components"]),
  forbidImports(
    ["./src/api", "./src/redux", "./src/libs", "./src/helpers", "./src/constants"],
    ["./src/navigators", "./src/screens", "./src/components", "./src/hooks"],
  ),
];

const PHYSICAL_SIDE_CLASS =
  "/(^|[ :])-?([mp][lr]|left|right|border-[lr]|rounded-[tb]?[lr])(-| |$)/";

export default [
  { ignores: ["dist*/", "**/.expo/", ".data/", "android/", "ios/", "models/", "test-results/"] },
  ...expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      // These parse every imported package, which triples the run time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["App.js", "src/**", "server/**", "common/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-properties": ["error", { property: "NODE_ENV" }],
      "no-restricted-imports": [
        "error",
        { name: "zod", message: "Use zod/mini; the full build adds 100 kB to the web app." },
        { name: "lucide-react-native", message: "Import lucide-react-native/icons/<name>." },
        {
          name: "react",
          importNames: ["startTransition", "useDeferredValue", "useTransition"],
          message:
            "FlashList mutates its state while rendering, so an interrupted render crashes it.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: `JSXAttribute[name.name="className"] Literal[value=${PHYSICAL_SIDE_CLASS}]`,
          message: "Use start and end classes, so that right-to-left layouts mirror.",
        },
      ],
    },
  },
  { files: ["server/cli/**"], rules: { "no-console": "off" } },
  {
    files: ["server/**", "dev/**", "test/**", "bench/**", "scripts/**", "plugins/**", "*.config.*"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/native/**"], languageOptions: { globals: globals.jest } },
];
