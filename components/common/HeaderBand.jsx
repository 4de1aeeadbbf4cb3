import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import GlyphButton from "./GlyphButton.jsx";
import Mascot from "./Mascot.jsx";
import Text from "./Text.jsx";

/** The top of a tab. `action` stands beside Settings, and children, such as a search box, below. */
export default function HeaderBand({ action, children }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.band, { paddingTop: top + space.xs }]}>
      <View style={styles.row}>
        <Mascot size={52} style={styles.mascot} />
        <Text role="heading" variant="handTitle" maxFontSizeMultiplier={1} style={styles.wordmark}>
          {t("appName")}
        </Text>
        {action}
        <GlyphButton
          icon="cog-outline"
          label={t("settings:title")}
          onPress={() => router.navigate("/settings")}
        />
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.band,
    borderBottomRightRadius: radius.band,
    backgroundColor: colors.band
  },
  row: {
    minHeight: size.bar,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.l,
    paddingRight: space.m
  },
  mascot: { marginTop: -space.xs, marginRight: space.s },
  wordmark: { flexGrow: 1 },
  below: { paddingHorizontal: space.list, paddingBottom: space.m }
});
