import { Path2D } from "@napi-rs/canvas";

const TURN = 2 * Math.PI;

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

/** Calls `draw` at each step from `first` to `last`. */
export const along = (first, last, step, draw) =>
  times(Math.floor((last - first) / step) + 1, (index) => draw(first + index * step, index));

function withStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

/** Short words for drawing on a canvas. Outlines are SVG paths, and angles are degrees. */
export default function createBrush(context) {
  function within(change, draw) {
    context.save();
    change();
    draw();
    context.restore();
  }

  function fill(paint, trace) {
    context.beginPath();
    trace();
    context.fillStyle = paint;
    context.fill();
  }

  const brush = {
    box: (x, y, width, height, paint, radius = 0) =>
      fill(paint, () => context.roundRect(x, y, width, height, radius)),
    oval: (x, y, across, down, paint, angle = 0) =>
      fill(paint, () => context.ellipse(x, y, across, down, (angle / 360) * TURN, 0, TURN)),
    dot: (x, y, radius, paint) => brush.oval(x, y, radius, radius, paint),
    /** Fills everything from `top` down. */
    wash: (paint, top = -2000) => brush.box(-2000, top, 4000, 4000, paint),

    shape(outline, paint) {
      context.fillStyle = paint;
      context.fill(new Path2D(outline));
    },
    line(outline, strokeStyle, lineWidth) {
      Object.assign(context, { strokeStyle, lineWidth, lineCap: "round", lineJoin: "round" });
      context.stroke(new Path2D(outline));
    },

    down: (top, bottom, ...colors) =>
      withStops(context.createLinearGradient(0, top, 0, bottom), colors),
    across: (left, right, ...colors) =>
      withStops(context.createLinearGradient(left, 0, right, 0), colors),
    glow: (x, y, radius, ...colors) =>
      withStops(context.createRadialGradient(x, y, 0, x, y, radius), colors),

    at: ({ x = 0, y = 0, size = 1, angle = 0 }, draw) =>
      within(() => {
        context.translate(x, y);
        context.rotate((angle / 360) * TURN);
        context.scale(size, size);
      }, draw),
    around: (count, draw) =>
      times(count, (index) => brush.at({ angle: (360 * index) / count }, () => draw(index))),
    bothSides: (draw) => [1, -1].forEach((side) => within(() => context.scale(side, 1), draw)),
    inside: (outline, draw) => within(() => context.clip(new Path2D(outline)), draw)
  };
  return brush;
}
