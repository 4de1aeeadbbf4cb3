import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { space } from "../../../constants/layout.js";
import Text from "../../common/Text.jsx";
import { tiltOf } from "../../paper/byHand.js";
import Print from "../../paper/Print.jsx";

const drawPrint = ({ item }) => (
  <Print id={item} maxWidth={230} maxHeight={190} tilt={tiltOf(item, 3)} />
);

/** A slider of what is going in. */
export default function ChosenPrints({ photoIds }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="small" strong>
        {t("photos", { count: photoIds.length })}
      </Text>
      <FlatList
        horizontal
        tabIndex={0}
        data={photoIds}
        keyExtractor={String}
        renderItem={drawPrint}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.slider}
        contentContainerStyle={styles.prints}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: -space.list },
  prints: { alignItems: "center", gap: space.m, padding: space.list, paddingTop: space.l }
});
