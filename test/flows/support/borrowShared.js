import { launchChromium } from "../../../dev/chromium.js";
import createSorter from "../../../server/sorter/index.js";
import { createTestDatabase } from "../../support/database.js";

const LINGER = 200;
const ONLY_LOOPBACK = "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1";

let opening;
let borrowers = 0;
let closing;

async function open() {
  const database = await createTestDatabase();
  try {
    const [browser, sorter] = await Promise.all([
      launchChromium({ args: [ONLY_LOOPBACK] }),
      createSorter()
    ]);
    return { database, browser, sorter };
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** One Chromium, database and sorter serve a whole process, and close soon after its last app. */
export default async function borrowShared() {
  clearTimeout(closing);
  borrowers += 1;
  const shared = await (opening ??= open());

  function close() {
    opening = undefined;
    return Promise.all([shared.browser.close(), shared.database.drop()]);
  }

  function giveBack() {
    if (--borrowers === 0) closing = setTimeout(close, LINGER);
  }

  return { ...shared, giveBack };
}
