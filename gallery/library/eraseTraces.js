import { decodeRecord } from "./photoRecord.js";

const labelOf = ({ date, name }) => `${date}\t${name}`;

/**
 * For photos that have gone into the vault. A record of a copy that was deleted or moved outside
 * the app still holds their name and text, so this conceals each whose photo is not seen.
 */
export default async function eraseTraces({ store, catalog, removal }, photos, sparedIds = []) {
  const { records, index, forFeatures } = catalog;
  const dates = new Set(photos.map((photo) => photo.date));
  const labels = new Set(photos.map(labelOf));
  const spared = new Set(sparedIds);
  const alike = [];
  for (let id = 0, count = store.lengthOf(records); id < count; id++) {
    const record = dates.has(index.takenAt(id)) && !spared.has(id) && records.peek(id);
    const photo = record && { id, ...decodeRecord(record) };
    if (photo && labels.has(labelOf(photo))) alike.push(photo);
  }
  if (!alike.length) return;
  const { present = [] } = await removal.lookFor(alike).catch(() => ({}));
  const staying = new Set(present);
  await store.change((draft) => {
    for (const photo of alike) if (!staying.has(photo)) forFeatures.conceal(draft, photo.id);
  });
}
