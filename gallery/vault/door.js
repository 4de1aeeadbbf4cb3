import { batch, signal } from "@preact/signals-core";
import { createActor } from "xstate";
import { SECOND } from "../../constants/time.js";
import lockMachine from "./lockMachine.js";

const SAVE_WAIT_EVERY = 5 * SECOND;

/** Runs the lock's machine. The key is in memory, and the screen guarded, only while it is open. */
export default function createDoor({ services, presence, report }, { waitLeft, saveWait }) {
  const { clock, screenGuard } = services;
  const { promptHidesApp, departures } = presence;
  const phase = signal("checking");
  const isBarred = signal(false);
  const key = signal(null);

  const isAway = () => presence.state.peek() === "background";

  const actor = createActor(
    lockMachine.provide({
      guards: { isAway, promptHidesApp, mustWait: () => waitLeft() > 0 },
      delays: { nextSave: () => Math.min(waitLeft(), SAVE_WAIT_EVERY) },
      actions: { saveWait }
    }),
    { clock, input: { clock } }
  );

  function send(type, fields) {
    if (actor.getSnapshot().status === "active") actor.send({ type, ...fields });
  }

  function shutUnlessOpen() {
    if (phase.peek() === "unlocked" || !key.peek()) return;
    key.value = null;
    screenGuard.release().catch(report);
  }

  actor.subscribe((snapshot) =>
    batch(() => {
      phase.value = snapshot.matches({ door: "unlocked" }) ? "unlocked" : snapshot.value.door;
      isBarred.value = snapshot.matches({ pinPad: "barred" });
      shutUnlessOpen();
    })
  );
  actor.start();

  const watchers = [presence.isPrompting, presence.state].map((part) =>
    part.subscribe(() => send("MOVED"))
  );

  return {
    phase,
    isBarred,
    key,
    send,

    /** Opens with the key that `earnKey` gives, unless the owner has left in the meantime. */
    async open(event, earnKey) {
      const departuresBefore = departures();
      const earned = await earnKey();
      if (!earned) return;
      await screenGuard.protect().catch(report);
      batch(() => {
        key.value = earned;
        if (departures() === departuresBefore) send(event);
        else send("FOUND", { phase: "locked" });
        shutUnlessOpen();
      });
    },

    close() {
      send("LOCK");
      watchers.forEach((stop) => stop());
      actor.stop();
    }
  };
}
