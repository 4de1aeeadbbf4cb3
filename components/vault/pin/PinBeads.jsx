import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import colors from "../../../constants/colors.js";
import { space } from "../../../constants/layout.js";
import { MIN_PIN_LENGTH } from "../../../constants/limits.js";

const aside = (translateX) => ({ transform: [{ translateX }] });
const SHAKE = {
  animationName: { "20%": aside(-10), "40%": aside(10), "60%": aside(-6), "80%": aside(6) },
  animationDuration: 320
};

/** A bead for each digit typed. They never hint at how long the real PIN is. */
export default function PinBeads({ count, isRefused }) {
  const { t } = useTranslation("vault");
  const isStill = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t("pin.typed", { count })}
      style={[styles.beads, isRefused && !isStill && SHAKE]}
    >
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, count) }, (_, at) => (
        <View key={at} style={[styles.bead, at < count && styles.typed]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  beads: { height: 32, flexDirection: "row", alignItems: "center", gap: space.l },
  bead: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: space.xs,
    transform: [{ rotate: "45deg" }]
  },
  typed: { borderColor: colors.accent, backgroundColor: colors.accent }
});
