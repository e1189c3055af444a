import { THEMES } from "./tokens.js";

const { brand, surface } = THEMES.light;

/** A raised, smiling hand on a 100 × 100 canvas. The same in both themes. */
export const LOGO = {
  background: brand,
  paths: [
    {
      d: "M39 54V28M50 52V21M61 52V25M72 58V36M43 72L25 53",
      fill: "none",
      stroke: surface,
      strokeWidth: 9,
    },
    { d: "M34.5 50H76.5V62A21 21 0 0 1 34.5 62Z", fill: surface },
    { d: "M47 64Q55.5 73 64 64", fill: "none", stroke: brand, strokeWidth: 4 },
  ],
};
