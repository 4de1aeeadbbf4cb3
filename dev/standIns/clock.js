import createListeners from "./listeners.js";
import { nextTurn, realDelay } from "./nextTurn.js";

const LONGEST_REAL_DELAY = 2 ** 31 - 1;
const AN_ORDINARY_DAY = "2026-06-15T09:00:00Z";

export const toTime = (date) =>
  date === null || typeof date === "number" ? date : new Date(date).getTime();

export default function createClock({ memory, settle }, { now: start, runningClock }) {
  const realDate = () => (runningClock ? Date.now() : 0);
  const realTicks = () => (runningClock ? performance.now() : 0);
  const firstDate = start ?? (runningClock ? Date.now() : AN_ORDINARY_DAY);
  const dateOffset = memory.setting("dateOffset", toTime(firstDate) - realDate());
  // Saved at once, or a reload would start again from the first date.
  dateOffset.set(dateOffset.get());
  const moves = createListeners();
  const timers = new Map();
  let skipped = 0;
  let lastTimer = 0;
  let alarm;

  const now = () => realDate() + dateOffset.get();
  const ticks = () => realTicks() + skipped;

  function earliest() {
    let first;
    for (const timer of timers.values()) if (!first || timer.due < first.due) first = timer;
    return first;
  }

  function setAlarm() {
    if (!runningClock) return;
    clearTimeout(alarm);
    const next = earliest();
    if (!next) return;
    const ring = () => (next.due <= ticks() ? fire(next) : setAlarm());
    alarm = setTimeout(ring, Math.min(Math.ceil(next.due - ticks()), LONGEST_REAL_DELAY));
  }

  function startTimer(run, delay, owner) {
    const id = ++lastTimer;
    timers.set(id, { id, run, owner, due: ticks() + Math.max(0, delay || 0) });
    setAlarm();
    return id;
  }

  function stopTimer(id) {
    if (timers.delete(id)) setAlarm();
  }

  function fire(timer) {
    stopTimer(timer.id);
    timer.run();
  }

  function moveDate(by) {
    dateOffset.set(dateOffset.get() + by);
    moves.tell();
  }

  function skip(time) {
    skipped += time;
    moveDate(time);
    setAlarm();
  }

  const controls = {
    now,
    set: (date) => moveDate(toTime(date) - now()),
    async advance(time) {
      let left = time;
      await settle();
      for (let next = earliest(); next && next.due - ticks() <= left; next = earliest()) {
        const step = Math.max(0, Math.ceil(next.due - ticks()));
        left = Math.max(0, left - step);
        skip(step);
        if (timers.has(next.id)) fire(next);
        await settle();
      }
      skip(left);
      await memory.save();
    }
  };

  function serviceFor(app) {
    const launchedAt = ticks();
    app.onDeath(() => timers.forEach(({ id, owner }) => owner === app && stopTimer(id)));
    return {
      now,
      uptime: () => ticks() - launchedAt,
      setTimeout: (run, delay) => (app.isAlive ? startTimer(run, delay, app) : 0),
      clearTimeout: stopTimer,
      pause: () => app.track(runningClock ? () => realDelay(0) : nextTurn)
    };
  }

  return { controls, serviceFor, now, skip, startTimer, stopTimer, onMove: moves.subscribe };
}
