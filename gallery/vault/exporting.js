import { HOUR } from "../../constants/time.js";
import SandiqError from "../../utils/SandiqError.js";
import { identityOf } from "../library/photoRecord.js";
import { grantsAccess } from "../library/scanner.js";
import { matchesProof, proofOf } from "./proof.js";

const RECENT_ASSETS = 1000;

/** Moving out: record, save to the phone, read that back, and only then drop the vault's copy. */
export default function createExporting(context, { shelf, records, jobs, pictures }) {
  const { services, store, library, report } = context;
  const { photos: phone, crypto, clock } = services;

  async function isWholeCopy(assetId, proof) {
    const bytes = await phone.readBytes(assetId).catch(() => null);
    return bytes !== null && matchesProof(crypto, bytes, proof);
  }

  function isInLibrary(assetId) {
    const isIt = (id) => (library.photo(id) ?? library.trashedPhoto(id))?.assetId === assetId;
    return library.photos().find(isIt) !== undefined || library.trashedAt.ids().some(isIt);
  }

  /** The system may have saved a photo whose id never reached the app. A known twin is not it. */
  async function findSaved(leaving) {
    for (const asset of await phone.list({ by: "modifiedAt", offset: 0, limit: RECENT_ASSETS })) {
      const { assetId, modifiedAt } = asset;
      if (modifiedAt && Math.abs(modifiedAt - leaving.since) > HOUR) continue;
      if ((await phone.size(assetId)) !== leaving.size) continue;
      if ((await isWholeCopy(assetId, leaving)) && !isInLibrary(assetId)) return asset;
    }
    return null;
  }

  async function release(record) {
    await shelf.remove(record.item);
    await records.drop([record]);
  }

  async function finish(record, asset) {
    await store.change((draft) => {
      const photoId = library.reveal(draft, record.photoId, asset, record.leaving);
      const leaving = { ...record.leaving, assetId: asset.assetId };
      records.put(draft, { ...record, photoId, leaving });
    });
    await release(record);
  }

  const undo = (record) =>
    store.change((draft) => {
      if (record.leaving.assetId) library.conceal(draft, record.photoId);
      records.put(draft, { ...record, leaving: undefined });
      records.oweSweep(draft);
    });

  async function settleOne(record) {
    const { item, leaving } = record;
    if (leaving.assetId) {
      const isOut =
        !shelf.items.value.includes(item) || (await isWholeCopy(leaving.assetId, leaving));
      return isOut ? release(record) : undo(record);
    }
    const asset = await findSaved(leaving).catch(() => null);
    return asset ? finish(record, asset) : undo(record);
  }

  async function exportOne(stored, { details, content: bytes }, badCopies) {
    const { name, takenAt, isScreenshot } = details;
    const leaving = {
      ...(await proofOf(crypto, bytes)),
      takenAt,
      isScreenshot,
      since: clock.now()
    };
    const record = await store.change((draft) => records.put(draft, { ...stored, leaving }));
    let asset;
    try {
      asset = await phone.add({ name, bytes });
    } catch (error) {
      await settleOne(record);
      // A photo that the system will not take must not hold up the rest.
      if (error.code === "save_failed") return;
      throw error;
    }
    if (await isWholeCopy(asset.assetId, leaving)) return finish(record, asset);
    badCopies.push(identityOf(asset));
    await undo(record);
  }

  async function removeBadCopies(badCopies) {
    jobs.show("tidying");
    await jobs.untilInFront();
    await library.removeFromPhone(badCopies, { onDeleted() {} });
  }

  async function exportAll(key, items) {
    const countBefore = shelf.items.value.length;
    const badCopies = [];
    let damaged = 0;
    let error = null;
    try {
      await jobs.each("exporting", records.of(items), async (record) => {
        const opened = await shelf.read(key, record.item, { kind: "photos" }).catch(() => null);
        if (opened) return exportOne(record, opened, badCopies);
        pictures.markDamaged(record.item);
        damaged++;
      });
    } catch (failure) {
      error = failure;
    }
    if (badCopies.length) await removeBadCopies(badCopies).catch(report);
    const exported = countBefore - shelf.items.value.length;
    return { exported, damaged, stayed: items.length - exported - damaged, error };
  }

  return {
    async settle() {
      if (!records.leaving().length) return;
      await shelf.load();
      await library.withoutScanning(async () => {
        for (const record of records.leaving()) await settleOne(record);
      });
    },

    /** Each item is `exported`, or is still in the vault: `damaged`, or else `stayed`. */
    async exportItems(key, items) {
      if (!grantsAccess(await phone.access())) await library.requestAccess();
      if (!grantsAccess(await phone.access())) throw new SandiqError("no_access");
      return library.withoutScanning(() => exportAll(key, items));
    }
  };
}
