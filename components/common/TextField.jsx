import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import characterCount from "../../utils/characterCount.js";
import Input from "./Input.jsx";
import Text from "./Text.jsx";

/** A labelled input. `limit` shows a counter but cuts nothing: the form refuses what is too long. */
export default function TextField({ label, value, hint, error, limit, style, ...rest }) {
  const [isFocused, setIsFocused] = useState(false);
  const length = limit ? characterCount(value.trim()) : 0;
  const isTooLong = length > limit;

  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <Text variant="small" strong aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error) || isTooLong}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          isFocused && styles.focused,
          (error || isTooLong) && styles.wrong
        ]}
        {...rest}
      />
      <View style={styles.notes}>
        <Text
          variant="small"
          role={error ? "alert" : undefined}
          aria-live="polite"
          color={error ? "accent" : "secondText"}
          style={styles.note}
        >
          {error || hint}
        </Text>
        {limit && (
          <Text variant="small" strong={isTooLong} color={isTooLong ? "accent" : "secondText"}>
            {`${length}/${limit}`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: size.button,
    padding: space.m,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.card
  },
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: "top" },
  focused: { borderColor: colors.text },
  wrong: { borderColor: colors.accent },
  notes: { flexDirection: "row", gap: space.m },
  note: { flex: 1 }
});
