import { along, times } from "../createBrush.js";
import { hills, lightOf, poplar, sky } from "./outdoors.js";

function range(brush, random, light, y) {
  const outline = "M-520,0 L-270,-230 L-200,-250 L0,-460 L120,-330 L190,-310 L520,0 Z";
  for (const x of [-1500, 1480, -780, 800, -1130, 1150, -400, 420, 0]) {
    brush.at({ x: x + random.between(-90, 90), y, size: x ? 0.6 + random.next() * 0.3 : 1 }, () =>
      brush.inside(outline, () => {
        brush.shape(outline, brush.down(-460, 0, light.land[1], light.land[0]));
        brush.shape(
          "M-240,-470 V-250 L-130,-275 L-95,-230 L-45,-295 L10,-240 L70,-295 L130,-255 L240,-300 V-470 Z",
          "#fff8f2"
        );
        brush.shape("M0,-460 L-24,-340 L46,-250 L-6,-150 L90,0 H520 V-460 Z", `${light.land[3]}38`);
      })
    );
  }
}

export function mountains(brush, random, take) {
  const light = lightOf(take + 2);
  sky(brush, random, light, 120);
  range(brush, random, light, 150);
  hills(brush, random, { y: 110, height: 26, paint: light.land[2] });
  brush.wash(brush.down(170, 520, light.sky[1], light.isNight ? "#1f4f7a" : "#2fa5b5"), 170);
  times(70, () =>
    brush.box(
      random.between(-1600, 1500),
      random.between(185, 420),
      random.between(40, 170),
      4,
      "#ffffff55",
      2
    )
  );
  brush.at({ x: random.between(-200, 200), y: 290 }, () => {
    brush.shape("M-52,0 H52 L34,20 H-36 Z", "#b04f5b");
    brush.shape("M0,-6 V-112 L52,-6 Z M-7,-6 V-84 L-42,-6 Z", "#fffaf0");
  });
  hills(brush, random, { y: 440, height: 26, paint: light.land[3] });
  for (const x of [-1200, -1120, -620, -440, -370, 400, 470, 640, 1050]) {
    poplar(brush, { x, y: 490, size: 0.9 + random.next() * 0.6 }, light.land[3]);
  }
}

export function tulips(brush, random, take) {
  const light = lightOf([0, 2, 4][take % 3]);
  sky(brush, random, light, 40);
  brush.at({ size: 0.8 }, () => range(brush, random, light, 70));
  ["#a9c47f", "#7fae63", "#55904f"].forEach((paint, row) =>
    hills(brush, random, { y: 30 + row * 90, height: 24, paint })
  );
  const petals = take % 2 ? ["#e8402f", "#f6c445", "#f08aa0"] : ["#e03226", "#f0503a"];
  times(520, (index) => {
    const nearness = (index / 520) ** 3;
    brush.at(
      {
        x: random.between(-950, 950),
        y: 110 + nearness * 580 + random.between(0, 30),
        size: 0.13 + nearness * 1.3,
        angle: random.between(-16, 16)
      },
      () => {
        brush.line("M0,10 Q12,80 0,150", "#2f6b3c", 6);
        brush.shape(
          "M-38,-34 Q-18,-30 -12,-16 Q-12,-40 0,-52 Q12,-40 12,-16 Q18,-30 38,-34 C44,44 -44,44 -38,-34",
          random.pick(petals)
        );
        brush.shape("M38,-34 C42,6 22,24 0,24 Q2,-22 38,-34", "#00000020");
      }
    );
  });
}

function camel(brush, color, blanket) {
  brush.line(
    "M-48,-100 L-62,-48 L-56,0 M-34,-96 L-28,-48 L-16,0 M34,-96 L30,-48 L18,0 M48,-100 L60,-52 L64,0",
    color,
    10
  );
  brush.line("M54,-112 Q108,-92 106,-166", color, 25);
  brush.line("M-68,-118 Q-84,-100 -80,-72", color, 5);
  brush.oval(0, -112, 72, 35, color);
  brush.oval(-32, -144, 23, 33, color);
  brush.oval(28, -144, 22, 31, color);
  brush.oval(119, -172, 27, 13, color, 8);
  brush.box(-22, -152, 42, 62, blanket, 6);
  brush.box(-22, -106, 42, 7, "#f6d27a");
}

function desert(brush, random, light) {
  sky(brush, random, light, 120);
  hills(brush, random, { y: 70, height: 36, paint: brush.down(20, 240, "#f3c58c", "#dd9a68") });
  hills(brush, random, { y: 170, height: 30, paint: brush.down(120, 440, "#f0b26e", "#cf8250") });
  hills(brush, random, { y: 430, height: 34, paint: brush.down(380, 700, "#c4703f", "#96502f") });
}

