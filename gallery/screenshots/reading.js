import { computed, effect, signal } from "@preact/signals-core";
import { SECOND } from "../../constants/time.js";
import createQuickPass from "./quickPass.js";
import createThoroughPass from "./thoroughPass.js";

const AWAKE_TAG = "reading";

/** Both reading passes, as the screens see them. */
export default function createReading(context, ledger) {
  const { services, store, network, report } = context;
  const quick = createQuickPass(context, ledger);
  const thorough = createThoroughPass(context, ledger, quick);
  const passes = [quick, thorough];
  const countAt = (pass) => ledger.byPass.timeline(pass).length;
  const unreadCount = computed(() => countAt("unread") + countAt("quick"));
  const isBusy = computed(() => quick.isBusy.value || thorough.isBusy.value);
  const keepsAwake = computed(() => thorough.isReadingAll.value && isBusy.value);
  const startPasses = () => passes.forEach((pass) => pass.start());
  const hasBegun = signal(false);

  const watchers = [
    effect(() => {
      if (!keepsAwake.value) return undefined;
      services.keepAwake.hold(AWAKE_TAG).catch(report);
      return () => void services.keepAwake.release(AWAKE_TAG).catch(report);
    }),
    unreadCount.subscribe((count) => {
      if (count === 0) thorough.isReadingAll.value = false;
    }),
    // Cloud-only originals were waiting for this.
    network.subscribe(({ wifi }) => wifi && hasBegun.value && startPasses())
  ];

  function resume() {
    startPasses();
    hasBegun.value = true;
  }

  function readFirst(ids) {
    thorough.putFirst(ids);
    resume();
  }

  return {
    isBusy,
    resume,
    readFirst,

    status: computed(() => ({
      hasBegun: hasBegun.value,
      isBusy: isBusy.value,
      isReadingAll: thorough.isReadingAll.value,
      isReaderDown: thorough.isResting.value,
      unreadCount: unreadCount.value,
      finishesByItself: unreadCount.value <= thorough.allowance.value,
      unreadableCount: countAt("unreadable"),
      timeLeft: Math.max(SECOND, unreadCount.value * thorough.pace.value)
    })),

    readAll() {
      thorough.isReadingAll.value = unreadCount.value > 0;
      startPasses();
    },

    stopReadingAll: () => void (thorough.isReadingAll.value = false),

    async retryUnreadable(ids = ledger.byPass.timeline("unreadable").slice()) {
      await store.change((draft) => {
        ids.forEach((id) => ledger.patch(draft, id, { pass: "quick", doubt: 1 }));
      });
      readFirst(ids);
    },

    close() {
      watchers.forEach((stop) => stop());
      passes.forEach((pass) => pass.stop());
    }
  };
}
