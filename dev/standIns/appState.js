import createListeners from "./listeners.js";

export default function createAppState({ habits, changed }) {
  const listeners = createListeners();
  let chosen = "active";
  let covers = 0;

  const current = () => (chosen === "active" && covers > 0 ? habits.stateUnderPrompt : chosen);

  function update(change) {
    const before = current();
    change();
    if (current() === before) return;
    changed();
    listeners.tell(current());
  }

  return {
    current,
    listeners,
    set: (state) => update(() => (chosen = state)),
    ownerIsAway: () => chosen === "background",

    /** As on a phone, the answer reaches the app a moment before the app is active again. */
    async cover(app, answer) {
      update(() => (covers += 1));
      try {
        return await app.waitFor(answer);
      } finally {
        app.soon(() => update(() => (covers -= 1)));
      }
    },

    serviceFor(app) {
      app.onDeath(() => {
        chosen = "active";
        covers = 0;
      });
      return { current, subscribe: (listener) => app.listen(listeners, listener) };
    }
  };
}
