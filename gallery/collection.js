import createAlbums from "./albums/albums.js";
import createCapsules from "./capsules/capsules.js";
import { wipeReminders } from "./capsules/reminders.js";
import createCleanup from "./cleanup/cleanup.js";
import createLibrary from "./library/library.js";
import createScreenshots from "./screenshots/screenshots.js";
import createStore from "./storage/store.js";
import createTrash from "./trash/trash.js";
import createVault from "./vault/vault.js";
import wipeVault from "./vault/wipeVault.js";

// In order: each feature is handed those before it.
const FEATURES = {
  library: createLibrary,
  screenshots: createScreenshots,
  trash: createTrash,
  albums: createAlbums,
  capsules: createCapsules,
  cleanup: createCleanup,
  vault: createVault
};

// A rescue leaves the unreadable database as it is. The vault's files need no records.
const RESCUED_FEATURES = { library: createLibrary, vault: createVault };
const NO_DATABASE = { getMany: async () => ({}), setMany: async () => {} };

const SCANNED_FEATURES = { library: createLibrary, screenshots: createScreenshots };

const databaseOf = (services, ownerKey) => services.storage.open(`sandiq-${ownerKey}`);

async function inLibraryOf(ownerKey, shared, work) {
  const collection = createCollection(shared, ownerKey, { makers: SCANNED_FEATURES });
  try {
    await collection.loadFirstScreen();
    await collection.loadTheRest();
    await work(collection.library);
  } finally {
    await collection.close();
  }
}

/** Every owner on this phone has records of the same photos, and the text read from them. */
async function inLibrariesBesides(ownerKey, shared, work) {
  for (const otherKey of shared.account.ownerKeys.value.filter((key) => key !== ownerKey)) {
    const attempt = () => inLibraryOf(otherKey, shared, work);
    try {
      await attempt().catch(attempt);
    } catch (error) {
      // A full disk passes. Another owner's broken database must not hold up this one for good.
      if (error.code === "disk_full") throw error;
      shared.report(error);
    }
  }
}

/** Everything that one owner keeps on this phone, or with `isRescue` only their vault. */
export function createCollection(shared, ownerKey, { isRescue, makers = FEATURES }) {
  const { services, report } = shared;
  const database = isRescue ? NO_DATABASE : databaseOf(services, ownerKey);
  const store = createStore(database, services.clock);
  const features = {};
  let markRecovered;
  const recovered = new Promise((resolve) => (markRecovered = resolve));
  const inOtherLibraries = (work) => inLibrariesBesides(ownerKey, shared, work);
  const own = { store, ownerKey, recovered, inOtherLibraries };
  let isClosed = false;

  for (const [name, createFeature] of Object.entries(isRescue ? RESCUED_FEATURES : makers)) {
    features[name] = createFeature({ ...shared, ...features, ...own });
  }

  // One feature's failure never stops another's step.
  function everyFeature(step) {
    const steps = Object.values(features).map(async (feature) => feature[step]?.());
    return Promise.all(steps.map((running) => running.catch(report)));
  }

  const onceRecovered = (step) => async () => {
    await recovered;
    if (!isClosed) await everyFeature(step);
  };

  return {
    ...features,
    ownerKey,
    isRescue,
    loadFirstScreen: features.library.loadFirstScreen,

    async loadTheRest() {
      await features.library.loadTheRest();
      if (!isClosed) await everyFeature("recover");
      markRecovered();
    },

    resume: onceRecovered("resume"),
    workInBackground: onceRecovered("workInBackground"),

    async close() {
      isClosed = true;
      // After a failed load, work that waits for it would keep its feature from closing.
      markRecovered();
      await everyFeature("close");
      await store.close();
    }
  };
}

/** Erases a closed collection. The phone's own photos stay. Safe to repeat. */
export async function wipeCollection(services, ownerKey) {
  await wipeVault(services, ownerKey);
  await databaseOf(services, ownerKey).clear();
  await services.photos.clearCaches();
  await wipeReminders(services, ownerKey);
}
