import { useCallback } from "react";
import { Easing, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";

/**
 * `[time, play]` for a stretch of the script. It rests at its end if it `isOver`, and always under
 * the reduce-motion setting.
 */
export default function usePerformance({ from, to, duration }, isOver = false) {
  const isCalm = useReducedMotion();
  const time = useSharedValue(isOver || isCalm ? to : from);

  const play = useCallback(() => {
    if (isCalm) return;
    time.set(from);
    time.set(withTiming(to, { duration, easing: Easing.linear }));
  }, [time, isCalm, from, to, duration]);
  return [time, play];
}
