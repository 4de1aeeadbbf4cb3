import SandiqError from "../../utils/SandiqError.js";
import createExporting from "./exporting.js";
import createJobs from "./jobs.js";
import createLock from "./lock.js";
import createMoving from "./moving.js";
import createPictures from "./pictures.js";
import createRecords from "./records.js";
import createShelf from "./shelf.js";

/** As many as every system deletes with one prompt. */
const MOST_PER_MOVE = 2000;

export default function createVault(context) {
  const { recovered, report } = context;
  const records = createRecords(context);
  const shelf = createShelf(context, records);
  const jobs = createJobs(context);
  const load = () => recovered.then(shelf.load);
  const lock = createLock(context, { beforeOpening: load });
  const pictures = createPictures(lock.key, shelf);
  const parts = { records, shelf, jobs, lock, pictures };
  const moving = createMoving(context, parts);
  const exporting = createExporting(context, parts);

  /** Ends whatever was cut off. It needs no key, as the phone may be locked. */
  async function mend() {
    await moving.settle();
    await exporting.settle();
    await records.sweepIfOwed().catch(report);
  }

  async function asJob(work) {
    await load();
    return jobs.run(async () => {
      await mend();
      return work().finally(() => records.sweepIfOwed().catch(report));
    });
  }

  function stillHeld(items) {
    const wanted = new Set(items);
    return shelf.items.value.filter((item) => wanted.has(item));
  }

  return {
    ...pictures.forScreens,
    lock: lock.forScreens,
    items: shelf.items,
    notes: records.notes,
    progress: jobs.progress,
    stop: jobs.stop,

    /** Lists the items. A launch does not, so that a large vault does not slow it. */
    load,

    /** Works while locked. `mayDropMotion({ count, total })` says yes, no, or null to cancel. */
    async moveIn(ids, options) {
      if (ids.length > MOST_PER_MOVE) throw new SandiqError("move_limit", { most: MOST_PER_MOVE });
      return asJob(() => moving.moveIn([...new Set(ids)], options));
    },

    /** Once begun, it goes on if the vault locks. */
    async exportItems(items) {
      const key = lock.requireKey();
      return asJob(() => exporting.exportItems(key, stillHeld(items)));
    },

    async deleteItems(items) {
      lock.requireKey();
      return asJob(async () => {
        const held = stillHeld(items);
        await jobs.each("deleting", held, shelf.remove);
        await records.drop(records.of(held));
      });
    },

    /** The way on for an owner with neither the PIN nor the recovery code. */
    erase: () =>
      asJob(async () => {
        await lock.wipe().finally(shelf.reload);
        await records.drop(records.all());
      }),

    recover: () =>
      jobs.run(async () => {
        const wasMoving = records.moving().length > 0;
        const wasCopying = await shelf.sweepIncoming().catch(report);
        await mend();
        if (wasMoving || wasCopying) await records.notes.update({ wasInterrupted: true });
      }),

    resume: () => Promise.all([lock.forScreens.refresh(), jobs.run(mend)]),

    close: () => Promise.all([lock.close(), jobs.close()])
  };
}
