import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { DAY } from "../../constants/time.js";
import { grantsAccess } from "../library/scanner.js";
import createFinalRemoval from "./finalRemoval.js";

/** When photos leave the trash for good: at the owner's word, or once their days are up. */
export default function createPurge(context, entries) {
  const { services, library, presence, account } = context;
  const { clock, photos } = services;
  const removal = createFinalRemoval(context);
  const inTurn = pLimit(1);
  const outcome = signal(null);
  let excusedUntil = -Infinity;

  const dueAmong = (ids) =>
    [...ids].filter((id) => entries.dueAt(id) <= clock.now() && entries.dueAt(id) > excusedUntil);

  async function remove(ids, { isDue }) {
    const trashed = ids.filter(library.isInTrash);
    if (!trashed.length) return null;
    // Each prompt ends in a return to the app, which must not raise it again. A day more covers
    // the rest of one sitting's swipes, which fall due moments apart.
    const excusedBefore = excusedUntil;
    if (dueAmong(trashed).length) excusedUntil = clock.now() + DAY;
    outcome.value = await removal.remove(trashed, { isDue });
    if (!outcome.value.error) excusedUntil = excusedBefore;
    return outcome.value;
  }

  async function purge({ mayAsk }) {
    const due = dueAmong([...entries.shown, ...entries.hidden]);
    if (!due.length || !grantsAccess(await photos.access())) return;
    await removal.clearGone(due);
    // Without a session the collection is open only for a visit to its vault.
    if (mayAsk && presence.isActive.value && account.session.value) {
      await remove(dueAmong(due), { isDue: true });
    }
  }

  return {
    question: removal.question,

    /** How the latest removal ended: counts of `deleted`, `kept` and `changed`, and an `error`. */
    outcome,

    deleteNow: (ids) => inTurn(remove, ids, { isDue: false }),
    resume: () => inTurn(purge, { mayAsk: true }),
    // A turn that is taken may be waiting for the owner, and has cleared what it could.
    workInBackground: () => inTurn.activeCount || inTurn(purge, { mayAsk: false }),
    close: () => removal.question.value?.answer(false)
  };
}
