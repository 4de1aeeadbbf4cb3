import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import GlyphButton from "./GlyphButton.jsx";
import Overlay from "./Overlay.jsx";
import Text from "./Text.jsx";

/** A bottom sheet. Its children scroll, unless `scrolls` is false because they are a list. */
export default function Sheet({ title, scrolls = true, contentStyle, children, ...overlay }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} style={styles.foot} {...overlay}>
      <View style={[styles.sheet, { paddingBottom: bottom + space.m }]}>
        <View style={styles.head}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          <GlyphButton icon="close" label={t("close")} onPress={overlay.onClose} />
        </View>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    paddingHorizontal: space.s,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: space.m,
    paddingBottom: space.xs,
    paddingLeft: space.l,
    paddingRight: 6
  },
  title: { flex: 1 }
});
