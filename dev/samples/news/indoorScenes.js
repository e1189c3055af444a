import {
  COLORS,
  drawCarton,
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawPerson,
  drawRect,
  drawRepeated,
  drawSky,
  drawWheel,
} from "./shapes.js";

const { ink, navy, slate, mist, white, cream, sand, yellow, orange, rust, teal, pine, mint, leaf } =
  COLORS;

function drawLamps() {
  return drawRepeated(3, (index) =>
    drawGroup(`translate(${240 + index * 400} 0)`, [
      drawLine("M0 0V50", navy, 4),
      drawCircle(0, 88, 14, yellow),
      drawPath("M-46 88A46 42 0 0 1 46 88Z", navy),
    ]),
  );
}

function drawCone(x) {
  return drawGroup(`translate(${x} 660)`, [
    drawPath("M-40 0L-10-124H10L40 0Z", orange),
    drawPath("M-28-50L-21-80H21L28-50Z", white),
    drawRect(-54, -6, 108, 14, rust, 6),
  ]);
}

export function drawSafetyTeam() {
  return [
    drawSky("#FFE3B8", cream),
    drawCircle(640, 470, 380, "#FFD28F"),
    drawRect(0, 600, 1280, 120, mist),
    drawRepeated(
      22,
      (index) =>
        drawPath(`M${index * 64 - 40} 600l24-26h32l-24 26Z`, ink) +
        drawPath(`M${index * 64 - 8} 600l24-26h32l-24 26Z`, yellow),
    ),
    drawPath("M170 130L260 162V240Q260 310 170 346Q80 310 80 240V162Z", teal),
    drawLine("M130 236L160 268L214 204", white, 18),
    drawCircle(1110, 230, 104, white),
    drawCircle(1110, 230, 92, "#2563B0"),
    drawPath("M1058 252A52 58 0 0 1 1162 252Z", white),
    drawRect(1044, 248, 132, 16, white, 8),
    drawRect(1100, 184, 20, 30, white, 6),
    drawPerson(420, 664, { scale: 1.3, shirt: navy, skinIndex: 2, helmet: white, hasVest: true }),
    drawPerson(850, 664, {
      scale: 1.32,
      shirt: slate,
      helmet: white,
      hair: "#7A3B1D",
      hasVest: true,
      isWaving: true,
    }),
    drawPerson(636, 684, {
      scale: 1.42,
      shirt: teal,
      skinIndex: 1,
      helmet: teal,
      hasLongHair: true,
      hasVest: true,
    }),
    drawCone(170),
    drawCone(1120),
  ];
}

/** `forkliftX` positions the forklift, so that a sequence of scenes makes a video. */
export function drawWarehouse(forkliftX = 470) {
  const drawShelf = (level) => [
    drawRepeated(9, (index) =>
      (index * 2 + level * 3) % 7 === 0
        ? ""
        : drawCarton(
            68 + index * 122 + Math.floor(index / 3) * 32,
            250 + level * 160,
            100,
            70 + ((index + level) % 3) * 18,
          ),
    ),
    drawRect(40, 250 + level * 160, 1200, 14, teal),
  ];
  const forklift = drawGroup(`translate(${forkliftX} 670) scale(1.15)`, [
    drawRect(-150, -6, 490, 14, `${ink}22`, 7),
    drawLine("M10-130V-176L66-160", white, 34),
    drawCircle(12, -222, 24, "#D9A074"),
    drawPath("M-15-228A27 27 0 0 1 39-228H50V-221H-15Z", yellow),
    drawLine("M-50-130V-284H76L124-130", ink, 13),
    drawPath("M-140-40V-116Q-140-150-106-150H-36L-16-116H140V-40Z", orange),
    drawRect(-140, -68, 280, 30, rust, 6),
    drawLine("M156-320V-40M156-70H316", ink, 16),
    drawRect(170, -94, 150, 16, "#A9713A"),
    drawCarton(174, -94, 142, 96),
    drawCarton(196, -192, 96, 70),
    drawWheel(-76, -40, 40),
    drawWheel(88, -44, 44),
  ]);
  return [
    drawSky("#BFE5DA", "#E6F5EF"),
    drawRepeated(3, drawShelf),
    drawRepeated(4, (index) => drawRect(34 + index * 398, 130, 16, 480, pine, 4)),
    drawRect(0, 0, 1280, 606, "#E6F5EF77"),
    drawLamps(),
    drawRect(0, 606, 1280, 114, "#C5D3E2"),
    drawRect(0, 694, 1280, 9, yellow),
    forklift,
  ];
}

