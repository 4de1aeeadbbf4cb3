import { batch, signal } from "@preact/signals-core";
import { createActor } from "xstate";
import { SECOND } from "../../constants/time.js";
import lockMachine from "./lockMachine.js";

const SAVE_WAIT_EVERY = 5 * SECOND;

/** Runs the lock's machine. The key is in memory, and the screen guarded, only while it is open. */
export default function createDoor({ services, presence, report }, { waitLeft, saveWait }) {
  const { clock, screenGuard, phone } = services;
  const phase = signal("checking");
  const isBarred = signal(false);
  const key = signal(null);
  const returns = signal(0);
  let departures = 0;

  const isAway = () => presence.state.peek() === "background";
  // Under a prompt iOS is only inactive, so there the background always means that the owner left.
  const promptHidesApp = () => phone.os === "android" && presence.isPrompting.peek();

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

  const watchers = [
    presence.isPrompting.subscribe(() => send("MOVED")),
    presence.state.subscribe((state) => {
      send("MOVED");
      if (isAway() && !promptHidesApp()) departures++;
      if (state === "active") returns.value = departures;
    })
  ];

  return {
    phase,
    isBarred,
    key,
    send,

    /** Grows each time the owner comes back to the app, but not from a prompt of its own. */
    returns,

    /** Opens with the key that `earnKey` gives, unless the owner has left in the meantime. */
    async open(event, earnKey) {
      const departuresBefore = departures;
      const earned = await earnKey();
      if (!earned) return;
      await screenGuard.protect().catch(report);
      batch(() => {
        key.value = earned;
        if (departures === departuresBefore) send(event);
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
