import { setTimeout as delay } from "node:timers/promises";

const LONG_PRESS = 700;

/** A target is a locator, whose middle is meant, or a point. */
async function pointOf(target) {
  if (!target.boundingBox) return target;
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags and presses, with a finger if `touch` and otherwise with the mouse. */
export default function createGestures({ page, cdp, touch }) {
  const fingers = (type, ...points) =>
    cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id }))
    });

  const finger = {
    down: (point) => fingers("touchStart", point),
    move: (point) => fingers("touchMove", point),
    up: () => fingers("touchEnd")
  };
  const mouse = {
    down: (point) => mouse.move(point).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up()
  };
  const pointer = touch ? finger : mouse;

  /** Presses and stays down. Only a finger can be cancelled, as the system would. */
  async function press(target) {
    let at = await pointOf(target);
    await pointer.down(at);

    async function moveBy({ x = 0, y = 0 }, { steps = 8 } = {}) {
      for (let step = 0; step < steps; step++) {
        at = { x: at.x + x / steps, y: at.y + y / steps };
        await pointer.move(at);
      }
    }

    async function moveTo(other, options) {
      const { x, y } = await pointOf(other);
      await moveBy({ x: x - at.x, y: y - at.y }, options);
    }

    return { moveBy, moveTo, release: pointer.up, cancel: () => fingers("touchCancel") };
  }

  return {
    press,

    async drag(target, distance, options) {
      const held = await press(target);
      await held.moveBy(distance, options);
      await held.release();
    },

    /** Holds until the locator `until` shows, which is surer than a time on a busy machine. */
    async longPress(target, { until, dragTo } = {}) {
      const held = await press(target);
      await (until ? until.waitFor() : delay(LONG_PRESS));
      if (dragTo) await held.moveTo(dragTo);
      await held.release();
    },

    async pinch(target, scale, { steps = 8 } = {}) {
      const { x, y } = await pointOf(target);
      const apart = (by) => [-40, 40].map((offset) => ({ x: x + offset * by, y }));
      await fingers("touchStart", ...apart(1));
      for (let step = 1; step <= steps; step++) {
        await fingers("touchMove", ...apart(1 + ((scale - 1) * step) / steps));
      }
      await finger.up();
    }
  };
}