export function drawProductionLine() {
  const drawJoint = (x, y, radius) =>
    drawCircle(x, y, radius, rust) + drawCircle(x, y, radius * 0.42, cream);
  return [
    drawSky("#D5E4F5", "#F0F5FB"),
    drawRepeated(4, (index) => [
      drawRect(70 + index * 300, 130, 240, 220, white, 14),
      drawLine(`M${190 + index * 300} 130v220m-120-110h240`, "#DCE8F6", 7),
    ]),
    drawLamps(),
    drawRect(0, 620, 1280, 100, "#B9C9DC"),
    drawPath("M130 640L160 500H280L310 640Z", navy),
    drawLine("M220 490L310 240", orange, 66),
    drawLine("M310 240L560 220", orange, 50),
    drawLine("M560 220V300", navy, 28),
    drawJoint(220, 490, 54),
    drawJoint(310, 240, 46),
    drawJoint(560, 220, 34),
    drawCarton(506, 420, 108, 88),
    drawLine("M498 370V314H622V370", ink, 14),
    drawLine("M440 570V650M700 570V650M940 570V650", slate, 16),
    drawRect(370, 526, 640, 52, ink, 26),
    drawRepeated(11, (index) => drawCircle(398 + index * 58.4, 552, 14, slate)),
    drawCarton(680, 526, 108, 88),
    drawCarton(850, 526, 108, 88),
    drawPerson(1110, 676, {
      scale: 1.16,
      shirt: teal,
      skinIndex: 1,
      hasLongHair: true,
      helmet: yellow,
      isWaving: true,
    }),
  ];
}

export function drawCanteenTable() {
  const drawRing = (count, drawItem) =>
    drawRepeated(count, (index) =>
      drawGroup(`rotate(${(index * 360) / count})`, [drawItem(index)]),
    );
  const drawPlate = (x, y, radius, food) =>
    drawGroup(`translate(${x} ${y})`, [
      drawCircle(10, 14, radius, `${ink}30`),
      drawCircle(0, 0, radius, white),
      drawCircle(0, 0, radius * 0.84, cream),
      ...food,
    ]);
  const drawLeaf = (index) =>
    drawPath("M0-60Q-78-130 0-206Q78-130 0-60Z", index % 2 ? leaf : "#7CC47F") +
    drawLine("M0-80V-180", "#D9F0C8", 4);
  return [
    drawRect(0, 0, 1280, 720, teal),
    drawRepeated(
      8,
      (index) =>
        drawRect(40 + index * 160, 0, 80, 720, `${mint}1C`) +
        drawRect(0, index * 160, 1280, 80, `${mint}1C`),
    ),
    drawPlate(620, 360, 256, [
      drawRing(10, drawLeaf),
      drawRing(7, () => drawCircle(36, -138, 27, "#E5482E") + drawCircle(36, -138, 16, "#FF8A66")),
      drawCircle(0, 0, 96, "#F7DE9E"),
      drawRing(5, () => drawCircle(0, -50, 28, "#A9622B") + drawCircle(-8, -58, 5, sand)),
      drawRing(7, () => drawRect(-40, -132, 22, 22, white, 4)),
    ]),
    drawPlate(170, 180, 140, [
      drawCircle(0, 0, 112, orange),
      drawLine("M0 0q22-22 36 4t-36 44t-52-52t66-56", cream, 8),
      drawRing(5, () => drawRect(64, 30, 16, 8, pine, 4)),
    ]),
    drawPlate(180, 560, 120, [
      drawGroup("rotate(-30)", [
        drawRect(-82, -44, 164, 88, sand, 44),
        drawLine("M-44-20l14 40M-6-22l14 44M32-20l14 40", cream, 8),
      ]),
    ]),
    drawRect(920, 190, 140, 350, yellow, 12),
    drawLine("M962 500V230M944 230v56q18 26 36 0v-56M1022 500V230", white, 9),
    drawPath("M1022 226Q1056 280 1044 370H1022Z", white),
    drawLine("M1200 130L1256 96", white, 22),
    drawPlate(1166, 150, 70, [
      drawCircle(0, 0, 52, "#6B3A1E"),
      drawPath("M0 24C-50-10-16-38 0-14C16-38 50-10 0 24Z", cream),
    ]),
    drawPlate(1180, 600, 96, [
      drawCircle(0, 0, 66, orange),
      drawCircle(0, 0, 57, cream),
      drawRing(8, () => drawPath("M0-6L-17-49Q0-56 17-49Z", "#FFA940")),
    ]),
  ];
}
