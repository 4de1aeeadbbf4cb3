import { useLayoutEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { HAND_SIZE } from "../../../gallery/cleanup/deckMachine.js";
import { cardsInSight, leanOf, sideOf } from "./dragRules.js";

const SLOP = 8;

/**
 * Decides on the UI thread which card is on top, so the next one can be taken the instant the last
 * is let go, however busy JavaScript is. One gesture serves the whole pile, so a card in flight
 * catches no touch. `handlers` must keep its identity.
 */
export default function useThrows(ids, heard, handlers) {
  const dealt = useSharedValue({ ids, heard });
  const throws = useSharedValue([]);
  const held = useSharedValue(null);
  // A gesture's own translation leaves out its first move, which can be most of a quick flick.
  const touchDown = useSharedValue({ x: 0, y: 0 });

  useLayoutEffect(() => dealt.set({ ids, heard }), [dealt, ids, heard]);

  return useMemo(() => {
    const { onThrow, onDecisive, onOpen } = handlers;

    const topCard = () => {
      "worklet";
      return cardsInSight(dealt.get(), throws.get())[0];
    };

    const throwTop = (side, velocityX, velocityY) => {
      "worklet";
      const id = topCard();
      if (id === undefined) return;
      const earlier = throws.get().slice(0, HAND_SIZE);
      const number = (earlier[0]?.number ?? 0) + 1;
      throws.set([{ id, number, side, velocityX, velocityY }].concat(earlier));
      scheduleOnRN(onThrow, id, side);
    };

    const openTop = () => {
      "worklet";
      if (topCard() !== undefined) scheduleOnRN(onOpen, topCard());
    };

    const travelOf = ({ x, y }) => {
      "worklet";
      return { x: x - touchDown.get().x, y: y - touchDown.get().y };
    };

    const drag = Gesture.Pan()
      .minDistance(SLOP)
      .maxPointers(1)
      .onBegin(({ x, y }) => touchDown.set({ x, y }))
      .onStart(() => held.set({ id: topCard(), x: 0, y: 0, lean: 0 }))
      .onUpdate((event) => {
        const { x, y } = travelOf(event);
        const before = held.get();
        const lean = leanOf(x, y);
        if (Math.abs(lean) === 1 && lean !== before.lean) scheduleOnRN(onDecisive);
        held.set({ id: before.id, x, y, lean });
      })
      .onEnd((event, isLetGo) => {
        const { x, y } = travelOf(event);
        // The pile can change under the finger, by an undo or a deletion outside the app.
        const side = isLetGo && held.get().id === topCard() ? sideOf(x, y, event.velocityX) : 0;
        if (side) throwTop(side, event.velocityX, event.velocityY);
        held.set(null);
      });

    const tap = Gesture.Tap()
      .maxDistance(SLOP)
      .onEnd((event, isTapped) => {
        if (isTapped) openTop();
      });

    return {
      table: { dealt, throws, held },
      gesture: Gesture.Race(drag, tap),
      throwTop: (side) => scheduleOnUI(throwTop, side, 0, 0),
      openTop: () => scheduleOnUI(openTop)
    };
  }, [dealt, throws, held, touchDown, handlers]);
}
