import { computed } from "@preact/signals-core";
import { CLOTHS } from "../../constants/albums.js";
import SandiqError from "../../utils/SandiqError.js";
import createCaptions from "./captions.js";
import { moved, redealt, reinserted } from "./orders.js";
import createSequences from "./sequences.js";
import createSharing from "./sharing.js";
import { checkedCaption, checkedName } from "./wording.js";

const CLOTH_NAMES = Object.keys(CLOTHS);

/** A computed list that stays the same array for as long as it holds the same ids. */
function steadyList(read) {
  let last = [];
  return computed(() => {
    const ids = read();
    if (ids.length !== last.length || ids.some((id, at) => id !== last[at])) last = ids;
    return last;
  });
}

/**
 * The owner's albums. A photo that is trashed, in the vault or out of sight keeps its place and its
 * caption, and every query leaves it out until it returns.
 */
export default function createAlbums(context) {
  const { store, services, library } = context;
  const records = store.table("albums", { perRow: 8 });
  const sequences = createSequences(store);
  const captions = createCaptions(store);
  const visibleLists = new Map();

  // Until all has loaded, a chain or its photos may be there only in part.
  const recordOf = (id) => (library.isLoaded.value ? records.get(id) : undefined);
  const everyIdOf = (album) => sequences.read(album?.firstRun ?? null);
  const oldestFirst = (ids) =>
    ids.filter(library.isVisible).sort((a, b) => library.takenAt(a) - library.takenAt(b));

  function photosOf(albumId) {
    if (!visibleLists.has(albumId)) {
      const all = steadyList(() => everyIdOf(recordOf(albumId)));
      visibleLists.set(
        albumId,
        steadyList(() => all.value.filter(library.isVisible))
      );
    }
    return visibleLists.get(albumId).value;
  }

  const change = (albumId, edit) =>
    store.change((draft) => {
      const album = draft.get(records, albumId);
      if (!album) throw new SandiqError("album_gone");
      return edit(draft, album);
    });

  const update = (albumId, fields) =>
    change(albumId, (draft, album) => draft.set(records, albumId, { ...album, ...fields }));

  const changeOrder = (albumId, reorder) =>
    change(albumId, (draft, album) => {
      const firstRun = sequences.write(draft, album.firstRun, reorder(everyIdOf(album), draft));
      if (firstRun !== album.firstRun) draft.set(records, albumId, { ...album, firstRun });
    });

  return {
    ...createSharing(context),

    /** Newest first. */
    ids: () => (library.isLoaded.value ? records.ids().reverse() : []),

    /** The visible photos, in the album's order. */
    photos: photosOf,

    /** Whether any album has the photo. */
    holds: sequences.anyHolds,

    /** Null when there is no such album. */
    get(id) {
      const album = recordOf(id);
      if (!album) return null;
      const { name, createdAt, cloth } = album;
      const photos = photosOf(id);
      const coverId = photos.includes(album.coverId) ? album.coverId : (photos[0] ?? null);
      return { id, name, createdAt, cloth, coverId, count: photos.length };
    },

    caption: (albumId, id) => (library.isVisible(id) ? captions.textOf(albumId, id) : ""),

    /** Returns the new album's id. */
    create: (name, ids = []) =>
      store.change((draft) =>
        draft.add(records, {
          name: checkedName(name),
          createdAt: services.clock.now(),
          cloth: CLOTH_NAMES[store.lengthOf(records) % CLOTH_NAMES.length],
          coverId: null,
          firstRun: sequences.write(draft, null, oldestFirst([...new Set(ids)]))
        })
      ),

    rename: async (albumId, name) => update(albumId, { name: checkedName(name) }),
    setCover: (albumId, coverId) => update(albumId, { coverId }),
    setCloth: (albumId, cloth) => update(albumId, { cloth }),

    /** The photos stay in the library. */
    delete: (albumId) =>
      change(albumId, (draft, album) => {
        sequences.write(draft, album.firstRun, []);
        captions.erase(draft, albumId, () => true);
        draft.remove(records, albumId);
      }),

    /** Adds those that the album lacks at its end, oldest first, and returns them. */
    async add(albumId, ids) {
      let added;
      await changeOrder(albumId, (held) => {
        const lacking = new Set(ids);
        held.forEach((id) => lacking.delete(id));
        added = oldestFirst([...lacking]);
        return held.concat(added);
      });
      return added;
    },

    /** Returns a function that puts them back, at their places and with their captions. */
    async remove(albumId, ids) {
      const entries = [];
      let erased;
      await changeOrder(albumId, (held, draft) => {
        const leaving = new Set(ids.filter(library.isVisible));
        held.forEach((id, place) => leaving.has(id) && entries.push({ id, place }));
        erased = captions.erase(draft, albumId, (id) => leaving.has(id));
        return held.filter((id) => !leaving.has(id));
      });
      return () =>
        changeOrder(albumId, (held, draft) => {
          captions.write(draft, albumId, erased);
          return reinserted(held, entries);
        });
    },

    move: (albumId, id, targetId) => changeOrder(albumId, (held) => moved(held, id, targetId)),

    sortByDate: (albumId) => changeOrder(albumId, (held) => redealt(held, oldestFirst(held))),

    setCaption: (albumId, id, text) =>
      change(albumId, (draft, album) => {
        if (!everyIdOf(album).includes(id)) throw new SandiqError("not_in_album");
        captions.write(draft, albumId, [[id, checkedCaption(text)]]);
      })
  };
}
