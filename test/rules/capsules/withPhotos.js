import createSimulatedPhone from "../../../dev/standIns/simulatedPhone.js";
import launchGallery from "../../support/launchGallery.js";

/** A launched phone, its photos' `ids`, and `seal`, which by default puts them away for a week. */
export default async function withPhotos({ count = 3, photo, ...options } = {}) {
  const phone = createSimulatedPhone(options);
  phone.photos.addMany(Array.from({ length: count }, () => ({ ...photo })));
  const app = await launchGallery(phone);
  const ids = app.library.photos().slice();
  const seal = (fields) => app.capsules.seal({ photoIds: ids, delay: "week", ...fields });
  return { ...app, phone, ids, seal };
}
