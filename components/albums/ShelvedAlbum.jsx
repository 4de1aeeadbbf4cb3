import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import Text from "../common/Text.jsx";
import Touchable from "../common/Touchable.jsx";
import Cover, { suitsLabel } from "./cover/Cover.jsx";

export default function ShelvedAlbum({ id, width, style }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { albums } = useCollection();
  const { fontScale } = useWindowDimensions();
  const album = useLive(() => albums.get(id), [albums, id]);
  if (!album) return null;

  return (
    <Touchable onPress={() => router.navigate(`/albums/${id}`)} style={style}>
      <Cover album={album} width={width} style={styles.cover} />
      {!suitsLabel(album.name, fontScale) && (
        <Text aria-hidden variant="small" centered numberOfLines={4} maxFontSizeMultiplier={1.5}>
          {album.name}
        </Text>
      )}
      <Text variant="small" color="secondText" centered>
        {t("photos", { count: album.count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: space.m }
});
