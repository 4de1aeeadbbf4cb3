import { computed, signal } from "@preact/signals-core";
import SandiqError from "../../utils/SandiqError.js";
import { dueAtFor } from "./dueDate.js";
import { checkLimits } from "./limits.js";
import createReminders from "./reminders.js";
import createShelf from "./shelf.js";

/** Photos and a note, put away until a date. Nothing here gives them out before it. */
export default function createCapsules(context) {
  const { services, store, library, language } = context;
  const { clock, notifications } = services;
  const shelf = createShelf(context);
  const { records } = shelf;
  const notes = store.documents("capsuleNotes");
  const reminders = createReminders(context, shelf);
  const heldPhotos = computed(() => new Set(shelf.unopened.value.flatMap((one) => one.photoIds)));
  const tappedId = signal(null);
  let endings = [];
  let isClosed = false;

  function get(id) {
    const record = records.get(id);
    if (!record) return null;
    const { createdAt, delay, dueAt, openedAt } = record;
    return { id, state: shelf.stateOf(record), createdAt, delay, dueAt, openedAt };
  }

  function refuseIfSealed(id) {
    if (get(id)?.state === "sealed") throw new SandiqError("capsule_sealed");
  }

  // A tap that Android replays finds its capsule opened, and another owner's finds none.
  function noteTap(notificationId) {
    shelf.checkDate();
    const tapped = shelf.inState("due").find((one) => one.notificationId === notificationId);
    if (tapped) tappedId.value = tapped.id;
  }

  function catchUp() {
    shelf.checkDate();
    return reminders.refresh();
  }

  return {
    /** `{ id, state, createdAt, delay, dueAt, openedAt }`, or null. */
    get,

    /** The ids that are "sealed" or "due", soonest first, or "opened", latest first. */
    inState: (state) => shelf.inState(state).map(({ id }) => id),

    /** Whether a capsule that has not been opened holds the photo. */
    isSealed: (photoId) => heldPhotos.value.has(photoId),

    /** In the order chosen, with any that have left the library. None while it is sealed. */
    photoIdsOf: (id) => ((get(id)?.state ?? "sealed") === "sealed" ? [] : records.get(id).photoIds),

    async readNote(id) {
      refuseIfSealed(id);
      const [note = ""] = await notes.read([id]);
      return note;
    },

    dueCount: shelf.dueCount,
    isAnyWaiting: computed(() => shelf.unopened.value.length > 0),
    remindersAreOff: reminders.areOff,
    /** The capsule whose notification was tapped, until `forgetTap`. */
    tappedId,
    forgetTap: () => void (tappedId.value = null),
    /** Call it when the owner may have changed the date, which no timer notices. */
    checkDate: shelf.checkDate,

    /** Gives the new capsule's id. `delay` is one of `DELAYS`. */
    async seal({ photoIds: chosen, note = "", delay }) {
      const id = await store.change((draft) => {
        const photoIds = [...new Set(chosen)].filter(library.isVisible);
        checkLimits(photoIds, note);
        const createdAt = clock.now();
        const added = draft.add(records, {
          createdAt,
          delay,
          dueAt: dueAtFor(createdAt, delay),
          openedAt: null,
          photoIds,
          notificationId: reminders.newId(),
          remindedIn: null
        });
        if (note.trim()) draft.set(notes, added, note.trim());
        return added;
      });
      await reminders.askPermission();
      await reminders.refresh();
      return id;
    },

    async open(id) {
      const opened = await store.change((draft) => {
        refuseIfSealed(id);
        if (get(id)?.state !== "due") return null;
        draft.patch(records, id, { openedAt: clock.now() });
        return draft.get(records, id);
      });
      if (opened) await reminders.withdraw(opened.notificationId);
    },

    /** Its note and its notification go with it. Its photos stay in the library. */
    async remove(id) {
      const removed = await store.change((draft) => {
        const record = draft.get(records, id);
        if (record) [records, notes].forEach((table) => draft.remove(table, id));
        return record;
      });
      if (!removed) return;
      await reminders.withdraw(removed.notificationId);
      await reminders.refresh();
    },

    recover() {
      if (isClosed) return;
      endings = [
        shelf.unopened.subscribe(shelf.checkDate),
        shelf.dueCount.subscribe(reminders.refresh),
        language.subscribe(reminders.refresh),
        notifications.subscribe(noteTap)
      ];
    },

    resume: catchUp,
    workInBackground: catchUp,

    close() {
      isClosed = true;
      endings.forEach((end) => end());
      shelf.stopAlarm();
      return reminders.close();
    }
  };
}
