import { chunks } from "../../utils/chunks.js";
import SandiqError from "../../utils/SandiqError.js";
import looksLikeScreenshot from "./looksLikeScreenshot.js";
import { assetIdOfRecord } from "./photoRecord.js";
import createReconciler from "./reconciler.js";

const RECENT_COUNT = 120;
const LISTING_PAGE = 500;
const FEW_ENOUGH_TO_RECHECK = 500;

/**
 * Brings the catalog up to date with the phone. The recently modified photos and the total usually
 * explain everything; the whole library is listed only when they do not, or when `thorough`.
 * Returns a summary of what it saw, which spares the next scan its work if nothing has changed.
 */
export default async function scan(context, { thorough, lastSummary, access, pause, onProgress }) {
  const { catalog, store, services } = context;
  const { photos, clock, phone } = services;

  async function screenshotRule(limit) {
    const flagged = await photos.screenshotIds(limit);
    return (asset) => flagged?.has(asset.assetId) ?? looksLikeScreenshot(asset, phone.screen);
  }

  async function changeEach(items, edit) {
    for (const some of chunks(items, LISTING_PAGE)) {
      await store.change((draft) => some.forEach((item) => edit(draft, item)));
      await pause();
    }
  }

  const by = store.lengthOf(catalog.records) ? "modifiedAt" : "createdAt";
  const [recent, total] = await Promise.all([
    photos.list({ by, offset: 0, limit: RECENT_COUNT }),
    photos.count()
  ]);
  const summary = JSON.stringify([access, total, recent]);
  if (summary === lastSummary && !thorough) return summary;

  const glance = await createReconciler({ catalog, store, clock, only: recent });
  const changes = await glance.take(recent, await screenshotRule(2 * RECENT_COUNT));
  catalog.index.publish();
  if (!thorough && changes < RECENT_COUNT && glance.accountsFor(total)) {
    await changeEach(glance.doubtful(), glance.settleRest);
    return summary;
  }

  await pause();
  const reconciler = await createReconciler({ catalog, store, clock });
  const isScreenshot = await screenshotRule(Infinity);
  let listed = 0;
  for (let page; !page || page.length === LISTING_PAGE; listed += page.length) {
    onProgress({ listed, total });
    page = await photos.list({ by: "createdAt", offset: listed, limit: LISTING_PAGE });
    await reconciler.take(page, isScreenshot);
    await pause();
  }

  // A page that shifted can skip a photo, so ask for each by id before calling it missing.
  const unseen = await reconciler.unseen();
  const heldStill = listed === total && total === (await photos.count());
  if (unseen.length && (unseen.length <= FEW_ENOUGH_TO_RECHECK || !heldStill)) {
    for (const ids of chunks(unseen, LISTING_PAGE)) {
      const assetIds = ids.map(catalog.records.peek).filter(Boolean).map(assetIdOfRecord);
      await reconciler.take((await photos.lookup(assetIds)).filter(Boolean), isScreenshot);
      await pause();
    }
  }
  if ((await photos.access()) !== access) throw new SandiqError("interrupted");

  await changeEach(reconciler.doubtful(), reconciler.settleMatch);
  await changeEach(reconciler.doubtful(), reconciler.settleRest);
  if (unseen.length) await changeEach(await reconciler.unseen(), catalog.markMissing);
  return summary;
}
