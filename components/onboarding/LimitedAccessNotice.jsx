import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import colors from "../../constants/colors.js";
import { radius, size, space } from "../../constants/layout.js";
import Icon from "../common/Icon.jsx";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";

const WORDS = { variant: "caption", maxFontSizeMultiplier: 1.3 };

/** Slimmer than a `Banner`, because it stays above every list for as long as access is limited. */
export default function LimitedAccessNotice({ onPickMore }) {
  const { t } = useTranslation("onboarding");
  return (
    <Touchable onPress={onPickMore} style={styles.notice}>
      <Icon name="image-lock-outline" size={20} color="secondText" />
      <Text {...WORDS} style={styles.message}>
        {t("limited.message")}
      </Text>
      <Text {...WORDS} strong centered style={styles.action}>
        {t("limited.pickMore")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: space.list,
    marginTop: space.s,
    marginBottom: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.chip
  },
  message: { flex: 1 },
  action: { maxWidth: "35%", textDecorationLine: "underline" }
});
