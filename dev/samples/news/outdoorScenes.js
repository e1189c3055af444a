import {
  COLORS,
  drawCircle,
  drawCloud,
  drawGroup,
  drawLine,
  drawPath,
  drawPerson,
  drawRect,
  drawRepeated,
  drawSky,
  drawTree,
  drawWheel,
} from "./shapes.js";

const { ink, navy, slate, mist, white, cream, yellow, orange, rust, teal, pine, mint, leaf } =
  COLORS;

function drawTurbine(x, y, scale, angle) {
  const drawBlade = (index) =>
    drawGroup(`rotate(${angle + index * 120})`, [drawPath("M-5 0Q-20-50 0-135Q12-50 5 0Z", white)]);
  return drawGroup(`translate(${x} ${y}) scale(${scale})`, [
    drawPath("M-5 0H5L11 300H-11Z", white),
    drawRepeated(3, drawBlade),
    drawCircle(0, 0, 11, mist),
  ]);
}

const drawStars = () =>
  drawRepeated(46, (index) =>
    drawCircle(
      (index * 283) % 1280,
      (index * index * 37) % 330,
      1.5 + (index % 3) * 0.7,
      `${cream}AA`,
    ),
  );

export function drawSolarRoof() {
  const drawRoof = (index) =>
    drawGroup(`translate(${300 + index * 170} 400)`, [
      drawPath("M0 0L170-96V0Z", "#B9C9DC"),
      drawGroup("rotate(-29.5)", [
        drawRect(4, -34, 190, 32, navy, 4),
        drawLine("M42-33V-3M80-33V-3M118-33V-3M156-33V-3M5-18H193", "#7FB2E5", 2),
      ]),
    ]);
  return [
    drawSky("#FFC98B", "#FFF1DA"),
    drawCircle(960, 220, 170, `${white}44`),
    drawCircle(960, 220, 110, yellow),
    drawCloud(470, 130),
    drawCloud(1120, 270, 0.8),
    drawTurbine(150, 240, 1, 20),
    drawPath("M0 500Q200 400 460 490T940 470T1280 430V720H0Z", mint),
    drawRepeated(4, drawRoof),
    drawRect(300, 398, 680, 212, white),
    drawRect(300, 398, 680, 22, orange),
    drawRepeated(8, (index) => drawRect(328 + index * 80, 446, 62, 48, "#A9D3E8", 6)),
    drawRepeated(3, (index) => [
      drawRect(328 + index * 120, 522, 96, 88, navy, 6),
      drawLine(`M${338 + index * 120} 546h76m-76 22h76m-76 22h76`, slate, 3),
    ]),
    drawRect(860, 530, 56, 80, rust, 6),
    drawRect(0, 606, 1280, 114, leaf),
    drawPath("M0 690Q320 630 700 680T1280 660V720H0Z", teal),
    drawTree(230, 620, 0.85, pine),
    drawTree(1070, 622, 1.05),
    drawTree(1170, 630, 0.8, orange),
    drawPerson(750, 650, {
      scale: 0.42,
      shirt: teal,
      helmet: yellow,
      hasVest: true,
      isWaving: true,
    }),
  ];
}

export function drawNightBus() {
  const drawBuilding = (index) => {
    const top = 250 + ((index * 67) % 150);
    const drawWindow = (windowIndex) =>
      drawRect(
        index * 130 + 20 + (windowIndex % 3) * 30,
        top + 24 + Math.floor(windowIndex / 3) * 40,
        16,
        20,
        (windowIndex * 5 + index * 3) % 4 ? "#3C5784" : yellow,
        2,
      );
    return [drawRect(index * 130, top, 116, 400, navy, 6), drawRepeated(15, drawWindow)];
  };
  return [
    drawSky("#14203A", "#4A5F94"),
    drawStars(),
    drawCircle(1080, 130, 90, `${cream}18`),
    drawCircle(1080, 130, 56, cream),
    drawRepeated(10, drawBuilding),
    drawRect(0, 590, 1280, 130, "#51668C"),
    drawRepeated(7, (index) => drawRect(30 + index * 190, 682, 100, 9, mist, 4)),
    drawPath("M1110 545L1280 500V640H1240Z", `${yellow}55`),
    drawPath("M430 600V370Q430 336 464 336H1060Q1100 336 1108 380L1122 500V600Z", orange),
    drawRect(430, 560, 692, 44, rust, 8),
    drawRect(430, 506, 692, 14, cream),
    drawRepeated(4, (index) => drawRect(460 + index * 112, 372, 96, 108, "#FFE7A8", 12)),
    drawRepeated(2, (index) => [
      drawCircle(620 + index * 222, 428, 19, navy),
      drawPath(`M${590 + index * 222} 480a30 30 0 0 1 60 0Z`, navy),
    ]),
    drawRect(914, 372, 84, 214, ink, 10),
    drawLine("M956 376V582", slate, 4),
    drawPath("M1016 372H1070Q1088 372 1091 392L1102 490H1016Z", "#FFE7A8"),
    drawRect(1098, 532, 26, 20, cream, 6),
    drawWheel(560, 606, 46),
    drawWheel(836, 606, 46),
    drawLine("M96 630V330", mist, 9),
    drawCircle(96, 310, 44, yellow),
    drawLine("M82 290V330M110 290V330M82 310H110", teal, 9),
    drawPerson(190, 640, { scale: 0.72, shirt: mint, skinIndex: 2 }),
    drawPerson(306, 644, {
      scale: 0.68,
      shirt: yellow,
      skinIndex: 1,
      hasLongHair: true,
      isWaving: true,
    }),
  ];
}

