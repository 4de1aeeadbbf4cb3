import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import useBottomInset from "../../contexts/useBottomInset.js";

/**
 * A screen's frame. With `scrolls` the body has gutters and stays clear of the home bar and the
 * keyboard. Without, it is bare, for a list that pads its own end by `useBottomInset()`.
 */
export default function Page({
  header,
  footer,
  scrolls,
  avoidsKeyboard = scrolls,
  contentStyle,
  children
}) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const paddingBottom = space.list + (footer ? 0 : bottom);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(avoidsKeyboard)}
      style={[styles.page, !header && { paddingTop: top }]}
    >
      {header}
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.list, paddingHorizontal: space.list, paddingTop: space.m }
});
