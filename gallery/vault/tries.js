import { FIRST_LOCKOUT_SECONDS, PIN_TRIES } from "../../constants/limits.js";
import { SECOND } from "../../constants/time.js";

const afterFailures = (failures) => ({
  failures,
  wait: failures < PIN_TRIES ? 0 : FIRST_LOCKOUT_SECONDS * SECOND * 2 ** (failures - PIN_TRIES)
});

/**
 * The count of wrong PINs and the wait that it has earned. Anyone can change the date, so what is
 * stored is the wait that is left, and it shrinks only by the time that the app has run.
 */
export default function createTries({ services: { clock } }, secrets) {
  let failures = 0;
  let waitEndsAt = 0;

  const waitLeft = () => Math.max(0, waitEndsAt - clock.uptime());

  function adopt(state) {
    failures = state.failures;
    waitEndsAt = clock.uptime() + state.wait;
  }

  return {
    waitLeft,
    left: () => PIN_TRIES - failures,

    async load() {
      const stored = (await secrets.read("tries").catch(() => ({}))) ?? afterFailures(0);
      // A count that cannot be read is not taken for none.
      adopt(stored.failures >= 0 && stored.wait >= 0 ? stored : afterFailures(PIN_TRIES));
    },

    async countOne() {
      const next = afterFailures(failures + 1);
      await secrets.write("tries", next);
      adopt(next);
    },

    reset() {
      adopt(afterFailures(0));
      return secrets.write("tries", afterFailures(0));
    },

    saveWait: () => secrets.write("tries", { failures, wait: Math.ceil(waitLeft()) })
  };
}
