// The libraries' habits that the adapters absorb, and that so never show through the contract.
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { createHash } from "node:crypto";
import { DAY } from "../../constants/time.js";
import createSimulatedPhone from "../../dev/standIns/simulatedPhone.js";
import { FIRST_PAGE, bytesOf, jpeg, rejectsWith } from "./contract/helpers.js";
import createFakePhone from "./native/fakePhone.js";
import { cachedFiles } from "./native/fileSystem.js";
import { expoModules } from "./native/modules.js";
import { isIOS, system } from "./native/system.js";

const profile = process.env.EXPO_OS;
const { Asset } = expoModules.ExpoMediaLibraryNext;
const { FileSystemFile } = expoModules.FileSystem;
const RELEASED = "Cannot use shared object that was already released";

let phone;
let services;

const failOnce = (object, method, message) =>
  jest.spyOn(object, method).mockRejectedValueOnce(new Error(message));

beforeEach(() => {
  phone = createFakePhone({ profile });
  services = phone.launch();
});

afterEach(() => {
  jest.useRealTimers();
});

test("the stand-ins have the adapters' members, and no others", () => {
  const membersOf = ({ backend: _, signIn: __, ...others }) =>
    Object.entries(others).flatMap(([service, members]) =>
      Object.entries(members).map(([name, member]) => `${service}.${name}: ${typeof member}`)
    );
  const standIns = createSimulatedPhone({ profile }).launch();
  expect(membersOf(standIns).sort()).toEqual(membersOf(services).sort());
});

test("videos are neither listed nor counted", async () => {
  const [photo] = phone.photos.addMany([{}, { isVideo: true }]);
  expect(await services.photos.list(FIRST_PAGE)).toMatchObject([{ assetId: photo }]);
  expect(await services.photos.count()).toBe(1);
});

test("a lookup that fails is not taken for a deleted photo", async () => {
  failOnce(Asset.prototype, "getShape", "android.os.DeadObjectException");
  await rejectsWith("phone_failed", services.photos.lookup([phone.photos.add()]));
});

test("a call refused over a released object is made once more", async () => {
  const { crypto, photos } = services;
  const id = phone.photos.add({ bytes: jpeg("plov") });
  const key = crypto.randomBytes(32);
  failOnce(FileSystemFile.prototype, "bytes", RELEASED);
  failOnce(expoModules.ExpoCryptoAES, "encryptAsync", RELEASED);
  failOnce(expoModules.ExpoCryptoAES, "decryptAsync", RELEASED);
  failOnce(Asset, "delete", RELEASED);
  const sealed = await crypto.seal(key, await photos.readBytes(id), key);
  expect(await crypto.unseal(key, sealed, key)).toEqual(jpeg("plov"));
  await photos.remove([id]);
  expect(phone.photos.has(id)).toBe(false);
});

test("a lost delete launcher asks for a restart", async () => {
  failOnce(Asset, "delete", "Attempting to launch an unregistered ActivityResultLauncher");
  await rejectsWith("restart_needed", services.photos.remove([phone.photos.add()]));
});

test("a short read is no photo, and a short copy is never added", async () => {
  jest.spyOn(FileSystemFile.prototype, "bytes").mockResolvedValueOnce(jpeg("pl"));
  const id = phone.photos.add({ bytes: jpeg("plov") });
  await rejectsWith("photo_unreadable", services.photos.readBytes(id));
  phone.faults.shortenNextWrite();
  await rejectsWith("save_failed", services.photos.add({ name: "a.jpg", bytes: jpeg("plov") }));
  expect(await services.photos.count()).toBe(1);
});

test.each([
  [null, jpeg(""), "photo.jpg"],
  ["../../key", bytesOf("\x89PNG"), "_.._key.png"],
  ["12.05.2019", bytesOf("\0\0\0\x18ftypheic"), "12.05.2019.heic"],
  ["IMG_7.HEIC", jpeg("edited"), isIOS ? "IMG_7.jpg" : "IMG_7.HEIC"]
])("a photo named %p is added and shared as one the system takes", async (name, bytes, taken) => {
  expect((await services.photos.add({ name, bytes })).name).toBe(taken);
  await services.share.photos([{ assetId: phone.photos.add({ bytes }), name }]);
  expect(phone.share.sheets).toEqual([[{ name: taken, bytes }]]);
});

