import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import colors from "../../../constants/colors.js";
import { radius, size, space } from "../../../constants/layout.js";
import GlyphButton from "../../common/GlyphButton.jsx";
import Text from "../../common/Text.jsx";
import useMeasured from "../../common/useMeasured.js";

const BEAD = 12;
const LEAPS = [{ name: "increment" }, { name: "decrement" }];

/** A button for each way, and between them a bead on a thread, which leads to any page. */
export default function PageControls({ page, pageCount, onTurn }) {
  const { t } = useTranslation("albums");
  const [{ width }, measure] = useMeasured();
  const [heldAt, setHeldAt] = useState(null);
  const last = pageCount - 1;
  const shown = heldAt ?? page;
  const place = t("book.place", { page: shown + 1, total: pageCount });
  const pageAt = (x) => Math.round(clamp(x / width, 0, 1) * last);
  const land = ({ x }, isLetGo) => isLetGo && onTurn(pageAt(x));

  const slide = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => setHeldAt(pageAt(x)))
    .onEnd(land)
    .onFinalize(() => setHeldAt(null));
  const tap = Gesture.Tap().runOnJS(true).onEnd(land);

  function leap({ nativeEvent }) {
    const pages = Math.ceil(pageCount / 10) * (nativeEvent.actionName === "increment" ? 1 : -1);
    onTurn(clamp(page + pages, 0, last));
  }

  return (
    <View style={styles.controls}>
      <GlyphButton
        icon="chevron-left"
        label={t("book.previous")}
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
        style={styles.button}
      />
      <GestureDetector gesture={Gesture.Race(slide, tap)}>
        <View
          accessible
          // As a `role`, "slider" gives VoiceOver nothing to move.
          accessibilityRole="adjustable"
          aria-label={place}
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page + 1}
          accessibilityActions={LEAPS}
          onAccessibilityAction={leap}
          onLayout={measure}
          style={styles.slider}
        >
          <Text
            variant="caption"
            color="secondText"
            centered
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
          >
            {place}
          </Text>
          {last > 0 && (
            <View style={styles.thread}>
              <View style={[styles.bead, { left: `${(100 * shown) / last}%` }]} />
            </View>
          )}
        </View>
      </GestureDetector>
      <GlyphButton
        icon="chevron-right"
        label={t("book.next")}
        disabled={page === last}
        onPress={() => onTurn(page + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingBottom: space.xs
  },
  button: { backgroundColor: colors.chip },
  slider: { flex: 1, minHeight: size.touch, justifyContent: "center", gap: space.s },
  thread: {
    height: 2,
    marginBottom: space.s,
    justifyContent: "center",
    backgroundColor: colors.line
  },
  bead: {
    position: "absolute",
    width: BEAD,
    height: BEAD,
    marginLeft: -BEAD / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent
  }
});
