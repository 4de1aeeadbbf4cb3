import { along, times } from "../createBrush.js";
import { dish, ikat, softShadow } from "./crafts.js";

const SILKS = [
  ["#9c2436", "#f4d9a8", "#1f6f78", "#f0a83a"],
  ["#f5e8d0", "#d8626c", "#fbf3e2", "#2f6f8f"],
  ["#17505c", "#e9b44c", "#b5342f", "#fdf1d8"]
];

function table(brush, random, take) {
  if (take % 2 === 0) return ikat(brush, random, SILKS[(take / 2) % SILKS.length]);
  along(-900, 900, 180, (y) => {
    brush.box(-1000, y, 2000, 180, random.pick(["#a8703f", "#b57c48", "#9d663a"]));
    brush.box(-1000, y, 2000, 5, "#5e381f");
    times(12, () =>
      brush.box(
        random.between(-1100, 800),
        y + random.between(14, 170),
        random.between(150, 500),
        2,
        "#5e381f33"
      )
    );
  });
}

/** Scatters things evenly over a disc. */
function strew(brush, random, count, radius, draw) {
  times(count, () => {
    const [reach, turn] = [radius * Math.sqrt(random.next()), random.next() * 2 * Math.PI];
    brush.at(
      { x: reach * Math.cos(turn), y: reach * Math.sin(turn), angle: random.between(0, 359) },
      draw
    );
  });
}

function teaFromAbove(brush, place) {
  brush.at(place, () => {
    dish(brush, 3, 8);
    brush.dot(0, 0, 68, brush.glow(-14, -14, 86, "#ecc95e", "#b9832b"));
    brush.line("M-46,-22 A52,52 0 0 1 -14,-49", "#ffffff99", 6);
  });
}

export function plov(brush, random, take) {
  table(brush, random, take);
  teaFromAbove(brush, { x: 430, y: -400, size: 1.1 });
  teaFromAbove(brush, { x: -450, y: 400, size: 1.1 });
  brush.at({ size: 4.3 }, () => dish(brush, [0, 3, 1][take % 3], 14));
  brush.dot(0, 0, 300, brush.glow(-30, -30, 340, "#f3cb70", "#e5ac48", "#b97724"));
  strew(brush, random, 1700, 298, () =>
    brush.oval(0, 0, 12, 4.2, random.pick(["#fbe7ae", "#f6d585", "#fff2cc", "#eabb5c"]))
  );
  strew(brush, random, 80, 262, () =>
    brush.box(-34, -5, random.between(48, 76), 11, random.pick(["#ec7d1e", "#f39a2b"]), 4)
  );
  strew(brush, random, 44, 275, () => brush.oval(0, 0, 9, 6.5, "#5b2320"));
  brush.around(7, () =>
    brush.at({ y: -random.between(112, 140), angle: random.between(0, 180) }, () => {
      brush.box(-46, -34, 98, 80, "#4a200f44", 28);
      brush.box(-46, -38, 92, 74, brush.down(-38, 36, "#9a5430", "#62301b"), [30, 18, 28, 16]);
      brush.line("M-26,-16 q26,-8 52,0 M-28,2 q26,-8 54,2 M-20,18 q20,-5 38,1", "#c0805566", 4);
    })
  );
  softShadow(brush, 62);
  brush.around(9, () => brush.oval(0, -30, 21, 32, brush.across(-21, 21, "#fff4dc", "#d8b47e")));
  brush.dot(0, 0, 11, "#a87c48");
  brush.at({ angle: random.between(0, 359) }, () => {
    brush.shape(
      "M-90,-226 C-20,-268 80,-246 130,-170 C60,-216 -10,-208 -80,-192 Q-100,-206 -90,-226",
      "#c4231c"
    );
    brush.line("M-90,-208 q-24,4 -34,26", "#3f7a35", 11);
  });
}

