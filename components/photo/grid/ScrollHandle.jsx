import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import colors from "../../../constants/colors.js";
import { radius, shadow, size, space } from "../../../constants/layout.js";
import useFormat from "../../../contexts/useFormat.js";
import useLive from "../../../contexts/useLive.js";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";
import useChangedWithin from "./useChangedWithin.js";

const LINGER = 2000;
const OUT_OF_SIGHT = 2 * size.touch;

/** Slides in while the grid scrolls. Dragging it crosses the whole list and names the month. */
export default function ScrollHandle({ gridWindow, layout, offset, isHeld, onHold, onMove }) {
  const format = useFormat();
  const monthKey = useLive(
    () => isHeld && gridWindow.topSection.value.month.key,
    [gridWindow, isHeld]
  );
  const { maxOffset } = layout;
  const top = layout.headingHeight + space.xs;
  const travel = Math.max(1, layout.height - top - size.bar - space.gutter);
  const heldAt = useSharedValue(null);
  const grabbedAt = useSharedValue({ share: 0, y: 0 });
  const hasMoved = useChangedWithin(gridWindow.row, LINGER);

  // As state, so that positions which arrive faster than the grid draws are skipped.
  const [share, setShare] = useState(null);
  const move = useEffectEvent(() => onMove(Math.round(share * maxOffset)));
  useEffect(() => {
    if (share !== null) move();
  }, [share]);

  const isShown = useDerivedValue(() => hasMoved || heldAt.get() !== null);
  const away = useDerivedValue(() => withTiming(isShown.get() ? 0 : OUT_OF_SIGHT));
  // Whole, so that in a long list most frames leave the view alone.
  const down = useDerivedValue(() =>
    Math.round(travel * (heldAt.get() ?? clamp(offset.get() / maxOffset, 0, 1)))
  );
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: away.get() }, { translateY: down.get() }]
  }));

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(1)
        .onBegin(({ absoluteY }) => {
          heldAt.set(clamp(offset.get() / maxOffset, 0, 1));
          grabbedAt.set({ share: heldAt.get(), y: absoluteY });
          scheduleOnRN(setShare, null);
        })
        .onStart(() => scheduleOnRN(onHold, true))
        .onUpdate(({ absoluteY }) => {
          const grab = grabbedAt.get();
          heldAt.set(clamp(grab.share + (absoluteY - grab.y) / travel, 0, 1));
          scheduleOnRN(setShare, heldAt.get());
        })
        .onFinalize(() => {
          heldAt.set(null);
          scheduleOnRN(onHold, false);
        }),
    [offset, maxOffset, travel, heldAt, grabbedAt, onHold]
  );

  return (
    <Animated.View aria-hidden style={[styles.slider, { top }, placed]}>
      {monthKey && (
        <View testID="scroll-month" style={styles.bubble}>
          <Text variant="hand" color="nightText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {format.month(monthKey)}
          </Text>
        </View>
      )}
      <GestureDetector gesture={drag}>
        <View testID="scroll-handle" collapsable={false} style={styles.grip}>
          <Icon name="unfold-more-horizontal" color="accent" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slider: {
    position: "absolute",
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xl
  },
  bubble: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.text
  },
  grip: {
    width: size.touch,
    height: size.bar,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: space.xs,
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.raised
  }
});
