import { toTime } from "./clock.js";
import createSortedList from "./sortedList.js";

const CAMERA = { width: 4032, height: 3024 };
const FIRST_OWN_SERIAL = 10_000_000;

const latestFirst = (field) => (a, b) => (b[field] ?? 0) - (a[field] ?? 0) || b.serial - a.serial;
const given = (value, fallback) => (value === undefined ? fallback : value);

/** The system's photos and which of them the app can see. A change replaces a photo's record. */
export default function createPhotoLibrary({ clock, habits, memory }, { access, basePhotos }) {
  const ownPhotos = memory.table("photos");
  const basePatches = memory.table("basePhotoPatches");
  const lastSerial = memory.setting("lastPhotoSerial", FIRST_OWN_SERIAL);
  const level = memory.setting("photoAccess", access);
  const photos = new Map();
  const orders = {
    createdAt: createSortedList(latestFirst("createdAt")),
    modifiedAt: createSortedList(latestFirst("modifiedAt")),
    screenshots: createSortedList(latestFirst("modifiedAt"))
  };

  const hasAccess = () => level.get() === "all" || level.get() === "limited";
  const isListed = (photo, isLimited = level.get() === "limited") =>
    !photo.outOfSight && (!isLimited || Boolean(photo.shared));

  function takeSerials(count) {
    lastSerial.set(lastSerial.get() + count);
    return lastSerial.get() - count + 1;
  }

  function toRecord(photo, serial, assetId = habits.assetId(serial)) {
    const { isScreenshot } = photo;
    const shape = isScreenshot ? habits.screen : CAMERA;
    const createdAt = toTime(given(photo.createdAt, clock.now()));
    return {
      ...photo,
      serial,
      assetId,
      firstId: assetId,
      name: given(photo.name, isScreenshot ? habits.screenshotName(serial) : `IMG_${serial}.jpg`),
      width: given(photo.width, shape.width),
      height: given(photo.height, shape.height),
      createdAt,
      modifiedAt: toTime(given(photo.modifiedAt, createdAt || clock.now()))
    };
  }

  function reorder(verb, photo) {
    if (!isListed(photo)) return;
    orders.createdAt[verb](photo);
    orders.modifiedAt[verb](photo);
    if (photo.isScreenshot) orders.screenshots[verb](photo);
  }

  function sortAll() {
    const isLimited = level.get() === "limited";
    const listed = [...photos.values()].filter((photo) => isListed(photo, isLimited));
    orders.createdAt.reset(listed);
    orders.modifiedAt.reset(orders.createdAt.read());
    orders.screenshots.reset(orders.modifiedAt.read().filter((photo) => photo.isScreenshot));
  }

  function addMany(list) {
    const first = takeSerials(list.length);
    const records = list.map((photo, index) => toRecord(photo, first + index));
    for (const record of records) {
      photos.set(record.assetId, record);
      ownPhotos.set(record.firstId, record);
    }
    // Sorting a large batch now keeps that time out of the app's first listing.
    if (records.length > 100) sortAll();
    else records.forEach((record) => reorder("add", record));
    return records;
  }

  function change(assetId, patch) {
    const before = photos.get(assetId);
    if (!before) throw new Error(`The phone has no photo ${assetId}`);
    const { firstId } = before;
    const after = { ...before, ...patch };
    photos.delete(assetId);
    reorder("remove", before);
    if (!after.gone) {
      photos.set(after.assetId, after);
      reorder("add", after);
    }
    if (!ownPhotos.has(firstId))
      basePatches.set(firstId, { ...basePatches.get(firstId), ...patch });
    else if (after.gone) ownPhotos.delete(firstId);
    else ownPhotos.set(firstId, after);
  }

  basePhotos.forEach((photo, index) => {
    const record = toRecord(photo, index + 1, photo.assetId);
    Object.assign(record, basePatches.get(record.firstId));
    if (!record.gone) photos.set(record.assetId, record);
  });
  for (const record of ownPhotos.values()) photos.set(record.assetId, record);
  sortAll();

  return {
    addMany,
    change,
    hasAccess,
    access: level.get,
    get: (assetId) => photos.get(assetId),
    all: () => [...photos.values()],
    newId: () => habits.assetId(takeSerials(1)),
    remove: (assetId) => photos.has(assetId) && change(assetId, { gone: true }),
    inOrder: (order) => (hasAccess() ? orders[order].read() : []),
    seen(assetId) {
      const photo = photos.get(assetId);
      return photo && hasAccess() && isListed(photo) ? photo : undefined;
    },
    setAccess(newLevel, sharedAssetIds) {
      if (sharedAssetIds) {
        const wanted = new Set(sharedAssetIds);
        for (const { assetId, shared = false } of [...photos.values()]) {
          if (shared !== wanted.has(assetId)) change(assetId, { shared: !shared });
        }
      }
      const listChanges = (level.get() === "limited") !== (newLevel === "limited");
      level.set(newLevel);
      if (listChanges) sortAll();
    }
  };
}
