import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { size, space } from "../../constants/layout.js";
import useLive from "../../contexts/useLive.js";
import Footer from "../common/Footer.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";
import useActionBar from "./useActionBar.jsx";

const LARGEST_TEXT = 1.3;

/** The count and the actions, in place of the tab bar while selecting. Keep it mounted. */
export default function SelectionFooter({ selection, actions }) {
  const { t } = useTranslation("library");
  const count = useLive(() => selection.count(), [selection]);
  const isWhole = useLive(() => selection.isWhole(), [selection]);
  const { buttons, menuButton, elements } = useActionBar(actions, {
    getIds: selection.ids,
    isEmpty: count === 0,
    onDone: selection.finish
  });

  return (
    <>
      {selection.isActive && (
        <Footer row replacesTabBar style={styles.footer}>
          <View style={styles.summary}>
            <GlyphButton icon="close" label={t("selection.cancel")} onPress={selection.finish} />
            <Text
              strong
              variant="small"
              aria-live="polite"
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={styles.count}
            >
              {count ? t("selection.count", { count }) : t("selection.none")}
            </Text>
            <Touchable onPress={selection.toggleWhole} style={styles.all}>
              <Text strong variant="small" color="accent" maxFontSizeMultiplier={LARGEST_TEXT}>
                {t(isWhole ? "selection.clear" : "selection.all")}
              </Text>
            </Touchable>
            {menuButton}
          </View>
          <View style={styles.actions}>{buttons}</View>
        </Footer>
      )}
      {elements}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "column", borderTopWidth: 1, borderTopColor: colors.line },
  summary: { flexDirection: "row", alignItems: "center" },
  count: { flex: 1 },
  all: { minHeight: size.touch, justifyContent: "center", paddingHorizontal: space.m },
  actions: { flexDirection: "row" }
});
