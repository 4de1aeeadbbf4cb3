// A browser has no setImmediate, and slows chains of setTimeout to 4 ms a link.
function throughMessage(run) {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    run();
  };
  port2.postMessage(null);
}

const schedule = globalThis.setImmediate ?? throughMessage;

/** Resolves in a later turn of the event loop, as an answer from native code does. */
export const nextTurn = () => new Promise((resolve) => schedule(resolve));

export const realDelay = (delay) => new Promise((resolve) => setTimeout(resolve, delay));
