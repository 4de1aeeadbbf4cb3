const KINDS = ["photoAccess", "pickMore", "removal", "biometrics", "notifications"];

export default function createPrompts({ appState, changed }) {
  const queues = Object.fromEntries(KINDS.map((kind) => [kind, []]));
  const shown = [];
  let handler;

  /** An answer can be a function of the prompt, or a promise that keeps the prompt up. */
  function queuedOr(fallback, prompt) {
    const queue = queues[prompt.kind];
    const answer = queue.length ? queue.shift() : fallback;
    return typeof answer === "function" ? answer(prompt) : answer;
  }

  return {
    controls: {
      shown,
      answer: (kind, ...answers) => void queues[kind].push(...answers),
      handle(draw) {
        handler = draw;
      }
    },

    /** Where the system shows nothing, a queued "no" stands for its own silent refusal. */
    unasked: (kind, details) => queuedOr(true, { kind, ...details }),

    async ask(app, kind, details) {
      if (appState.ownerIsAway()) return false;
      const prompt = { kind, ...details };
      shown.push(prompt);
      changed();
      const answer = Promise.resolve().then(() => queuedOr(handler ?? true, prompt));
      return appState.cover(app, answer);
    }
  };
}
