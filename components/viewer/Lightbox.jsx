import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import useClearOfToasts from "../common/useClearOfToasts.js";
import PhotoPager from "../photo/PhotoPager.jsx";
import useActionBar from "../photo/useActionBar.jsx";
import useFrame from "../photo/useFrame.js";
import DetailsPanel from "./DetailsPanel.jsx";
import NightBar from "./NightBar.jsx";
import TitleRow from "./TitleRow.jsx";
import ToolRow from "./ToolRow.jsx";

/**
 * A whole screen around a `PhotoPager`. `actions` work on the photo shown, and `details` fills a
 * panel under it. It closes when the list empties.
 */
export default function Lightbox({
  cursor,
  Picture,
  title,
  subtitle,
  actions = [],
  details,
  hasText,
  isUnavailable,
  onClose
}) {
  const isFocused = useIsFocused();
  const [hasBars, setHasBars] = useState(true);
  const [hasPanel, setHasPanel] = useState(false);
  const clearOfToasts = useClearOfToasts();
  const [topBar, measureTop] = useFrame();
  const [bottomBar, measureBottom] = useFrame();
  const hasTools = hasBars && !hasPanel;
  const isEmpty = cursor.id === undefined;
  const bar = useActionBar(actions, {
    getIds: () => [cursor.id],
    isEmpty: Boolean(isEmpty || isUnavailable),
    color: "nightText"
  });
  const openPanel = () => setHasPanel(Boolean(details));
  const closePanel = () => setHasPanel(false);

  // An action that took the last photo may still have something to say.
  const isOver = isEmpty && !bar.isRunning && isFocused;
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isOver) close();
  }, [isOver]);

  function measureTools(event) {
    measureBottom(event);
    clearOfToasts(event);
  }

  const drawBars = ({ isZoomed, toggleZoom, pull }) => (
    <>
      <NightBar edge="top" isShown={hasBars} pull={pull} onLayout={measureTop}>
        <TitleRow title={title} subtitle={subtitle} onBack={onClose}>
          {bar.shortcuts}
          {bar.menuButton}
        </TitleRow>
      </NightBar>
      <NightBar edge="bottom" isShown={hasTools} pull={pull} onLayout={measureTools}>
        <ToolRow
          {...{ cursor, isZoomed, hasText }}
          onZoom={toggleZoom}
          onDetails={details && openPanel}
        />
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
        topBar={hasBars ? topBar?.height : 0}
        bottomBar={hasTools ? bottomBar?.height : 0}
        onTap={hasPanel ? closePanel : () => setHasBars((had) => !had)}
        onPull={(direction) => (direction === "up" ? openPanel() : closePanel())}
        onDismiss={hasPanel || bar.isRunning ? null : onClose}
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
  actions: { flexDirection: "row" }
});
