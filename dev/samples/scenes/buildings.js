import { along, times } from "../createBrush.js";
import { lightOf, poplar, sky } from "./outdoors.js";

const [BRICK, DARK_BRICK, COBALT, TURQUOISE, IVORY, GOLD] = [
  "#e9c592",
  "#c99a66",
  "#1f4690",
  "#2bb3c0",
  "#fdf4e0",
  "#eab64a"
];

const arch = (x, y, width, height) =>
  `M${x - width / 2},${y} v${-height * 0.58} q0,${-height * 0.26} ${width / 2},${-height * 0.42} q${width / 2},${height * 0.16} ${width / 2},${height * 0.42} V${y} Z`;

const diamond = (brush, x, y, size, color) =>
  brush.shape(`M${x},${y - size} l${size},${size} l${-size},${size} l${-size},${-size} Z`, color);

const roundness = (brush, radius) =>
  brush.across(-radius, radius, "#ffffff30", "#ffffff00", "#1b143844");

function ribbedDome(brush) {
  const outline = "M-92,0 C-125,-70 -85,-140 0,-185 C85,-140 125,-70 92,0 Z";
  brush.box(-88, 0, 176, 170, BRICK);
  brush.box(-88, 18, 176, 52, COBALT);
  along(-72, 72, 24, (x) => {
    diamond(brush, x, 44, 12, IVORY);
    diamond(brush, x, 44, 5, GOLD);
    brush.shape(arch(x, 140, 15, 46), x % 48 ? TURQUOISE : COBALT);
  });
  brush.box(-88, 73, 176, 6, TURQUOISE);
  brush.box(-88, 0, 176, 170, roundness(brush, 88));
  brush.line("M0,-184 V-222", GOLD, 4);
  brush.dot(0, -198, 8, GOLD);
  brush.shape(outline, brush.glow(-42, -105, 190, "#8fe6e2", TURQUOISE, "#14708f"));
  along(-7, 7, 2, (rib) => {
    const share = Math.sin(rib / 5.6);
    brush.line(`M${92 * share},0 C${125 * share},-70 ${85 * share},-140 0,-185`, "#0d5a7a66", 2.5);
  });
  along(-84, 84, 14, (x) => brush.dot(x, 3, 9, x % 28 ? "#178aa3" : COBALT));
}

function minaret(brush, { width, height, bands }) {
  const outline = `M${-width},0 L${-width * 0.68},${-height} H${width * 0.68} L${width},0 Z`;
  brush.inside(outline, () => {
    brush.shape(outline, BRICK);
    along(-height + 20, -50, 62, (y, row) => {
      brush.box(-width, y, 2 * width, 34, bands[row % bands.length]);
      along(-width, width, 20, (x) => diamond(brush, x, y + 17, 8, IVORY));
    });
    brush.shape(outline, roundness(brush, width));
  });
  brush.box(-width * 0.85, -height - 44, width * 1.7, 48, BRICK, [4, 4, 16, 16]);
  along(-1, 1, 1, (place) =>
    brush.shape(arch(place * width * 0.48, -height - 8, width * 0.28, 26), COBALT)
  );
  brush.box(-width * 0.95, -height - 54, width * 1.9, 12, TURQUOISE, 4);
}

function portal(brush, light) {
  brush.box(-165, -470, 330, 470, BRICK);
  brush.box(-152, -457, 304, 457, COBALT);
  along(-435, -15, 30, (y) => brush.bothSides(() => diamond(brush, 133, y, 11, IVORY)));
  along(-104, 104, 26, (x) => diamond(brush, x, -435, 11, IVORY));
  brush.box(-114, -414, 228, 414, TURQUOISE);
  brush.bothSides(() =>
    brush.at({ x: 76, y: -374 }, () => {
      brush.around(8, () => brush.oval(0, -16, 6, 11, IVORY));
      brush.dot(0, 0, 10, GOLD);
    })
  );
  brush.shape(arch(0, 0, 206, 380), IVORY);
  brush.shape(
    arch(0, 0, 186, 364),
    brush.down(-364, 0, "#14295c", light.isNight ? "#e79a45" : "#3566b0")
  );
  brush.shape(arch(0, -180, 60, 86), GOLD);
  brush.shape(arch(0, 0, 100, 156), BRICK);
  brush.shape(arch(0, 0, 72, 134), "#5a3326");
}

