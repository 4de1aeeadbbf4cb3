import { computed } from "@preact/signals-core";
import vacantIds from "./vacantIds.js";

const NONE = new Map();

/** What is written under a photo. Each album that holds it has its own words. */
export default function createCaptions(store) {
  const table = store.table("albumCaptions", { perRow: 8 });

  const keysByAlbum = computed(() => {
    const albums = new Map();
    for (const key of table.ids()) {
      const { albumId, photoId } = table.peek(key);
      if (!albums.has(albumId)) albums.set(albumId, new Map());
      albums.get(albumId).set(photoId, key);
    }
    return albums;
  });
  const keysIn = (albumId) => keysByAlbum.value.get(albumId) ?? NONE;

  function textOf(albumId, photoId) {
    const key = keysIn(albumId).get(photoId);
    return key === undefined ? "" : table.peek(key).text;
  }

  /** Takes `[photoId, text]` pairs. An empty text leaves no caption. Once in a change. */
  function write(draft, albumId, pairs) {
    const vacant = vacantIds(table);
    for (const [photoId, text] of pairs) {
      const key = keysIn(albumId).get(photoId) ?? vacant.next().value;
      if (text) draft.set(table, key, { albumId, photoId, text });
      else draft.remove(table, key);
    }
  }

  return {
    textOf,
    write,

    /** Returns the pairs that would bring them back. */
    erase(draft, albumId, isLeaving) {
      const leaving = [...keysIn(albumId)].filter(([photoId]) => isLeaving(photoId));
      leaving.forEach(([, key]) => draft.remove(table, key));
      return leaving.map(([photoId, key]) => [photoId, table.peek(key).text]);
    }
  };
}
