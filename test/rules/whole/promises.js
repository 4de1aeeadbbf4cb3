import assert from "node:assert/strict";
import { lightFormat } from "date-fns/lightFormat";
import { CATEGORIES, PENDING } from "../../../constants/categories.js";
import { DELETED, KEPT, UNREVIEWED } from "../../../gallery/cleanup/review.js";
import SandiqError from "../../../utils/SandiqError.js";
import { look, PIN } from "../vault/withVault.js";

const wordsOf = (photos) => photos.map(({ word }) => word).sort();

async function inVault(world) {
  const { vault } = world.app();
  await vault.lock.unlock(PIN);
  const pictures = await look(world.phone, vault.picture, vault.items.value);
  return pictures.map(({ details }) => world.ofSize(details.size));
}

function leavesNoTrace(world, hidden) {
  const { phone, server, photos } = world;
  const { storage, keychain, files, caches } = phone.dump();
  const { lastRequest } = world.app().screenshots.sorting;
  const kept = [storage, keychain, Object.keys({ ...files, ...caches }), lastRequest.value];
  const stored = JSON.stringify(kept) + Buffer.concat(Object.values(files));
  const sent = JSON.stringify([server.sortRequests.splice(0), phone.share.sheets.splice(0)]);
  const cached = Object.values(caches).map((bytes) => world.ofSize(bytes.length));
  for (const photo of hidden) {
    assert.ok(!stored.includes(photo.word) && !cached.includes(photo), `${photo.word} is stored`);
    assert.ok(!photo.wasHidden || !sent.includes(photo.word), `${photo.word} was sent`);
  }
  photos.forEach((photo) => (photo.wasHidden = hidden.includes(photo)));
}

function listsMatchThePhone(world) {
  const { library, trash, albums, screenshots } = world.app();
  const { photos: phone } = world.phone;
  const isSeen = (asset) => !asset.outOfSight && (phone.access() === "all" || asset.shared);
  const ids = library.photos().slice();
  const listed = [...ids, ...trash.list()].map(world.ofId);
  assert.deepEqual(wordsOf(listed), wordsOf(phone.all().filter(isSeen).map(world.ofAsset)));
  assert.deepEqual(
    ids,
    ids.toSorted((a, b) => library.photo(b).takenAt - library.photo(a).takenAt)
  );
  assert.ok(
    trash.list().every((id) => world.ofId(id).isTrashed),
    "a stranger is in the trash"
  );

  const inAlbum = albums.photos(world.albumId).map(world.ofId);
  assert.ok(
    inAlbum.every((photo) => photo.mayBeInAlbum),
    "a stranger is in the album"
  );
  for (const photo of ids.map(world.ofId)) {
    // Of two copies, only one has the marks.
    if (photo.isInAlbum && !photo.wasDoubled) assert.ok(inAlbum.includes(photo), "a mark is lost");
  }
  for (const photo of world.photos) {
    const shown = library
      .screenshots()
      .slice()
      .filter((id) => world.ofId(id) === photo);
    assert.deepEqual(screenshots.search.find(photo.word).ids.toSorted(), shown.toSorted());
  }
}

function countsMatchARecount(world) {
  const { library, trash, cleanup, screenshots } = world.app();
  const ids = [...library.photos().slice(), ...trash.list()];
  const monthOf = (id) => lightFormat(library.takenAt(id), "yyyy-MM");
  const sizeOf = (id) => world.ofId(id).size;
  for (const key of new Set(ids.map(monthOf))) {
    for (const state of [UNREVIEWED, KEPT, DELETED]) {
      const some = ids.filter((id) => monthOf(id) === key && cleanup.review.stateOf(id) === state);
      const { count, bytes } = cleanup.pile(key).total(state);
      assert.deepEqual(
        [count, bytes],
        [some.length, some.reduce((sum, id) => sum + sizeOf(id), 0)]
      );
    }
  }
  const infos = library.screenshots().slice().map(screenshots.infoOf);
  for (const chip of [...CATEGORIES, PENDING]) {
    const { length } = infos.filter(({ category = PENDING }) => category === chip);
    assert.equal(screenshots.inCategory(chip).length, length);
  }
  const { queuedCount, pausedBy } = screenshots.sorting.status.value;
  assert.equal(queuedCount, infos.filter((info) => info.sort && !info.isChosen).length);
  assert.ok(pausedBy || screenshots.inCategory(PENDING).length === 0, "the queue has stalled");
}

/** What Sandiq promises, checked once it has come to rest. */
export default async function keepsItsPromises(world) {
  const onPhone = world.phone.photos.all().map(world.ofAsset);
  const sealed = await inVault(world);
  for (const photo of world.photos) {
    const copies = [...onPhone, ...sealed].filter((copy) => copy === photo).length;
    assert.ok(copies > 0 || photo.mayBeGone, `${photo.word} is lost, or was deleted unconfirmed`);
    photo.wasDoubled ||= copies > 1;
    photo.mayBeGone &&= copies === 0;
  }
  // A second copy that returned to the library has a record of its own there.
  const hidden = sealed.filter((photo) => !photo.wasDoubled);
  leavesNoTrace(world, hidden);
  listsMatchThePhone(world);
  countsMatchARecount(world);
  assert.deepEqual(
    world.failures.filter((failure) => !(failure instanceof SandiqError)),
    []
  );
}
