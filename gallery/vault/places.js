export const VAULTS_FOLDER = "vaults";

/** Where one owner's vault keeps its files, and the names of its keychain items. */
export default function placesOf(ownerKey) {
  const folder = `${VAULTS_FOLDER}/${ownerKey}`;
  const secret = (name) => `vault.${ownerKey}.${name}`;

  return {
    folder,
    // An uninstall takes it along, which tells the secrets that iOS leaves from an empty vault's.
    marker: `${folder}/created`,
    incoming: `${folder}/incoming`,
    photos: `${folder}/photos`,
    thumbnails: `${folder}/thumbnails`,
    recovery: `${folder}/recovery`,
    secrets: {
      pin: secret("pin"),
      key: secret("key"),
      tries: secret("tries"),
      biometrics: secret("biometrics")
    },
    guardedSecret: secret("guarded")
  };
}
