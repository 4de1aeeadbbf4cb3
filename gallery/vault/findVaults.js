import placesOf, { VAULTS_FOLDER } from "./places.js";

/** Every vault on this phone that holds photos, as `{ ownerKey, count }`. It asks no database. */
export default async function findVaults({ files }) {
  const vaults = [];
  for (const ownerKey of (await files.list(VAULTS_FOLDER)).sort()) {
    const { length: count } = await files.list(placesOf(ownerKey).photos);
    if (count) vaults.push({ ownerKey, count });
  }
  return vaults;
}
