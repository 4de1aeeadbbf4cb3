import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { radius, size, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import Row from "../common/Row.jsx";
import Sheet from "../common/Sheet.jsx";
import Thumbnail from "../photo/Thumbnail.jsx";
import Cloth from "./cover/Cloth.jsx";

export const NEW_ALBUM = "new";

function AlbumRow({ id, onPress }) {
  const { t } = useTranslation();
  const { albums, library } = useCollection();
  const { name, count, cloth, coverId } = useLive(() => albums.get(id), [albums, id]);
  const uri = useLive(() => coverId !== null && library.photo(coverId)?.uri, [library, coverId]);

  const cover = (
    <View style={styles.cover}>
      <Cloth name={cloth} scale={0.25} />
      {uri && <Thumbnail uri={uri} style={styles.picture} />}
    </View>
  );
  return (
    <Row
      icon="book-open-page-variant-outline"
      label={name}
      detail={t("photos", { count })}
      end={cover}
      onPress={onPress}
    />
  );
}

/** A sheet that answers with an album's id, or `NEW_ALBUM`. */
export default function AlbumChoice({ answer, overlay }) {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const ids = useLive(() => albums.ids(), [albums]);

  return (
    <Sheet title={t("add.action")} scrolls={false} {...overlay}>
      <Row
        icon="plus"
        color="accent"
        label={t("newAlbum")}
        end={null}
        onPress={() => answer(NEW_ALBUM)}
      />
      <FlatList
        data={ids}
        keyExtractor={String}
        renderItem={({ item }) => <AlbumRow id={item} onPress={() => answer(item)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: size.bar,
    height: size.bar,
    padding: space.s,
    overflow: "hidden",
    borderRadius: radius.field
  },
  picture: { flex: 1, borderRadius: space.hair }
});
