import { fingerprintOf, isSameOrEdited, isSamePhoto } from "./identity.js";
import {
  assetIdOfRecord,
  decodeRecord,
  encodeRecord,
  identityOf,
  isMissingRecord
} from "./photoRecord.js";

const RECORDS_PER_SLICE = 1500;

function addTo(lists, key, item) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(item);
}

/** Matches the assets of one scan with the catalog's records. */
export default async function createReconciler({ catalog, store, clock }) {
  const { records, forgetContent, forFeatures } = catalog;
  const knownCount = store.lengthOf(records);
  const seen = new Uint8Array(knownCount);
  const idsByAsset = new Map();
  // New assets that look like a record. Only the whole listing tells a return from a copy.
  const lookAlikes = new Map();
  const lookAlikeCounts = new Map();
  let idsByFingerprint;
  let presentCount = 0;

  async function eachRecord(visit) {
    for (let id = 0; id < knownCount; id++) {
      if ((id + 1) % RECORDS_PER_SLICE === 0) await clock.pause();
      const record = records.peek(id);
      if (record) visit(id, record);
    }
  }

  await eachRecord((id, record) => {
    const assetId = assetIdOfRecord(record);
    if (!isMissingRecord(record)) presentCount++;
    if (!isMissingRecord(record) || !idsByAsset.has(assetId)) idsByAsset.set(assetId, id);
  });

  function recognise(asset) {
    const id = idsByAsset.get(asset.assetId);
    const photo = id !== undefined && records.peek(id) && decodeRecord(records.peek(id));
    return photo && isSameOrEdited(photo, asset) ? { id, photo } : null;
  }

  const recordOf = (asset, isScreenshot, { keepsDate, takenAt } = {}) => {
    const identity = identityOf(asset);
    const date = keepsDate ? takenAt : (identity.date ?? takenAt ?? clock.now());
    return encodeRecord({ ...identity, isScreenshot, keepsDate, takenAt: date });
  };

  function add(draft, asset, isScreenshot) {
    idsByAsset.set(asset.assetId, draft.add(records, recordOf(asset, isScreenshot)));
    presentCount++;
  }

  function update(draft, id, asset, isScreenshot) {
    const record = draft.get(records, id);
    if (!record) return;
    const photo = decodeRecord(record);
    // The owner trashed the photo as it was, under the id it had.
    if (photo.assetId !== asset.assetId) draft.remove(forFeatures.trashedAt, id);
    if (!isSamePhoto(photo, asset)) forgetContent(draft, id);
    if (photo.isMissing) presentCount++;
    draft.set(records, id, recordOf(asset, isScreenshot, photo));
  }

  function addOrHold(draft, asset, isScreenshot) {
    const fingerprint = idsByFingerprint.size ? fingerprintOf(identityOf(asset)) : null;
    if (!idsByFingerprint.has(fingerprint)) return add(draft, asset, isScreenshot);
    if (!lookAlikes.has(asset.assetId)) {
      lookAlikeCounts.set(fingerprint, (lookAlikeCounts.get(fingerprint) ?? 0) + 1);
    }
    lookAlikes.set(asset.assetId, { asset, isScreenshot, fingerprint });
  }

  async function indexFingerprints() {
    idsByFingerprint = new Map();
    await eachRecord((id, record) => {
      const fingerprint = !seen[id] && fingerprintOf(decodeRecord(record));
      if (fingerprint) addTo(idsByFingerprint, fingerprint, id);
    });
  }

  return {
    /** Saves what is new or changed among the assets, and returns how many those were. */
    async take(assets, isScreenshot) {
      const changed = [];
      const unknown = new Map();
      for (const asset of assets) {
        const { id, photo } = recognise(asset) ?? {};
        if (!photo) {
          unknown.set(asset.assetId, asset);
          continue;
        }
        if (id < knownCount) seen[id] = 1;
        const isOutdated =
          photo.isMissing ||
          photo.isScreenshot !== isScreenshot(asset) ||
          (asset.width && !photo.width) ||
          !isSamePhoto(photo, asset);
        if (isOutdated) changed.push({ id, asset });
      }
      if (unknown.size && !idsByFingerprint) await indexFingerprints();
      if (changed.length || unknown.size) {
        await store.change((draft) => {
          changed.forEach(({ id, asset }) => update(draft, id, asset, isScreenshot(asset)));
          unknown.forEach((asset) => addOrHold(draft, asset, isScreenshot(asset)));
        });
      }
      return changed.length + unknown.size;
    },

    accountsFor: (count) => presentCount === count && lookAlikes.size === 0,

    /** The records thought to be on the phone that no asset has matched yet. */
    async unseen() {
      const found = [];
      await eachRecord((id, record) => {
        if (!seen[id] && !isMissingRecord(record)) found.push(id);
      });
      return found;
    },

    lookAlikes: () => [...lookAlikes.values()],

    /** Call once the unseen records are marked missing. */
    settleLookAlike(draft, { asset, isScreenshot, fingerprint }) {
      const missing = idsByFingerprint
        .get(fingerprint)
        .filter((id) => records.peek(id) && isMissingRecord(records.peek(id)));
      const isOnlyMatch = missing.length === 1 && lookAlikeCounts.get(fingerprint) === 1;
      if (isOnlyMatch) update(draft, missing[0], asset, isScreenshot);
      else add(draft, asset, isScreenshot);
    }
  };
}
