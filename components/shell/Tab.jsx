import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import Icon from "../common/Icon.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";

export default function Tab({ icon, label, badge, share, selected, onPress }) {
  const { t } = useTranslation();
  const color = selected ? "accent" : "secondText";
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? t("tabs.withDue", { label, count: badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, { flex: share }]}
    >
      <Text
        variant="caption"
        color={color}
        strong={selected}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={selected ? icon : `${icon}-outline`} color={color} />
        {badge > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" strong color="onAccent" maxFontSizeMultiplier={1}>
              {badge}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The name comes before the badge, as it does in the spoken label.
  tab: {
    flexDirection: "column-reverse",
    alignItems: "center",
    gap: space.hair,
    paddingVertical: 6
  },
  pill: {
    width: 50,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.dialog,
    backgroundColor: colors.page
  },
  selected: { backgroundColor: colors.blush },
  badge: {
    position: "absolute",
    top: -space.hair,
    left: 29,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent
  },
  label: { letterSpacing: -0.2 }
});
