import { StyleSheet } from "react-native";
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import useSignal from "../../../contexts/useSignal.js";
import MonthHeading, { HEADING_HEIGHT } from "./MonthHeading.jsx";

/** Holds a section's heading at the top of the grid until the next one pushes it away. */
export default function PinnedHeading({ gridWindow, offset, ...heading }) {
  const section = useSignal(gridWindow.pinnedSection);
  if (!section) return null;
  return (
    <Pinned key={section.month.key} section={section} offset={offset}>
      <MonthHeading month={section.month} {...heading} />
    </Pinned>
  );
}

function Pinned({ section, offset, children }) {
  const { top, bottom } = section;
  // Derived, so that the view is left alone in the many frames where this stays zero.
  const push = useDerivedValue(
    () => clamp(offset.get(), top, bottom - HEADING_HEIGHT) - offset.get()
  );
  const pushed = useAnimatedStyle(() => ({ transform: [{ translateY: push.get() }] }));
  return <Animated.View style={[styles.pinned, pushed]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", top: 0, width: "100%", height: HEADING_HEIGHT }
});
