import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import createGridWindow from "../../../components/photo/grid/createGridWindow.js";
import layOutGrid from "../../../components/photo/grid/layOutGrid.js";
import { fitted, sharpness, zoomLevels } from "../../../components/photo/pager/zoomRules.js";
import Timeline from "../../../gallery/library/Timeline.js";
import timelineOf, { idsFrom } from "./timelineOf.js";

const FRAME = { width: 390, height: 640, top: 30, headingHeight: 48, bottomRoom: 20 };
const RUNS = { seed: 11, numRuns: 100 };
const lay = (list) => layOutGrid(list, FRAME);
const someIds = fc.subarray(idsFrom(0, 600), { minLength: 1 });
const someKind = fc.constantFrom(timelineOf, (ids) => ids);

function scrolled(list, offset) {
  const grid = createGridWindow(lay(list));
  let at = grid.moveTo(offset) ?? 0;
  const cells = () => grid.drawn.value.slots.filter(Boolean);
  return {
    grid,
    cells,
    offset: () => at,
    change: (next) => (at = grid.change(lay(next)) ?? at),
    heightOnScreen: (id) => cells().find((cell) => cell.id === id).top - at
  };
}

test("the photo found at a point is the one drawn there", () => {
  fc.assert(
    fc.property(someIds, someKind, (ids, listOf) => {
      const layout = lay(listOf(ids));
      ids.forEach((id, index) => {
        const cell = layout.cellAt(index);
        assert.equal(cell.id, id);
        assert.equal(layout.indexAt(cell.left + 1, cell.top + 1), index);
      });
    }),
    RUNS
  );
});

test("after any scroll and change, each photo on screen is drawn once, in its place", () => {
  fc.assert(
    fc.property(someIds, someIds, someKind, fc.nat(30_000), (before, after, listOf, offset) => {
      const view = scrolled(listOf(before), offset);
      view.cells();
      view.change(listOf(after));
      const layout = lay(listOf(after));
      const drawn = view.cells().map((cell) => cell.id);

      assert.ok(view.offset() >= 0 && view.offset() <= layout.maxOffset);
      assert.equal(new Set(drawn).size, drawn.length);
      view.cells().forEach((cell) => assert.deepEqual(cell, layout.cellAt(after.indexOf(cell.id))));
      after.forEach((id, index) => {
        const y = layout.cellAt(index).top - view.offset();
        if (y > -layout.rowHeight && y < FRAME.height) assert.ok(drawn.includes(id));
      });
    }),
    RUNS
  );
});

test("F2: photos that arrive or leave above, one by one, never carry the grid away", () => {
  const view = scrolled(timelineOf(idsFrom(40, 300)), 1000);
  const watched = view.cells().filter(({ top }) => top > 1200)[0].id;
  const height = view.heightOnScreen(watched);
  const { rowHeight } = view.grid.layout.value;

  for (const first of [...idsFrom(0, 40).reverse(), ...idsFrom(1, 52)]) {
    view.change(timelineOf(idsFrom(first, 340 - first)));
    const moved = Math.abs(view.heightOnScreen(watched) - height);
    assert.ok(moved <= ((first - 40) % 3 ? rowHeight : 0), `moved ${moved} at ${first}`);
  }
});

test("at the very top, a new photo is seen", () => {
  const view = scrolled(timelineOf(idsFrom(100, 90)), 0);
  view.change(timelineOf([5, ...idsFrom(100, 90)]));
  assert.equal(view.offset(), 0);
});

test("when all that was on screen leaves, what followed it comes to the top", () => {
  for (const next of [180, 200]) {
    const all = timelineOf(idsFrom(0, 400));
    const view = scrolled(all, lay(all).cellAt(130).top);
    view.change(timelineOf([...idsFrom(0, 100), ...idsFrom(next, 200)]));
    assert.equal(view.heightOnScreen(next), FRAME.headingHeight);
  }
});

test("a photo keeps its slot when its neighbour leaves, so its picture is not loaded again", () => {
  const view = scrolled(idsFrom(0, 100), 0);
  const slotsOf = () => view.grid.drawn.value.slots.map((cell) => cell?.id);
  const before = slotsOf();
  view.change(idsFrom(0, 100).filter((id) => id !== 4));
  assert.deepEqual(
    before.filter((id, slot) => slotsOf()[slot] !== id),
    [4]
  );
});

test("the rows in view are drawn first, and the spare ones at the latest when scrolling begins", () => {
  const { grid, cells } = scrolled(idsFrom(0, 600), 0);
  const { rowHeight } = grid.layout.value;
  const roomBelow = (offset) => Math.max(...cells().map(({ top }) => top)) - offset - FRAME.height;

  for (const offset of [0, 9000]) {
    grid.moveTo(offset);
    grid.noteScroll(offset);
    assert.ok(roomBelow(offset) <= rowHeight);
    grid.noteScroll(offset + 5);
    assert.ok(roomBelow(offset) > rowHeight);
  }
});

test("controls that sit out a fling never lie over another photo, and catch up after it", () => {
  fc.assert(
    fc.property(someIds, someIds, fc.array(fc.nat(20_000)), (before, after, offsets) => {
      const { grid, change } = scrolled(before, 0);
      function fling(ids) {
        offsets.forEach((offset, frame) => {
          grid.noteScroll(offset, 16 * frame);
          for (const control of grid.drawn.value.restingSlots.filter(Boolean)) {
            assert.deepEqual(control, lay(ids).cellAt(ids.indexOf(control.id)));
          }
        });
      }
      fling(before);
      change(after);
      fling(after);
      if (grid.drawn.value.isBehind) grid.catchUp();
      assert.equal(grid.drawn.value.restingSlots, grid.drawn.value.slots);
    }),
    RUNS
  );
});

test("opening and jumping read as many ids of 100,000 as of 1,000", () => {
  const [few, many] = [1000, 100_000].map((length) => {
    let reads = 0;
    const ids = new Proxy(idsFrom(0, length), { get: (all, key) => (reads++, all[key]) });
    const view = scrolled(new Timeline([{ key: "0", start: 0, ids }]), 0);
    view.cells();
    view.grid.moveTo(view.grid.layout.value.cellAt(length / 2).top);
    view.cells();
    return reads;
  });
  assert.equal(many, few);
});

test("a picture of any shape can fill the screen, and is never decoded too large to draw", () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(side, side, fc.constantFrom(1, 2, 3.5), (width, height, pixelRatio) => {
      const picture = fitted(FRAME, { width, height });
      const times = sharpness(FRAME, picture, pixelRatio) * pixelRatio;
      assert.ok(picture.width * zoomLevels(FRAME, picture).close >= FRAME.width - 1);
      assert.ok(4 * picture.width * times * picture.height * times < 100e6);
      assert.ok(Math.round(Math.max(picture.width, picture.height) * times) <= 16384);
    }),
    RUNS
  );
});
