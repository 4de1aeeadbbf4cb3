import { computed, signal } from "@preact/signals-core";
import { MINUTE } from "../../constants/time.js";

const REST = MINUTE;

/**
 * Reads one screenshot after another while the app is in front. `pick(isSkipped)` is tracked, so the
 * loop wakes by itself when there is work. `read(photo, { isInCloud })` stores what it finds.
 */
export default function createReadingLoop(context, { pick, read }) {
  const { services, library, presence, network, report } = context;
  const { clock, photos } = services;
  const isStarted = signal(false);
  const isResting = signal(false);
  const isBusy = signal(false);
  const skipped = new Set();
  const skippedCount = signal(0);
  let restTimer;

  const isSkipped = (id) => skippedCount.value > 0 && skipped.has(id);
  const mayRead = () =>
    isStarted.value && presence.isActive.value && library.hasAccess.value && !isResting.value;
  const next = computed(() => (mayRead() ? pick(isSkipped) : undefined));

  function skip(id) {
    skippedCount.value = skipped.add(id).size;
  }

  function rest() {
    isResting.value = true;
    clock.clearTimeout(restTimer);
    restTimer = clock.setTimeout(() => (isResting.value = false), REST);
  }

  async function readOne(id) {
    const photo = library.photo(id);
    if (!photo) return skip(id);
    const isInCloud = await photos.isInCloud(photo.assetId);
    if (isInCloud && !network.value.wifi) return skip(id);
    await read(photo, { isInCloud });
  }

  async function run() {
    isBusy.value = true;
    while (next.value !== undefined) {
      await presence.giveWay();
      const id = next.value;
      if (id === undefined) break;
      await readOne(id).catch((error) => {
        report(error);
        skip(id);
        rest();
      });
    }
    isBusy.value = false;
  }

  const stopWatching = next.subscribe((id) => id !== undefined && !isBusy.value && void run());

  return {
    isBusy,
    isResting,
    isSkipped,
    skip,
    rest,

    /** Begins, or gives what was skipped another chance. */
    start() {
      skipped.clear();
      skippedCount.value = 0;
      isResting.value = false;
      isStarted.value = true;
    },

    stop() {
      isStarted.value = false;
      stopWatching();
      clock.clearTimeout(restTimer);
    }
  };
}
