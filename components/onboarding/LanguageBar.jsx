import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "../../constants/layout.js";
import Chip from "../common/Chip.jsx";
import useLanguageChoice from "../settings/useLanguageChoice.js";

/** The top of the screens that come before Settings can be reached. */
export default function LanguageBar({ action }) {
  const { t } = useTranslation("settings");
  const { top } = useSafeAreaInsets();
  const [name, chooseLanguage] = useLanguageChoice();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <Chip
        icon="web"
        label={name}
        aria-label={`${t("language")}: ${name}`}
        onPress={chooseLanguage}
      />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.bar,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    paddingLeft: space.list,
    paddingRight: space.s
  }
});
