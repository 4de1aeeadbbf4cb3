import { useLayoutEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const WHOLE_TURN = { duration: 720, easing: Easing.inOut(Easing.quad) };
const LET_GO = { duration: 420, easing: Easing.out(Easing.quad) };
// Under reduce-motion a leaf only fades, which is no motion.
const FADE = { duration: 180, reduceMotion: ReduceMotion.Never };
const SLOP = 12;
// A drag of this many page widths would turn a page all the way.
const FULL_DRAG = 1.4;
const TURNING_SHARE = 0.25;
// A drag counts as far as its speed would carry it in this many seconds.
const CARRY = 0.2;
const LAST_PAGE_LIFT = 0.12;

/**
 * `position` counts pages, with a fraction while one turns. It follows the finger, and `page` when
 * something else changes that. `isDragging()` tells the end of a drag from a tap.
 */
export default function useTurning({ page, lastPage, width, onTurn }) {
  const isCalm = useReducedMotion();
  const position = useSharedValue(page);
  const goal = useSharedValue(page);
  const dragging = useSharedValue(0);

  useLayoutEffect(() => {
    if (goal.get() === page) return;
    goal.set(page);
    position.set(clamp(position.get(), page - 1, Math.min(page + 1, lastPage)));
    position.set(withTiming(page, isCalm ? FADE : WHOLE_TURN));
  }, [page, lastPage, goal, position, isCalm]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .maxPointers(1)
    .onStart(() => dragging.set(1))
    .onChange(({ changeX }) => {
      const least = Math.max(0, goal.get() - 1);
      const most = Math.min(lastPage + LAST_PAGE_LIFT, goal.get() + 1);
      position.set(clamp(position.get() - changeX / (width * FULL_DRAG), least, most));
    })
    .onEnd(({ translationX, velocityX }, isLetGo) => {
      const direction = Math.sign(translationX);
      const carried = (translationX + velocityX * CARRY) * direction;
      const next = clamp(goal.get() - direction, 0, lastPage);
      if (isLetGo && carried > width * TURNING_SHARE && next !== goal.get()) {
        goal.set(next);
        scheduleOnRN(onTurn, next);
      }
      position.set(withTiming(goal.get(), isCalm ? FADE : LET_GO));
      dragging.set(withTiming(0, FADE));
    });

  return { position, gesture, isDragging: () => dragging.get() > 0 };
}
