import { useState } from "react";

/**
 * A question put by an overlay of one's own. `await ask(question)` gives the answer, or null, only
 * once the overlay has gone, so that another can follow it.
 */
export default function useAsking() {
  const [asked, setAsked] = useState(null);
  const answer = (value) => setAsked((now) => now && { ...now, isOpen: false, value });

  return {
    question: asked?.question,
    /** Differs for one asked while the last is still fading. */
    number: asked?.number,
    answer,
    ask: (question = {}) =>
      new Promise((resolve) =>
        setAsked((last) => ({ number: (last?.number ?? 0) + 1, question, resolve, isOpen: true }))
      ),
    overlay: {
      visible: Boolean(asked?.isOpen),
      onClose: () => asked.isOpen && answer(null),
      onClosed() {
        setAsked(null);
        asked.resolve(asked.value);
      }
    }
  };
}
