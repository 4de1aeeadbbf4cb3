import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import arrangePage, { overlap } from "../../../components/albums/book/arrangePage.js";
import { handFor, measureWriting } from "../../../components/albums/book/handwriting.js";
import paginate from "../../../components/albums/book/pagination.js";
import { noteDecoded, PRINT_BORDER, ratioOf } from "../../../components/paper/printShape.js";
import { size } from "../../../constants/layout.js";

const ROUNDING = 0.01;

test("every photo is on one page, and no page is empty or has more than three", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60 }), fc.boolean(), (count, isRoomy) => {
      const { startOf, pageOf, pageCount } = paginate(count, isRoomy);
      const indexes = [...Array(count).keys()];
      const pages = Array.from({ length: pageCount }, (_, page) =>
        indexes.slice(startOf(page), startOf(page + 1))
      );
      assert.deepEqual(pages.flat(), indexes);
      assert.ok(pages.every(({ length }) => length >= 1 && length <= 3));
      assert.ok(indexes.every((index) => pages[pageOf(index)].includes(index)));
    }),
    { seed: 5 }
  );
});

test("prints keep their shape, stay on the page and cover nothing, whatever is written", () => {
  const photo = fc.record({
    ratio: fc.constantFrom(1080 / 20_000, 9 / 20, 3 / 4, 1, 4 / 3, 16 / 9, 5, 40),
    caption: fc.constantFrom("3 May", "Buvijonimning gullari", "Ш".repeat(80), "🎉 ".repeat(40))
  });
  const area = fc.record({
    width: fc.integer({ min: 220, max: 700 }),
    height: fc.integer({ min: 240, max: 900 })
  });

  function holdsFor(photos, page, seed, fontScale) {
    const hand = handFor(page.width, fontScale).caption;
    const items = photos.map(({ ratio, caption }) => ({
      ratio,
      writing: measureWriting(caption, hand)
    }));
    const arrangement = arrangePage(items, page, seed);
    const boxes = arrangement.flatMap(({ print, note }) => [print, note]);
    assert.equal(arrangement.length, photos.length);

    for (const box of boxes) {
      const { left, top, width, height } = box;
      const margins = [left, top, page.width - left - width, page.height - top - height];
      assert.ok(Math.min(...margins) > -ROUNDING && width > 0 && height > 0);
      assert.ok(boxes.every((other) => other === box || !overlap(box, other)));
    }
    arrangement.forEach(({ print: { width, height } }, at) => {
      const ratio = (width - 2 * PRINT_BORDER) / (height - 2 * PRINT_BORDER);
      const isSliver = Math.min(width, height) <= size.touch;
      assert.ok(isSliver || Math.abs(ratio - photos[at].ratio) < ROUNDING);
    });
  }

  const photos = fc.array(photo, { minLength: 1, maxLength: 3 });
  fc.assert(fc.property(photos, area, fc.nat(50), fc.constantFrom(1, 2), holdsFor), {
    seed: 5,
    numRuns: 300
  });
});

test("a note is not squeezed beside a print where a word would break", () => {
  const writing = measureWriting("Buvijonimning gullari", handFor(346, 1).caption);
  const items = Array(3).fill({ ratio: 4 / 3, writing });
  for (let seed = 0; seed < 10; seed++) {
    const arrangement = arrangePage(items, { width: 300, height: 520 }, seed);
    assert.ok(arrangement.every(({ note }) => note.width >= writing.leastWidth));
  }
});

test("a decoded picture corrects a listed shape, and only once", () => {
  const sideways = { uri: "content://1", width: 4000, height: 3000 };
  noteDecoded(sideways, { width: 300, height: 400 });
  noteDecoded(sideways, { width: 20, height: 30 });
  assert.equal(ratioOf(sideways), 3 / 4);
  assert.equal(ratioOf({ ...sideways, width: 3000 }), 1);
});
