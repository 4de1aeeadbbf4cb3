import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import ShelvedAlbum from "./ShelvedAlbum.jsx";
import { useNameDialog } from "./useWritingDialogs.jsx";

const COLUMNS = 2;
const GAP = space.list;

export default function ShelfScreen() {
  const { t } = useTranslation("albums");
  const router = useRouter();
  const { albums, library } = useCollection();
  const isLoaded = useSignal(library.isLoaded);
  const ids = useLive(() => albums.ids(), [albums]);
  const width = (useWindowDimensions().width - GAP) / COLUMNS - GAP;
  const paddingBottom = useBottomInset() + space.m;
  const naming = useNameDialog();

  async function create() {
    const id = await naming.create();
    if (id !== null) router.navigate(`/albums/${id}/add`);
  }

  const newAlbum = { icon: "plus", label: t("newAlbum"), onPress: create };
  const action = ids.length > 0 && <GlyphButton color="accent" iconSize={28} {...newAlbum} />;

  return (
    <Page header={<TitleBar title={t("title")} action={action} />}>
      <PhotoAccessGate>
        {!isLoaded && <Loading />}
        {isLoaded && ids.length === 0 && (
          <EmptyState
            mood="open"
            title={t("none.title")}
            message={t("none.message")}
            action={newAlbum}
          />
        )}
        {ids.length > 0 && (
          <FlashList
            data={ids}
            numColumns={COLUMNS}
            keyExtractor={String}
            renderItem={({ item }) => <ShelvedAlbum id={item} width={width} style={styles.album} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: GAP / 2, paddingBottom }}
          />
        )}
      </PhotoAccessGate>
      {naming.element}
    </Page>
  );
}

const styles = StyleSheet.create({
  album: { padding: GAP / 2 }
});
