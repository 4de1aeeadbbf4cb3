import { extractTextFromImage } from "expo-text-extractor";
import { writeWhole } from "./disk.js";
import { failingAs } from "./failures.js";
import { readBytes } from "./photos/originals.js";
import { withTemporaryFile } from "./photos/temporaryFiles.js";
import { isIOS } from "./system.js";

// On iOS the library takes no asset id, and no path that needs decoding.
const extractFromCopy = (assetId) =>
  withTemporaryFile("picture", async (uri) => {
    writeWhole(uri, await readBytes(assetId));
    return extractTextFromImage(uri);
  });

const extract = isIOS ? extractFromCopy : extractTextFromImage;

export default {
  read: (assetId) =>
    failingAs("reader_unavailable", async () => (await extract(assetId)).join("\n"))
};
