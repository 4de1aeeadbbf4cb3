import { chunks } from "../../utils/chunks.js";
import SandiqError from "../../utils/SandiqError.js";
import { nextTurn } from "./nextTurn.js";

// As in the adapter, which asks the system for them a page at a time.
const SCREENSHOT_PAGE = 2000;

export default function photosService(world, app, { makeThumbnail }) {
  const { appState, clock, disk, faults, habits, library, pictures, prompts } = world;
  const { announce, controls, listeners } = world.photoControls;

  const toAsset = ({ assetId, name, width, height, createdAt, modifiedAt }) => ({
    assetId,
    name,
    width,
    height,
    createdAt: createdAt || null,
    modifiedAt: modifiedAt || null
  });

  async function requestAccess() {
    if (library.access() !== "undetermined" || appState.ownerIsAway()) return library.access();
    const answer = await prompts.ask(app, "photoAccess");
    const chosen = Array.isArray(answer) ? answer : undefined;
    if (!answer || answer === "denied") library.setAccess("denied");
    else if (habits.hasLimitedAccess && (chosen || answer === "limited")) {
      library.setAccess("limited", chosen);
    } else library.setAccess("all");
    return library.access();
  }

  async function showPicker() {
    const answer = await prompts.ask(app, "pickMore");
    const picked = answer === true ? library.all().map((photo) => photo.assetId) : answer || [];
    for (const assetId of picked) library.change(assetId, { shared: true });
  }

  async function pickMore() {
    if (library.access() !== "limited") return;
    if (habits.waitsForPicker) await showPicker();
    else app.track(() => showPicker().then(announce));
  }

  function add({ name, bytes }) {
    if (!library.hasAccess() || !bytes.length) throw new SandiqError("save_failed");
    disk.requireRoom(bytes.length);
    const content = pictures.contentOf(bytes);
    const photo = {
      ...content,
      name: name ?? undefined,
      bytes: faults.asWritten(bytes),
      createdAt: content?.exifDate ?? (habits.datesAddedPhotos ? clock.now() : null),
      modifiedAt: clock.now(),
      shared: true
    };
    announce();
    return app.write(() => {
      disk.use(photo.bytes.length);
      return toAsset(library.addMany([photo])[0]);
    });
  }

  function erase(photo) {
    library.remove(photo.assetId);
    if (habits.keepsRecentlyDeleted) controls.recentlyDeleted.push(photo.assetId);
    announce();
  }

  const removable = (assetIds) => assetIds.map(library.seen).filter(Boolean);

  async function removeWithPrompt(assetIds) {
    const hasStaleId = removable(assetIds).length < assetIds.length;
    if (
      appState.ownerIsAway() ||
      assetIds.length > habits.removalLimit ||
      (hasStaleId && habits.staleIdFailsRemoval)
    ) {
      throw new SandiqError("remove_failed");
    }
    if (!removable(assetIds).length) return;
    if (!(await prompts.ask(app, "removal", { assetIds }))) throw new SandiqError("declined");
    const photos = removable(assetIds);
    if (photos.some((photo) => photo.undeletable)) throw new SandiqError("remove_failed");
    app.write(() => photos.forEach(erase));
  }

  async function removeSilently(assetIds) {
    if (!(await app.waitFor(prompts.unasked("removal", { assetIds })))) return;
    for (const photo of removable(assetIds)) if (!photo.undeletable) app.write(() => erase(photo));
  }

  function remove(assetIds) {
    if (!assetIds.length) return undefined;
    if (app.cannotRemove) throw new SandiqError("restart_needed");
    if (!library.hasAccess()) throw new SandiqError("remove_failed");
    return (habits.confirmsRemoval ? removeWithPrompt : removeSilently)([...assetIds]);
  }

  async function screenshotIds(limit) {
    if (!habits.flagsScreenshots) return null;
    const latest = library.inOrder("screenshots").slice(0, limit);
    const ids = new Set();
    for (const page of chunks(latest, SCREENSHOT_PAGE)) {
      if (ids.size) await nextTurn();
      for (const { assetId } of page) ids.add(assetId);
    }
    return ids;
  }

  function list({ by = "createdAt", offset = 0, limit }) {
    const page = library.inOrder(by).slice(offset, offset + limit);
    return page.map((photo) =>
      toAsset(photo.unmeasured ? { ...photo, width: null, height: null } : photo)
    );
  }

  return {
    confirmsRemoval: habits.confirmsRemoval,
    removalLimit: habits.removalLimit,
    uri: pictures.show,
    subscribe: (listener) => app.listen(listeners, listener),
    ...app.service("photos", {
      access: library.access,
      requestAccess,
      pickMore,
      count: () => library.inOrder("createdAt").length,
      list,
      screenshotIds,
      lookup: (ids) => ids.map(library.seen).map((photo) => (photo ? toAsset(photo) : null)),
      size: pictures.size,
      isInCloud: (assetId) => pictures.isInCloud(library.seen(assetId)),
      isLive: (assetId) => habits.hasCloudAndLivePhotos && Boolean(library.seen(assetId)?.live),
      readBytes: pictures.read,
      async thumbnail(assetId, side) {
        try {
          return await makeThumbnail(await pictures.read(assetId), side);
        } catch (cause) {
          throw new SandiqError("photo_unreadable", { cause });
        }
      },
      add,
      remove,
      clearCaches: pictures.clearCaches
    })
  };
}
