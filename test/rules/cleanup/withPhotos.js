import { MINUTE } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";

export { PROFILES } from "../../../dev/standIns/simulatedPhone.js";
export const MAY = "2026-05";

/** Newest first, and each 1,000 bytes larger than the one before. */
export const inMay = (length) =>
  Array.from({ length }, (_, at) => ({
    name: `may-${at}.jpg`,
    createdAt: Date.UTC(2026, 4, 20) - at * MINUTE,
    size: 1000 * (at + 1)
  }));

/** The rules on a new phone. `ids` is newest first, and `assetIds` in the order of `photos`. */
export default async function withPhotos(photos, options) {
  const phone = createSimulatedPhone(options);
  const assetIds = phone.photos.addMany(photos);
  const app = await launchGallery(phone);
  return { ...app, phone, assetIds, ids: app.library.photos().slice() };
}
