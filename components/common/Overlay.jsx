import { useEffect, useEffectEvent, useRef, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import { SECOND } from "../../constants/time.js";
import Toast from "./Toast.jsx";

/**
 * What a dialog or a sheet stands on. `onClose` asks to close it, by Back or a tap outside, and
 * `onClosed` says that it has gone. iOS shows one at a time, so open the next only then.
 */
export default function Overlay({ visible, label, onClose, onClosed, style, children }) {
  const { top } = useSafeAreaInsets();
  const wasVisible = useRef(visible);
  const reportClosed = useEffectEvent(() => onClosed?.());

  // Android has no `onDismiss`, and removes the window at once.
  useEffect(() => {
    if (Platform.OS === "android" && wasVisible.current && !visible) reportClosed();
    wasVisible.current = visible;
  }, [visible]);

  // Over another one, or over a sheet of its own, iOS silently fails to show it, and never retries.
  const [attempt, setAttempt] = useState(0);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !visible) setIsShown(false);
  useEffect(() => {
    if (Platform.OS !== "ios" || !visible || isShown) return;
    const retry = setTimeout(() => setAttempt(attempt + 1), 1.5 * SECOND);
    return () => clearTimeout(retry);
  }, [visible, isShown, attempt]);

  return (
    <Modal
      key={attempt}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.room, { paddingTop: top + space.list }, style]}
      >
        {children}
      </KeyboardAvoidingView>
      {visible && <Toast inOverlay />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  room: { flex: 1, pointerEvents: "box-none" }
});
