import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";

/** Numbered steps. `current` is an index into `labels`. */
export default function Steps({ labels, current }) {
  const { t } = useTranslation();
  const place = t("step", { step: current + 1, total: labels.length });

  return (
    <View accessible role="img" aria-label={`${place}: ${labels[current]}`} style={styles.steps}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.line, index > 0 && threadTo(index, current)]} />
            <View style={[styles.bead, index <= current && styles.reached]}>
              {index < current ? (
                <Icon name="check" size={16} color="onAccent" />
              ) : (
                <Text
                  variant="caption"
                  strong
                  color={index === current ? "onAccent" : "secondText"}
                  maxFontSizeMultiplier={1.3}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            <View
              style={[styles.line, index < labels.length - 1 && threadTo(index + 1, current)]}
            />
          </View>
          <Text
            variant="caption"
            centered
            strong={index === current}
            color={index === current ? "text" : "secondText"}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const threadTo = (step, current) => ({
  backgroundColor: step <= current ? colors.rose : colors.line
});

const styles = StyleSheet.create({
  steps: { flexDirection: "row", paddingHorizontal: space.list, paddingVertical: space.s },
  step: { flex: 1, gap: space.xs },
  track: { flexDirection: "row", alignItems: "center", gap: space.xs },
  line: { flex: 1, height: space.hair },
  bead: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.chip
  },
  reached: { backgroundColor: colors.accent }
});
