import { cachedFiles, fileAt } from "./fileSystem.js";
import { nativeModule, system } from "./system.js";

function showSheet(urls) {
  if (!urls.every((url) => cachedFiles().includes(url)))
    throw new Error("Not allowed to read file");
  const nameOf = (url) => decodeURIComponent(url.split("/").pop());
  system.sheets.push(urls.map((url) => ({ name: nameOf(url), bytes: fileAt(url).bytesSync() })));
}

export const ExpoSharing = nativeModule({ shareAsync: async (url) => showSheet([url]) });

/** The owner always cancels this one. */
export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  async open({ urls }) {
    showSheet(urls);
    return { success: false, message: "CANCELED" };
  }
};
