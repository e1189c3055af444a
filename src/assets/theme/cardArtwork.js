const createShape = (d, fill, transform) => ({ d, fill, transform });
const createLine = (d, stroke, strokeWidth) => ({ d, fill: "none", stroke, strokeWidth });

function createCircle(x, y, radius, fill) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return createShape(`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`, fill);
}

/** Returns a function that draws the unit-sized path `d` at a position, size and angle. */
function defineSymbol(d) {
  return (x, y, size, fill, angle = 0) =>
    createShape(d, fill, `translate(${x} ${y}) rotate(${angle}) scale(${size / 10})`);
}

const createSparkle = defineSymbol("M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z");
const createStar = defineSymbol(
  "M0-10 2.9-4 9.5-3.1 4.8 1.5 5.9 8.1 0 5-5.9 8.1-4.8 1.5-9.5-3.1-2.9-4Z",
);
const createHeart = defineSymbol("M0 9C-16-1-8-14 0-5C8-14 16-1 0 9Z");
const createLeaf = defineSymbol("M0 0C-4-3-3-8 0-10C3-8 4-3 0 0Z");
const createConfetti = defineSymbol("M-5-2H5V2H-5Z");
const createCloud = defineSymbol(
  "M-8 3a2.5 2.5 0 0 1 1-5a4.5 4.5 0 0 1 9-1a3 3 0 0 1 4 2a2 2 0 0 1 1 4Z",
);
const createShoulders = defineSymbol("M-10 14V8a10 9 0 0 1 20 0V14Z");

function createFlower(x, y, size, petalColor) {
  const petals = Array.from({ length: 10 }, (_, index) =>
    createLeaf(x, y, size, petalColor, index * 36),
  );
  return [
    createLine(`M${x} ${y}V130`, "#15803D", 3),
    createLeaf(x, y + size + 26, size * 0.9, "#22A355", 50),
    createLeaf(x, y + size + 34, size * 0.8, "#15803D", -55),
    ...petals,
    createCircle(x, y, size * 0.28, "#FDE68A"),
  ];
}

function createColleague(x, y, { skin, shirt, helmet }) {
  return [
    createShoulders(x, y + 22, 32, shirt),
    createCircle(x, y, 18, skin),
    createShape(`M${x - 19} ${y - 6}a19 19 0 0 1 38 0Z`, helmet),
    createLine(`M${x - 22} ${y - 6}h44`, helmet, 4),
    createLine(`M${x - 6} ${y + 1}v1m12-1v1M${x - 6} ${y + 8}q6 6 12 0`, "#3B2314", 2.2),
  ];
}

