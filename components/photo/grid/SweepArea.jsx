import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, scrollTo, useFrameCallback, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const LONG_PRESS = 350;
const SLOP = 12;
const EDGE = 72;
const POINTS_PER_MILLISECOND = 1.4;
const LONGEST_FRAME = 50;

/** Drag-select: after a long press, or sideways once selecting. It scrolls at the top and bottom. */
export default function SweepArea({ selection, gridWindow, scrollRef, offset, height, children }) {
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const finger = useSharedValue(null);

  const sweepTo = useCallback(
    (x, y) => selection.sweepTo(gridWindow.layout.peek().indexAt(x, y)),
    [selection, gridWindow]
  );

  const scrollAtEdges = useCallback(
    ({ timeSincePreviousFrame }) => {
      "worklet";
      if (!finger.get()) return;
      const { x, y } = finger.get();
      const depth = clamp((y - clamp(y, EDGE, height - EDGE)) / EDGE, -1, 1);
      if (!depth) return;
      const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME);
      const step = depth * Math.abs(depth) * POINTS_PER_MILLISECOND * elapsed;
      scrollTo(scrollRef, 0, Math.max(0, offset.get() + step), false);
      scheduleOnRN(sweepTo, x, y + offset.get());
    },
    [finger, height, offset, scrollRef, sweepTo]
  );
  const { setActive } = useFrameCallback(scrollAtEdges, false);

  const gesture = useMemo(() => {
    function begin(x, y, toggles) {
      const { indexAt, list } = gridWindow.layout.peek();
      const index = indexAt(x, y);
      if (!Number.isInteger(index)) return;
      selection.beginSweep(index, !(toggles && selection.has(list.at(index))));
      setActive(true);
    }

    function end() {
      setActive(false);
      requestAnimationFrame(selection.endSweep);
    }

    const sweep = (toggles) =>
      Gesture.Pan()
        .maxPointers(1)
        .onBegin(({ x, y }) => touchDown.set({ x, y }))
        .onStart(() => {
          finger.set(null);
          scheduleOnRN(begin, touchDown.get().x, touchDown.get().y + offset.get(), toggles);
        })
        .onUpdate(({ x, y }) => {
          // A finger that only rests near an edge must not scroll.
          const moved = Math.hypot(x - touchDown.get().x, y - touchDown.get().y);
          if (!finger.get() && moved < SLOP) return;
          finger.set({ x, y: clamp(y, 0, height) });
          scheduleOnRN(sweepTo, x, finger.get().y + offset.get());
        })
        .onEnd(() => {
          finger.set(null);
          scheduleOnRN(end);
        });

    return Gesture.Race(
      sweep(false).enabled(Boolean(selection)).activateAfterLongPress(LONG_PRESS),
      sweep(true)
        .enabled(Boolean(selection?.isActive))
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
    );
  }, [selection, gridWindow, height, offset, finger, touchDown, setActive, sweepTo]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 }
});