function flatbread(brush, random) {
  softShadow(brush, 300);
  brush.dot(
    0,
    0,
    300,
    brush.glow(
      0,
      0,
      300,
      "#f7dfa8",
      "#f5d99c",
      "#f3d391",
      "#eec47c",
      "#f0c880",
      "#dc9740",
      "#c9782a",
      "#e3ac5c"
    )
  );
  brush.around(30, () => brush.line("M0,-196 Q20,-238 4,-282", "#f9e2ae99", 7));
  brush.dot(0, 0, 172, brush.glow(0, 0, 172, "#f9e6b8", "#f6dba2", "#f0cd8a", "#d9a558"));
  [
    [26, 8],
    [52, 14]
  ].forEach(([radius, count]) => brush.around(count, () => brush.dot(0, -radius, 4.5, "#a9682a")));
  brush.around(8, () =>
    brush.at({ y: -112 }, () => brush.around(9, () => brush.dot(0, -25, 4, "#a9682a")))
  );
  strew(brush, random, 110, 270, () =>
    brush.oval(0, 0, 5.5, 2.8, random.pick(["#2f2420", "#fff6df", "#fff6df"]))
  );
}

export function bread(brush, random, take) {
  table(brush, random, take + 4);
  brush.at({ angle: random.between(0, 359) }, () => {
    brush.at({ x: 260, y: -230, size: 0.9 }, () => flatbread(brush, random));
    brush.at({ x: -70, y: 50, size: 1.12 }, () => flatbread(brush, random));
    teaFromAbove(brush, { x: 350, y: 270, size: 1.15 });
  });
}

const HEAPS = ["#c8321f", "#eeb020", "#6f8a35", "#e0702a", "#7a3524", "#9c2450"];
const FRUIT = [
  ["#f6b23c", "#e2761f"],
  ["#e2493a", "#9e1c26"],
  ["#c3d768", "#6f9c3a"],
  ["#8d5aa8", "#4a2a68"]
];

export function bazaar(brush, random, take) {
  const stripe = ["#1f8a9b", "#c8423b", "#2f7d62", "#e39a2d"][take % 4];
  brush.wash(brush.down(-400, 200, "#5a382e", "#a8744e"));
  along(-900, 900, 150, (x, place) => {
    brush.line(`M${x},-400 V-170`, "#d9b98a", 3);
    along(-290, random.between(-190, -130), 30, (y, row) =>
      place % 2
        ? brush.oval(x + (row % 2 ? 11 : -11), y, 10, 32, "#d8352a", row % 2 ? -28 : 28)
        : brush.dot(x + (row % 2 ? 10 : -10), y, 19, "#f8ecd4")
    );
  });
  along(-960, 960, 120, (x, place) =>
    brush.box(x - 60, -900, 120, 600, place % 2 ? "#fdf4e0" : stripe, [0, 0, 60, 60])
  );
  brush.box(-1000, -900, 2000, 520, brush.down(-700, -380, "#00000000", "#00000026"));
  brush.wash("#70442a", 170);
  along(-840, 840, 240, (x, place) =>
    brush.at({ x, y: 90 }, () => {
      const heap = "M-104,0 Q-50,-80 -12,-158 Q0,-174 12,-158 Q50,-80 104,0 Z";
      brush.shape(heap, HEAPS[(place + take) % HEAPS.length]);
      brush.shape(heap, brush.across(-90, 90, "#ffffff38", "#ffffff00", "#00000038"));
      brush.shape(
        "M-114,-4 H114 Q104,84 44,96 H-44 Q-104,84 -114,-4",
        place % 2 ? "#1d3f8f" : "#1c98a6"
      );
      along(-75, 75, 30, (offset) => brush.oval(offset, 32, 8, 16, "#fdf8ec"));
    })
  );
  for (const top of [350, 600]) {
    along(-990, 990, 330, (x, place) => {
      const [lit, shaded] = FRUIT[(place + take + top / 50) % FRUIT.length];
      along(2, 0, -1, (row) =>
        along(-120 + row * 30, 120 - row * 30, 60, (offset) => {
          const [fruitX, fruitY] = [x + offset + random.between(-3, 3), top - 12 - row * 44];
          brush.dot(fruitX, fruitY, 33, brush.glow(fruitX - 10, fruitY - 12, 46, lit, shaded));
        })
      );
      along(top, top + 92, 46, (y) =>
        brush.box(x - 156, y, 312, 42, random.pick(["#e0b67c", "#d6a76a"]), 4)
      );
    });
  }
}
