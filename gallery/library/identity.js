import { identityOf } from "./photoRecord.js";

function agreeingTraits(photo, asset) {
  const { name, width, height, date } = identityOf(asset);
  // Android lists some photos with no dimensions, and gives them when asked for that photo alone.
  const sizeAgrees = !photo.width || !width || (photo.width === width && photo.height === height);
  return Number(photo.name === name) + Number(sizeAgrees) + Number(photo.date === date);
}

/** Whether an asset is still the photo on record. Ask before every delete. */
export const isSamePhoto = (photo, asset) => agreeingTraits(photo, asset) === 3;

/** Under one asset id, an edit keeps the name, and a rename keeps all the rest. */
export const mayBeEdited = (photo, asset) =>
  Boolean(photo.name && photo.name === asset.name) || agreeingTraits(photo, asset) >= 2;
