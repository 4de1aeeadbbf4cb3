import { identityOf } from "./photoRecord.js";

function agreeingTraits(photo, asset) {
  const { name, width, height, date } = identityOf(asset);
  // Android lists some photos with no dimensions, and gives them when asked for that photo alone.
  const sizeAgrees = !photo.width || !width || (photo.width === width && photo.height === height);
  return Number(photo.name === name) + Number(sizeAgrees) + Number(photo.date === date);
}

/** Whether an asset is still the photo on record. Ask before every delete. */
export const isSamePhoto = (photo, asset) => agreeingTraits(photo, asset) === 3;

/** Under one asset id, a rename, a crop or a corrected date changes one trait of the three. */
export const isSameOrEdited = (photo, asset) => agreeingTraits(photo, asset) >= 2;

/** Recognises a photo under a new asset id. Null when too little is known of it. */
export const fingerprintOf = ({ name, width, height, date }) =>
  name && date ? [date, width, height, name].join("\t") : null;
