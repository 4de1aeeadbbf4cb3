import { Pressable, StyleSheet } from "react-native";

/** Anything that can be tapped: a button to screen readers, and dimmed under the finger. */
export default function Touchable({ style, ...rest }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 }
});