export function caravan(brush, random, take) {
  const light = lightOf(take * 2 + 4);
  desert(brush, random, light);
  brush.line("M-200,130 Q-150,190 -90,170 M90,110 Q150,190 210,165", "#4d2c28", 3);
  ["#1f8a9b", "#c0392b", "#27508f"].forEach((blanket, place) =>
    brush.at({ x: -320 + place * 285, y: 300 + place * 6, size: 1 + place * 0.14 }, () => {
      brush.oval(-10, 4, 110, 9, "#5e2f1a33");
      camel(brush, "#5a332b", blanket);
    })
  );
  brush.wash(light.tint);
}

function yurt(brush) {
  brush.oval(0, 4, 250, 20, "#3a1f1a33");
  brush.box(-200, -140, 400, 144, brush.across(-200, 200, "#fff6e4", "#d9c3a5"), 10);
  brush.shape(
    "M-212,-134 Q-150,-236 -34,-272 H34 Q150,-236 212,-134 Z",
    brush.across(-200, 200, "#fffaf0", "#dcc8ad")
  );
  brush.line(
    "M-30,-268 L-120,-138 M30,-268 L120,-138 M0,-268 V-138 M-36,-272 Q0,-296 36,-272",
    "#a9805c",
    5
  );
  brush.box(-206, -140, 412, 36, "#b5342f", 6);
  along(-180, 180, 36, (x) => brush.shape(`M${x},-136 l13,14 l-13,14 l-13,-14 Z`, "#fbe3a8"));
  brush.box(-44, -104, 88, 108, "#7a3423", 4);
  brush.box(-32, -92, 64, 96, brush.down(-92, 0, "#ffe29a", "#f59e42"));
}

export function yurts(brush, random, take) {
  const light = lightOf([3, 3, 1, 0, 4][take % 5]);
  const side = random.pick([-1, 1]);
  desert(brush, random, light);
  brush.at({ x: side * 330, y: 225, size: 0.5 }, () => yurt(brush));
  brush.at({ x: side * -110, y: 320, size: 1.2 }, () => yurt(brush));
  brush.wash(light.tint);
  brush.at({ x: side * 270, y: 370 }, () => {
    brush.dot(0, -30, 220, brush.glow(0, -30, 220, "#ffc46699", "#ffc46600"));
    brush.line("M-46,12 L46,-4 M-46,-4 L46,12", "#4a2a20", 13);
    brush.shape("M0,0 C-60,-10 -30,-60 -18,-74 L-10,-52 L6,-116 C40,-70 62,-10 0,0", "#f4772e");
    brush.shape("M0,0 C-28,-8 -12,-36 4,-58 C18,-36 30,-8 0,0", "#ffe08a");
  });
}

export function blossom(brush, random, take) {
  brush.wash(brush.down(-700, 700, ...lightOf([0, 2, 1][take % 3]).sky));
  times(36, () =>
    brush.dot(
      random.between(-900, 900),
      random.between(-700, 700),
      random.between(24, 80),
      "#ffffff22"
    )
  );
  const flowers = [];
  function branch(x, y, angle, depth) {
    const length = 130 + depth * 48;
    const [endX, endY] = [x + length * Math.cos(angle), y + length * Math.sin(angle)];
    brush.line(
      `M${x},${y} Q${(x + endX) / 2},${(y + endY) / 2 + 26} ${endX},${endY}`,
      "#5b3a32",
      5 + depth * 7
    );
    flowers.push(
      [endX, endY],
      [(x + endX) / 2 + random.between(-30, 30), (y + endY) / 2 + random.between(-40, 40)]
    );
    if (depth)
      [-1, 1].forEach((turn) =>
        branch(endX, endY, angle + turn * (0.2 + random.next() * 0.4), depth - 1)
      );
  }
  if (take % 2) branch(720, 520, -2.55, 4);
  else branch(-720, 520, -0.6, 4);
  brush.line(take % 2 ? "M720,520 l400,260" : "M-720,520 l-400,260", "#5b3a32", 34);
  for (const [x, y] of flowers) {
    brush.at({ x, y, size: 0.55 + random.next() * 0.75, angle: random.between(0, 70) }, () => {
      brush.around(5, () =>
        brush.oval(0, -30, 22, 28, brush.glow(0, 0, 58, "#ee7f9b", "#ffe0e6", "#fffafa"))
      );
      brush.dot(0, 0, 8, "#c8456a");
      brush.around(9, () => brush.dot(0, -17, 2.8, "#e8a820"));
    });
  }
}
