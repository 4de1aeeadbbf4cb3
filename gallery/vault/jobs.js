import { effect, signal } from "@preact/signals-core";
import pLimit from "p-limit";
import SandiqError from "../../utils/SandiqError.js";

const AWAKE_TAG = "vault";

/** Work on the vault's files, one job at a time, with progress that any screen can show. */
export default function createJobs({ services: { keepAwake }, presence }) {
  const queue = pLimit(1);
  const progress = signal(null);
  const isStopped = signal(false);
  let isClosed = false;

  function show(step, counts) {
    if (!progress.value) keepAwake.hold(AWAKE_TAG);
    progress.value = { step, ...counts };
  }

  function throwIfStopped() {
    if (isStopped.value) throw new SandiqError("interrupted");
  }

  const stop = () => void (isStopped.value = true);

  return {
    /** `{ step, done, total }` or null. A step that waits for the owner has no counts. */
    progress,
    show,
    stop,
    throwIfStopped,

    run: (work) =>
      queue(async () => {
        if (isClosed) throw new SandiqError("closed");
        isStopped.value = false;
        try {
          return await work();
        } finally {
          if (progress.value) keepAwake.release(AWAKE_TAG);
          progress.value = null;
        }
      }),

    /** Unless told otherwise one at a time, so that memory holds one photo. */
    async each(step, list, work, { atOnce = 1 } = {}) {
      for (let done = 0; done < list.length; done += atOnce) {
        throwIfStopped();
        show(step, { done, total: list.length });
        await Promise.all(list.slice(done, done + atOnce).map((one) => work(one)));
        await presence.giveWay();
      }
    },

    untilInFront: () =>
      new Promise((resolve) => {
        effect(function () {
          if (!presence.isActive.value && !isStopped.value) return;
          this.dispose();
          resolve();
        });
      }),

    close() {
      isClosed = true;
      stop();
      return queue(() => {});
    }
  };
}
