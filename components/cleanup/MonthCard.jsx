import { useRouter } from "expo-router";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import { DELETED, KEPT, UNREVIEWED } from "../../gallery/cleanup/review.js";
import Icon from "../common/Icon.jsx";
import ListCard from "../common/ListCard.jsx";
import ProgressBar from "../common/ProgressBar.jsx";
import Text from "../common/Text.jsx";
import Thumbnail from "../photo/Thumbnail.jsx";
import useTotalWords from "./useTotalWords.js";

function MonthCard({ monthKey, coverId }) {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const format = useFormat();
  const inWords = useTotalWords();
  const { library, cleanup } = useCollection();

  const { uri, fromTop, left, reviewed, isLoaded, ...total } = useLiveInFront(
    useCallback(() => {
      const pile = cleanup.pile(monthKey);
      const cover = library.photo(coverId);
      return {
        ...pile.total(UNREVIEWED, KEPT),
        left: pile.total(UNREVIEWED).count,
        reviewed: pile.total(KEPT, DELETED).count,
        isLoaded: library.isLoaded.value,
        uri: cover?.uri,
        fromTop: cover?.isScreenshot
      };
    }, [library, cleanup, monthKey, coverId])
  );
  // Until every record has loaded, the month may have more.
  const isDone = isLoaded && left === 0;

  return (
    <ListCard
      testID="month"
      picture={<Thumbnail uri={uri} fromTop={fromTop} />}
      onPress={() => router.navigate(`/deck/${monthKey}`)}
      style={styles.card}
    >
      <Text variant="heading">{format.month(monthKey)}</Text>
      <Text variant="small" color="secondText">
        {inWords.countAndSize(isLoaded ? total : { ...total, unmeasured: true })}
      </Text>
      <View style={styles.state}>
        {isDone && <Icon name="check-decagram" size={size.smallIcon} color="keep" />}
        <Text variant="small" strong color={isDone ? "keep" : "accent"} style={styles.words}>
          {left ? t("toReview", { count: left }) : t(isDone ? "reviewed" : "measuring")}
        </Text>
      </View>
      {left > 0 && reviewed > 0 && (
        <View aria-hidden>
          <ProgressBar value={reviewed} total={reviewed + left} style={styles.bar} />
        </View>
      )}
    </ListCard>
  );
}

export default memo(MonthCard);

const styles = StyleSheet.create({
  card: { marginHorizontal: space.list, marginVertical: space.s },
  state: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flexShrink: 1 },
  bar: { height: space.xs, marginTop: space.xs, marginRight: space.s }
});
