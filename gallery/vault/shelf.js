import { signal } from "@preact/signals-core";
import { matchesProof, proofOf } from "./proof.js";
import placesOf from "./places.js";
import { sealFile, unsealFile } from "./sealedFile.js";

const SERIAL_DIGITS = 8;

const latestFirst = (items) => [...new Set(items)].sort().reverse();

/**
 * The sealed photos. An item is the name of a file in `photos`, and that folder is the only list of
 * them. A copy waits in `incoming` until it is checked, and its original is not touched before then.
 */
export default function createShelf({ services, ownerKey }, records) {
  const { files, crypto } = services;
  const places = placesOf(ownerKey);
  const items = signal(null);
  let lastSerial = 0;
  let loading;

  const pathOf = (folder, item) => `${places[folder]}/${item}`;
  const listFiled = () => files.list(places.photos);

  async function list() {
    const filed = await listFiled();
    const unsettled = new Set(records.moving().map(({ item }) => item));
    lastSerial = filed.reduce((last, item) => Math.max(last, parseInt(item, 10) || 0), 0);
    items.value = latestFirst(filed.filter((item) => !unsettled.has(item)));
  }

  async function read(key, item, { kind, folder = kind, forDisplay }) {
    const file = await files.read(pathOf(folder, item));
    return unsealFile(crypto, key, `${kind}/${item}`, file, { forDisplay });
  }

  async function write(key, item, { kind, folder = kind, ...parts }) {
    const proof = await proofOf(crypto, parts.content);
    await files.write(pathOf(folder, item), await sealFile(crypto, key, `${kind}/${item}`, parts));
    const readBack = await read(key, item, { kind, folder }).catch(() => null);
    return readBack !== null && matchesProof(crypto, readBack.content, proof);
  }

  // The thumbnail is written last and removed first, so none is ever left without its photo.
  async function removeFrom(folder, item) {
    await files.remove(pathOf("thumbnails", item));
    await files.remove(pathOf(folder, item));
  }

  return {
    /** Latest first. Null until `load`. */
    items,
    listFiled,
    read,
    reload: list,

    load: () =>
      (loading ??= list().catch((error) => {
        loading = null;
        throw error;
      })),

    /** Seals a photo into `incoming` and reads it back. Returns its item, or null if it differs. */
    async copyIn(key, { details, bytes, thumbnail }) {
      const item = `${String(++lastSerial).padStart(SERIAL_DIGITS, "0")}-${crypto.randomId()}`;
      const isSound =
        (await write(key, item, { kind: "photos", folder: "incoming", details, content: bytes })) &&
        (await write(key, item, { kind: "thumbnails", details, content: thumbnail }));
      return isSound ? item : null;
    },

    file: (item) => files.rename(pathOf("incoming", item), pathOf("photos", item)),

    /** Returns whether there was anything to sweep. */
    async sweepIncoming() {
      const leftovers = await files.list(places.incoming);
      for (const item of leftovers) await removeFrom("incoming", item);
      return leftovers.length > 0;
    },

    show: (arrivals) => void (items.value = latestFirst([...items.value, ...arrivals])),

    async remove(item) {
      await removeFrom("photos", item);
      if (items.value.includes(item)) items.value = items.value.filter((each) => each !== item);
    }
  };
}
