import { StyleSheet, View } from "react-native";
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";

const FADE = { duration: 160 };
const FADING_PULL = 100;

/** A bar over the `"top"` or `"bottom"` edge of a photo. It fades as the photo is pulled down. */
export default function NightBar({ edge, isShown, pull, onLayout, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const presence = useDerivedValue(() => withTiming(isShown ? 1 : 0, FADE));
  const faded = useAnimatedStyle(() => ({
    opacity: presence.get() * clamp(1 - pull.get() / FADING_PULL, 0, 1),
    display: presence.get() > 0 ? "flex" : "none"
  }));
  const placed =
    edge === "top" ? { top: 0, paddingTop: top } : { bottom: 0, paddingBottom: bottom };

  return (
    <Animated.View onLayout={onLayout} style={[styles.bar, placed, faded]}>
      <View style={styles.shade} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", width: "100%", paddingHorizontal: space.xs },
  // Dark enough for the second text to keep its contrast over a white screenshot.
  shade: { position: "absolute", inset: 0, opacity: 0.94, backgroundColor: colors.night }
});
