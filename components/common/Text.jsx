import { Children } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import type, { fonts } from "../../constants/type.js";

// Caveat has no U+02BB, and sets U+02BC so wide that it splits its word. The joiner keeps an
// Uzbek date, 2026-yil 22-iyun, from breaking before its month.
const inCaveat = (part) =>
  typeof part === "string"
    ? part
        .replaceAll("ʻ", "‘")
        .replaceAll("ʼ", "’")
        .replace(/-yil \d+-/g, "$&\u2060")
    : part;

/** `variant` is a name in constants/type.js, and `color` one in constants/colors.js. */
export default function Text({
  variant = "body",
  color = "text",
  strong,
  centered,
  style,
  children,
  ...rest
}) {
  const isHand = type[variant].fontFamily === fonts.hand;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // A phone's Text ignores `aria-live`.
      accessibilityLiveRegion={rest.role === "alert" ? "polite" : rest["aria-live"]}
      style={[
        styles.text,
        type[variant],
        { color: colors[color] },
        isHand ? styles.hand : strong && styles.strong,
        centered && styles.centered,
        rest.adjustsFontSizeToFit && styles.fitted,
        style
      ]}
      {...rest}
    >
      {isHand ? Children.map(children, inCaveat) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  // In a browser, one long word would otherwise widen its row past the screen.
  text: { minWidth: 0 },
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: "center" },
  // If rounding leaves a set line height a hair too tall, iOS shrinks the letters to 4 points.
  fitted: { lineHeight: undefined },
  // Its slanted last letter would be clipped.
  hand: { paddingRight: space.xs }
});
