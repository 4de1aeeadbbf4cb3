import { along, times } from "../createBrush.js";
import { dish } from "./crafts.js";
import { hills, lightOf, poplar, sky } from "./outdoors.js";

const WALLS = [
  ["#2f7f86", "#174c58"],
  ["#f7dfc0", "#e4b48c"],
  ["#f3c9c4", "#d9939a"],
  ["#3c5590", "#1d2a55"],
  ["#dfe6cf", "#a5bb9a"]
];
const COATS = [
  ["#ec9a48", "#c86e28"],
  ["#9a9ca8", "#6b6d7c"],
  ["#38323a", "#262128"],
  ["#f7ecdc", "#dfc4a0"]
];

function room(brush, take, tableTop) {
  brush.wash(brush.glow(-120, -140, 950, ...WALLS[take % WALLS.length]));
  along(-960, 960, 120, (x, column) =>
    along(-780, tableTop, 120, (y) =>
      brush.at({ x, y: y + (column % 2) * 60 }, () =>
        brush.around(4, () => brush.oval(0, -13, 6, 11, "#ffffff1c"))
      )
    )
  );
}

function cloth(brush, top) {
  brush.wash(brush.down(top, 700, "#fbf1de", "#e6d0ae"), top);
  brush.box(-1000, 420, 2000, 56, "#b5342f");
  along(-980, 980, 56, (x) => brush.shape(`M${x},428 l20,20 l-20,20 l-20,-20 Z`, "#fbe3a8"));
}

const groundShadow = (brush, y, width) =>
  brush.oval(width * 0.12, y, width, width * 0.13, "#4a251426");

function cottonBoll(brush, place) {
  brush.at(place, () => {
    brush.bothSides(() => brush.line("M0,52 Q52,62 66,14 Q70,-8 54,-4", "#e9c15e", 4));
    [
      [-25, 8],
      [25, 8],
      [0, -22],
      [0, 14]
    ].forEach(([x, y]) => {
      brush.dot(x, y, 28, "#1b357d");
      brush.dot(x, y, 25, "#fffdf6");
    });
    brush.shape("M0,54 L-28,24 L-7,31 L0,10 L7,31 L28,24 Z", "#e9c15e");
  });
}

function teaBowl(brush, place) {
  brush.at(place, () => {
    groundShadow(brush, 104, 96);
    brush.box(-38, 84, 76, 22, "#f5ecd8", 6);
    brush.shape(
      "M-112,0 Q-96,96 0,96 Q96,96 112,0 Z",
      brush.across(-112, 112, "#3157b0", "#13265e")
    );
    cottonBoll(brush, { y: 52, size: 0.56 });
    brush.oval(0, 0, 113, 23, "#e9c15e");
    brush.oval(0, 0, 108, 19, "#fffdf6");
    brush.oval(0, 6, 88, 12, "#cf9a36");
    brush.line("M-16,-40 c-26,-36 22,-52 0,-96 M22,-44 c-20,-28 18,-42 2,-72", "#ffffff77", 8);
  });
}

export function tea(brush, random, take) {
  room(brush, take + 2, 170);
  cloth(brush, 170);
  brush.at({ x: random.between(-50, 10), y: 50 }, () => {
    const glaze = brush.glow(-70, -70, 330, "#3f68c4", "#1b357d", "#101f4e");
    groundShadow(brush, 208, 230);
    brush.line("M-180,-90 C-350,-150 -350,110 -185,100", "#1b357d", 32);
    brush.shape(
      "M170,120 C310,100 280,-50 362,-128 L318,-140 C240,-90 262,-10 180,-20 Z",
      "#1b357d"
    );
    brush.line("M318,-140 L362,-128", "#e9c15e", 9);
    brush.box(-104, 176, 208, 34, "#e9c15e", 12);
    brush.oval(0, 10, 222, 188, glaze);
    brush.shape("M-104,-158 Q0,-256 104,-158 Z", glaze);
    brush.line("M-108,-156 Q0,-138 108,-156", "#e9c15e", 10);
    brush.dot(0, -222, 23, "#e9c15e");
    cottonBoll(brush, { y: 14, size: 1.6 });
    brush.bothSides(() => cottonBoll(brush, { x: 162, y: -14, size: 0.62, angle: 14 }));
    brush.line("M-150,-84 Q-126,-114 -90,-124", "#ffffff66", 12);
  });
  teaBowl(brush, { x: random.between(270, 320), y: 250 });
  teaBowl(brush, { x: -random.between(270, 330), y: 270, size: 0.95 });
}

