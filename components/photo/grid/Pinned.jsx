import { StyleSheet } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import { HEADING_HEIGHT } from "./MonthHeading.jsx";

/** Holds a section's heading at the top of the grid until the next one pushes it away. */
export default function Pinned({ section, offset, children }) {
  const { top, bottom } = section;
  const pushed = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(offset.get(), top, bottom - HEADING_HEIGHT) - offset.get() }]
  }));
  return <Animated.View style={[styles.pinned, pushed]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", top: 0, width: "100%", height: HEADING_HEIGHT }
});
