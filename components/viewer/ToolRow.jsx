import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";
import Stepper from "./Stepper.jsx";

const SIDE = 72;

/** A button for each gesture. A photo that `hasText` says so on the one for its details. */
export default function ToolRow({ cursor, isZoomed, hasText, onZoom, onDetails }) {
  const { t } = useTranslation("library");

  const detailsButton = hasText ? (
    <Touchable aria-label={t("viewer.textAndCategory")} onPress={onDetails} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="small" strong numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {t("viewer.text")}
        </Text>
      </View>
    </Touchable>
  ) : (
    <GlyphButton
      icon="information-outline"
      color="nightText"
      label={t("viewer.details")}
      onPress={onDetails}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <GlyphButton
          icon={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
          color="nightText"
          label={t(isZoomed ? "viewer.zoomOut" : "viewer.zoomIn")}
          onPress={onZoom}
        />
      </View>
      <Stepper cursor={cursor} />
      <View style={[styles.side, styles.end]}>{onDetails && detailsButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: space.xs },
  side: { width: SIDE },
  end: { alignItems: "flex-end" },
  target: { height: size.touch, justifyContent: "center" },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.chip
  }
});
