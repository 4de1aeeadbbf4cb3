import { StyleSheet, View } from "react-native";
import { size, space } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";
import useIsCramped from "./useIsCramped.js";

/** A line of a section or a sheet. One that can be pressed ends in a chevron, unless `end` is set. */
export default function Row({ icon, label, detail, color, end, style, ...rest }) {
  const isCramped = useIsCramped();
  const Line = rest.onPress ? Touchable : View;
  const chevron = rest.onPress && <Icon name="chevron-right" color="outline" />;
  return (
    <Line style={[styles.row, rest.disabled && styles.disabled, style]} {...rest}>
      {icon && !isCramped && <Icon name={icon} color={color ?? "secondText"} />}
      <View style={styles.words}>
        <Text color={color}>{label}</Text>
        {detail && (
          <Text variant="small" color="secondText">
            {detail}
          </Text>
        )}
      </View>
      {end === undefined ? chevron : end}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10
  },
  words: { flex: 1 },
  disabled: { opacity: 0.5 }
});
