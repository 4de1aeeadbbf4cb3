import SandiqError from "../../utils/SandiqError.js";
import { isSamePhoto } from "../library/identity.js";

const MEGABYTE = 1e6;
/** A photo is sealed whole, in memory. */
export const LARGEST_PHOTO = 100 * MEGABYTE;
const USUAL_PHOTO = 5 * MEGABYTE;
const THUMBNAIL_ROOM = 0.1 * MEGABYTE;
// The database and the system need room too.
const SPARE_ROOM = 20 * MEGABYTE;
const CHECKS_AT_ONCE = 16;
const CELL_PIXELS = 400;
const LONGEST_THUMBNAIL = 1000;

/** A cell crops to a square, so it is the shorter side that has to fill it. */
function thumbnailSideOf({ width, height }) {
  const ratio = width && height ? Math.max(width / height, height / width) : 4 / 3;
  return Math.min(LONGEST_THUMBNAIL, Math.round(CELL_PIXELS * ratio));
}

/** The first half of a move, which touches no original. `skip(reason)` leaves one photo out. */
export default function createCopying({ services, library }, { shelf, jobs }) {
  const { photos: phone, files, clock } = services;

  async function survey(ids, skip) {
    const found = [];
    async function check(id) {
      const photo = library.photo(id);
      if (!photo) return skip("changed");
      const asked = [phone.isInCloud, phone.isLive, phone.size].map((ask) => ask(photo.assetId));
      const answers = await Promise.all(asked).catch(() => null);
      if (!answers) return skip("unreadable");
      const [isInCloud, isLive, size] = answers;
      if (isInCloud) skip("inCloud");
      else if (size > LARGEST_PHOTO) skip("tooLarge");
      else found.push({ ...photo, isLive, size });
    }
    await jobs.each("checking", ids, check, { atOnce: CHECKS_AT_ONCE });
    return found;
  }

  async function settleLivePhotos(photos, skip, mayDropMotion) {
    const live = photos.filter((photo) => photo.isLive);
    if (!live.length) return photos;
    jobs.show("waiting");
    const answer = await mayDropMotion({ count: live.length, total: photos.length });
    if (answer === null) throw new SandiqError("interrupted");
    if (answer) return photos;
    live.forEach(() => skip("live"));
    return photos.filter((photo) => !photo.isLive);
  }

  async function requireRoomFor(photos) {
    const needed = photos.reduce(
      (sum, { size }) => sum + (size ?? USUAL_PHOTO) + THUMBNAIL_ROOM,
      0
    );
    const lacking = needed + SPARE_ROOM - (await files.freeBytes());
    if (needed && lacking > 0) {
      throw new SandiqError("vault_needs_room", { megabytes: Math.ceil(lacking / MEGABYTE) });
    }
  }

  async function readOriginal({ assetId, size }, asset) {
    const thumbnail = await phone.thumbnail(assetId, thumbnailSideOf(asset));
    const bytes = await phone.readBytes(assetId);
    return bytes.length === (size ?? bytes.length) ? { bytes, thumbnail } : null;
  }

  async function copyOne(key, photo, skip) {
    const { id, assetId, name, date, takenAt, isScreenshot } = photo;
    const [asset] = await phone.lookup([assetId]);
    if (!asset || !isSamePhoto(photo, asset)) return skip("changed");
    const read = await readOriginal(photo, asset).catch(() => null);
    if (!read) return skip("unreadable");

    const { width, height, modifiedAt } = asset;
    const facts = { assetId, name, width, height, size: read.bytes.length };
    const details = { ...facts, takenAt, isScreenshot, addedAt: clock.now() };
    const item = await shelf.copyIn(key, { details, ...read });
    if (!item) return skip("badCopy");
    return { item, photoId: id, original: { ...facts, date, modifiedAt } };
  }

  return {
    /** Returns a record, not yet stored, for each checked copy. */
    async copy(key, ids, { skip, mayDropMotion }) {
      const photos = await settleLivePhotos(await survey(ids, skip), skip, mayDropMotion);
      await requireRoomFor(photos);
      // Oldest first, as the grid shows the last one in at the top.
      photos.sort((one, other) => one.takenAt - other.takenAt);
      const copies = [];
      await jobs.each("copying", photos, async (photo) => {
        copies.push(await copyOne(key, photo, skip));
      });
      return copies.filter(Boolean);
    },

    /** A filter or a drawing changes neither name, size nor date, and the copy would lack it. */
    async withoutEdited(copies, skip) {
      const assets = await phone.lookup(copies.map(({ original }) => original.assetId));
      return copies.filter(({ original }, at) => {
        const asset = assets[at];
        const isEdited =
          asset && isSamePhoto(original, asset) && asset.modifiedAt !== original.modifiedAt;
        if (isEdited) skip("changed");
        return !isEdited;
      });
    }
  };
}
