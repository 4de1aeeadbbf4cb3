import createEntries from "./entries.js";
import createPurge from "./purge.js";

/** Deleted photos wait here, still on the phone, until the owner confirms their removal. */
export default function createTrash(context) {
  const { store, library, services } = context;
  const entries = createEntries(context);
  const addListeners = [];

  function takeOut(draft, ids) {
    const trashed = ids.filter((id) => library.trashedAt.peek(id) !== undefined);
    trashed.forEach((id) => draft.remove(library.trashedAt, id));
    return trashed.length;
  }

  function putIn(draft, ids) {
    const now = services.clock.now();
    const added = ids.filter(library.isVisible);
    added.forEach((id) => draft.set(library.trashedAt, id, now));
    const reversals = addListeners.map((listener) => listener(draft, added));
    const undo = () =>
      store.change((later) => {
        takeOut(later, added);
        reversals.forEach((reverse) => reverse(later));
      });
    return { count: added.length, undo };
  }

  return {
    ...entries.queries,
    ...createPurge(context, entries),

    /** Gives `{ count, undo }`. Unlike a restore, `undo()` leaves the photos just as they were. */
    add: (ids) => store.change((draft) => putIn(draft, ids)),

    /** Gives how many it restored. */
    restore: (ids) => store.change((draft) => takeOut(draft, ids)),

    /** `listener(draft, ids)` joins the change that trashes, and returns its `reverse(draft)`. */
    onAdd: (listener) => void addListeners.push(listener)
  };
}
