import { StyleSheet } from "react-native";
import { size, space } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

export default function FooterAction({ icon, label, color, disabled, ...rest }) {
  return (
    <Touchable disabled={disabled} style={[styles.action, disabled && styles.disabled]} {...rest}>
      <Icon name={icon} color={color} />
      <Text variant="caption" centered color={color} numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    minHeight: size.bar,
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.hair,
    paddingVertical: space.s
  },
  disabled: { opacity: 0.35 }
});
