// Jest renders without the style sheet, so these tests compile it as Metro does for phones.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { describe, test } from "node:test";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn/index.js";
import { THEMES } from "../../src/assets/theme/tokens.js";

const TAILWIND_ARGUMENTS = [
  "node_modules/.bin/tailwindcss",
  "--input=src/assets/theme/global.css",
  "--content=src/**/*.js,!src/**/*.web.js,!src/**/*Css.js",
  "--no-autoprefixer",
];

function compileStyleSheet(platform) {
  const css = execFileSync(process.execPath, TAILWIND_ARGUMENTS, {
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: "pipe",
  });
  return cssToReactNativeRuntime(css, { inlineRem: 16 });
}

// Tailwind also takes plain words of the source, such as "table" or "static", for classes.
const isUtilityName = (className) => className.includes("-");

for (const platform of ["ios", "android"]) {
  describe(`the style sheet for ${platform}`, () => {
    const { rules, rootVariables } = compileStyleSheet(platform);

    test("has no class that React Native cannot apply", () => {
      const unsupportedClassNames = Object.keys(rules)
        .filter(isUtilityName)
        .filter((className) => rules[className].warnings?.length > 0);
      assert.deepEqual(unsupportedClassNames, []);
    });

    test("has a light and a dark value for every colour token", () => {
      for (const token of Object.keys(THEMES.light)) {
        assert.deepEqual(Object.keys(rootVariables[`--color-${token}`]), ["light", "dark"], token);
      }
    });

    test("names only bundled fonts", () => {
      const fontMatches = [...JSON.stringify(rules).matchAll(/"fontFamily":"([^"]+)"/g)];
      assert.notEqual(fontMatches.length, 0);
      for (const [, fontFamily] of fontMatches) {
        assert.ok(existsSync(`assets/fonts/${fontFamily}.ttf`), fontFamily);
      }
    });
  });
}
