import placesOf from "./places.js";

/** The files go first: a key is never removed while a file needs it. Safe to repeat. */
export default async function wipeVault({ files, keychain, biometrics }, ownerKey) {
  const { folder, secrets, guardedSecret } = placesOf(ownerKey);
  await files.remove(folder);
  for (const name of Object.values(secrets)) await keychain.remove(name);
  await biometrics.remove(guardedSecret);
}
