import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useGoBack from "../../contexts/useGoBack.js";
import useLive from "../../contexts/useLive.js";
import useShowError from "../../contexts/useShowError.js";
import Button from "../common/Button.jsx";
import Page from "../common/Page.jsx";
import Text from "../common/Text.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import ClothChoice from "./cover/ClothChoice.jsx";
import Cover from "./cover/Cover.jsx";

const PREVIEW_WIDTH = 140;

/** Each choice is saved as it is made, and shows at once on the cover above. */
export default function CoverScreen({ album }) {
  const { t } = useTranslation("albums");
  const { albums, library } = useCollection();
  const { id, coverId } = album;
  const list = useLive(() => albums.photos(id), [albums, id]);
  const describe = usePhotoLabel();
  const showError = useShowError();
  const goBack = useGoBack();
  const bottomRoom = useBottomInset();

  const labelOf = useCallback(
    (photoId) => {
      const photo = describe(library.photo(photoId));
      return photoId === coverId ? t("cover.current", { photo }) : photo;
    },
    [describe, library, coverId, t]
  );
  const done = <Button kind="text" label={t("common:done")} onPress={goBack} />;

  return (
    <Page header={<TitleBar title={t("cover.title")} action={done} />}>
      <View style={styles.choices}>
        <Cover album={album} width={PREVIEW_WIDTH} />
        <ClothChoice
          selected={album.cloth}
          onSelect={(cloth) => albums.setCloth(id, cloth).catch(showError)}
        />
      </View>
      {list.length > 0 && (
        <Text
          variant="small"
          color="secondText"
          centered
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {t("cover.photo")}
        </Text>
      )}
      <PhotoGrid
        list={list}
        labelOf={labelOf}
        bottomRoom={bottomRoom}
        onOpen={(photoId) => albums.setCover(id, photoId).catch(showError)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: space.s
  },
  hint: { paddingHorizontal: space.list, paddingVertical: space.m }
});
