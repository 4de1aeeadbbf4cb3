import assert from "node:assert/strict";
import { effect } from "@preact/signals-core";
import { DAY } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";

export const PIN = "2580";
export const OTHER_PIN = "13791379";
export { PROFILES } from "../../../dev/standIns/simulatedPhone.js";

const IN_2019 = Date.parse("2019-03-21T10:00:00Z");

export const photosOf = (count) =>
  Array.from({ length: count }, (_, at) => ({
    name: `navruz-${at}.jpg`,
    createdAt: IN_2019 + at * DAY
  }));

/** A phone whose vault has just been set up and is open. With `moved`, every photo is in it. */
export default async function withVault({ profile, photos = photosOf(3), moved } = {}) {
  const phone = createSimulatedPhone({ profile });
  const assetIds = phone.photos.addMany(photos);
  const originals = assetIds.map(phone.photos.get);
  const app = await launchGallery(phone);
  await app.vault.lock.setPin(PIN);
  const ids = app.library.photos().slice();
  if (moved) await app.vault.moveIn(ids);
  await phone.settle();
  return { ...app, lock: app.vault.lock, phone, assetIds, originals, ids };
}

export async function relaunchUnlocked(phone, pin = PIN) {
  const app = await launchGallery(phone);
  await app.vault.lock.unlock(pin);
  return app;
}

/** What a screen that shows these items would get from `vault.picture` or `vault.thumbnail`. */
export async function look(phone, query, items) {
  let pictures;
  const stop = effect(() => void (pictures = items.map(query)));
  await phone.settle();
  stop();
  return pictures;
}

/** Where each photo opens from with its own bytes, name and date: "library", "vault" or "both". */
export async function placesOf(phone, { vault, library }, originals) {
  const sealed = await look(phone, vault.picture, vault.items.value);
  const copies = [
    ...library
      .photos()
      .slice()
      .map(library.photo)
      .map((photo) => {
        const bytes = Buffer.from(phone.photos.get(photo.assetId).bytes);
        return { ...photo, bytes, place: "library" };
      }),
    ...sealed.map(({ uri, details }) => {
      const bytes = Buffer.from(uri.split(",")[1], "base64").subarray(0, details.size);
      return { ...details, bytes, place: "vault" };
    })
  ];
  const found = originals.map(({ name, createdAt, bytes }) =>
    copies.filter(
      (copy) => copy.name === name && copy.takenAt === createdAt && copy.bytes.equals(bytes)
    )
  );
  assert.equal(found.flat().length, copies.length, "a copy matches no original");
  return found.map((some) => (some.length > 1 ? "both" : some[0]?.place));
}

export const sealedPaths = (phone, folder = "(photos|thumbnails|incoming)") =>
  phone.files.paths().filter((path) => new RegExp(`/${folder}/`).test(path));

/** Starts `work` and kills the app after that many writes. False if it finished with fewer. */
export async function cutOff(phone, writes, work) {
  phone.faults.killAfterWrites(writes);
  work();
  await phone.settle();
  const wasKilled = !phone.isAlive;
  phone.faults.clear();
  return wasKilled;
}
