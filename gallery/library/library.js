import { computed, signal } from "@preact/signals-core";
import { PAGE_SIZE } from "../storage/table.js";
import createCatalog from "./catalog.js";
import eraseTraces from "./eraseTraces.js";
import createRemoval from "./removal.js";
import createScanner, { grantsAccess } from "./scanner.js";
import createSizes from "./sizes.js";

const FIRST_SCREEN_PHOTOS = 60;
const ALL = "all";

/** The phone's photos, as every other feature sees them. */
export default function createLibrary(context) {
  const { store, services } = context;
  const catalog = createCatalog(context);
  const { group, isScreenshot } = catalog.forFeatures;
  const firstScreen = store.record("firstScreen", { pages: [] });
  const photos = group(() => ALL);
  const screenshots = group((id) => isScreenshot(id) && ALL);
  const isLoaded = signal(false);
  const removal = createRemoval(context);
  const zoneOffset = () => new Date(services.clock.now()).getTimezoneOffset();
  let filedAtOffset = zoneOffset();

  function followTimeZone() {
    if (filedAtOffset !== zoneOffset()) catalog.index.refile();
    filedAtOffset = zoneOffset();
  }

  async function rememberFirstScreen() {
    const newest = photos.timeline(ALL).slice(0, FIRST_SCREEN_PHOTOS);
    const pages = [...new Set(newest.map((id) => Math.floor(id / PAGE_SIZE)))];
    if (pages.some((page) => !firstScreen.value.pages.includes(page))) {
      await firstScreen.update({ pages });
    }
  }

  const scanner = createScanner({ ...context, catalog }, rememberFirstScreen);

  return {
    ...catalog.forFeatures,
    ...scanner.forFeatures,
    ...removal,
    eraseTraces: (photos, sparedIds) => eraseTraces({ store, catalog, removal }, photos, sparedIds),
    isLoaded,
    hasAccess: computed(() => grantsAccess(scanner.forFeatures.access.value)),
    photos: () => photos.timeline(ALL),
    screenshots: () => screenshots.timeline(ALL),
    sizes: createSizes(context, catalog.forFeatures),

    async loadFirstScreen() {
      const loading = store.open().then(() => store.loadPages(firstScreen.value.pages));
      await Promise.all([loading, scanner.checkAccess()]);
      catalog.index.publish();
    },

    async loadTheRest() {
      await store.loadAll();
      catalog.index.publish();
      isLoaded.value = true;
    },

    resume() {
      followTimeZone();
      return scanner.forFeatures.refresh();
    }
  };
}
