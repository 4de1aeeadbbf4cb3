import assert from "node:assert/strict";
import { setTimeout as delay } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";

const PATIENCE = 20_000;

/** Waits until `read()` gives `wanted`. */
export async function becomes(read, wanted) {
  const deadline = Date.now() + PATIENCE;
  let found;
  while (!isDeepStrictEqual((found = await read()), wanted) && Date.now() < deadline) {
    await delay(30);
  }
  assert.deepEqual(found, wanted);
}

/** The cells in view, in reading order. They are recycled, so the page's own order is another. */
export const cellsInView = (page) =>
  page
    .getByTestId("photo")
    .filter({ visible: true })
    .evaluateAll((cells) =>
      cells
        .filter((cell) => cell.isConnected)
        .map((cell) => {
          const frame = cell.closest("[data-testid=grid]").getBoundingClientRect();
          const { x, y, bottom } = cell.getBoundingClientRect();
          const isInView = bottom > frame.top && y < frame.bottom;
          return isInView && !cell.closest("[aria-hidden=true]") && { name: cell.ariaLabel, x, y };
        })
        .filter(Boolean)
        .sort((a, b) => a.y - b.y || a.x - b.x)
    );
