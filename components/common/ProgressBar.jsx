import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";

/** `value` out of `total`. `label` is for screen readers. */
export default function ProgressBar({ value, total, label, style }) {
  const percent = total ? Math.min(100, (100 * value) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <LinearGradient
        colors={[colors.rose, colors.peach]}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.s,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.line
  },
  fill: { height: "100%", borderRadius: radius.round }
});
