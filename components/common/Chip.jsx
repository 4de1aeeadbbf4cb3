import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import useFormat from "../../contexts/useFormat.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const WORDS = { variant: "small", maxFontSizeMultiplier: 1.4 };

/** With `selected` true or false it is one of a set of choices; without, a small button. */
export default function Chip({ label, icon, count, selected, style, ...rest }) {
  const format = useFormat();
  const ink = selected ? "onAccent" : "text";
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={size.smallIcon} color={ink} />}
        <Text {...WORDS} strong color={ink} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text {...WORDS} color={selected ? ink : "secondText"}>
            {format.count(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.s,
    borderRadius: radius.chip,
    backgroundColor: colors.chip
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 }
});
