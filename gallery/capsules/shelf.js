import { computed, signal } from "@preact/signals-core";

const soonestFirst = (a, b) => a.dueAt - b.dueAt || a.id - b.id;
const lastOpenedFirst = (a, b) => b.openedAt - a.openedAt || b.id - a.id;
const isOpened = (capsule) => capsule.openedAt !== null;

/** The stored capsules and their states. Only "opened" is stored: "due" comes from the date. */
export default function createShelf({ store, services: { clock } }) {
  const records = store.table("capsules", { perRow: 32 });
  const all = computed(() => records.ids().map((id) => ({ id, ...records.get(id) })));
  const opened = computed(() => all.value.filter(isOpened).sort(lastOpenedFirst));
  const unopened = computed(() => all.value.filter((each) => !isOpened(each)).sort(soonestFirst));
  const dueCount = signal(0);
  let alarm;

  // No signal follows the date. The count of due capsules changes whenever the date matters.
  const trackDate = () => dueCount.value;

  function stateOf(capsule) {
    trackDate();
    if (isOpened(capsule)) return "opened";
    return capsule.dueAt <= clock.now() ? "due" : "sealed";
  }

  const stopAlarm = () => clock.clearTimeout(alarm);

  function checkDate() {
    const now = clock.now();
    const sealed = unopened.value.filter(({ dueAt }) => dueAt > now);
    stopAlarm();
    if (sealed.length) alarm = clock.setTimeout(checkDate, sealed[0].dueAt - now);
    dueCount.value = unopened.value.length - sealed.length;
  }

  return {
    records,
    unopened,
    dueCount,
    stateOf,
    checkDate,
    stopAlarm,

    inState: (state) =>
      state === "opened" ? opened.value : unopened.value.filter((each) => stateOf(each) === state)
  };
}
