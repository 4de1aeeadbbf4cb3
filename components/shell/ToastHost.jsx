import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { radius, shadow, size, space } from "../../constants/layout.js";
import { SECOND } from "../../constants/time.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import { useToasts } from "../../contexts/ToastContext.js";
import useShowError from "../../contexts/useShowError.js";
import useSignal from "../../contexts/useSignal.js";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";

const RISE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: space.m }] } },
  animationDuration: 160
};

const timeToRead = ({ message, action }) => (action ? 6 : 3) * SECOND + message.length * 50;

/** Draws the toast, and makes one of each failure that no tap began. */
export default function ToastHost() {
  const { problem } = useGallery();
  const { current, barHeights, dismiss } = useToasts();
  const toast = useSignal(current);
  const showError = useShowError();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, ...Object.values(useSignal(barHeights))) + space.m;

  useEffect(() => problem.subscribe((error) => error && showError(error)), [problem, showError]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, timeToRead(toast));
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  if (!toast) return null;

  function act() {
    dismiss();
    toast.action.onPress();
  }

  return (
    <View style={[styles.place, { bottom }, !toast.action && styles.tapThrough]}>
      <Animated.View key={toast.id} role="status" style={[styles.toast, RISE]}>
        <Text variant="small" color="nightText" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="small" strong color="peach">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: space.m, right: space.m },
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
