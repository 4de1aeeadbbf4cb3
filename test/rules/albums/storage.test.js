import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_ALBUM_NAME_LENGTH, MAX_CAPTION_LENGTH } from "../../../constants/limits.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import createAlbums from "../../../gallery/albums/albums.js";
import createStore from "../../../gallery/storage/store.js";

const ROW_LIMIT = 64 * 1024;
const range = (start, length) => Array.from({ length }, (_, offset) => start + offset);
const rowsOf = (phone) => Object.values(phone.dump().storage.albums);
const longestRow = (phone) => Math.max(...rowsOf(phone).map((row) => Buffer.byteLength(row)));

/** Albums over a library that has every id, dated in their order, so that none need be scanned. */
async function openAlbums(phone) {
  const services = phone.launch();
  const store = createStore(services.storage.open("albums"), services.clock);
  const library = { isLoaded: { value: true }, isVisible: () => true, takenAt: (id) => id };
  const albums = createAlbums({ services, store, library });
  await store.open();
  await store.loadAll();
  return albums;
}

test("an album of 100,000 has small rows, and each small edit is one small write", async () => {
  const phone = createSimulatedPhone();
  const albums = await openAlbums(phone);
  const album = await albums.create("Everything", range(0, 100_000));
  const edits = [
    () => albums.add(album, [100_000]),
    () => albums.move(album, 70_000, 0),
    () => albums.remove(album, [50_000]),
    () => albums.setCaption(album, 90_000, "Minora"),
    () => albums.rename(album, "Hammasi")
  ];
  for (const edit of edits) {
    phone.calls.reset();
    await edit();
    assert.equal(phone.calls["storage.setMany"], 1);
    assert.ok(phone.calls.bytesWritten < 20_000, `${edit} wrote ${phone.calls.bytesWritten}`);
  }
  assert.ok(longestRow(phone) < ROW_LIMIT);
  assert.equal((await openAlbums(phone)).photos(album).join(), albums.photos(album).join());
});

test("the longest names and captions fit their rows, and freed rows are used again", async () => {
  const phone = createSimulatedPhone();
  const albums = await openAlbums(phone);
  const heaviest = `ḓ${"\u20D0".repeat(15)}`;
  const ids = range(0, 2000);
  for (let count = 0; count < 16; count++) {
    await albums.create(heaviest.repeat(MAX_ALBUM_NAME_LENGTH), ids.slice(0, count ? 1 : 2000));
    await albums.setCaption(0, count, heaviest.repeat(MAX_CAPTION_LENGTH));
  }
  assert.ok(longestRow(phone) < ROW_LIMIT);

  const rowCount = rowsOf(phone).length;
  await albums.delete(0);
  await albums.add(1, ids);
  assert.equal(rowsOf(phone).length, rowCount);
});

test("any run of edits leaves two albums as it would leave two arrays", async () => {
  const edit = fc.record({
    kind: fc.constantFrom("add", "add", "move", "remove", "thin out", "remove and undo", "sort"),
    album: fc.nat(1),
    one: fc.nat(600),
    other: fc.nat(300)
  });

  async function holdsFor(edits) {
    const phone = createSimulatedPhone();
    const albums = await openAlbums(phone);
    const arrays = [range(0, 400), []];
    for (const ids of arrays) await albums.create("Album", ids);

    for (const { kind, album, one, other } of edits) {
      const array = arrays[album];
      const some = range(one, other).filter((id) => kind !== "thin out" || id % 7);
      if (kind === "add") {
        await albums.add(album, some);
        arrays[album] = [...new Set([...array, ...some])];
      } else if (kind === "sort") {
        await albums.sortByDate(album);
        array.sort((a, b) => a - b);
      } else if (kind === "move") {
        const [from, to] = [one % array.length, other % array.length];
        await albums.move(album, array[from], array[to]);
        array.splice(to, 0, ...array.splice(from, 1));
      } else {
        const undo = await albums.remove(album, some);
        if (kind === "remove and undo") await undo();
        else arrays[album] = array.filter((id) => !some.includes(id));
      }
      assert.deepEqual([0, 1].map(albums.photos), arrays);
    }
    const reopened = await openAlbums(phone);
    assert.deepEqual([0, 1].map(reopened.photos), arrays);
    assert.deepEqual(new Set(range(0, 900).filter(reopened.holds)), new Set(arrays.flat()));
  }

  const edits = fc.array(edit, { minLength: 10, maxLength: 25 });
  await fc.assert(fc.asyncProperty(edits, holdsFor), { seed: 5, numRuns: 25 });
});
