import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { CATEGORIES, CATEGORY_ICONS, PENDING } from "../../constants/categories.js";
import { space } from "../../constants/layout.js";
import Chip from "../common/Chip.jsx";

/** `selected` is a category, or null for all of them. */
export default function CategoryChips({ counts, query, selected, onSelect }) {
  const { t } = useTranslation("screenshots");
  const categories = [...CATEGORIES, PENDING];
  // The row is longer than the screen, so the chips that hold matches come into view.
  if (query) categories.sort((a, b) => Math.sign(counts[b]) - Math.sign(counts[a]));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label={t("category")} style={styles.chips}>
        {[null, ...categories].map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category ?? "all"}`)}
            icon={CATEGORY_ICONS[category]}
            count={counts[category ?? "all"]}
            selected={category === selected}
            onPress={() => onSelect(category)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: "row",
    gap: space.s,
    paddingHorizontal: space.list,
    paddingVertical: space.xs
  }
});