test.each([
  [4000, 3000, "400x300"],
  [1000, 20000, "20x400"],
  [2, 20000, "1x400"],
  [120, 90, "120x90"]
])("a thumbnail of %i × %i is %s, and leaves nothing behind", async (width, height, size) => {
  const thumbnail = await services.photos.thumbnail(phone.photos.add({ width, height }), 400);
  expect(Buffer.from(thumbnail.subarray(2)).toString()).toBe(`jpeg ${size}`);
  expect(cachedFiles()).toEqual([]);
  expect(system.liveImages.size).toBe(0);
});

test("clearing caches spares the file of a photo being added", async () => {
  const { create } = Asset;
  jest.spyOn(Asset, "create").mockImplementationOnce(async (uri) => {
    await services.photos.clearCaches();
    return create(uri);
  });
  const { assetId } = await services.photos.add({ name: "a.jpg", bytes: jpeg("plov") });
  expect(phone.photos.get(assetId).bytes).toEqual(jpeg("plov"));
});

test("a double tap on Share opens one sheet", async () => {
  const items = [{ assetId: phone.photos.add(), name: "a.jpg" }];
  await Promise.all([services.share.photos(items), services.share.photos(items)]);
  expect(phone.share.sheets).toHaveLength(1);
});

test("keychain items stay on this phone, and a silent failure to delete one shows", async () => {
  const { ExpoSecureStore: store } = expoModules;
  await services.keychain.set("key", "secret");
  expect([...system.secrets.values()]).toMatchObject([
    { keychainAccessible: store.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
  ]);
  jest.spyOn(store, "deleteValueWithKeyAsync").mockResolvedValueOnce();
  await rejectsWith("save_failed", services.keychain.remove("key"));
});

test("sign-in goes to the build's server and comes back to the app, with PKCE", async () => {
  const { url, verifier } = await services.signIn.begin("uz");
  const { origin, searchParams } = new URL(url);
  expect(origin).toBe(process.env.EXPO_PUBLIC_SERVER_URL);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    redirect_uri: "sandiq://signed-in",
    code_challenge: createHash("sha256").update(verifier).digest("base64url")
  });
});

test("a failure with no code of its own is phone_failed", async () => {
  failOnce(expoModules.ExpoNotificationScheduler, "getAllScheduledNotificationsAsync", "Busy");
  failOnce(expoModules.ExpoMediaLibraryNext, "getPermissionsAsync", "React context is lost");
  await rejectsWith("phone_failed", services.notifications.pendingIds());
  await rejectsWith("phone_failed", services.photos.access());
});

test("haptics never reject", async () => {
  failOnce(expoModules.ExpoHaptics, "selectionAsync", "A haptics engine is not available");
  await expect(services.haptics.select()).resolves.toBeUndefined();
});

test("a timer can wait a year, and be stopped halfway", () => {
  jest.useFakeTimers();
  const [due, stopped] = [jest.fn(), jest.fn()];
  services.clock.setTimeout(due, 365 * DAY);
  const timer = services.clock.setTimeout(stopped, 365 * DAY);
  jest.advanceTimersByTime(364 * DAY);
  services.clock.clearTimeout(timer);
  expect(due).not.toHaveBeenCalled();
  jest.advanceTimersByTime(DAY);
  expect(due).toHaveBeenCalledTimes(1);
  expect(stopped).not.toHaveBeenCalled();
});

if (isIOS) {
  test("an original whose path iOS denies is copied out, and the copy deleted", async () => {
    system.deniesLibraryPaths = true;
    const id = phone.photos.add({ bytes: jpeg("plov") });
    expect(await services.photos.readBytes(id)).toEqual(jpeg("plov"));
    expect(cachedFiles()).toEqual([]);
  });

  test("paging screenshots starts over when its cursor is deleted", async () => {
    const ids = phone.photos.addMany(Array(4500).fill({ isScreenshot: true }));
    const { ExpoMediaLibrary: library } = expoModules;
    const { getAssetsAsync } = library;
    jest.spyOn(library, "getAssetsAsync").mockImplementationOnce(async (options) => {
      const page = await getAssetsAsync(options);
      phone.photos.remove(page.assets.at(-1).uri);
      return page;
    });
    const flagged = await services.photos.screenshotIds(Infinity);
    expect([...flagged].sort()).toEqual(ids.filter(phone.photos.has).sort());
  });
} else {
  test("a notification goes to a channel named in the owner's language", async () => {
    await services.notifications.schedule({
      id: "a",
      at: Date.now() + DAY,
      channelName: "Капсулы"
    });
    const { channelId } = system.pending.get("a").trigger;
    expect(system.channels.get(channelId).name).toBe("Капсулы");
  });
}
