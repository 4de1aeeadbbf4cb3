import SandiqError from "../../utils/SandiqError.js";

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];
const BLOCK = 512;
const THUMBNAIL_SIZE = 600;
const CACHED_PICTURES = 500;

const mix = (hash, number) => Math.imul(hash ^ number, 16777619);

/** Noise behind a JPEG's first bytes, the same for the same seed. */
function madeUpBytes(seed, size) {
  const bytes = new Uint8Array(size);
  let noise = new TextEncoder().encode(seed).reduce(mix, 2166136261) || 1;
  for (let index = 0; index < Math.min(size, BLOCK); index++) {
    noise ^= noise << 13;
    noise ^= noise >>> 17;
    noise ^= noise << 5;
    bytes[index] = JPEG_START[index] ?? noise;
  }
  for (let filled = BLOCK; filled < size; filled *= 2) bytes.copyWithin(filled, 0, filled);
  return bytes;
}

function fingerprint(bytes) {
  const step = Math.ceil(bytes.length / 251) | 1;
  let hash = 2166136261;
  for (let index = 0; index < bytes.length; index += step) hash = mix(hash, bytes[index]);
  return `${bytes.length}:${hash}`;
}

const madeUpSize = (photo) => photo.size ?? 2000 + (photo.serial % 1000);
export const madeUpBytesOf = (photo) => madeUpBytes(photo.firstId, madeUpSize(photo));
export const madeUpThumbnail = (bytes, side) =>
  madeUpBytes(`${fingerprint(bytes)} at ${side}`, THUMBNAIL_SIZE);

const givenUri = ({ uri }) => (typeof uri === "function" ? uri() : uri);

async function load(photo) {
  if (photo.bytes) return new Uint8Array(photo.bytes);
  if (!photo.uri) return madeUpBytesOf(photo);
  const response = await fetch(givenUri(photo)).catch(() => null);
  return new Uint8Array(response?.ok ? await response.arrayBuffer() : 0);
}

/** What is inside each photo, and the plain copies of it that lie about in caches. */
export default function createPictures({ habits, library, memory, network }) {
  // Stands in for decoding: what the system would find in bytes that it has handed out before.
  const contents = memory.table("pictureContents", { quiet: true });
  const addresses = new WeakMap();
  const shown = new Map();
  const copies = new Map();
  const downloads = [];

  const isInCloud = (photo) => habits.hasCloudAndLivePhotos && Boolean(photo?.inCloud);

  function open(assetId) {
    const photo = library.seen(assetId);
    const isEmpty = (photo?.bytes?.length ?? photo?.size) === 0;
    if (!photo || photo.unreadable || isEmpty || (isInCloud(photo) && !network.state().online)) {
      throw new SandiqError("photo_unreadable");
    }
    if (isInCloud(photo)) {
      downloads.push(assetId);
      library.change(assetId, { inCloud: false });
    }
    return photo;
  }

  return {
    open,
    isInCloud,
    downloads,
    contentOf: (bytes) => contents.get(fingerprint(bytes)),
    leaveCopy: (path, photo) => copies.set(path, photo),

    async read(assetId) {
      const photo = open(assetId);
      const bytes = await load(photo);
      if (!bytes.length) throw new SandiqError("photo_unreadable");
      const { width, height, text, exifDate } = photo;
      contents.set(fingerprint(bytes), { width, height, text, exifDate });
      return bytes;
    },

    async size(assetId) {
      const photo = library.seen(assetId);
      if (!photo || photo.unreadable || isInCloud(photo)) return null;
      const known = photo.bytes?.length ?? photo.size;
      return (known ?? (photo.uri ? (await load(photo)).length : madeUpSize(photo))) || null;
    },

    show(assetId) {
      const photo = library.seen(assetId);
      if (!photo || photo.unreadable) return "data:,";
      shown.set(`pictures/${assetId}`, photo);
      if (shown.size > CACHED_PICTURES) shown.delete(shown.keys().next().value);
      const { bytes } = photo;
      if (!bytes) return givenUri(photo) ?? assetId;
      if (!addresses.has(bytes)) addresses.set(bytes, URL.createObjectURL(new Blob([bytes])));
      return addresses.get(bytes);
    },

    clearCaches() {
      shown.clear();
      copies.clear();
    },

    dump: () =>
      Object.fromEntries(
        [...shown, ...copies].map(([path, photo]) => [path, photo.bytes ?? madeUpBytesOf(photo)])
      )
  };
}
