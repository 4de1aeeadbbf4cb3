import { createActor } from "xstate";
import deckMachine, { cardsOf } from "../../../gallery/cleanup/deckMachine.js";

/** A running deck, as its screen would drive it. */
export default function openDeck({ cleanup, gallery }, key) {
  const pile = cleanup.pile(key);
  const input = { pile, review: cleanup.review, report: gallery.report };
  const actor = createActor(deckMachine, { input }).start();
  const cards = () => cardsOf(actor.getSnapshot().context);

  return {
    actor,
    pile,
    cards,
    isFinished: () => actor.getSnapshot().matches("finished"),
    undo: () => actor.send({ type: "UNDO" }),

    /** Swipes the top card and gives its id, without waiting for the save. */
    swipe(verdict, id = cards()[0]) {
      actor.send({ type: "SWIPE", id, verdict });
      return id;
    }
  };
}
