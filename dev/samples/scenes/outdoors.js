import { along, times } from "../createBrush.js";

const LIGHTS = [
  {
    sky: ["#4fa8d8", "#9fd6ea", "#fdf0d5"],
    sun: "#fffbe8",
    land: ["#9db9d6", "#6c9bb4", "#3f7f7c", "#275c58"],
    tint: "#ffffff00"
  },
  {
    sky: ["#6b5b9e", "#ee8b84", "#ffd79a"],
    sun: "#fff1c2",
    land: ["#c9859b", "#9a628c", "#66467a", "#3d2f5b"],
    tint: "#ff7a3c1c"
  },
  {
    sky: ["#a9c8e8", "#f8cfd0", "#fff0d2"],
    sun: "#ffffff",
    land: ["#c4b4d6", "#999cc6", "#6a82ab", "#42608a"],
    tint: "#ffb6b614"
  },
  {
    sky: ["#111c44", "#283a78", "#7a6aa6"],
    sun: "#fdf3d0",
    land: ["#56609e", "#3b4884", "#283566", "#172248"],
    tint: "#1a246638",
    isNight: true
  },
  {
    sky: ["#e9875a", "#f8b76b", "#ffe9b0"],
    sun: "#fffae0",
    land: ["#e3a173", "#c67b5c", "#96554d", "#5e3740"],
    tint: "#ffa52e1a"
  }
];

export const lightOf = (take) => LIGHTS[take % LIGHTS.length];

function cloud(brush) {
  brush.shape(
    "M-150,0 a34,34 0 0 1 34,-40 a52,52 0 0 1 88,-32 a62,62 0 0 1 112,22 a44,44 0 0 1 66,50 Z",
    brush.down(-110, 0, "#ffffffcc", "#ffffff55")
  );
}

export function sky(brush, random, light, horizon) {
  brush.wash(brush.down(-680, horizon, ...light.sky));
  const [x, y] = [random.pick([-1, 1]) * random.between(200, 360), random.between(-360, -240)];
  if (light.isNight) {
    times(320, () =>
      brush.dot(
        random.between(-1600, 1600),
        random.between(-800, horizon),
        1 + random.next() * 2.6,
        "#fff9e0cc"
      )
    );
    brush.dot(x, y, 220, brush.glow(x, y, 220, "#fdf3d040", "#fdf3d000"));
    brush.shape(`M${x + 10},${y - 60} a62,62 0 1 0 48,92 a56,56 0 0 1 -48,-92`, light.sun);
    return;
  }
  brush.dot(x, y, 380, brush.glow(x, y, 380, `${light.sun}aa`, `${light.sun}22`, `${light.sun}00`));
  brush.dot(x, y, 66, light.sun);
  along(-1500, 1500, 500, (left) =>
    brush.at(
      {
        x: left + random.between(-140, 140),
        y: random.between(-520, -160),
        size: 0.6 + random.next() * 0.6
      },
      () => cloud(brush)
    )
  );
  times(5, () =>
    brush.at(
      {
        x: -x + random.between(-130, 130),
        y: random.between(-440, -300),
        size: 0.6 + random.next() * 0.6,
        angle: random.between(-20, 20)
      },
      () => brush.line("M-22,-6 Q-10,-14 0,2 Q10,-14 22,-6", light.land[3], 4)
    )
  );
}

/** Rolling ground from one side to the other. */
export function hills(brush, random, { y, height, paint }) {
  const [long, short] = [random.next() * 7, random.next() * 7];
  const points = along(
    -1800,
    1800,
    20,
    (x) => `${x},${y + height * (Math.sin(x / 290 + long) + 0.35 * Math.sin(x / 130 + short))}`
  );
  brush.shape(`M-1800,1200 L${points.join(" ")} L1800,1200 Z`, paint);
}

export function poplar(brush, place, color) {
  brush.at(place, () => {
    brush.box(-4, -30, 8, 32, "#4a372e");
    brush.shape("M0,-250 C34,-190 46,-60 0,-18 C-46,-60 -34,-190 0,-250", color);
    brush.shape("M0,-250 C34,-190 46,-60 0,-18 Z", "#00000022");
  });
}
