import { setup } from "xstate";
import { MINUTE, SECOND } from "../../constants/time.js";

/** When to send. It is told of every change in its guards by `CHANGED`. */
export default setup({
  delays: { gathering: 2 * SECOND, rest: MINUTE }
}).createMachine({
  id: "sortQueue",
  initial: "idle",
  states: {
    idle: {
      tags: "settled",
      always: [
        { guard: "mustBackOff", target: "backingOff" },
        { guard: "canSend", target: "gathering" }
      ],
      on: { CHANGED: { target: "idle", reenter: true } }
    },
    gathering: {
      always: { guard: "batchIsComplete", target: "sending" },
      after: { gathering: "sending" },
      on: { CHANGED: { guard: "batchIsComplete", target: "sending" } }
    },
    sending: {
      invoke: {
        src: "sendBatch",
        onDone: "idle",
        onError: { target: "resting", actions: "report" }
      }
    },
    backingOff: {
      tags: "settled",
      after: { backoff: "sending" },
      // Timers stand still while the app is away.
      on: { RESUMED: "idle" }
    },
    resting: {
      tags: "settled",
      after: { rest: "idle" },
      on: { RESUMED: "idle" }
    }
  }
});