export function drawAnniversaryParty() {
  const flagColors = [orange, yellow, mint, white];
  const drawFlag = (index) => {
    const x = 40 + index * 80;
    const y = 40 + 400 * (x / 1280) * (1 - x / 1280);
    return drawGroup(`translate(${x} ${y}) rotate(${(640 - x) / 38})`, [
      drawPath("M-28 0H28L0 62Z", flagColors[index % 4]),
    ]);
  };
  const drawConfetti = (index) =>
    drawGroup(
      `translate(${(index * 337) % 1280} ${190 + ((index * index * 53) % 330)}) rotate(${index * 47})`,
      [drawRect(0, 0, 16, 7, flagColors[index % 4], 3)],
    );
  const drawBalloon = (x, y, color) =>
    drawLine(`M${x} ${y}q-24 140 6 ${640 - y}`, mint, 2) +
    drawCircle(x, y, 46, color) +
    drawCircle(x - 16, y - 16, 9, `${white}77`);
  return [
    drawSky(pine, teal),
    drawCircle(640, 660, 440, `${mint}33`),
    drawRepeated(40, drawConfetti),
    drawLine("M0 40Q640 240 1280 40", cream, 3),
    drawRepeated(16, drawFlag),
    drawRect(0, 630, 1280, 90, "#F3D5A5"),
    drawBalloon(80, 320, orange),
    drawBalloon(1210, 300, yellow),
    drawPerson(220, 670, { shirt: yellow, skinIndex: 2 }),
    drawPerson(380, 680, { shirt: orange, hair: "#7A3B1D", hasLongHair: true, isWaving: true }),
    drawPerson(890, 680, { shirt: white, skinIndex: 1, hasLongHair: true }),
    drawPerson(1050, 670, { scale: 1.05, shirt: rust, hair: mist, isWaving: true }),
    drawRect(510, 556, 260, 110, white, 10),
    drawRect(550, 482, 180, 74, orange, 10),
    drawRect(580, 424, 120, 60, yellow, 10),
    drawLine(
      "M556 490q14 22 28 0q14 22 28 0q14 22 28 0q14 22 28 0q14 22 28 0q14 22 28 0Z",
      cream,
      13,
    ),
    drawRepeated(3, (index) => [
      drawRect(606 + index * 30, 390, 8, 36, white, 3),
      drawCircle(610 + index * 30, 378, 8, yellow),
    ]),
  ];
}

export function drawBicycle() {
  const drawSpokedWheel = (x) =>
    drawGroup(`translate(${x} 520)`, [
      drawRepeated(6, (index) =>
        drawGroup(`rotate(${index * 30})`, [drawLine("M-112 0H112", slate, 2)]),
      ),
      drawLine("M-118 0a118 118 0 1 0 236 0a118 118 0 1 0-236 0", ink, 15),
    ]);
  return [
    drawSky("#A9DDF0", "#EAF8F4"),
    drawCircle(220, 160, 76, yellow),
    drawCloud(310, 180),
    drawCloud(900, 110, 1.2),
    drawPath("M0 460Q260 330 560 430T1280 370V720H0Z", "#C2E8D6"),
    drawPath("M0 540Q400 450 760 520T1280 490V720H0Z", mint),
    drawTree(120, 610, 1.4),
    drawTree(1060, 600, 1.2, leaf),
    drawTree(1180, 615, 1.7, pine),
    drawRect(0, 606, 1280, 114, cream),
    drawRect(320, 638, 640, 16, `${ink}1A`, 8),
    drawSpokedWheel(440),
    drawSpokedWheel(830),
    drawLine("M565 350L548 296M772 330L756 266Q800 250 812 276", ink, 12),
    drawLine("M440 520L565 350H776L615 526ZM565 350L615 526M772 330L830 520", orange, 17),
    drawLine("M664 458L728 388", navy, 32),
    drawLine("M514 290H584", ink, 22),
    drawCircle(615, 526, 30, ink),
    drawLine("M615 526L644 574h22", slate, 10),
    drawRect(372, 366, 124, 112, teal, 16),
    drawRect(372, 366, 124, 40, pine, 16),
    drawRect(424, 396, 20, 24, yellow, 4),
  ];
}
