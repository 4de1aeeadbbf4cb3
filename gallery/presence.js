import { computed, signal } from "@preact/signals-core";

const CALM_AFTER = 500;

/** Where the owner is: in the app or away, facing one of its prompts, or busy scrolling. */
export default function createPresence({ appState, clock }) {
  const state = signal(appState.current());
  const openPrompts = signal(0);
  let busyUntil = -Infinity;
  appState.subscribe((next) => (state.value = next));

  return {
    state,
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
