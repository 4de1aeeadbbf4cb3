import { StyleSheet } from "react-native";
import { radius, size } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

/** A button that shows only an icon. `label` is for screen readers. */
export default function GlyphButton({ icon, label, color, iconSize, disabled, style, ...rest }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round
  },
  disabled: { opacity: 0.35 }
});
