import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { size, space } from "../../constants/layout.js";
import Chip from "../common/Chip.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";
import useClearOfToasts from "../common/useClearOfToasts.js";
import PhotoPager from "../photo/PhotoPager.jsx";
import useActionBar from "../photo/useActionBar.jsx";
import DetailsPanel from "./DetailsPanel.jsx";
import NightBar from "./NightBar.jsx";
import Stepper from "./Stepper.jsx";

const INK = "nightText";
const LINE = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/**
 * A whole screen around a `PhotoPager`. `actions` work on the photo shown, `details` fills a panel
 * under it, and `detailsHint` is a chip that invites the owner there. It closes when the list empties.
 */
export default function Lightbox({
  cursor,
  Picture,
  title,
  subtitle,
  actions = [],
  details,
  detailsHint,
  isUnavailable,
  onClose
}) {
  const { t } = useTranslation("library");
  const isFocused = useIsFocused();
  const [hasBars, setHasBars] = useState(true);
  const [hasPanel, setHasPanel] = useState(false);
  const clearOfToasts = useClearOfToasts();
  const isEmpty = cursor.id === undefined;
  const bar = useActionBar(actions, {
    getIds: () => [cursor.id],
    isEmpty: Boolean(isEmpty || isUnavailable),
    color: INK
  });
  const openPanel = () => setHasPanel(Boolean(details));
  const closePanel = () => setHasPanel(false);

  // An action that took the last photo may still have something to say.
  const isOver = isEmpty && !bar.isRunning && isFocused;
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isOver) close();
  }, [isOver]);

  const drawBars = ({ isZoomed, toggleZoom, pull }) => (
    <>
      <NightBar edge="top" isShown={hasBars} pull={pull}>
        <View style={[styles.row, styles.top]}>
          <GlyphButton
            icon="chevron-left"
            iconSize={32}
            color={INK}
            label={t("common:back")}
            onPress={onClose}
          />
          <View style={styles.fill}>
            {title && (
              <Text role="heading" variant="hand" color={INK} {...LINE}>
                {title}
              </Text>
            )}
            {subtitle && (
              <Text variant="caption" color="nightSecondText" {...LINE}>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.corner}>{bar.menuButton}</View>
        </View>
      </NightBar>
      <NightBar edge="bottom" isShown={hasBars && !hasPanel} pull={pull} onLayout={clearOfToasts}>
        {detailsHint && (
          <Chip
            icon="text-recognition"
            label={detailsHint}
            onPress={openPanel}
            style={styles.hint}
          />
        )}
        <View style={styles.row}>
          <GlyphButton
            icon={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
            color={INK}
            label={t(isZoomed ? "viewer.zoomOut" : "viewer.zoomIn")}
            onPress={toggleZoom}
          />
          <Stepper cursor={cursor} />
          <View style={styles.corner}>
            {details && (
              <GlyphButton
                icon="information-outline"
                color={INK}
                label={t("viewer.details")}
                onPress={openPanel}
              />
            )}
          </View>
        </View>
        <View style={styles.actions}>{bar.buttons}</View>
      </NightBar>
    </>
  );

  return (
    <View onAccessibilityEscape={onClose} style={styles.night}>
      {isFocused && <StatusBar style="light" hidden={!hasBars} />}
      <PhotoPager
        cursor={cursor}
        Picture={Picture}
        onTap={hasPanel ? closePanel : () => setHasBars((had) => !had)}
        onPullDown={hasPanel ? closePanel : onClose}
        onPullUp={openPanel}
      >
        {drawBars}
      </PhotoPager>
      {hasPanel && (
        <DetailsPanel id={cursor.id} onClose={closePanel}>
          {details}
        </DetailsPanel>
      )}
      {bar.elements}
    </View>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: colors.night },
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.xs },
  top: { minHeight: size.bar },
  fill: { flex: 1 },
  corner: { width: size.touch },
  hint: { alignSelf: "center", marginTop: space.xs },
  actions: { flexDirection: "row" }
});
