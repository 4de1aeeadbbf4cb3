import { computed, signal } from "@preact/signals-core";

const CALM_AFTER = 500;

/** Where the owner is: in the app or away, facing one of its prompts, or busy scrolling. */
export default function createPresence({ appState, clock, phone }) {
  const state = signal(appState.current());
  const openPrompts = signal(0);
  const returns = signal(0);
  let departures = 0;
  let busyUntil = -Infinity;

  // Under a prompt iOS is only inactive, so there the background always means that the owner left.
  const promptHidesApp = () => phone.os === "android" && openPrompts.peek() > 0;

  appState.subscribe((next) => {
    state.value = next;
    if (next === "background" && !promptHidesApp()) departures++;
    if (next === "active") returns.value = departures;
  });

  return {
    state,
    promptHidesApp,
    departures: () => departures,

    /** Grows each time the owner comes back to the app, but not from a prompt of its own. */
    returns,

    isActive: computed(() => state.value === "active"),
    isPrompting: computed(() => openPrompts.value > 0),

    /** Marks a system prompt as the app's own, since it changes the state as leaving does. */
    async duringPrompt(show) {
      openPrompts.value++;
      try {
        return await show();
      } finally {
        openPrompts.value--;
      }
    },

    noteGesture() {
      busyUntil = clock.uptime() + CALM_AFTER;
    },

    /** Background work awaits this between steps, to keep scrolling and swiping smooth. */
    async giveWay() {
      await clock.pause();
      while (clock.uptime() < busyUntil) {
        await new Promise((resolve) => clock.setTimeout(resolve, busyUntil - clock.uptime()));
      }
    }
  };
}
