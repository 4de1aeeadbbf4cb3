import { and, assign, not, setup } from "xstate";
import { VAULT_IDLE_MINUTES } from "../../constants/limits.js";
import { MINUTE, SECOND } from "../../constants/time.js";

const IDLE = VAULT_IDLE_MINUTES * MINUTE;
// A prompt's answer reaches the app a moment before the app is in front again.
const RETURN_FROM_PROMPT = 3 * SECOND;

/** A state that locks after `limit`. Timers stand still while the app is away, so it also looks. */
const lasting = (limit, exits, on) => ({
  entry: "noteTime",
  after: { [limit]: "#locked" },
  always: exits,
  on: {
    MOVED: [{ guard: { type: "hasLasted", params: limit }, target: "#locked" }, ...exits],
    ...on
  }
});

const whenFound = (phase) => ({ guard: ({ event }) => event.phase === phase, target: `.${phase}` });

/** Whether the vault is open, and whether a PIN may be tried. `MOVED` is any change in presence. */
export default setup({
  actions: {
    noteTime: assign(({ context: { clock } }) => ({ uptime: clock.uptime(), date: clock.now() }))
  },
  guards: {
    // Uptime stops while the phone sleeps and the date can be set back, so either one is enough.
    hasLasted: ({ context: { clock, uptime, date } }, limit) =>
      Math.max(clock.uptime() - uptime, Math.abs(clock.now() - date)) >= limit
  }
}).createMachine({
  id: "vaultLock",
  type: "parallel",
  context: ({ input }) => ({ clock: input.clock }),
  states: {
    door: {
      initial: "checking",
      on: {
        FOUND: ["unreadable", "unset", "keyless", "locked"].map(whenFound),
        PIN_ACCEPTED: ".unlocked",
        RECOGNISED: ".unlocked.returning"
      },
      states: {
        checking: {},
        unreadable: {},
        unset: {},
        keyless: {},
        locked: { id: "locked" },
        unlocked: {
          initial: "inFront",
          on: { LOCK: "locked" },
          states: {
            inFront: lasting(
              IDLE,
              [
                { guard: and(["isAway", "promptHidesApp"]), target: "underPrompt" },
                { guard: "isAway", target: "#locked" }
              ],
              { TOUCHED: { target: "inFront", reenter: true } }
            ),
            underPrompt: lasting(IDLE, [
              { guard: not("isAway"), target: "inFront" },
              { guard: not("promptHidesApp"), target: "returning" }
            ]),
            returning: lasting(RETURN_FROM_PROMPT, [
              { guard: not("isAway"), target: "inFront" },
              { guard: "promptHidesApp", target: "underPrompt" }
            ])
          }
        }
      }
    },
    pinPad: {
      initial: "ready",
      on: { COUNTED: [{ guard: "mustWait", target: ".barred" }, { target: ".ready" }] },
      states: {
        ready: {},
        barred: {
          after: {
            nextSave: [
              { guard: "mustWait", target: "barred", reenter: true, actions: "saveWait" },
              { target: "ready", actions: "saveWait" }
            ]
          }
        }
      }
    }
  }
});
