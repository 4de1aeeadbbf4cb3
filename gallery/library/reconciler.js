import { isSamePhoto, mayBeEdited } from "./identity.js";
import {
  assetIdOfRecord,
  decodeRecord,
  encodeRecord,
  fingerprintOf,
  fingerprintOfRecord,
  identityOf,
  isMissingRecord
} from "./photoRecord.js";

const RECORDS_PER_SLICE = 1500;

function addTo(lists, key, item) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(item);
}

/** Whether one of the assets has a key. With no list of them, any may. */
function expecting(assets, keyOf) {
  const keys = assets && new Set(assets.map(keyOf));
  return (key) => !keys || keys.has(key);
}

/**
 * Matches the assets of one scan with the catalog's records. If it will take `only` a few, naming
 * them spares it an index of the whole library.
 */
export default async function createReconciler({ catalog, store, clock, only }) {
  const { records, forgetContent, noteNewAssetId } = catalog;
  const knownCount = store.lengthOf(records);
  const seen = new Uint8Array(knownCount);
  const idsByAsset = new Map();
  // Assets that look like a record or like an edit of one. Only the whole listing tells a return
  // from a copy, or an edit from a neighbour in a burst that was given the same id.
  const doubtful = new Map();
  const doubtfulCounts = new Map();
  let idsByFingerprint;
  let presentCount = 0;

  async function eachRecord(visit) {
    for (let id = 0; id < knownCount; id++) {
      if ((id + 1) % RECORDS_PER_SLICE === 0) await clock.pause();
      const record = records.peek(id);
      if (record) visit(id, record);
    }
  }

  const isExpected = expecting(only, (asset) => asset.assetId);
  await eachRecord((id, record) => {
    const assetId = assetIdOfRecord(record);
    if (!isMissingRecord(record)) presentCount++;
    if (!isExpected(assetId)) return;
    if (!isMissingRecord(record) || !idsByAsset.has(assetId)) idsByAsset.set(assetId, id);
  });

  const isUnclaimed = (id) => !seen[id] && records.peek(id) !== undefined;
  const isThoughtPresent = (id) => isUnclaimed(id) && !isMissingRecord(records.peek(id));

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
    if (photo.assetId !== asset.assetId) noteNewAssetId(draft, id);
    if (!isSamePhoto(photo, asset)) forgetContent(draft, id);
    if (photo.isMissing) presentCount++;
    seen[id] = 1;
    draft.set(records, id, recordOf(asset, isScreenshot, photo));
  }

  function addOrHold(draft, { asset, editedId }, isScreenshot) {
    const fingerprint = idsByFingerprint.size ? fingerprintOf(identityOf(asset)) : null;
    const alikeIds = idsByFingerprint.get(fingerprint);
    if (!alikeIds && editedId === undefined) return add(draft, asset, isScreenshot);
    doubtfulCounts.set(alikeIds, (doubtfulCounts.get(alikeIds) ?? 0) + 1);
    doubtful.set(asset.assetId, { asset, isScreenshot, alikeIds, editedId });
  }

  async function indexFingerprints() {
    const isWanted = expecting(only, (asset) => fingerprintOf(identityOf(asset)));
    idsByFingerprint = new Map();
    await eachRecord((id, record) => {
      const fingerprint = fingerprintOfRecord(record);
      if (!seen[id] && isWanted(fingerprint)) addTo(idsByFingerprint, fingerprint, id);
    });
  }

  return {
    /** Saves what is surely new or changed among the assets. Returns how many were not as recorded. */
    async take(assets, isScreenshot) {
      const changed = [];
      const unknown = new Map();
      for (const asset of assets) {
        const id = idsByAsset.get(asset.assetId);
        const photo = id !== undefined && records.peek(id) && decodeRecord(records.peek(id));
        const isSame = photo && isSamePhoto(photo, asset);
        // An asset can be met twice, and edited in between. The later sight counts.
        if (photo) seen[id] = Number(isSame);
        if (!isSame) {
          const editedId = photo && mayBeEdited(photo, asset) ? id : undefined;
          if (!doubtful.has(asset.assetId)) unknown.set(asset.assetId, { asset, editedId });
          continue;
        }
        doubtful.delete(asset.assetId);
        const isOutdated =
          photo.isMissing ||
          photo.isScreenshot !== isScreenshot(asset) ||
          (asset.width && !photo.width);
        if (isOutdated) changed.push({ id, asset });
      }
      if (unknown.size && !idsByFingerprint) await indexFingerprints();
      if (changed.length || unknown.size) {
        await store.change((draft) => {
          changed.forEach(({ id, asset }) => update(draft, id, asset, isScreenshot(asset)));
          unknown.forEach((one) => addOrHold(draft, one, isScreenshot(one.asset)));
        });
      }
      return changed.length + unknown.size;
    },

    /** Whether the count is explained, with nothing in doubt but edits. */
    accountsFor: (count) =>
      presentCount === count &&
      [...doubtful.values()].every((one) => !one.alikeIds && isThoughtPresent(one.editedId)),

    /** The records thought to be on the phone that no asset has matched yet. */
    async unseen() {
      const found = [];
      await eachRecord((id) => isThoughtPresent(id) && found.push(id));
      return found;
    },

    doubtful: () => [...doubtful.values()],

    /** Gives a doubtful asset to the record that it alone matches. Needs the whole listing. */
    settleMatch(draft, { asset, isScreenshot, alikeIds }) {
      if (!alikeIds || doubtfulCounts.get(alikeIds) > 1) return;
      // A duplicate that left the phone earlier is no rival.
      const justVanished = alikeIds.filter(isThoughtPresent);
      const matches = justVanished.length ? justVanished : alikeIds.filter(isUnclaimed);
      if (matches.length !== 1) return;
      update(draft, matches[0], asset, isScreenshot);
      doubtful.delete(asset.assetId);
    },

    /** What matched no record is an edit, unless the record's own photo was found elsewhere. */
    settleRest(draft, { asset, isScreenshot, alikeIds, editedId }) {
      const isEdit = isUnclaimed(editedId) && !alikeIds?.some(isUnclaimed);
      if (isEdit) update(draft, editedId, asset, isScreenshot);
      else add(draft, asset, isScreenshot);
    }
  };
}
