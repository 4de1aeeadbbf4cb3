import { computed, signal } from "@preact/signals-core";
import { MINUTE } from "../../constants/time.js";
import createSkipList from "./skipList.js";

const REST = MINUTE;

/**
 * Reads one screenshot after another while the app is in front. `pick(skipped)` is tracked, so the
 * loop wakes by itself when there is work. `read(photo, { isInCloud })` stores what it finds.
 */
export default function createReadingLoop(context, { pick, read }) {
  const { services, library, presence, network, account, report } = context;
  const { clock, photos } = services;
  const isStarted = signal(false);
  const isResting = signal(false);
  const isBusy = signal(false);
  const skipped = createSkipList();
  let restTimer;

  const isAllowed = () => library.hasAccess.value && !account.isVisiting.value;
  const mayRead = () =>
    isStarted.value && presence.isActive.value && isAllowed() && !isResting.value;
  const next = computed(() => (mayRead() ? pick(skipped) : undefined));

  function rest() {
    isResting.value = true;
    clock.clearTimeout(restTimer);
    restTimer = clock.setTimeout(() => (isResting.value = false), REST);
  }

  async function readOne(id) {
    const photo = library.photo(id);
    if (!photo) return skipped.add(id);
    const isInCloud = await photos.isInCloud(photo.assetId);
    if (isInCloud && !network.value.wifi) return skipped.add(id, "inCloud");
    // Until a scan has ended, the asset id may name another photo.
    if (!(await library.lookFor([photo])).present.length) return skipped.add(id, "outdated");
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
        skipped.add(id);
        rest();
      });
    }
    isBusy.value = false;
  }

  const watchers = [
    next.subscribe((id) => id !== undefined && !isBusy.value && void run()),
    library.scanStatus.subscribe(({ phase }) => {
      if (phase === "done") skipped.release((reason) => reason === "outdated");
    })
  ];

  return {
    isBusy,
    isResting,
    isSkipped: skipped.has,
    skip: skipped.add,
    release: skipped.release,
    rest,

    /** Begins, or gives what was skipped another chance. */
    start() {
      skipped.release((reason) => reason !== "inCloud" || network.value.wifi);
      isResting.value = false;
      isStarted.value = true;
    },

    stop() {
      isStarted.value = false;
      watchers.forEach((stop) => stop());
      clock.clearTimeout(restTimer);
    }
  };
}
