import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import colors from "../../../constants/colors.js";
import { radius, size, space } from "../../../constants/layout.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useLive from "../../../contexts/useLive.js";
import Icon from "../../common/Icon.jsx";
import Text from "../../common/Text.jsx";

/** Where else a photo would be missed. */
export default function CardNotes({ id, style }) {
  const { t } = useTranslation("cleanup");
  const { albums, capsules } = useCollection();
  const isInAlbum = useLive(() => albums.holds(id), [albums, id]);
  const isSealed = useLive(() => capsules.isSealed(id), [capsules, id]);
  return (
    <View style={[styles.notes, style]}>
      {isInAlbum && <Note icon="book-open-page-variant-outline" label={t("inAlbum")} />}
      {isSealed && <Note icon="archive-clock-outline" label={t("inCapsule")} />}
    </View>
  );
}

function Note({ icon, label }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={size.smallIcon} color="accent" />
      <Text variant="caption" strong maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  note: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.card
  },
  label: { flexShrink: 1 }
});
