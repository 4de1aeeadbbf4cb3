// The fakes in this folder are the native side of each library, written from its Swift and Kotlin
// with its own error texts. They share no code with dev/standIns, which the contract holds them to.

export const isIOS = process.env.EXPO_OS === "ios";

/** What the fake phone holds. */
export const system = { apiLevel: 35 };

export function resetSystem() {
  Object.assign(system, {
    access: "all",
    photos: new Map(),
    downloads: [],
    answers: { photoAccess: [], pickMore: [], removal: [], biometrics: [], notifications: [] },
    prompts: [],
    freeBytes: 64e9,
    shortensNextWrite: false,
    deniesLibraryPaths: false,
    cachedPictures: new Set(),
    liveImages: new Set(),
    databases: new Map(),
    damagedDatabases: new Set(),
    secrets: new Map(),
    biometrics: isIOS ? "face" : "fingerprint",
    isLocked: false,
    hasReaderModel: true,
    network: { online: true, wifi: true },
    notificationsAllowed: null,
    channels: new Map(),
    pending: new Map(),
    lastTap: null,
    tasks: new Map(),
    sheets: [],
    guards: new Set(),
    awakeTags: new Set(),
    haptics: [],
    clipboard: null,
    openedLinks: [],
    settingsOpened: 0
  });
}

export function askOwner(kind, details) {
  system.prompts.push({ kind, ...details });
  return system.answers[kind].shift() ?? true;
}

export const hasAccess = () => system.access === "all" || system.access === "limited";

export function seenPhoto(id) {
  const photo = system.photos.get(id);
  return system.access === "all" || (hasAccess() && photo?.shared) ? photo : undefined;
}

/** The photo with its bytes at hand, which on iOS can take a download. */
export function fetchedPhoto(id) {
  const photo = seenPhoto(id);
  if (!isIOS || !photo?.inCloud) return photo;
  if (!system.network.online) return undefined;
  system.downloads.push(id);
  return Object.assign(photo, { inCloud: false });
}

export const nativeModule = (members) =>
  Object.defineProperties(
    new globalThis.expo.NativeModule(),
    Object.getOwnPropertyDescriptors(members)
  );
