import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, shadow, space } from "../../constants/layout.js";
import Button from "./Button.jsx";
import Overlay from "./Overlay.jsx";
import Text from "./Text.jsx";

const WIDEST = 420;

/** The two-button dialog. Use `useConfirm` unless it has to hold children, such as a text field. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  onConfirm,
  children,
  ...overlay
}) {
  const { t } = useTranslation();
  const width = Math.min(0.85 * useWindowDimensions().width, WIDEST);
  // In points, because a phone takes a `minWidth` in percent from the parent's parent.
  const button = [styles.button, { minWidth: Math.floor((width - space.s) / 2 - space.list) - 1 }];
  return (
    <Overlay label={title} style={styles.middle} {...overlay}>
      <View style={[styles.dialog, { width }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.words}>
          <Text role="heading" variant="heading" centered maxFontSizeMultiplier={1.7}>
            {title}
          </Text>
          {message && (
            <Text color="secondText" centered>
              {message}
            </Text>
          )}
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel !== null && (
            <Button
              kind="soft"
              label={cancelLabel ?? t("cancel")}
              onPress={overlay.onClose}
              style={button}
            />
          )}
          <Button label={confirmLabel ?? t("ok")} busy={busy} onPress={onConfirm} style={button} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center" },
  dialog: {
    flexShrink: 1,
    marginBottom: space.gutter,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    ...shadow.raised
  },
  words: { gap: space.m, paddingHorizontal: space.list, paddingTop: space.xl },
  // Labels too long to stand side by side go one above the other.
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: space.s, padding: space.list },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.s }
});
