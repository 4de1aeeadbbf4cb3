import { along } from "../createBrush.js";

const GLAZES = [
  ["#1d3f8f", "#2bb3c0", "#fdf8ec"],
  ["#0f7a80", "#eab64a", "#fdf8ec"],
  ["#a8322d", "#f0b04a", "#fff3dc"],
  ["#16306b", "#6fa8dc", "#ffffff"]
];

const THREADS = [
  { cloth: "#f7ead0", main: "#b5242f", second: "#ee9b3a", leaf: "#2f6150" },
  { cloth: "#1d2a52", main: "#e2504a", second: "#f6cf7a", leaf: "#5fb3a1" },
  { cloth: "#8f1f2c", main: "#f6e3bb", second: "#e9a23b", leaf: "#1c3f45" },
  { cloth: "#efb94f", main: "#8e2140", second: "#fff1d6", leaf: "#27574c" },
  { cloth: "#fbf1e4", main: "#27508f", second: "#e58a8f", leaf: "#5c8a5a" }
];

export function softShadow(brush, radius) {
  const [x, y, reach] = [radius * 0.05, radius * 0.09, radius * 1.14];
  brush.dot(x, y, reach, brush.glow(x, y, reach, ...Array(5).fill("#1e0f0a55"), "#1e0f0a00"));
}

/** A painted dish from above, 100 in radius. */
export function dish(brush, glaze, petals = 12) {
  const [deep, bright, white] = GLAZES[glaze % GLAZES.length];
  softShadow(brush, 100);
  brush.dot(0, 0, 100, deep);
  brush.dot(0, 0, 96, white);
  brush.dot(0, 0, 93.5, deep);
  brush.around(petals * 2, (index) => {
    brush.shape("M0,-92 Q9,-83 0,-74 Q-9,-83 0,-92", index % 2 ? bright : white);
    brush.at({ angle: 90 / petals }, () => brush.dot(0, -88, 1.7, white));
  });
  brush.dot(0, 0, 72, bright);
  brush.dot(0, 0, 68, white);
  brush.around(petals, () => {
    brush.shape("M0,-65 Q17,-46 0,-20 Q-17,-46 0,-65", deep);
    brush.oval(0, -45, 3, 9, bright);
    brush.at({ angle: 180 / petals }, () => brush.dot(0, -60, 3.4, bright));
  });
  brush.dot(0, 0, 19, bright);
  brush.around(8, () => brush.oval(0, -10, 3, 6, white));
}

/** Ikat silk, whose dyed threads give each figure a feathered edge. */
export function ikat(brush, random, [ground, ...dyes]) {
  brush.wash(ground);
  along(-960, 960, 8, (x) => {
    const column = Math.round(x / 240);
    const slip = random.between(-13, 13) + (column % 2) * 190;
    const reach = 185 - Math.abs(x - column * 240) * 1.5;
    along(-950, 950, 380, (y) =>
      dyes.forEach((dye, ring) => {
        const half = reach - ring * 58;
        if (half > 0) brush.box(x - 4, y + slip - half, 8.6, 2 * half, dye);
      })
    );
  });
}

function rosette(brush, { cloth, main, second, leaf }) {
  brush.around(14, () => {
    brush.line("M-29,-124 Q0,-140 29,-124", leaf, 3.5);
    brush.shape("M0,-131 q2,-24 24,-24 q-2,22 -24,24 M4,-129 q-20,4 -20,20 q18,0 20,-20", leaf);
  });
  [
    [100, 16, main],
    [74, 14, second],
    [54, 10, main],
    [30, 8, cloth]
  ].forEach(([radius, count, color]) => {
    brush.dot(0, 0, radius * 0.82, color);
    brush.around(count, () => {
      brush.dot(0, -radius * 0.8, (radius * 2.5) / count, color);
      brush.line(`M0,${-radius * 0.9} v${radius * 0.14}`, color === main ? second : main, 2);
    });
  });
  brush.dot(0, 0, 12, leaf);
}

export function suzani(brush, random, take) {
  const threads = THREADS[take % THREADS.length];
  brush.wash(threads.cloth);
  brush.at({ angle: random.pick([0, 22.5, 10]) }, () => {
    brush.at({ size: 2.15 }, () => rosette(brush, threads));
    brush.around(8, () => {
      brush.at({ y: -500, size: 0.92 }, () => rosette(brush, threads));
      brush.at({ angle: 22.5 }, () => {
        brush.line("M0,-345 V-560", threads.leaf, 6);
        along(-520, -380, 46, (y) =>
          brush.bothSides(() => brush.oval(17, y, 20, 8, threads.leaf, -40))
        );
        brush.dot(0, -590, 40, threads.main);
        brush.shape("M-12,-624 l-8,-24 l14,8 l6,-14 l6,14 l14,-8 l-8,24 Z", threads.main);
        brush.dot(0, -590, 19, threads.second);
        brush.at({ y: -880, size: 1.3 }, () => rosette(brush, threads));
      });
    });
  });
  along(-900, 900, 7, (y) => brush.box(-1000, y, 2000, 2, "#0000000a"));
}

export function ceramics(brush, random, take) {
  brush.wash(["#e8c9a0", "#c8694a", "#f3e6d2", "#31555e"][take % 4]);
  brush.at({ angle: random.between(0, 50) }, () => {
    brush.at({ size: 2.9 }, () => dish(brush, take + 2, 14));
    brush.around(7, (index) => {
      brush.at({ y: -490, size: 1.45 + random.next() * 0.35 }, () =>
        dish(brush, index, random.pick([8, 10, 12]))
      );
      brush.at({ x: 350, y: -740, size: 1.8 }, () => dish(brush, index + 1, 10));
    });
  });
}
