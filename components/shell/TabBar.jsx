import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import useDueCapsuleCount from "../capsules/useDueCapsuleCount.js";
import useClearOfToasts from "../common/useClearOfToasts.js";
import Tab from "./Tab.jsx";

// `share` gives the longer names their room on a narrow phone.
export const TABS = {
  index: { name: "library", icon: "image-multiple", share: 1 },
  screenshots: { name: "screenshots", icon: "text-box-search", share: 1.3 },
  cleanup: { name: "cleanup", icon: "cards", share: 1 },
  capsules: { name: "capsules", icon: "archive-clock", share: 1.15 },
  vault: { name: "vault", icon: "lock", share: 0.9 }
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const dueCount = useDueCapsuleCount();
  const onLayout = useClearOfToasts();

  function open(route, isSelected) {
    // Pressing the open tab again scrolls its list to the top.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { name, icon, share } = TABS[route.name];
        return (
          <Tab
            key={route.key}
            icon={icon}
            share={share}
            label={t(`tabs.${name}`)}
            badge={name === "capsules" ? dueCount : 0}
            selected={index === state.index}
            onPress={() => open(route, index === state.index)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: space.xs, backgroundColor: colors.page }
});
