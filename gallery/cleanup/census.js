import { signal } from "@preact/signals-core";
import withRoomFor from "../../utils/withRoomFor.js";
import { monthOfKey } from "../library/months.js";
import { addSize, emptyTotal } from "../library/sizes.js";
import { DELETED, KEPT, UNREVIEWED } from "./review.js";

const STATE_NUMBERS = { [UNREVIEWED]: 1, [KEPT]: 2, [DELETED]: 3 };
const UNCOUNTED = 0;
const UNMEASURED = -1;

const bucketOf = (month, state) => month * 4 + STATE_NUMBERS[state];

function sum(totals) {
  const whole = emptyTotal();
  for (const total of totals) for (const part in total) whole[part] += total[part];
  return whole;
}

/**
 * Running totals by review state, for each month and for the old screenshots. It remembers how each
 * photo was last counted, so a change costs one step and reading a total none.
 */
export default function createCensus(library, { stateOf, isOldScreenshot }) {
  const byMonth = new Map();
  const ofOldScreenshots = new Map();
  const revision = signal(0);
  const track = () => revision.value;
  let buckets = new Int32Array();
  let sizes = new Int32Array();
  let oldStates = new Uint8Array();

  function addTo(totals, key, bytes, sign) {
    if (key === UNCOUNTED) return;
    if (!totals.has(key)) totals.set(key, emptyTotal());
    addSize(totals.get(key), bytes === UNMEASURED ? undefined : bytes, sign);
  }

  function count(id, sign) {
    addTo(byMonth, buckets[id], sizes[id], sign);
    addTo(ofOldScreenshots, oldStates[id], sizes[id], sign);
  }

  function recountOne(id) {
    const state = stateOf(id);
    const bucket = state ? bucketOf(library.monthOf(id), state) : UNCOUNTED;
    const size = library.sizes.table.peek(id) ?? UNMEASURED;
    const oldState = state && isOldScreenshot(id) ? STATE_NUMBERS[state] : UNCOUNTED;
    if (bucket === buckets[id] && size === sizes[id] && oldState === oldStates[id]) return false;
    if (id >= buckets.length) {
      if (!state) return false;
      [buckets, sizes, oldStates] = [buckets, sizes, oldStates].map((column) =>
        withRoomFor(column, id + 1)
      );
    }
    if (buckets[id] !== UNCOUNTED) count(id, -1);
    buckets[id] = bucket;
    sizes[id] = size;
    oldStates[id] = oldState;
    count(id, 1);
    return true;
  }

  return {
    track,

    /** Returns those of the ids that now count differently. */
    recount(ids) {
      const changed = ids.filter(recountOne);
      if (changed.length) revision.value++;
      return changed;
    },

    inMonth(key, states) {
      track();
      return sum(states.map((state) => byMonth.get(bucketOf(monthOfKey(key), state))));
    },

    inOldScreenshots(states) {
      track();
      return sum(states.map((state) => ofOldScreenshots.get(STATE_NUMBERS[state])));
    }
  };
}
