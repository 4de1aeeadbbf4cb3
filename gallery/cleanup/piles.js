import firstIndexWhere from "../../utils/firstIndexWhere.js";
import { UNREVIEWED } from "./review.js";

// A pile is what one deck goes through. `upcoming(count)` gives its next unreviewed ids, and
// `total(...states)` the count and size of its photos in those review states. Both are tracked.

export const LARGEST = "largest";
export const OLD_SCREENSHOTS = "screenshots";

export const firstOlderThan = (time, timeline, { takenAt }) =>
  firstIndexWhere(timeline.length, (index) => takenAt(timeline.at(index)) < time);

export function monthPile({ library, review, census }, key) {
  const idsIn = (timeline) => timeline.months.find((each) => each.key === key)?.ids ?? [];
  return {
    key,
    isMonth: true,
    upcoming: (count) => idsIn(review.unreviewed()).slice(0, count),
    total: (...states) => census.inMonth(key, states),
    startOver: () => review.forget(idsIn(library.photos()))
  };
}

export function oldScreenshotsPile({ library, review, census, oldBefore }) {
  function oldIn(timeline, count) {
    const first = firstOlderThan(oldBefore.value, timeline, library);
    return timeline.slice(first, first + count);
  }
  return {
    key: OLD_SCREENSHOTS,
    upcoming: (count) => oldIn(review.unreviewedScreenshots(), count),
    total: (...states) => census.inOldScreenshots(states),
    startOver: () => review.forget(oldIn(library.screenshots(), Infinity))
  };
}

/** One round: the largest photos that are unreviewed when the pile is made. */
export function largestPile({ library, review, census, shortlist }) {
  const ids = shortlist.largest();
  function inStates(states) {
    census.track();
    return ids.filter((id) => states.includes(review.stateOf(id)));
  }
  return {
    key: LARGEST,
    upcoming: (count) => inStates([UNREVIEWED]).slice(0, count),
    total: (...states) => library.sizes.totalOf(inStates(states)),
    startOver: () => review.forget(ids)
  };
}
