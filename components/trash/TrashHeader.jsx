import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useSizeWords from "../cleanup/useSizeWords.js";
import Banner from "../common/Banner.jsx";
import Text from "../common/Text.jsx";

export default function TrashHeader() {
  const { t } = useTranslation("trash");
  const { phone } = useServices();
  const inWords = useSizeWords();
  const total = useLiveInFront(useCollection().trash.total);

  return (
    <View style={styles.header}>
      <View>
        <Text strong>{`${t("common:photos", { count: total.count })} · ${inWords(total)}`}</Text>
        <Text variant="small" color="secondText">
          {t("hint")}
        </Text>
      </View>
      <Banner message={phone.os === "ios" ? `${t("space")} ${t("recentlyDeleted")}` : t("space")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingHorizontal: space.list, paddingBottom: space.l }
});
