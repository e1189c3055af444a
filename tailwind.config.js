import nativewindPreset from "nativewind/preset";
import { THEMES } from "./src/assets/theme/tokens.js";

const TOKENS = Object.keys(THEMES.light);

function toVariables(theme) {
  const toChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
  return Object.fromEntries(
    TOKENS.map((token) => [`--color-${token}`, toChannels(theme[token]).join(" ")]),
  );
}

export default {
  content: { relative: true, files: ["./App.js", "./src/**/*.js"] },
  presets: [nativewindPreset],
  // The theme follows the media query below. NativeWind throws under the dev server with "media".
  darkMode: "class",
  // Otherwise every element declares 51 variables, which slows each style recalculation.
  experimental: { optimizeUniversalDefaults: true },
  // Components build these class names from a `tone` property.
  safelist: TOKENS.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        TOKENS.map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
      ),
    },
    // Phones choose a bundled font by family name and ignore fontWeight.
    fontFamily: {
      regular: ["Manrope-Medium", "system-ui", "sans-serif"],
      strong: ["Manrope-Bold", "system-ui", "sans-serif"],
    },
    extend: { maxWidth: { reading: "720px" } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(THEMES.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(THEMES.dark) },
      }),
  ],
};
