import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";

/** The place in the list, between buttons for those who do not swipe. */
export default function Stepper({ cursor: { list, index, moveTo } }) {
  const { t } = useTranslation("library");
  return (
    <View style={styles.stepper}>
      {list.length > 1 && (
        <>
          <GlyphButton
            icon="chevron-left"
            color="nightText"
            label={t("viewer.previous")}
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <Text
            aria-live="polite"
            variant="caption"
            color="nightSecondText"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.place}
          >
            {t("viewer.place", { place: index + 1, total: list.length })}
          </Text>
          <GlyphButton
            icon="chevron-right"
            color="nightText"
            label={t("viewer.next")}
            disabled={index === list.length - 1}
            onPress={() => moveTo(index + 1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  place: { minWidth: 72, flexShrink: 1, fontVariant: ["tabular-nums"] }
});
