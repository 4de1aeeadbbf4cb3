import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "../../constants/layout.js";
import useGoBack from "../../contexts/useGoBack.js";
import GlyphButton from "./GlyphButton.jsx";
import Text from "./Text.jsx";
import useMeasured from "./useMeasured.js";

/** The top of a sub-screen. `action` is a text button or a glyph button. */
export default function TitleBar({ title, action, onBack }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const [{ width: actionWidth }, measureAction] = useMeasured();
  const endWidth = Math.max(size.touch, actionWidth);

  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <View style={styles.side}>
        <GlyphButton
          icon="chevron-left"
          iconSize={32}
          label={t("back")}
          onPress={onBack ?? goBack}
        />
      </View>
      {/* Takes spare room first, to match a wide action and so keep the title centred. */}
      <View style={[styles.balance, { maxWidth: endWidth - size.touch }]} />
      <Text
        role="heading"
        variant="heading"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end, { width: endWidth }]}>
        <View style={styles.actionRoom}>
          <View onLayout={measureAction}>{action}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.s
  },
  side: { flexGrow: 1, width: size.touch },
  balance: { flexGrow: 1000 },
  end: { alignItems: "flex-end" },
  actionRoom: { width: 160, alignItems: "flex-end", pointerEvents: "box-none" },
  title: { flexShrink: 1 }
});
