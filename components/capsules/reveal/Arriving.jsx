import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { space } from "../../../constants/layout.js";
import { CUES, during, slowing } from "../scene/script.js";

const RISE = space.gutter;

/** What lies below the chest, and slides in once the prints are out. */
export default function Arriving({ time, style, children }) {
  const arriving = useAnimatedStyle(() => {
    const arrived = slowing(during(time.get(), CUES.note));
    return { opacity: arrived, transform: [{ translateY: RISE * (1 - arrived) }] };
  });
  return <Animated.View style={[styles.centred, style, arriving]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" }
});
