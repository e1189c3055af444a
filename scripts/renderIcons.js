import sharp from "sharp";
import { LOGO } from "../src/assets/theme/logo.js";

const HAND = LOGO.paths
  .map(
    ({ d, fill, stroke = "none", strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
  )
  .join("");

// `margin` keeps the hand inside the area that Android's icon masks leave visible.
const ICONS = [
  { path: "assets/icon.png", size: 1024 },
  { path: "assets/adaptive-icon.png", size: 1024, margin: 22, background: "none" },
  { path: "assets/splash.png", size: 512, cornerRadius: 26 },
  { path: "public/icon-192.png", size: 192, cornerRadius: 26 },
  { path: "public/icon-512.png", size: 512, cornerRadius: 26 },
  { path: "public/icon-maskable.png", size: 512, margin: 6 },
];

for (const { path, size, margin = 0, cornerRadius = 0, background = LOGO.background } of ICONS) {
  const extent = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${extent} ${extent}">
    <rect width="${extent}" height="${extent}" rx="${cornerRadius}" fill="${background}"/>
    <g transform="translate(${margin} ${margin})">${HAND}</g></svg>`;
  await sharp(Buffer.from(svg)).png().toFile(path);
}
