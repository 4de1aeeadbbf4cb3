import { toTime } from "./clock.js";
import createListeners from "./listeners.js";
import { madeUpBytesOf } from "./pictures.js";

/** What the owner and other apps do to the photos. */
export default function createPhotoControls({ clock, habits, library, runningApp }) {
  const listeners = createListeners();
  const recentlyDeleted = [];
  let isAnnouncing = true;
  let awaitingNews;

  function announce() {
    const app = runningApp();
    if (!isAnnouncing || !app || awaitingNews === app) return;
    awaitingNews = app;
    app.soon(() => {
      awaitingNews = undefined;
      listeners.tell();
    });
  }

  function addMany(list) {
    announce();
    return library.addMany(list).map((photo) => photo.assetId);
  }

  function remove(assetId) {
    library.remove(assetId);
    announce();
  }

  const withBytes = (photo) =>
    !photo || photo.bytes || photo.uri
      ? photo
      : Object.defineProperty({ ...photo }, "bytes", { get: () => madeUpBytesOf(photo) });

  const controls = {
    addMany,
    remove,
    recentlyDeleted,
    add: (photo = {}) => addMany([photo])[0],
    has: (assetId) => library.get(assetId) !== undefined,
    get: (assetId) => withBytes(library.get(assetId)),
    all: () => library.all().map(withBytes),
    access: library.access,
    setAccess: library.setAccess,
    edit(assetId, { modifiedAt = clock.now(), ...patch } = {}) {
      if (patch.createdAt !== undefined) patch.createdAt = toTime(patch.createdAt);
      library.change(assetId, { ...patch, modifiedAt: toTime(modifiedAt) });
      if (habits.announcesEdits) announce();
    },
    /** Returns a Map from each old id to the new one. */
    reindex() {
      const newIds = new Map(library.all().map(({ assetId }) => [assetId, library.newId()]));
      newIds.forEach((assetId, oldId) => library.change(oldId, { assetId }));
      announce();
      return newIds;
    },
    rotateIds() {
      const newIds = controls.reindex();
      const oldIds = [...newIds.keys()];
      oldIds.forEach((id, at) => library.change(newIds.get(id), { assetId: oldIds.at(at - 1) }));
    },
    reuseId(assetId, photo) {
      remove(assetId);
      library.change(controls.add(photo), { assetId });
      return assetId;
    },
    setOutOfSight(assetIds, outOfSight = true) {
      for (const assetId of assetIds) library.change(assetId, { outOfSight });
    },
    setAnnouncing(value) {
      isAnnouncing = value;
    }
  };

  return { controls, listeners, announce };
}
