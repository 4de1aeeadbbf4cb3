import { batch, signal } from "@preact/signals-core";
import pLimit from "p-limit";

const SPARE_THUMBNAILS = 120;
const THUMBNAILS_AT_ONCE = 6;
const PAGES_AT_ONCE = 3;

/** Signals that fill only while a screen watches them. `spare` more stay filled for its return. */
function createCache(key, load, { spare, atOnce }) {
  const inTurn = pLimit(atOnce);
  const entries = new Map();
  const watched = new Set();
  const resting = new Set();

  async function fill(item, entry) {
    const keyAtStart = key.value;
    if (!keyAtStart || !watched.has(entry) || entry.value?.uri) return;
    for (const oldest of [...resting].slice(0, Math.max(0, resting.size - spare))) {
      resting.delete(oldest);
      oldest.value = null;
    }
    const picture = await load(keyAtStart, item).catch((error) => ({ error }));
    if (key.value === keyAtStart) entry.value = picture;
  }

  function createEntry(item) {
    const entry = signal(null, {
      watched() {
        resting.delete(entry);
        watched.add(entry);
        inTurn(fill, item, entry);
      },
      unwatched() {
        watched.delete(entry);
        resting.add(entry);
      }
    });
    entries.set(item, entry);
    return entry;
  }

  key.subscribe((current) =>
    batch(() => {
      for (const [item, entry] of entries) {
        entry.value = null;
        if (current && watched.has(entry)) inTurn(fill, item, entry);
      }
    })
  );

  return (item) => (entries.get(item) ?? createEntry(item)).value;
}

/**
 * Decrypted pictures, in memory only and dropped on lock. Each query is tracked, and gives null
 * until it has `{ uri, details }` or `{ error }`.
 */
export default function createPictures(key, shelf) {
  const damaged = signal([]);

  async function open(kind, vaultKey, item) {
    const { details, content } = await shelf.read(vaultKey, item, { kind, forDisplay: true });
    // Decoders go by a picture's first bytes, whatever type the address names.
    return { details, uri: `data:image/jpeg;base64,${content}` };
  }

  const markDamaged = (item) => void (damaged.value = [...damaged.value, item]);

  const openPhoto = (vaultKey, item) =>
    open("photos", vaultKey, item).catch((error) => {
      if (error.code === "damaged") markDamaged(item);
      throw error;
    });

  const openThumbnail = (vaultKey, item) =>
    open("thumbnails", vaultKey, item).catch(() => openPhoto(vaultKey, item));

  key.subscribe(() => (damaged.value = []));

  return {
    markDamaged,

    forScreens: {
      thumbnail: createCache(key, openThumbnail, {
        spare: SPARE_THUMBNAILS,
        atOnce: THUMBNAILS_AT_ONCE
      }),
      picture: createCache(key, openPhoto, { spare: 0, atOnce: PAGES_AT_ONCE }),

      /** A sound thumbnail does not show that its photo is damaged. Opening the photo does. */
      isDamaged: (item) => damaged.value.includes(item)
    }
  };
}
