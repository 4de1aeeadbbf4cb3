import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CATEGORY_ICONS, PENDING } from "../../constants/categories.js";
import colors from "../../constants/colors.js";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import matchingLine from "../../gallery/search/matchingLine.js";
import Icon from "../common/Icon.jsx";
import ListCard from "../common/ListCard.jsx";
import Text from "../common/Text.jsx";
import SelectionMark from "../photo/SelectionMark.jsx";
import Thumbnail from "../photo/Thumbnail.jsx";
import useReadText from "./useReadText.js";

export default function ResultCard({ id, query, selection, onOpen }) {
  const { t } = useTranslation("screenshots");
  const format = useFormat();
  const { library, screenshots } = useCollection();
  const photo = useLive(() => library.photo(id), [library, id]);
  const category = useLive(() => screenshots.infoOf(id).category ?? PENDING, [screenshots, id]);
  const isSelected = useLive(() => selection.has(id), [selection, id]);
  const text = useReadText(id);
  const parts = useMemo(() => (text ? matchingLine(text, query) : []), [text, query]);

  const picture = (
    <>
      <Thumbnail fromTop uri={photo?.uri} />
      {selection.isActive && (
        <SelectionMark isOnPicture isSelected={isSelected} style={styles.mark} />
      )}
    </>
  );
  const pressProps = selection.isActive
    ? { role: "checkbox", "aria-checked": isSelected, onPress: () => selection.toggle(id) }
    : { onPress: () => onOpen(id) };

  return (
    <ListCard
      testID="result"
      picture={picture}
      onLongPress={() => selection.add(id)}
      style={styles.card}
      {...pressProps}
    >
      <View style={styles.category}>
        <Icon name={CATEGORY_ICONS[category]} size={space.l} color="accent" />
        <Text strong variant="caption" color="accent">
          {t(`categories.${category}`)}
        </Text>
      </View>
      <Text variant="small" numberOfLines={3}>
        {parts.map((part, place) =>
          part.marked ? (
            <Text key={place} strong testID="match" variant="small" style={styles.match}>
              {part.text}
            </Text>
          ) : (
            part.text
          )
        )}
      </Text>
      <Text variant="hand" maxFontSizeMultiplier={1.3} color="secondText" style={styles.date}>
        {photo && format.date(photo.takenAt)}
      </Text>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.list, marginVertical: space.s },
  mark: { position: "absolute", top: space.m, left: space.m },
  category: { flexDirection: "row", alignItems: "center", gap: space.xs },
  match: { backgroundColor: colors.marker },
  date: { textAlign: "right" }
});
