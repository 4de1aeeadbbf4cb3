import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import createSelection from "../../../contexts/createSelection.js";
import timelineOf, { idsFrom } from "./timelineOf.js";

const RUNS = { seed: 12, numRuns: 200 };
const ALL = idsFrom(0, 300);
const sorted = (ids) => [...ids].sort((a, b) => a - b);

function selectionOf(list, options = {}) {
  const felt = [];
  const haptics = { select: () => felt.push("select"), error: () => felt.push("error") };
  const selection = createSelection(haptics, options);
  selection.follow(list);
  return { ...selection, felt };
}

test("however a sweep wanders, it changes only the photos from its start to the finger", () => {
  const index = fc.nat(ALL.length - 1);
  const path = fc.array(index, { minLength: 1 });
  fc.assert(
    fc.property(fc.subarray(ALL), index, path, fc.boolean(), (initialIds, first, stops, adds) => {
      const selection = selectionOf(timelineOf(ALL), { initialIds });
      selection.beginSweep(first, adds);
      stops.forEach((stop) => selection.sweepTo(stop));

      const [from, to] = sorted([first, stops.at(-1)]);
      const wanted = ALL.filter((id) => (id >= from && id <= to ? adds : initialIds.includes(id)));
      assert.deepEqual(sorted(selection.ids()), wanted);
    }),
    RUNS
  );
});

test("a sweep that rests on a heading takes no photo beyond it", () => {
  const selection = selectionOf(ALL);
  selection.beginSweep(10, true);
  selection.sweepTo(12.5);
  assert.deepEqual(selection.ids(), [10, 11, 12]);
  selection.sweepTo(8.5);
  assert.deepEqual(selection.ids(), [10, 9]);
});

test("ids that leave the list leave the selection", () => {
  const kind = fc.constantFrom(timelineOf, (ids) => ids);
  fc.assert(
    fc.property(fc.subarray(ALL), fc.subarray(ALL), kind, kind, (chosen, left, before, after) => {
      const selection = selectionOf(before(ALL));
      selection.toggleAll(chosen);
      selection.follow(after(left));
      assert.deepEqual(
        selection.ids(),
        chosen.filter((id) => left.includes(id))
      );
    }),
    RUNS
  );
});

test("a tap, a sweep or a month past the limit is refused, and what was chosen stays", () => {
  const selection = selectionOf(timelineOf(ALL), { limit: 50, alwaysOn: true });
  selection.toggle(200);
  selection.toggleAll(idsFrom(0, 100));
  assert.deepEqual([selection.ids(), selection.isRefusing()], [[200], true]);

  selection.beginSweep(0, true);
  [60, 70, 80].forEach((index) => selection.sweepTo(index));
  selection.endSweep();
  selection.toggle(250);
  assert.deepEqual([selection.ids(), selection.isRefusing()], [[200, ...idsFrom(0, 49)], true]);
  assert.equal(selection.felt.filter((kind) => kind === "error").length, 3);

  selection.toggle(200);
  assert.deepEqual([selection.count(), selection.isRefusing()], [49, false]);
});

test("select all toggles, and selecting ends when the list empties", () => {
  const selection = selectionOf(["a", "b"]);
  selection.toggleWhole();
  assert.deepEqual([selection.ids(), selection.isWhole()], [["a", "b"], true]);
  selection.toggleWhole();
  assert.deepEqual([selection.count(), selection.isOn.value], [0, true]);
  selection.follow([]);
  assert.equal(selection.isOn.value, false);
});
