import { useNavigation } from "expo-router";
import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useClearOfToasts from "./useClearOfToasts.js";

/** The foot of a page: buttons one above another, or with `row` a line of `FooterAction`s. */
export default function Footer({ row, replacesTabBar, style, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const usualInset = useBottomInset();
  const onLayout = useClearOfToasts();
  const inset = replacesTabBar ? insets.bottom : usualInset;

  useLayoutEffect(() => {
    if (!replacesTabBar) return;
    navigation.setOptions({ hidesTabBar: true });
    return () => navigation.setOptions({ hidesTabBar: false });
  }, [navigation, replacesTabBar]);

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.footer,
        row ? styles.row : styles.column,
        { paddingBottom: row ? inset : Math.max(inset + space.s, space.list) },
        style
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { backgroundColor: colors.page },
  column: { gap: space.s, paddingHorizontal: space.list, paddingTop: space.m },
  row: { flexDirection: "row", paddingHorizontal: space.xs }
});