function square(brush, random, y) {
  brush.wash(brush.down(y, 700, "#ecd3ae", "#c39a76"), y);
  along(-1200, 1200, 120, (x) => brush.line(`M${x},${y + 2} L${x * 3},900`, "#8a624022", 3));
  for (const x of [-330, -290, 110, 300]) {
    brush.at({ x: x + random.between(-12, 12), y: y + random.between(70, 120) }, () => {
      brush.oval(6, 0, 26, 5, "#00000022");
      brush.shape(
        "M-16,0 L-11,-50 Q0,-60 11,-50 L16,0 Z",
        random.pick(["#c0392b", "#27508f", "#fffaf0", "#2f7d62", "#8e3b76"])
      );
      brush.dot(0, -66, 10, "#4a302a");
    });
  }
}

export function registan(brush, random, take) {
  const light = lightOf(take);
  sky(brush, random, light, 260);
  brush.at({ y: 290 }, () => {
    brush.bothSides(() => {
      along(520, 900, 75, (x) => poplar(brush, { x, size: 0.8 + (x % 4) / 10 }, "#4c8558"));
      brush.at({ x: 272, y: -330, size: 0.82 }, () => ribbedDome(brush));
      brush.box(160, -230, 250, 230, DARK_BRICK);
      brush.box(160, -236, 250, 14, COBALT);
      for (const y of [-118, -10]) {
        along(204, 350, 72, (x) => {
          brush.box(x - 31, y - 94, 62, 94, TURQUOISE);
          brush.shape(arch(x, y, 54, 88), IVORY);
          brush.shape(arch(x, y, 42, 78), light.isNight ? "#ffc46b" : "#27407c");
        });
      }
      brush.at({ x: 422 }, () =>
        minaret(brush, { width: 38, height: 470, bands: [COBALT, TURQUOISE] })
      );
    });
    portal(brush, light);
  });
  square(brush, random, 290);
  brush.wash(light.tint);
}

export function dome(brush, random, take) {
  const light = lightOf(take + 1);
  const side = random.pick([-1, 1]);
  sky(brush, random, light, 480);
  brush.at({ x: side * 370, y: 520, size: 1.2 }, () =>
    minaret(brush, { width: 46, height: 520, bands: [COBALT, TURQUOISE] })
  );
  brush.at({ x: side * -70, y: 90, size: 2.3 }, () => ribbedDome(brush));
  brush.wash(DARK_BRICK, 440);
  brush.box(-2000, 452, 4000, 56, COBALT);
  along(-1000, 1000, 50, (x, place) => diamond(brush, x, 480, 19, place % 2 ? IVORY : TURQUOISE));
  along(-960, 960, 160, (x) => brush.shape(arch(x, 760, 110, 220), "#27407c"));
  brush.wash(light.tint);
}

export function oldTown(brush, random, take) {
  const light = lightOf([1, 4, 3, 0, 2][take % 5]);
  sky(brush, random, light, 240);
  function roofs(y, wall, window) {
    along(-1100, 1100, 170, (x) => {
      const top = y - random.between(0, 80);
      if (random.chance(0.6)) {
        brush.shape(
          `M${x - 62},${top + 1} c0,-50 34,-66 62,-84 c28,18 62,34 62,84 Z`,
          window && random.chance(0.5) ? TURQUOISE : wall
        );
      }
      brush.box(x - 86, top, 172, 900, wall);
      if (window)
        along(-46, 46, 46, (offset) => brush.shape(arch(x + offset, top + 86, 26, 54), window));
    });
  }
  roofs(130, light.land[0]);
  brush.at({ x: random.between(-170, 170), y: 330 }, () =>
    minaret(brush, { width: 92, height: 660, bands: [TURQUOISE, COBALT, "#2f8f78"] })
  );
  roofs(290, DARK_BRICK, light.isNight ? "#ffd98a" : "#7a4a38");
  roofs(440, "#8f5a48", "#ffd98a");
  brush.wash(light.tint);
  times(light.isNight ? 0 : 2, (index) =>
    brush.at({ x: index ? 350 : -360, y: random.between(-200, -60), size: index ? 0.7 : 1 }, () => {
      brush.line("M-16,70 L-9,96 M16,70 L9,96", "#4a372e", 2);
      brush.box(-11, 94, 22, 16, "#6b4226", 3);
      [
        ["#c8423b", 1],
        [IVORY, 0.66],
        ["#c8423b", 0.26]
      ].forEach(([color, share]) =>
        brush.shape(
          `M${-16 * share},72 C${-100 * share},-10 ${-56 * share},-66 0,-66 C${56 * share},-66 ${100 * share},-10 ${16 * share},72 Z`,
          color
        )
      );
    })
  );
}