function pomegranate(brush, place) {
  brush.at({ ...place, angle: 0 }, () => groundShadow(brush, 128, 130));
  brush.at(place, () => {
    brush.shape("M-26,-116 L-46,-178 L-16,-158 L0,-190 L16,-158 L46,-178 L26,-116 Z", "#a51f2c");
    brush.oval(0, 0, 142, 132, brush.glow(-46, -50, 220, "#f26a55", "#c92a35", "#741226"));
    brush.oval(-62, -62, 30, 15, "#ffffff55", -42);
  });
}

function seed(brush, x, y) {
  brush.oval(x, y, 10, 12.5, "#b3122f");
  brush.dot(x - 3, y - 4, 3, "#ff9c9c");
}

export function pomegranates(brush, random, take) {
  const side = take % 2 ? -1 : 1;
  room(brush, take, 150);
  brush.at({ x: side * 90, y: -110, size: 3.1 }, () => dish(brush, take * 3));
  cloth(brush, 150);
  for (const angle of [-70, -40, 50, 76]) {
    brush.at({ x: angle * 3.4, y: 170, angle }, () =>
      brush.shape("M0,0 Q-56,-120 0,-230 Q56,-120 0,0", angle % 20 ? "#3f7a48" : "#5c9a55")
    );
  }
  pomegranate(brush, { x: side * -170, y: 90, size: 1.3, angle: random.between(-20, 5) });
  pomegranate(brush, { x: side * 250, y: 140, angle: random.between(5, 30) });
  brush.at({ x: side * 50, y: 250 }, () => {
    groundShadow(brush, 128, 130);
    brush.dot(0, 0, 134, "#b8232f");
    brush.dot(0, 0, 122, "#fbe8c8");
    brush.around(6, () => {
      brush.shape("M0,-14 L-48,-100 Q0,-128 48,-100 Z", "#6f0d20");
      [
        [0, -38],
        [-12, -62],
        [12, -62],
        [-25, -90],
        [0, -84],
        [25, -90],
        [0, -104]
      ].forEach(([x, y]) => seed(brush, x, y));
    });
  });
  times(12, () => seed(brush, side * -random.between(110, 400), random.between(310, 400)));
}

function sittingCat(brush, [coat, stripes], isAsleep, tilt) {
  brush.line("M110,270 C290,290 300,130 236,90", stripes, 46);
  brush.shape("M-84,-30 C-190,110 -196,300 -90,300 H90 C196,300 190,110 84,-30 Z", coat);
  brush.oval(0, 100, 66, 116, "#fffaf0");
  brush.bothSides(() => {
    brush.line("M134,110 l-36,12 M150,164 l-40,8 M154,218 l-38,2", stripes, 13);
    brush.box(12, 150, 58, 146, coat, 28);
    brush.oval(42, 288, 38, 22, "#fffaf0");
  });
  brush.at({ y: -90, angle: tilt }, () => {
    brush.bothSides(() => {
      brush.shape("M36,-96 Q90,-170 122,-176 Q146,-110 130,-36 Z", coat);
      brush.shape("M68,-96 Q94,-136 112,-144 Q124,-106 116,-68 Z", "#f0a8a8");
    });
    brush.oval(0, 0, 148, 120, coat);
    brush.line("M0,-112 v44 M-34,-108 l6,32 M34,-108 l-6,32", stripes, 12);
    brush.oval(0, 58, 62, 46, "#fffaf0");
    brush.bothSides(() => {
      if (isAsleep) brush.line("M36,-2 q24,22 50,0", "#3a2820", 7);
      else {
        brush.oval(60, -4, 27, 28, "#b9d267");
        brush.oval(59, -4, 15, 23, "#231a18");
        brush.dot(53, -14, 6, "#ffffff");
      }
      brush.line("M0,46 v12 q14,20 30,4", "#5a3a30", 4.5);
      brush.line("M72,48 l112,-16 M72,62 l110,12", "#ffffffcc", 3);
    });
    brush.shape("M-16,30 H16 L0,49 Z", "#e07f86");
  });
}

export function cat(brush, random, take) {
  const light = lightOf(take * 2);
  const window = "M-330,330 V-130 Q-330,-340 0,-460 Q330,-340 330,-130 V330 Z";
  room(brush, take + 1, 330);
  brush.line(window, "#1f4690", 64);
  brush.line(window, "#fdf4e0", 22);
  brush.inside(window, () => {
    sky(brush, random, light, 240);
    hills(brush, random, { y: 170, height: 34, paint: light.land[0] });
    hills(brush, random, { y: 260, height: 20, paint: light.land[2] });
    [-270, -215, 262].forEach((x) =>
      poplar(brush, { x, y: 320, size: 0.8 + random.next() * 0.3 }, light.land[3])
    );
  });
  cloth(brush, 320);
  brush.at({ x: random.between(-50, 20), y: 70 }, () => {
    groundShadow(brush, 304, 200);
    sittingCat(
      brush,
      COATS[take % COATS.length],
      take % 4 === 3 || take === 4,
      random.between(-12, 12)
    );
  });
}
