import { computed } from "@preact/signals-core";
import { assign, enqueueActions, fromCallback, setup } from "xstate";
import { UNDO_DEPTH } from "../../constants/limits.js";
import { DELETED, KEPT, UNREVIEWED } from "./review.js";

/** Only saving brings new cards, so this is also the most swipes that can wait to be saved. */
export const HAND_SIZE = 5;

/** The cards still to be swiped, top first. */
export const cardsOf = ({ hand, unsaved }) =>
  hand.filter((id) => !unsaved.some((move) => move.id === id));

/** The swipe that Undo would reverse, saved or not. */
export const lastSwipeOf = ({ swipes, unsaved }) =>
  [...swipes, ...unsaved].findLast(
    ({ id }) => !unsaved.some((move) => move.isUndo && move.id === id)
  );

// Cards keep their order, so a photo that arrives meanwhile never slips under the finger.
function deal({ pile, review, hand, swipes }) {
  const ids = new Set([...hand, ...pile.upcoming(HAND_SIZE)]);
  return {
    hand: [...ids].filter((id) => review.stateOf(id) === UNREVIEWED).slice(0, HAND_SIZE),
    swipes: swipes.filter(({ id, verdict }) => review.stateOf(id) === verdict).slice(-UNDO_DEPTH)
  };
}

function outlineOf(pile) {
  const counts = [UNREVIEWED, KEPT, DELETED].map((state) => pile.total(state).count);
  return [counts, pile.upcoming(HAND_SIZE)].join();
}

const watcher = fromCallback(({ input: { pile }, sendBack }) =>
  computed(() => outlineOf(pile)).subscribe(() => sendBack({ type: "CHANGED" }))
);

// Each move joins the store's queue at once, so it is saved even if the owner leaves the deck.
const saver = fromCallback(({ input: { review, report }, receive, sendBack }) =>
  receive(({ move }) =>
    (move.isUndo ? review.takeBack(move) : review.judge(move)).then(
      () => sendBack({ type: "SAVED", move }),
      (error) => {
        report(error);
        sendBack({ type: "FAILED", move });
      }
    )
  )
);

/**
 * One sitting at a `pile`. A `SWIPE` names its photo, so however fast they come none is given to
 * another. A move is `unsaved` until the store answers, and one that fails puts its card back.
 * `swipes` holds the saved ones, and `heard` counts every `SWIPE` that has arrived.
 */
export default setup({
  actors: { watcher, saver },
  guards: {
    isSaving: ({ context }) => context.unsaved.length > 0,
    isSaved: ({ context }) => context.unsaved.length === 0,
    isSpent: ({ context }) => context.hand.length === 0,
    isInHand: ({ context, event }) => cardsOf(context).includes(event.id),
    canUndo: ({ context }) => lastSwipeOf(context) !== undefined
  },
  actions: {
    deal: assign(({ context }) => deal(context)),
    hear: assign({ heard: ({ context }) => context.heard + 1 }),
    save: enqueueActions(({ context, enqueue }, move) => {
      enqueue.assign({ unsaved: [...context.unsaved, move] });
      enqueue.sendTo("saver", { type: "SAVE", move });
    }),
    record: assign(({ context: { hand, swipes }, event: { move } }) =>
      move.isUndo ? { hand: [move.id, ...hand] } : { swipes: [...swipes, move] }
    ),
    stopWaiting: assign({
      unsaved: ({ context, event }) => context.unsaved.filter((move) => move !== event.move)
    })
  }
}).createMachine({
  id: "deck",
  context: ({ input }) => ({ ...input, hand: [], unsaved: [], swipes: [], heard: 0 }),
  entry: "deal",
  invoke: [
    { src: "watcher", input: ({ context }) => context },
    { src: "saver", id: "saver", input: ({ context }) => context }
  ],
  on: {
    SWIPE: [
      {
        guard: "isInHand",
        actions: [
          "hear",
          { type: "save", params: ({ event: { id, verdict } }) => ({ id, verdict }) }
        ]
      },
      { actions: "hear" }
    ],
    UNDO: {
      guard: "canUndo",
      actions: {
        type: "save",
        params: ({ context }) => ({ ...lastSwipeOf(context), isUndo: true })
      }
    }
  },
  initial: "choosing",
  states: {
    choosing: {
      always: [
        { guard: "isSaving", target: "saving" },
        { guard: "isSpent", target: "finished" }
      ],
      on: { CHANGED: { actions: "deal" } }
    },
    saving: {
      always: { guard: "isSaved", target: "choosing" },
      on: {
        SAVED: { actions: ["stopWaiting", "record", "deal"] },
        FAILED: { actions: ["stopWaiting", "deal"] }
      }
    },
    finished: {
      always: { guard: "isSaving", target: "saving" },
      on: { CHANGED: { target: "choosing", actions: "deal" } }
    }
  }
});
