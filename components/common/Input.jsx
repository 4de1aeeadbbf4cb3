import { StyleSheet, TextInput } from "react-native";
import colors from "../../constants/colors.js";
import { size } from "../../constants/layout.js";
import type from "../../constants/type.js";

/** The bare input inside a search box or a text field. */
export default function Input({ style, ...rest }) {
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondText}
      selectionColor={colors.rose}
      cursorColor={colors.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0
  }
});
