import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import GlyphButton from "../common/GlyphButton.jsx";
import Text from "../common/Text.jsx";

/** A page of paper under the photo, which stays in view and can still be swiped. */
export default function DetailsPanel({ id, onClose, children }) {
  const { t } = useTranslation("library");
  const { bottom } = useSafeAreaInsets();
  useAndroidBack(true, onClose);

  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <Text role="heading" variant="heading">
          {t("viewer.details")}
        </Text>
        <GlyphButton icon="chevron-down" label={t("viewer.hideDetails")} onPress={onClose} />
      </View>
      <ScrollView
        key={id}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.list }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: "56%",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: space.s,
    paddingLeft: space.list
  },
  content: { gap: space.l, paddingHorizontal: space.list }
});
