import { batch, signal } from "@preact/signals-core";
import { startOfDay } from "date-fns/startOfDay";
import { subMonths } from "date-fns/subMonths";
import createCensus from "./census.js";
import {
  firstOlderThan,
  LARGEST,
  largestPile,
  monthPile,
  OLD_SCREENSHOTS,
  oldScreenshotsPile
} from "./piles.js";
import createReview, { UNREVIEWED } from "./review.js";
import createShortlist from "./shortlist.js";
import createSizeCount from "./sizeCount.js";

const LARGEST_IN_A_ROUND = 100;
const OLD_AFTER_MONTHS = 3;
const MONTH_KEY = /^\d{4,}-(0[1-9]|1[0-2])$/;

/** Going through the library a pile at a time, keeping or deleting each photo. */
export default function createCleanup(context) {
  const { store, library, trash, services } = context;
  const review = createReview(context);
  const oldBeforeToday = () =>
    startOfDay(subMonths(services.clock.now(), OLD_AFTER_MONTHS)).getTime();
  const oldBefore = signal(oldBeforeToday());
  const census = createCensus(library, {
    stateOf: review.stateOf,
    isOldScreenshot: (id) => library.isScreenshot(id) && library.takenAt(id) < oldBefore.value
  });
  const shortlist = createShortlist({
    length: LARGEST_IN_A_ROUND,
    sizeOf: library.sizes.table.peek,
    isEligible: (id) => review.stateOf(id) === UNREVIEWED,
    everyId: () => review.unreviewed().slice()
  });
  const sizeCount = createSizeCount(context, census);
  const parts = { library, review, census, shortlist, oldBefore };

  store.onChange((changedIds) => {
    const ids = new Set([].concat(...changedIds.values()));
    census.recount([...ids]).forEach(shortlist.consider);
  });

  function followCalendar() {
    const ends = [oldBefore.value, oldBeforeToday()];
    if (ends[0] === ends[1]) return;
    const screenshots = library.screenshots();
    const places = ends.map((time) => firstOlderThan(time, screenshots, library));
    batch(() => {
      oldBefore.value = ends[1];
      census.recount(screenshots.slice(Math.min(...places), Math.max(...places)));
      census.recount(trash.list());
    });
  }

  return {
    review,

    /** By pile, the tracked total of what it has left to review. */
    quickWins: {
      [LARGEST]() {
        census.track();
        // Which photos are the largest is not known until every one is measured.
        const unmeasured = Number(sizeCount.isCounting.value);
        return { ...library.sizes.totalOf(shortlist.largest()), unmeasured };
      },
      [OLD_SCREENSHOTS]: () => census.inOldScreenshots([UNREVIEWED])
    },

    /** By `LARGEST`, `OLD_SCREENSHOTS` or a month's key. Null for anything else. */
    pile(key) {
      if (key === LARGEST) return largestPile(parts);
      if (key === OLD_SCREENSHOTS) return oldScreenshotsPile(parts);
      return MONTH_KEY.test(key) ? monthPile(parts, key) : null;
    },

    /** The key of the nearest unfinished month before a pile's, or else of the newest. */
    monthAfter(key) {
      const keys = review.unreviewed().months.map((month) => month.key);
      const earlier = MONTH_KEY.test(key) && keys.find((other) => other < key);
      return earlier || keys.find((other) => other !== key);
    },

    /** Call when a cleanup screen comes to the front. */
    refresh() {
      followCalendar();
      sizeCount.begin();
    },

    resume: followCalendar,
    close: sizeCount.close
  };
}
