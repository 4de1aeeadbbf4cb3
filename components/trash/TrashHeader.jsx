import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useTotalWords from "../cleanup/useTotalWords.js";
import Banner from "../common/Banner.jsx";
import Text from "../common/Text.jsx";

export default function TrashHeader() {
  const { t } = useTranslation("trash");
  const inWords = useTotalWords();
  const total = useLiveInFront(useCollection().trash.total);

  return (
    <View style={styles.header}>
      <View>
        <Text strong>{inWords.countAndSize(total)}</Text>
        <Text variant="small" color="secondText">
          {t("hint")}
        </Text>
      </View>
      <Banner message={t("space")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingHorizontal: space.list, paddingBottom: space.l }
});
