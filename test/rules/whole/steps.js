import { DAY, MINUTE } from "../../../constants/time.js";
import { DELETED, KEPT } from "../../../gallery/cleanup/review.js";
import { look, PIN } from "../vault/withVault.js";

const someOf = (list, choice) => list.slice().filter((_, at) => (at + choice) % 4 === 0);

/** Picks from a list of ids, and notes the owner's wish on the photos that they show. */
function wishFor(world, list, choice, wish) {
  const ids = someOf(list, choice);
  ids.forEach((id) => Object.assign(world.ofId(id) ?? {}, wish));
  return ids;
}

async function unlocked(vault) {
  await vault.lock.refresh();
  await vault.lock.unlock(PIN);
  return vault.items.value;
}

/** What the owner does in the app. Each gets the features, a number to choose by, and the world. */
export const ACTIONS = {
  delete: ({ library, trash }, choice, world) =>
    trash.add(wishFor(world, library.photos(), choice, { isTrashed: true })),

  swipe({ cleanup: { review } }, choice, world) {
    const [verdict, wish] = choice % 2 ? [KEPT] : [DELETED, { isTrashed: true }];
    const ids = wishFor(world, review.unreviewed(), choice, wish);
    return Promise.all(ids.map((id) => review.judge({ id, verdict })));
  },

  async restore({ trash }, choice, world) {
    const ids = someOf(trash.list(), choice);
    const photos = ids.map(world.ofId).filter(Boolean);
    await trash.restore(ids);
    photos.forEach((photo) => (photo.isTrashed = false));
  },

  emptyTrash: ({ trash }) => trash.deleteNow(trash.list()),

  async addToAlbum({ library, albums }, choice, world) {
    const ids = wishFor(world, library.photos(), choice, { mayBeInAlbum: true });
    const photos = ids.map(world.ofId);
    await albums.add(world.albumId, ids);
    photos.forEach((photo, at) => (photo.isInAlbum ||= albums.holds(ids[at])));
  },

  // With every id there has been, as a screen that is out of date might.
  share: ({ albums }) => albums.share(Array.from({ length: 40 }, (_, id) => id)),

  seal: ({ library, capsules }, choice) =>
    capsules.seal({ photoIds: someOf(library.photos(), choice), delay: "week" }),

  chooseCategory: ({ library, screenshots }, choice) =>
    screenshots.chooseCategory(someOf(library.screenshots(), choice), "quotes"),

  allowSorting: ({ screenshots }) => screenshots.sorting.prefs.update({ isEnabled: true }),

  hide: ({ library, vault }, choice) => vault.moveIn(someOf(library.photos(), choice)),

  export: async ({ vault }, choice) => vault.exportItems((await unlocked(vault)).slice(choice % 2)),

  async deleteHidden({ vault }, choice, { phone, ofSize }) {
    const items = (await unlocked(vault)).slice(0, 1);
    const [picture] = await look(phone, vault.picture, items);
    if (!picture?.details) return;
    ofSize(picture.details.size).mayBeGone = true;
    await vault.deleteItems(items);
  },

  async lendPhone(features, choice, { gallery: { account }, phone, server }) {
    const owner = server.contact;
    for (const contact of ["guest@example.com", owner]) {
      await account.signOut();
      server.contact = contact;
      while (!account.session.value) {
        phone.setNetwork({ online: true });
        await account.signIn.start();
      }
      await phone.settle();
    }
  },

  async wait(features, choice, { phone }) {
    phone.setAppState("background");
    phone.clock.set(phone.clock.now() + [MINUTE, 8 * DAY, 31 * DAY, -40 * DAY][choice % 4]);
    phone.setAppState("active");
  }
};

const onSome = (change) => (world, choice) =>
  someOf(world.phone.photos.all(), choice)
    .slice(0, 2)
    .forEach((asset) => change(world.phone.photos, asset, world.ofAsset(asset)));

/** What happens to the phone behind the app's back. */
export const CHANGES = {
  nothing() {},
  takePhoto: (world) => world.takePhoto(),
  deleteOutside: onSome((photos, { assetId }, photo) => {
    photo.mayBeGone = true;
    photos.remove(assetId);
  }),
  crop: onSome((photos, { assetId, width }) => photos.edit(assetId, { width: width - 1 })),
  swapCard: onSome((photos, asset) => photos.setOutOfSight([asset.assetId], !asset.outOfSight)),
  reindex: ({ phone }) => phone.photos.reindex(),
  rotateIds: ({ phone }) => phone.photos.rotateIds(),
  switchNetwork: ({ phone }) => phone.setNetwork({ online: !phone.network().online }),
  switchAccess({ phone: { photos } }, choice) {
    const shared = photos.all().filter((_, at) => (at + choice) % 3);
    const level = photos.access() === "all" ? "limited" : "all";
    photos.setAccess(
      level,
      shared.map(({ assetId }) => assetId)
    );
  }
};

const FALLIBLE = ["storage.setMany", "photos.lookup", "photos.list", "files.write", "files.list"];

/** What goes wrong while the owner acts. */
export const MISHAPS = {
  none() {},
  kill: (faults, choice) => faults.killAfterWrites(choice),
  failure: (faults, choice) => faults.failNext(FALLIBLE[choice % 5], { after: choice >> 2 }),
  fullDisk: (faults, choice) =>
    faults.failNext("storage.setMany", { after: choice % 3, times: Infinity, code: "disk_full" })
};
