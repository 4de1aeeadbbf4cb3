import { AssetField, MediaType, Query } from "expo-media-library";
import { getAssetsAsync } from "expo-media-library/legacy";
import pLimit from "p-limit";
import { isIOS } from "../system.js";
import withNativeObjects from "../withNativeObjects.js";
import { hasAccess } from "./access.js";
import askAsset from "./askAsset.js";

const ORDERS = {
  createdAt: [AssetField.CREATION_TIME, AssetField.MODIFICATION_TIME],
  modifiedAt: [AssetField.MODIFICATION_TIME, AssetField.CREATION_TIME]
};
const SCREENSHOT_PAGE = 2000;
const SCREENSHOT_RESTARTS = 2;
const LOOKUPS_AT_ONCE = 8;

const positive = (number) => (number > 0 ? number : null);

const toAsset = (row) => ({
  assetId: row.id,
  name: row.filename ?? null,
  width: positive(row.width),
  height: positive(row.height),
  createdAt: row.creationTime || null,
  modifiedAt: row.modificationTime || null
});

// Without access iOS would raise its permission prompt, and Android reject or list nothing.
const ifAllowed = async (query, otherwise) => ((await hasAccess()) ? query() : otherwise);

async function listPage({ by, offset, limit }) {
  const rows = await withNativeObjects((hold) => {
    const query = hold(new Query()).eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
    // The second key steadies the pages where many photos share a date, or have none.
    for (const key of ORDERS[by]) query.orderBy({ key, ascending: false });
    return query.limit(limit).offset(offset).exeForMetadata();
  });
  return rows.map(toAsset);
}

async function flaggedScreenshots(limit, restarts) {
  const ids = new Set();
  try {
    for (let page; !page || (page.hasNextPage && ids.size < limit);) {
      page = await getAssetsAsync({
        mediaSubtypes: ["screenshot"],
        sortBy: "modificationTime",
        first: Math.min(SCREENSHOT_PAGE, limit - ids.size),
        after: page?.endCursor
      });
      // The old API's uri is the new one's id.
      for (const { uri } of page.assets) ids.add(uri);
    }
    return ids;
  } catch (error) {
    // The cursor is a photo, and may just have been deleted.
    if (!ids.size || !restarts) throw error;
    return flaggedScreenshots(limit, restarts - 1);
  }
}

// getInfo would be one call, but on iOS it downloads the original.
const describe = (id) =>
  askAsset(id, async (asset) => {
    const shape = await asset.getShape();
    const [filename, creationTime, modificationTime] = await Promise.all([
      asset.getFilename().catch(() => null),
      asset.getCreationTime(),
      asset.getModificationTime()
    ]);
    return toAsset({ id, filename, creationTime, modificationTime, ...shape });
  });

export const list = (page) => ifAllowed(() => listPage(page), []);

// Only the old API counts without listing, and filters by subtype.
export const count = () =>
  ifAllowed(async () => (await getAssetsAsync({ first: 0 })).totalCount, 0);

export const screenshotIds = async (limit) =>
  isIOS ? ifAllowed(() => flaggedScreenshots(limit, SCREENSHOT_RESTARTS), new Set()) : null;

export const lookup = (assetIds) =>
  ifAllowed(
    () => pLimit(LOOKUPS_AT_ONCE).map(assetIds, describe),
    assetIds.map(() => null)
  );
