export const UNREVIEWED = "unreviewed";
export const KEPT = "kept";
export const DELETED = "deleted";

/** The owner's verdict on each photo. Only "kept" is stored: "deleted" is being in the trash. */
export default function createReview({ store, library, trash }) {
  const kept = store.table("kept");
  const isKept = (id) => kept.peek(id) !== undefined;
  const mark = (draft, ids) => ids.forEach((id) => draft.set(kept, id, 1));
  const unmark = (draft, ids) => ids.forEach((id) => draft.remove(kept, id));

  // So a photo is unreviewed however it comes back: restored, edited or under a new id.
  trash.onAdd((draft, ids) => {
    const wereKept = ids.filter(isKept);
    unmark(draft, wereKept);
    return (later) => mark(later, wereKept);
  });

  function unreviewedWhere(holds) {
    const group = library.group((id) => !isKept(id) && holds(id) && UNREVIEWED, [kept]);
    return () => group.timeline(UNREVIEWED);
  }

  const forget = (ids) => store.change((draft) => unmark(draft, ids));

  return {
    unreviewed: unreviewedWhere(() => true),
    unreviewedScreenshots: unreviewedWhere(library.isScreenshot),

    /** Null for a photo that is gone, out of sight or in the vault. */
    stateOf(id) {
      if (library.isVisible(id)) return isKept(id) ? KEPT : UNREVIEWED;
      return library.isInTrash(id) ? DELETED : null;
    },

    judge: ({ id, verdict }) =>
      verdict === DELETED ? trash.add([id]) : store.change((draft) => mark(draft, [id])),

    takeBack: ({ id, verdict }) => (verdict === DELETED ? trash.restore([id]) : forget([id])),
    forget
  };
}
