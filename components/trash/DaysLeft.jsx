import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../constants/colors.js";
import { radius, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import Text from "../common/Text.jsx";

const LAST_DAYS = 3;

/** The tag on a trashed photo's cell. */
export default function DaysLeft({ id }) {
  const { t } = useTranslation("trash");
  const { trash } = useCollection();
  const count = useLive(() => trash.daysLeft(id), [trash, id]);
  const isUrgent = count <= LAST_DAYS;

  return (
    <View style={[styles.tag, isUrgent && styles.urgent]}>
      <Text
        strong
        variant="caption"
        color={isUrgent ? "onAccent" : "text"}
        maxFontSizeMultiplier={1.3}
      >
        {t("daysLeft", { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    position: "absolute",
    left: space.xs,
    bottom: space.xs,
    maxWidth: "92%",
    paddingHorizontal: space.s,
    paddingVertical: space.hair,
    borderRadius: radius.field,
    backgroundColor: colors.card
  },
  urgent: { backgroundColor: colors.accent }
});
