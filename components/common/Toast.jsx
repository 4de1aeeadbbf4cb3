import { useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { radius, shadow, size, space } from "../../constants/layout.js";
import { useToasts } from "../../contexts/ToastContext.js";
import useSignal from "../../contexts/useSignal.js";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const RISE = {
  animationName: { from: { transform: [{ translateY: space.m }] } },
  animationDuration: 160
};

const WORDS = { variant: "small", maxFontSizeMultiplier: 1.4 };

/** Draws what `useToast` shows. A dialog or a sheet would cover it, so each draws a new one. */
export default function Toast({ inOverlay }) {
  const { current, barHeights, overlayCount, countOverlay, dismiss } = useToasts();
  const toast = useSignal(current);
  const hasOverlay = useSignal(overlayCount) > 0;
  const [earlier] = useState(toast);
  const isCovered = inOverlay ? toast === earlier : hasOverlay;
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, ...Object.values(useSignal(barHeights)));

  useLayoutEffect(() => (inOverlay ? countOverlay() : undefined), [inOverlay, countOverlay]);
  if (!toast || isCovered) return null;

  const { id, message, action } = toast;
  const edge = inOverlay ? { top: insets.top } : { bottom };

  function act() {
    dismiss();
    action.onPress();
  }

  return (
    <View style={[styles.place, edge, !action && styles.tapThrough]}>
      <Animated.View key={id} role="status" style={[styles.toast, RISE]}>
        <Text {...WORDS} color="nightText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text {...WORDS} strong color="peach">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: 0, right: 0, margin: space.m },
  tapThrough: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.button,
    backgroundColor: colors.text,
    ...shadow.raised
  },
  message: { flex: 1, paddingHorizontal: space.l, paddingVertical: 14 },
  action: {
    minHeight: size.touch,
    maxWidth: "45%",
    justifyContent: "center",
    paddingHorizontal: space.l
  }
});
