import { ActivityIndicator, StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const TONES = {
  info: { fill: "chip", ink: "secondText", icon: "information-outline" },
  warning: { fill: "accentWash", ink: "accent", icon: "alert-circle-outline" },
  success: { fill: "keepWash", ink: "keep", icon: "check-circle-outline" }
};

/**
 * A lasting notice. `action` is `{ label, onPress }`, children go under the message, and `inset`
 * gives it margins of its own, for use above a grid.
 */
export default function Banner({
  tone = "info",
  icon,
  busy,
  message,
  action,
  inset,
  style,
  children
}) {
  const { fill, ink, icon: usualIcon } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, inset && styles.inset, style]}>
      <View aria-hidden style={styles.sign}>
        {busy ? (
          <ActivityIndicator color={colors[ink]} />
        ) : (
          <Icon name={icon ?? usualIcon} size={20} color={ink} />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="small" role={tone === "warning" ? "alert" : undefined}>
            {message}
          </Text>
          {children}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="small" strong style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: 10, paddingHorizontal: 14, borderRadius: radius.button },
  inset: { marginHorizontal: space.list, marginVertical: space.s },
  sign: { height: size.touch, justifyContent: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.m,
    rowGap: space.s,
    paddingVertical: space.m
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: space.s },
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexShrink: 1,
    justifyContent: "center",
    marginVertical: -space.m
  },
  actionLabel: { textDecorationLine: "underline" }
});
