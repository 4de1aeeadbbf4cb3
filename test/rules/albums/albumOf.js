import { HOUR } from "../../../constants/time.js";
import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";

/** A gallery with one album of all its photos. `ids` and `assetIds` are oldest first. */
export default async function albumOf(count, options) {
  const phone = createSimulatedPhone(options);
  const assetIds = phone.photos.addMany(
    Array.from({ length: count }, (_, n) => ({
      name: `IMG_${n}.jpg`,
      createdAt: phone.clock.now() - (count - n) * HOUR
    }))
  );
  const app = await launchGallery(phone);
  const ids = app.library.photos().slice().reverse();
  return { ...app, phone, assetIds, ids, album: await app.albums.create("Xiva", ids) };
}
