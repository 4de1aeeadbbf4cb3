import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  withTiming
} from "react-native-reanimated";
import { cardsInSight } from "./dragRules.js";

const RETURN = { mass: 1, stiffness: 320, damping: 26 };
const RISE = { duration: 160, easing: Easing.out(Easing.quad) };
const STAMP = { duration: 80 };
const FLIGHT = { shortest: 140, longest: 280 };
// The card beneath starts to rise while the top one is still held.
const EARLY_RISE = 0.6;

/**
 * Moves one card: under the finger, off to a side, or to its `depth` in the pile. It starts at
 * `place`, or `offstage` on the `side` it was swiped to.
 */
export default function useCardMotion({ id, table, place, side, offstage }) {
  const { dealt, throws, held } = table;
  const x = useSharedValue(side * offstage);
  const y = useSharedValue(0);
  const lean = useSharedValue(side);
  const depth = useSharedValue(Math.max(0, place));

  useAnimatedReaction(
    () => ({ at: cardsInSight(dealt.get(), throws.get()).indexOf(id), finger: held.get() }),
    ({ at, finger }, before) => {
      if (finger?.id === id && at === 0) {
        x.set(finger.x);
        y.set(finger.y);
        lean.set(finger.lean);
        if (before?.at !== 0) depth.set(withTiming(0, RISE));
      } else if (finger && finger.id !== id && at === 1 && before?.at === 1) {
        depth.set(1 - EARLY_RISE * Math.abs(finger.lean));
      } else if (at >= 0 && (at !== before?.at || (before.finger && !finger))) {
        x.set(withSpring(0, RETURN));
        y.set(withSpring(0, RETURN));
        lean.set(withTiming(0, RISE));
        depth.set(withTiming(at, RISE));
      } else if (at < 0 && at !== before?.at) {
        const thrown = throws.get().find((each) => each.id === id);
        if (!thrown) return;
        const distance = Math.abs(thrown.side * offstage - x.get());
        const atItsSpeed = (1000 * distance) / Math.max(1, thrown.side * thrown.velocityX);
        const duration = clamp(atItsSpeed, FLIGHT.shortest, FLIGHT.longest);
        // A card that is already moving keeps its pace. One at rest gathers it.
        const flight = { duration, easing: atItsSpeed < 1000 ? Easing.linear : Easing.quad };
        x.set(withTiming(thrown.side * offstage, flight));
        y.set(withTiming(y.get() + (thrown.velocityY * duration) / 1000, flight));
        lean.set(withTiming(thrown.side, STAMP));
        depth.set(withTiming(0, STAMP));
      }
    }
  );

  return { x, y, lean, depth };
}
