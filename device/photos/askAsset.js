import { Asset } from "expo-media-library";
import withNativeObjects from "../withNativeObjects.js";

const NOT_FOUND = /asset not found|no longer accessible/i;

/**
 * Asks a new Asset, because on iOS an old one answers from its cache. Null means that the system
 * does not know the id. Any other failure rejects, so that it is never taken for a deleted photo.
 */
export default async function askAsset(assetId, question) {
  try {
    return await withNativeObjects((hold) => question(hold(new Asset(assetId))));
  } catch (error) {
    if (NOT_FOUND.test(error.message)) return null;
    throw error;
  }
}
