import { signal } from "@preact/signals-core";
import SandiqError from "../../utils/SandiqError.js";

/** Takes trashed photos off the phone, always with the owner's consent. Run one step at a time. */
export default function createFinalRemoval({ store, library, services }) {
  const { trashedAt } = library;
  // The trash date of each entry that was set aside, so that this is done once.
  const setAsideFor = store.table("setAsideFor");
  const question = signal(null);
  const photosOf = (ids) => ids.map(library.trashedPhoto).filter(Boolean);
  const idsOf = (photos) => photos.map((photo) => photo.id);

  /**
   * For photos that vanished, but not by our request. They leave the list and lose their text. Yet
   * one on a removed card looks the same, so the date stays for it to return to.
   */
  const setAside = (ids) =>
    store.change((draft) => {
      for (const id of ids) {
        const date = trashedAt.peek(id);
        if (date === undefined) continue;
        library.markDeleted(draft, id);
        draft.set(trashedAt, id, date);
        draft.set(setAsideFor, id, date);
      }
    });

  const onDeleted = (photos) =>
    store.change((draft) => photos.forEach(({ id }) => library.markDeleted(draft, id)));

  // In the store's queue, so that a restore which is still being saved counts too.
  const stillWanted = (photos) =>
    store.change(() => photos.filter(({ id }) => trashedAt.peek(id) !== undefined));

  async function ask(details) {
    const isConfirmed = await new Promise((answer) => (question.value = { ...details, answer }));
    question.value = null;
    return isConfirmed;
  }

  async function removeConfirmed(ids) {
    const { deleted, remaining, absent, changed, error } = await library.removeFromPhone(
      photosOf(ids),
      {
        onDeleted,
        stillWanted
      }
    );
    await setAside(idsOf([...absent, ...changed]));
    const kept = await stillWanted(remaining);
    return { deleted: deleted.length, kept: kept.length, changed: changed.length, error };
  }

  return {
    /** `{ count, isDue, answer(isConfirmed) }`, on a system that has no prompt of its own. */
    question,

    async remove(ids, { isDue }) {
      const count = ids.length;
      if (services.photos.confirmsRemoval || (await ask({ count, isDue }))) {
        return library.withoutScanning(() => removeConfirmed(ids));
      }
      return { deleted: 0, kept: count, changed: 0, error: new SandiqError("declined") };
    },

    /** Needs no prompt: clears those of the entries whose photo is not there any more. */
    async clearGone(ids) {
      const present = new Set(idsOf((await library.lookFor(photosOf(ids))).present));
      const isSettled = (id) =>
        !library.isInTrash(id) && setAsideFor.peek(id) === trashedAt.peek(id);
      const gone = ids.filter((id) => !present.has(id) && !isSettled(id));
      if (gone.length) await library.withoutScanning(() => setAside(gone));
    }
  };
}
