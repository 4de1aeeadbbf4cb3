import { Checkbox } from "expo-checkbox";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size } from "../../constants/layout.js";

/** Only a mark: the photo or heading that holds it is the control. */
export default function SelectionMark({ isSelected, isOnPicture, style }) {
  return (
    <View
      aria-hidden
      inert
      style={[styles.ring, isSelected && styles.filled, isOnPicture && styles.onPicture, style]}
    >
      {isSelected && <Checkbox value color={colors.accent} style={styles.tick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: size.icon,
    height: size.icon,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.outline,
    pointerEvents: "none"
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  onPicture: { borderColor: colors.onAccent, boxShadow: `0 0 2px 1px ${colors.scrim}` },
  tick: { width: size.smallIcon, height: size.smallIcon }
});
