import { nextTurn, realDelay } from "./nextTurn.js";

const never = () => new Promise(() => {});

/** One run of the app. Once it is dead its calls never settle and change nothing. */
export default function createAppProcess({ calls, callDelay, faults, memory }) {
  const lastActs = [];
  let isAlive = true;
  let inFlight = 0;
  let started = 0;
  let idleWaiters = [];

  function begin() {
    inFlight += 1;
    started += 1;
  }

  function wakeIdleWaiters() {
    idleWaiters.forEach((wake) => wake());
    idleWaiters = [];
  }

  function end() {
    inFlight -= 1;
    if (inFlight === 0) wakeIdleWaiters();
  }

  function ensureAlive() {
    if (!isAlive) throw new Error("The app was killed");
  }

  async function track(work) {
    if (!isAlive) return never();
    begin();
    try {
      const result = await work();
      return isAlive ? result : never();
    } catch (error) {
      if (isAlive) throw error;
      return never();
    } finally {
      end();
    }
  }

  async function answer(name, method, args) {
    calls[name] += 1;
    await (callDelay ? realDelay(callDelay) : nextTurn());
    const gate = faults.gate(name);
    if (gate) await app.waitFor(gate);
    ensureAlive();
    faults.throwIfDue(name);
    try {
      return await method(...args);
    } finally {
      await memory.save();
    }
  }

  const app = {
    get isAlive() {
      return isAlive;
    },

    track,

    /** Turns plain functions into calls to the phone: counted, late, and open to faults. */
    service(serviceName, methods) {
      const asCall = ([methodName, method]) => {
        const name = `${serviceName}.${methodName}`;
        calls[name] ??= 0;
        return [methodName, (...args) => track(() => answer(name, method, args))];
      };
      return Object.fromEntries(Object.entries(methods).map(asCall));
    },

    /** Within a call: waits for the owner or a test, which does not count as being busy. */
    async waitFor(promise) {
      end();
      try {
        return await promise;
      } finally {
        begin();
        ensureAlive();
      }
    },

    /** Within a call: makes one lasting change, before or after which the app may be killed. */
    write(change) {
      killIfDue();
      ensureAlive();
      const result = change();
      faults.countWrite();
      killIfDue();
      ensureAlive();
      return result;
    },

    /** Runs in a later turn, once the answer of the call at hand has reached the app. */
    soon(run) {
      track(async () => {
        await memory.save();
        await nextTurn();
        if (isAlive) run();
      });
    },

    listen(listeners, listener) {
      if (!isAlive) return () => {};
      const stop = listeners.subscribe(listener);
      lastActs.push(stop);
      return stop;
    },

    onDeath: (run) => void lastActs.push(run),

    kill() {
      isAlive = false;
      lastActs.splice(0).forEach((run) => run());
      wakeIdleWaiters();
    },

    async settle() {
      for (let seen; isAlive && (inFlight > 0 || seen !== started); await nextTurn()) {
        if (inFlight > 0) await new Promise((resolve) => idleWaiters.push(resolve));
        seen = started;
      }
    }
  };

  function killIfDue() {
    if (isAlive && faults.takeKill()) app.kill();
  }

  return app;
}
