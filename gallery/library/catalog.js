import createPhotoIndex from "./photoIndex.js";
import {
  decodeRecord,
  encodeRecord,
  identityOf,
  isMissingRecord,
  isScreenshotRecord
} from "./photoRecord.js";

/**
 * Every photo that Sandiq has met, under an id of Sandiq's own that outlives the system's. Albums,
 * capsules and marks refer to that id, so they wait for a photo that is out of sight.
 */
export default function createCatalog({ store, services }) {
  const records = store.table("photos");
  const trashedAt = store.table("trashedAt");
  const screenshotChoices = store.table("screenshotChoices");
  const index = createPhotoIndex(store, records);
  const forgetters = [];
  const newIdListeners = [];

  // The one gate for every list, count, search and share. A vault photo has no record at all.
  const passesGate = (record, trashed) =>
    record !== undefined && !isMissingRecord(record) && trashed === undefined;

  const isVisible = (id) => passesGate(records.get(id), trashedAt.get(id));

  function present(id) {
    const record = records.get(id);
    if (!record || isMissingRecord(record)) return null;
    const { assetId, name, width, height, date, takenAt, isScreenshot } = decodeRecord(record);
    return {
      id,
      assetId,
      name,
      width,
      height,
      date,
      takenAt,
      isScreenshot: screenshotChoices.get(id) ?? isScreenshot,
      uri: services.photos.uri(assetId)
    };
  }

  function forgetContent(draft, id) {
    draft.remove(trashedAt, id);
    forgetters.forEach((forget) => forget(draft, id));
  }

  function noteNewAssetId(draft, id) {
    // The owner trashed the photo as it was, under the id it had.
    draft.remove(trashedAt, id);
    newIdListeners.forEach((listener) => listener(draft, id));
  }

  function markMissing(draft, id) {
    const record = draft.get(records, id);
    if (record) draft.set(records, id, encodeRecord({ ...decodeRecord(record), isMissing: true }));
  }

  return {
    records,
    index,
    forgetContent,
    noteNewAssetId,
    markMissing,

    forFeatures: {
      trashedAt,
      isVisible,
      takenAt: index.takenAt,
      monthOf: index.monthOf,

      /** Null unless the photo is in the library: not trashed, in the vault or out of sight. */
      photo: (id) => (isVisible(id) ? present(id) : null),

      /** Whether `trashedPhoto` would give one. Untracked. */
      isInTrash: (id) => trashedAt.peek(id) !== undefined && passesGate(records.peek(id)),

      trashedPhoto: (id) => (trashedAt.get(id) === undefined ? null : present(id)),

      /** Untracked, for use in `group`. */
      isScreenshot: (id) => screenshotChoices.peek(id) ?? isScreenshotRecord(records.peek(id)),

      /**
       * Timelines of the visible photos by `groupOf(id)`, a string or nothing. It must read with
       * `peek`, and only from the library and `tables`. Call it before the store opens.
       */
      group: (groupOf, tables = []) =>
        index.group(
          (id) => passesGate(records.peek(id), trashedAt.peek(id)) && groupOf(id),
          [trashedAt, screenshotChoices, ...tables]
        ),

      /** `forget(draft, id)` drops what was derived from a picture that is edited, gone or hidden. */
      onForget: (forget) => void forgetters.push(forget),

      /** `listener(draft, id)` joins the change that matches a photo under a new asset id. */
      onNewAssetId: (listener) => void newIdListeners.push(listener),

      treatAsScreenshots: (ids, choice) =>
        store.change((draft) => ids.forEach((id) => draft.set(screenshotChoices, id, choice))),

      /** After a final delete. The record stays, since the system may yet bring the photo back. */
      markDeleted(draft, id) {
        markMissing(draft, id);
        forgetContent(draft, id);
      },

      /** For the vault: leaves nothing of the photo but its id in albums, capsules and marks. */
      conceal(draft, id) {
        draft.remove(records, id);
        forgetContent(draft, id);
      },

      /** Undoes `conceal` with a new asset. Call it inside `withoutScanning`. */
      reveal(draft, id, asset, { takenAt, isScreenshot }) {
        const record = encodeRecord({ ...identityOf(asset), takenAt, keepsDate: true });
        const isVacant = id < store.lengthOf(records) && draft.get(records, id) === undefined;
        const newId = isVacant ? id : draft.add(records, record);
        draft.set(records, newId, record);
        // The system does not flag a picture that an app saved.
        draft.set(screenshotChoices, newId, isScreenshot);
        draft.afterSave(index.publish);
        return newId;
      }
    }
  };
}
