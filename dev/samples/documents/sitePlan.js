import sharp from "sharp";

const AREA_WIDTH = 260;

function drawArea(label, index) {
  const x = 80 + index * AREA_WIDTH;
  const centerX = x + AREA_WIDTH / 2;
  return `
    <rect x="${x}" y="150" width="${AREA_WIDTH}" height="380" fill="#F1F5F9" stroke="#334155" stroke-width="6"/>
    <text x="${centerX}" y="260" font-size="30" text-anchor="middle">${label}</text>
    <path d="M${centerX} 330V620H600V670" fill="none" stroke="#16A34A" stroke-width="12"/>`;
}

/** A PNG floor plan with four labelled `areas` and their escape routes to `assemblyPoint`. */
export function createSitePlan({ title, areas, assemblyPoint }) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="820" font-family="sans-serif">
      <rect width="1200" height="820" fill="white"/>
      <rect width="1200" height="100" fill="#15803D"/>
      <text x="80" y="66" font-size="44" fill="white">${title}</text>
      ${areas.map(drawArea).join("")}
      <rect x="380" y="670" width="440" height="90" rx="12" fill="#15803D"/>
      <text x="600" y="726" font-size="30" fill="white" text-anchor="middle">${assemblyPoint}</text>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).png().toBuffer();
}
