import { shareAsync } from "expo-sharing";
import Share from "react-native-share";
import { saving, writeWhole } from "./disk.js";
import { withCodedFailures } from "./failures.js";
import fileNameFor from "./photos/fileNameFor.js";
import { readBytes } from "./photos/originals.js";
import { withTemporaryFiles } from "./photos/temporaryFiles.js";

let isSharing = false;

async function copyAndOffer(items, addressFor) {
  const urls = [];
  for (const { assetId, name } of items) {
    const bytes = await readBytes(assetId);
    await saving(() => {
      const url = addressFor(fileNameFor(name, bytes));
      writeWhole(url, bytes);
      urls.push(url);
    });
  }
  // expo-sharing takes one file.
  await (urls.length === 1 ? shareAsync(urls[0]) : Share.open({ urls, failOnCancel: false }));
}

export default withCodedFailures({
  async photos(items) {
    // A second sheet can crash an iPad.
    if (isSharing || !items.length) return;
    isSharing = true;
    try {
      // The copies stay for now: the other app may read them after the sheet has closed.
      await withTemporaryFiles((addressFor) => copyAndOffer(items, addressFor), { keep: true });
    } finally {
      isSharing = false;
    }
  }
});
