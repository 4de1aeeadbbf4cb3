import { batch, signal } from "@preact/signals-core";

const partsOf = (list) => list.months?.map((month) => month.ids) ?? [list];

function partsOnlyIn(list, other) {
  const shared = new Set(partsOf(other));
  return partsOf(list).filter((part) => !shared.has(part));
}

/** The ids chosen from one list. A picker's selection is `alwaysOn`. */
export default function createSelection(haptics, { limit = Infinity, initialIds = [], alwaysOn }) {
  const chosen = new Set(initialIds);
  const revision = signal(0);
  const isOn = signal(Boolean(alwaysOn));
  const wasRefused = signal(false);
  let list = initialIds;
  let sweep = null;

  const isChosen = (id) => chosen.has(id);
  const put = (id, selects) => (selects ? chosen.add(id) : chosen.delete(id));
  const holdsAll = (ids) => ids.length <= chosen.size && ids.every(isChosen);
  const tracked = (read) => (value) => read(value, revision.value);

  /** `edit` returns false when the limit stopped it. */
  function change(edit) {
    const sizeBefore = chosen.size;
    const isRefused = edit() === false;
    if (isRefused && !(sweep && wasRefused.peek())) haptics.error();
    else if (chosen.size !== sizeBefore) haptics.select();
    batch(() => {
      isOn.value = true;
      wasRefused.value = isRefused;
      revision.value++;
    });
  }

  function putAll(ids, selects) {
    const changing = ids.filter((id) => chosen.has(id) !== selects);
    if (selects && chosen.size + changing.length > limit) return false;
    changing.forEach((id) => put(id, selects));
  }

  // `passed` holds, for each photo from the first to the finger, its id if the sweep changed it.
  function moveSweep(distance) {
    const { first, selects, passed } = sweep;
    const direction = Math.sign(distance);
    const length = Math.abs(distance) + 1;
    for (const id of passed.splice(direction === Math.sign(sweep.distance) ? length : 1)) {
      if (id !== null) put(id, !selects);
    }
    sweep.distance = distance;
    while (passed.length < length) {
      const id = list.at(first + direction * passed.length);
      const changes = chosen.has(id) !== selects;
      if (changes && selects && chosen.size >= limit) return false;
      passed.push(changes ? id : null);
      put(id, selects);
    }
  }

  const toggleAll = (ids) => change(() => putAll(ids, !holdsAll(ids)));

  function finish() {
    chosen.clear();
    sweep = null;
    batch(() => {
      isOn.value = Boolean(alwaysOn);
      wasRefused.value = false;
      revision.value++;
    });
  }

  return {
    limit,
    isOn,
    has: tracked(isChosen),
    hasAll: tracked(holdsAll),
    count: tracked(() => chosen.size),
    isWhole: tracked(() => chosen.size === list.length),
    isRefusing: tracked(() => wasRefused.value || chosen.size > limit),

    /** In the order they were chosen. Untracked. */
    ids: () => [...chosen],

    start: () => void (isOn.value = true),
    finish,
    add: (id) => change(() => putAll([id], true)),
    // Lifting the finger from a sweep is not a tap.
    toggle: (id) => void (sweep || toggleAll([id])),
    toggleAll,
    toggleWhole: () => toggleAll(list.slice()),

    beginSweep(index, selects) {
      sweep = { first: index, selects, distance: 0, passed: [] };
      change(() => moveSweep(0));
    },

    /** An index between two photos reaches the one nearer to where the sweep began. */
    sweepTo(index) {
      const distance = Math.trunc(index - sweep?.first);
      if (sweep && distance !== sweep.distance) change(() => moveSweep(distance));
    },

    endSweep: () => void (sweep = null),

    /** Drops the ids that have left the list, looking only at the months that changed. */
    follow(next) {
      if (next === list) return;
      if (chosen.size) {
        const chosenIn = (parts) => parts.flatMap((part) => part.filter(isChosen));
        const staying = new Set(chosenIn(partsOnlyIn(next, list)));
        for (const id of chosenIn(partsOnlyIn(list, next))) if (!staying.has(id)) chosen.delete(id);
      }
      list = next;
      sweep = null;
      if (next.length) revision.value++;
      else finish();
    }
  };
}
