import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../constants/layout.js";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";

const LINE = {
  centered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3
};

export default function TitleRow({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <GlyphButton
          icon="chevron-left"
          iconSize={32}
          color="nightText"
          label={t("back")}
          onPress={onBack}
        />
      </View>
      <View style={styles.words}>
        {title && (
          <Text role="heading" variant="hand" color="nightText" {...LINE}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" color="nightSecondText" {...LINE}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs
  },
  words: { flexShrink: 1 },
  side: { flex: 1, minWidth: size.touch, flexDirection: "row" },
  end: { minWidth: 2 * size.touch, justifyContent: "flex-end" }
});
