import { fileAt, libraryPathOf } from "./fileSystem.js";
import {
  askOwner,
  fetchedPhoto,
  hasAccess,
  isIOS,
  nativeModule,
  seenPhoto,
  system
} from "./system.js";

const COLUMNS = { creationTime: "createdAt", modificationTime: "modifiedAt" };
const GONE = "It may have been deleted or is no longer accessible.";

let serial = 0;

const seenPhotos = () => [...system.photos.keys()].map(seenPhoto).filter(Boolean);
const localId = (photo) => photo.id.replace("ph://", "");

export function addPhoto({ createdAt = Date.now(), ...photo } = {}) {
  serial += 1;
  const id = isIOS
    ? `ph://C0FFEE-${serial}/L0/001`
    : `content://media/external/images/media/${serial}`;
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, serial >> 8, serial);
  const usual = { name: `IMG_${serial}.jpg`, width: 4032, height: 3024, modifiedAt: createdAt };
  system.photos.set(id, { id, bytes, createdAt, ...usual, ...photo });
  announceChange();
  return id;
}

function permission() {
  const status = hasAccess() ? "granted" : system.access;
  return { status, granted: hasAccess(), accessPrivileges: hasAccess() ? system.access : "none" };
}

function found(id) {
  if (!seenPhoto(id)) throw new Error(`Asset not found: ${id}${isIOS ? "" : `. ${GONE}`}`);
  return seenPhoto(id);
}

const dateOf = (id, column) => (isIOS ? found(id)[column] : seenPhoto(id)?.[column] || null);

function confirmRemoval(assetIds) {
  if (!isIOS && (assetIds.length > 2000 || !assetIds.every(seenPhoto))) {
    throw new Error("java.lang.IllegalArgumentException: Invalid Uri");
  }
  if (askOwner("removal", { assetIds })) return;
  throw new Error(
    isIOS
      ? "Не удалось завершить операцию. (PHPhotosErrorDomain, ошибка 3072)"
      : "User didn't grant write permission to requested files."
  );
}

class Asset {
  constructor(id) {
    this.id = id;
  }

  static async create(uri) {
    const name = decodeURIComponent(uri.split("/").pop());
    const hasType = isIOS ? /\.(jpe?g|png|heic)$/i.test(name) : /\/[\w.()%-]+\.\w+$/.test(uri);
    if (!hasAccess() || !hasType) throw new Error(`Failed to create asset: ${name}`);
    const createdAt = isIOS ? Date.now() : null;
    const bytes = fileAt(uri).bytesSync();
    return new Asset(addPhoto({ name, bytes, createdAt, modifiedAt: Date.now(), shared: true }));
  }

  static async delete(assets) {
    const ids = assets.map((asset) => asset.id);
    const photos = ids.map(seenPhoto).filter(Boolean);
    if (isIOS || system.apiLevel >= 30) {
      confirmRemoval(ids);
      if (photos.some((photo) => photo.undeletable)) throw new Error("Unknown photo library error");
    }
    for (const photo of photos) if (!photo.undeletable) system.photos.delete(photo.id);
    announceChange();
  }

  async getShape() {
    const { width, height } = found(this.id);
    return width && height ? { width, height } : null;
  }

  async getFilename() {
    if (!found(this.id).name) throw new Error(`Filename not found. ${GONE}`);
    return found(this.id).name;
  }

  async getCreationTime() {
    return dateOf(this.id, "createdAt");
  }

  async getModificationTime() {
    return dateOf(this.id, "modifiedAt");
  }

  async getIsInCloud() {
    return Boolean(found(this.id).inCloud);
  }

  async getMediaSubtypes() {
    return found(this.id).live ? ["hdr", "livePhoto"] : [];
  }

  async getUri() {
    if (!fetchedPhoto(found(this.id).id))
      throw new Error("Missing content editing input for image");
    return libraryPathOf(this.id);
  }
}

const toRow = ({ unmeasured, ...photo }) => ({
  id: photo.id,
  filename: photo.name,
  width: (!unmeasured && photo.width) || 0,
  height: (!unmeasured && photo.height) || 0,
  creationTime: dateOf(photo.id, "createdAt"),
  modificationTime: dateOf(photo.id, "modifiedAt")
});

class Query {
  order = [];

  eq(field, value) {
    return Object.assign(this, { [field]: value });
  }

  orderBy({ key, ascending }) {
    this.order.push((a, b) => (a[COLUMNS[key]] - b[COLUMNS[key]]) * (ascending ? 1 : -1));
    return this;
  }

  limit(most) {
    return Object.assign(this, { most });
  }

  offset(start) {
    return Object.assign(this, { start });
  }

  async exeForMetadata() {
    if (isIOS && system.access === "undetermined") askOwner("photoAccess");
    if (system.apiLevel < 30 && !hasAccess())
      throw new Error("Missing required system permissions");
    return seenPhotos()
      .filter((photo) => !(photo.isVideo && this.mediaType === "image"))
      .sort((a, b) => this.order.map((compare) => compare(a, b)).find(Boolean) ?? 0)
      .slice(this.start, this.start + this.most)
      .map(toRow);
  }
}

async function getAssetsAsync({ first, after, mediaType, mediaSubtypes, sortBy }) {
  if (!hasAccess()) throw new Error("Missing MEDIA_LIBRARY permissions.");
  const photos = seenPhotos()
    .filter((photo) => mediaType.includes(photo.isVideo ? "video" : "photo"))
    .filter((photo) => !isIOS || !mediaSubtypes.includes("screenshot") || photo.isScreenshot);
  if (sortBy[0] === "modificationTime DESC") photos.sort((a, b) => b.modifiedAt - a.modifiedAt);
  const start = photos.findIndex((photo) => localId(photo) === after) + 1;
  if (after && !start) throw new Error("Couldn't find cursor");
  const page = photos.slice(start, start + first);
  const assets = page.map((photo) => ({ id: localId(photo), uri: photo.id }));
  return {
    assets,
    endCursor: assets.at(-1)?.id ?? after,
    hasNextPage: start + first < photos.length,
    totalCount: photos.length
  };
}

const next = nativeModule({
  Asset,
  Album: class {},
  Query,
  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync(writeOnly, kinds) {
    if (writeOnly || (!isIOS && String(kinds) !== "photo")) throw new Error("Not in the manifest");
    if (system.access === "undetermined")
      system.access = askOwner("photoAccess") ? "all" : "denied";
    return permission();
  },
  async presentPermissionsPicker() {
    if (system.apiLevel < 34) throw new Error("only available on Android 14+");
    for (const id of askOwner("pickMore")) system.photos.get(id).shared = true;
  }
});

export const announceChange = () =>
  next.emit("mediaLibraryDidChange", { hasIncrementalChanges: false });

export default {
  ExpoMediaLibraryNext: next,
  ExpoMediaLibrary: nativeModule({
    MediaType: { photo: "photo", video: "video" },
    SortBy: { creationTime: "creationTime", modificationTime: "modificationTime" },
    getAssetsAsync
  })
};