/** The six designs, as SVG paths on a 360 × 130 canvas. They are the same in both themes. */
export const CARD_ARTWORK = {
  1: {
    name: "thanks",
    background: "#FFE4D6",
    paths: [
      createCircle(180, 150, 125, "#FFD2BA"),
      ...createFlower(52, 92, 18, "#FB7185"),
      ...createFlower(112, 66, 27, "#F97316"),
      ...createFlower(182, 52, 35, "#E11D48"),
      ...createFlower(252, 68, 26, "#F59E0B"),
      ...createFlower(310, 90, 19, "#C2410C"),
      createSparkle(48, 36, 9, "#FFFFFF"),
      createSparkle(312, 30, 11, "#FFFFFF"),
    ],
  },
  2: {
    name: "greatWork",
    background: "#312E81",
    paths: [
      createCircle(180, 70, 100, "#3730A3"),
      createCircle(180, 70, 66, "#4338CA"),
      createLine("M152 34h-16q-2 30 24 32M208 34h16q2 30-24 32", "#F59E0B", 6),
      createShape("M174 76h12v18l10 8h-32l10-8Z", "#F59E0B"),
      createShape("M149 22h62v28a31 31 0 0 1-62 0Z", "#FBBF24"),
      createLine("M160 107h40", "#FFEDD5", 11),
      createStar(180, 49, 16, "#FFFBEB"),
      createStar(64, 40, 12, "#FBBF24", -15),
      createStar(302, 88, 14, "#FBBF24", 15),
      createSparkle(268, 30, 10, "#FFFFFF"),
      createSparkle(96, 96, 9, "#FFFFFF"),
      createConfetti(32, 92, 14, "#FB7185", 35),
      createConfetti(108, 24, 12, "#5EEAD4", -30),
      createConfetti(326, 34, 14, "#FB7185", -40),
      createConfetti(256, 108, 12, "#5EEAD4", 25),
    ],
  },
  3: {
    name: "teamPlayer",
    background: "#CCFBF1",
    paths: [
      createCircle(180, 160, 145, "#99F6E4"),
      ...createColleague(122, 68, { skin: "#F5C9A6", shirt: "#115E59", helmet: "#F97316" }),
      ...createColleague(238, 68, { skin: "#DDA273", shirt: "#4338CA", helmet: "#FFFFFF" }),
      ...createColleague(180, 64, { skin: "#A9683F", shirt: "#EA580C", helmet: "#FBBF24" }),
      createHeart(54, 48, 15, "#FB7185", -15),
      createHeart(308, 40, 12, "#FB7185", 15),
      createSparkle(322, 92, 8, "#0D9488"),
      createSparkle(34, 98, 7, "#0D9488"),
    ],
  },
  4: {
    name: "brightIdea",
    background: "#115E59",
    paths: [
      createCircle(180, 60, 104, "#0F6F68"),
      createCircle(180, 60, 68, "#0D8579"),
      createShape("M166 92c0-12-16-16-16-36a30 30 0 0 1 60 0c0 20-16 24-16 36Z", "#FDE047"),
      createLine("M180 90V68l-9-9m9 9 9-9", "#D97706", 3),
      createLine("M169 99h22M172 108h16", "#FFFFFF", 6),
      createLine("M180 8v8M144 20l6 6M216 20l-6 6M128 56h10M222 56h10", "#FEF9C3", 4),
      createSparkle(62, 42, 15, "#FDE047"),
      createSparkle(96, 98, 8, "#FFFFFF"),
      createSparkle(296, 86, 16, "#FDE047"),
      createSparkle(270, 28, 8, "#FFFFFF"),
      createCircle(30, 96, 3, "#5EEAD4"),
      createCircle(330, 34, 3, "#5EEAD4"),
    ],
  },
  5: {
    name: "lifesaver",
    background: "#DBEAFE",
    paths: [
      createCircle(302, 36, 19, "#FBBF24"),
      createCloud(62, 36, 36, "#FFFFFF"),
      createCloud(282, 50, 28, "#FFFFFF"),
      createShape("M0 88q30-14 60 0t60 0 60 0 60 0 60 0 60 0V130H0Z", "#60A5FA"),
      createLine("M145 66a35 35 0 1 0 70 0a35 35 0 1 0-70 0", "#FFFFFF", 22),
      ...[45, 135, 225, 315].map((angle) =>
        createShape(
          "M-17.6-42.5A46 46 0 0 1 17.6-42.5L9.2-22.2A24 24 0 0 0-9.2-22.2Z",
          "#DC2626",
          `translate(180 66) rotate(${angle})`,
        ),
      ),
      createShape("M-30 108q30-14 60 0t60 0 60 0 60 0 60 0 60 0 60 0V130H-30Z", "#2563EB"),
    ],
  },
  6: {
    name: "aboveAndBeyond",
    background: "#FDBA74",
    paths: [
      createCircle(236, 78, 84, "#FED7AA"),
      createCircle(236, 78, 44, "#FFF7ED"),
      createCloud(62, 32, 32, "#FFEDD5"),
      createShape("M0 104 58 60l70 56 104-16 70-40 58 42v28H0Z", "#C2410C"),
      createShape("M72 130 172 42l104 88Z", "#7C2D12"),
      createShape("m172 42 30 25-16-3-10 11-12-11-20 3Z", "#FFFFFF"),
      createShape("M172 12h30l-8 8 8 8h-30Z", "#115E59"),
      createLine("M172 43V11", "#431407", 3),
      createLine("M292 26q6-5 10 2q5-6 11-1M318 40q4-4 7 1q4-4 8-1", "#7C2D12", 2),
    ],
  },
};
