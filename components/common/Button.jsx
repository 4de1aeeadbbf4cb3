import { ActivityIndicator, StyleSheet } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const KINDS = {
  primary: { fill: "accent", ink: "onAccent" },
  keep: { fill: "keep", ink: "onAccent" },
  soft: { fill: "chip", ink: "text" },
  text: { fill: "clear", ink: "accent" }
};

export default function Button({ label, icon, kind = "primary", busy, disabled, style, ...rest }) {
  const isText = kind === "text";
  const { fill, ink } = disabled
    ? { fill: isText ? "clear" : "disabled", ink: isText ? "outline" : "secondText" }
    : KINDS[kind];

  return (
    <Touchable
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      style={[styles.button, isText && styles.text, { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text
        strong
        centered
        color={ink}
        maxFontSizeMultiplier={isText ? 1.4 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.button
  },
  text: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.m },
  label: { flexShrink: 1 }
});
