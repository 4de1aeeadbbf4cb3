import { signal } from "@preact/signals-core";
import pLimit from "p-limit";
import { KEPT, UNREVIEWED } from "./review.js";

/**
 * Measures every photo once, newest month first. That is a call to the phone for each, so it begins
 * only when the owner opens Cleanup. From then on it follows each scan.
 */
export default function createSizeCount({ library, trash, report }, census) {
  const inTurn = pLimit(1);
  const isCounting = signal(false);
  let stopFollowing;

  async function countOnce() {
    await library.sizes.measureSlowly(trash.list());
    for (const { key, ids } of library.photos().months) {
      if (!census.inMonth(key, [UNREVIEWED, KEPT]).unmeasured) continue;
      isCounting.value = true;
      await library.sizes.measureSlowly(ids);
    }
  }

  function count() {
    if (inTurn.pendingCount || !library.hasAccess.value) return;
    inTurn(async () => {
      await countOnce().catch(report);
      isCounting.value = false;
    });
  }

  return {
    isCounting,

    begin() {
      stopFollowing ??= library.scanStatus.subscribe(({ phase }) => phase === "done" && count());
      count();
    },

    close: () => stopFollowing?.()
  };
}
