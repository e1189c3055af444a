// SVG primitives and figures for the sample illustrations, on a canvas of 1280 × 720.

export const COLORS = {
  ink: "#1B2A41",
  navy: "#2B4162",
  slate: "#6B84A3",
  mist: "#DCE6F0",
  white: "#FFFFFF",
  cream: "#FFF4E2",
  sand: "#E9B872",
  yellow: "#FFC53D",
  orange: "#F97316",
  rust: "#C2410C",
  teal: "#14807A",
  pine: "#0F5F5B",
  mint: "#8FD3BE",
  leaf: "#4DAA7B",
};
export const SKIN_TONES = ["#F6CBAA", "#D9A074", "#8D5A3B"];

export const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
export const drawPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const drawLine = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
export const drawGroup = (transform, shapes) =>
  `<g transform="${transform}">${shapes.join("")}</g>`;
export const drawRepeated = (count, drawItem) =>
  Array.from({ length: count }, (_, index) => drawItem(index))
    .flat()
    .join("");

export function drawSky(topColor, bottomColor) {
  const stops = `<stop stop-color="${topColor}"/><stop offset=".8" stop-color="${bottomColor}"/>`;
  return `<linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient>${drawRect(0, 0, 1280, 720, "url(#sky)")}`;
}

export function drawCloud(x, y, scale = 1) {
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawRect(-90, 0, 190, 40, COLORS.white, 20),
    drawCircle(-25, 0, 38, COLORS.white),
    drawCircle(32, 8, 28, COLORS.white),
  ]);
}

export function drawTree(x, y, scale = 1, color = COLORS.teal) {
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawRect(-48, -210, 96, 160, color, 48),
    drawLine("M0 0V-140M0-80L24-104M0-104L-20-124", COLORS.ink, 7),
  ]);
}

export function drawWheel(x, y, radius) {
  return (
    drawCircle(x, y, radius, COLORS.ink) +
    drawCircle(x, y, radius * 0.5, COLORS.mist) +
    drawCircle(x, y, radius * 0.18, COLORS.slate)
  );
}

/** A carton whose bottom left corner is at `x`, `y`. */
export function drawCarton(x, y, width, height) {
  return drawGroup(`translate(${x} ${y - height})`, [
    drawRect(0, 0, width, height, COLORS.sand, 4),
    drawRect(width * 0.8, 0, width * 0.2, height, "#D69F55", 4),
    drawRect(width * 0.36, 0, width * 0.16, height * 0.4, COLORS.cream),
    drawRect(width * 0.1, height * 0.72, width * 0.26, height * 0.12, COLORS.white, 2),
  ]);
}

/** A standing person, 340 high, whose feet are at `x`, `y`. */
export function drawPerson(
  x,
  y,
  { scale = 1, shirt, skinIndex = 0, hair = COLORS.ink, hasLongHair, helmet, hasVest, isWaving },
) {
  const skin = SKIN_TONES[skinIndex];
  const vest = [
    drawPath("M-44-140V-226Q-44-250-16-252L0-205L16-252Q44-250 44-226V-140Z", COLORS.orange),
    drawRect(-44, -182, 88, 12, COLORS.cream),
    drawLine("M-27-243V-180M27-243V-180", COLORS.cream, 9),
  ];
  const helmetShapes = [
    drawPath("M-37-306A37 37 0 0 1 37-306Z", helmet),
    drawRect(-45, -311, 90, 10, helmet, 5),
  ];
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawRect(-66, -6, 132, 14, `${COLORS.ink}22`, 7),
    drawLine("M-21-140L-24-26M21-140L24-26", COLORS.navy, 38),
    drawLine("M-20-9H-44M20-9H44", COLORS.ink, 19),
    hasLongHair ? drawRect(-41, -330, 82, 100, hair, 38) : "",
    drawCircle(-63, -132, 13, skin),
    isWaving ? drawCircle(104, -304, 14, skin) : drawCircle(63, -132, 13, skin),
    drawLine(
      `M-38-234Q-62-210-63-154M38-234${isWaving ? "Q90-226 100-282" : "Q62-210 63-154"}`,
      shirt,
      26,
    ),
    drawPath("M-43-132V-222Q-43-252-12-252H12Q43-252 43-222V-132Z", shirt),
    ...(hasVest ? vest : []),
    drawLine("M0-266V-250", skin, 22),
    drawCircle(0, -294, 33, skin),
    drawPath("M-35-290Q-40-334 0-334Q40-334 35-290Q28-308 12-312Q-12-300-35-290Z", hair),
    drawCircle(-11, -291, 3.2, COLORS.ink),
    drawCircle(12, -291, 3.2, COLORS.ink),
    drawLine("M-8-278Q1-270 10-278", COLORS.ink, 3),
    ...(helmet ? helmetShapes : []),
  ]);
}
