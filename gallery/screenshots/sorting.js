import { computed, signal } from "@preact/signals-core";
import { createActor, fromPromise, waitFor } from "xstate";
import { SORT_BATCH_SIZE } from "../../constants/limits.js";
import createSortBatches from "./sortBatches.js";
import sortQueueMachine from "./sortQueueMachine.js";

/** The sort queue: whether text may be sent, and when. */
export default function createSorting(context, ledger, reading) {
  const { services, store, library, account, presence, network, ownerKey, report } = context;
  // `isEnabled` is null until the owner has answered the question.
  const prefs = store.record("sortingPrefs", { isEnabled: null, wifiOnly: false });
  const countAt = (step) => ledger.bySort.timeline(step).length;
  const queuedCount = computed(() => countAt("queued"));
  const isBackingOff = signal(false);

  const pausedBy = computed(() => {
    const { isEnabled, wifiOnly } = prefs.value;
    if (isEnabled === false) return "off";
    if (!network.value.online) return "offline";
    if (!isEnabled) return "unasked";
    if (!account.canCallAs(ownerKey)) return "signIn";
    return wifiOnly && !network.value.wifi ? "wifi" : null;
  });
  const canSend = computed(
    () => !pausedBy.value && queuedCount.value > 0 && library.hasAccess.value
  );
  const batchIsComplete = computed(
    () => queuedCount.value >= SORT_BATCH_SIZE || !reading.isBusy.value || !presence.isActive.value
  );

  const batches = createSortBatches(context, ledger, canSend);
  const machine = sortQueueMachine.provide({
    guards: {
      canSend: () => canSend.peek(),
      batchIsComplete: () => batchIsComplete.peek(),
      mustBackOff: () => canSend.peek() && batches.waitLeft() > 0
    },
    delays: { backoff: batches.waitLeft },
    actors: { sendBatch: fromPromise(batches.send) },
    actions: { report: ({ event }) => report(event.error) }
  });
  let queue;
  let watchers = [];

  function resume() {
    if (queue) return queue.send({ type: "RESUMED" });
    queue = createActor(machine, { clock: services.clock });
    queue.subscribe((snapshot) => (isBackingOff.value = snapshot.matches("backingOff")));
    queue.start();
    watchers = [canSend, batchIsComplete].map((guard) =>
      guard.subscribe(() => queue.send({ type: "CHANGED" }))
    );
  }

  return {
    prefs,
    lastRequest: batches.lastRequest,
    resume,

    status: computed(() => ({
      pausedBy: pausedBy.value,
      isBackingOff: isBackingOff.value,
      queuedCount: queuedCount.value,
      waitingCount: countAt("unread") + countAt("queued") + countAt("failed"),
      failedCount: countAt("failed")
    })),

    async retryAll() {
      await batches.retryAll();
      resume();
    },

    async sendAll() {
      resume();
      await waitFor(queue, (snapshot) => snapshot.hasTag("settled"));
    },

    close() {
      watchers.forEach((stop) => stop());
      queue?.stop();
      batches.lastRequest.value = null;
    }
  };
}
