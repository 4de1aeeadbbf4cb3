import { identityOf } from "./photoRecord.js";

/** Whether an asset is, beyond doubt, the photo on record. Ask before every delete. */
export function isSamePhoto(photo, asset) {
  const { name, width, height, date } = identityOf(asset);
  return (
    photo.name === name && photo.width === width && photo.height === height && photo.date === date
  );
}

/** Under one asset id, a rename, a crop or a corrected date changes one trait of three. */
export function isEditOf(photo, asset) {
  const { name, width, height, date } = identityOf(asset);
  const sizeAgrees = !photo.width || !width || (photo.width === width && photo.height === height);
  return [photo.name === name, sizeAgrees, photo.date === date].filter(Boolean).length >= 2;
}

/** Recognises a photo under a new asset id. Null when too little is known of it. */
export const fingerprintOf = ({ name, width, height, date }) =>
  name && date ? [date, width, height, name].join("\t") : null;
