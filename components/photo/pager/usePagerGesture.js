import { Gesture } from "react-native-gesture-handler";
import { clamp, Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const SLOP = 10;
const DOUBLE_TAP_GAP = 250;
// A drag counts as far as its speed would carry it in this many seconds.
const CARRY = 0.2;
const TURNING_SHARE = 0.35;
const PULLING_DISTANCE = 120;
const END_RESISTANCE = 0.3;

/**
 * Every gesture on a full-screen photo, on the UI thread. A drag is one of three things from its
 * start: it turns the page, moves a zoomed picture, or pulls the picture up or down. `position`
 * counts pages, from `first` to `last`.
 */
export default function usePagerGesture({ zoom, position, pull, stride, first, last, handlers }) {
  const { onTurn, onTap, onPull, onDismiss } = handlers;
  const { isZoomed, isAtSide, move, fling, pinch, endPinch, toggle } = zoom;
  const page = useSharedValue(0);
  const doing = useSharedValue(null);
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const focus = useSharedValue({ x: 0, y: 0 });

  const comeToRest = () => {
    "worklet";
    position.set(withTiming(page.get(), GLIDE));
    pull.set(withTiming(0, GLIDE));
  };

  const turnBy = (carried) => {
    "worklet";
    const step = Math.abs(carried) > TURNING_SHARE * stride ? -Math.sign(carried) : 0;
    const next = clamp(page.get() + step, first, last);
    if (next !== page.get()) scheduleOnRN(onTurn, next);
    page.set(next);
  };

  const drag = Gesture.Pan()
    .minDistance(SLOP)
    .maxPointers(1)
    .onBegin(({ x, y }) => touchDown.set({ x, y }))
    .onStart(({ x, y }) => {
      if (doing.get() === "pinch") return;
      const sideways = x - touchDown.get().x;
      const isSideways = Math.abs(sideways) > Math.abs(y - touchDown.get().y);
      if (isSideways && isAtSide(Math.sign(sideways))) doing.set("turn");
      else doing.set(isZoomed() ? "move" : "pull");
    })
    .onChange(({ changeX, changeY }) => {
      if (doing.get() === "move") move(changeX, changeY);
      if (doing.get() === "pull") {
        pull.set(pull.get() + changeY * (pull.get() < 0 ? END_RESISTANCE : 1));
      }
      if (doing.get() === "turn") {
        const isPastEnd = position.get() < first || position.get() > last;
        position.set(position.get() - (changeX / stride) * (isPastEnd ? END_RESISTANCE : 1));
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isLetGo) => {
      const done = doing.get();
      if (done === "pinch") return;
      doing.set(null);
      const carriedX = translationX + velocityX * CARRY;
      const carriedY = translationY + velocityY * CARRY;
      if (isLetGo && done === "move") fling(velocityX, velocityY);
      // A flick back the other way calls the drag off.
      if (isLetGo && done === "turn" && carriedX * translationX > 0) turnBy(carriedX);
      if (isLetGo && done === "pull" && carriedY * Math.sign(translationY) > PULLING_DISTANCE) {
        if (carriedY > 0 && onDismiss) {
          pull.set(withTiming(pull.get() + PULLING_DISTANCE, GLIDE));
          return scheduleOnRN(onDismiss);
        }
        scheduleOnRN(onPull, carriedY > 0 ? "down" : "up");
      }
      comeToRest();
    });

  const spread = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      doing.set("pinch");
      focus.set({ x: focalX, y: focalY });
      comeToRest();
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // When one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const to = { x: focalX, y: focalY };
      pinch(focus.get(), to, scaleChange);
      focus.set(to);
    })
    .onEnd(() => {
      doing.set(null);
      endPinch(focus.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP)
    .onEnd(({ x, y }, isTapped) => {
      if (isTapped) toggle({ x, y });
    });

  const tap = Gesture.Tap().onEnd((event, isTapped) => {
    if (isTapped) scheduleOnRN(onTap);
  });

  return Gesture.Race(Gesture.Simultaneous(drag, spread), Gesture.Exclusive(doubleTap, tap));
}
