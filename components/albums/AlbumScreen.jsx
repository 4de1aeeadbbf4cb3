import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useCursor from "../../contexts/useCursor.js";
import useLive from "../../contexts/useLive.js";
import useOpenViewer from "../../contexts/useOpenViewer.js";
import useSelection from "../../contexts/useSelection.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import Footer from "../common/Footer.jsx";
import FooterAction from "../common/FooterAction.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import SelectionFooter from "../photo/SelectionFooter.jsx";
import usePhotoActions from "../photo/usePhotoActions.js";
import Book from "./book/Book.jsx";
import useAlbumMenu from "./useAlbumMenu.js";
import useRemoveAction from "./useRemoveAction.js";
import useShareAction from "./useShareAction.js";

export default function AlbumScreen({ album }) {
  const { t } = useTranslation("albums");
  const router = useRouter();
  const { albums } = useCollection();
  const readList = useCallback(() => albums.photos(album.id), [albums, album.id]);
  const list = useLive(() => readList(), [readList]);
  const cursor = useCursor(list);
  const selection = useSelection(list);
  const removal = useRemoveAction(album.id);
  const actions = [removal, ...usePhotoActions()];
  const menu = useAlbumMenu(album);
  const openViewer = useOpenViewer();
  const sharing = useShareAction();
  const [share] = useAction(() => sharing.run(list));
  const isSharing = useSignal(albums.isSharing);
  const [isGrid, setIsGrid] = useState(false);
  const hasPhotos = list.length > 0;

  const turnTo = (id) => list.includes(id) && cursor.moveTo(list.indexOf(id));
  const askedFor = Number(useLocalSearchParams().turnTo);
  const obey = useEffectEvent(turnTo);
  useEffect(() => void obey(askedFor), [askedFor]);

  function open(id, reveal) {
    function onClose(lastSeen) {
      turnTo(lastSeen);
      reveal?.(lastSeen);
    }
    openViewer({ id, list: readList, onClose, moreActions: [removal] });
  }

  const addPhotos = {
    icon: "image-plus-outline",
    label: t("add.photos"),
    onPress: () => router.navigate(`/albums/${album.id}/add`)
  };
  const buttons = (
    <View style={styles.buttons}>
      {isGrid && hasPhotos && <SelectButton Face={GlyphButton} selection={selection} />}
      <GlyphButton icon="dots-vertical" label={t("options")} onPress={menu.open} />
    </View>
  );
  const footer = (
    <>
      {hasPhotos && !selection.isActive && (
        <Footer row>
          <FooterAction
            icon={isGrid ? "book-open-page-variant-outline" : "view-grid-outline"}
            label={t(isGrid ? "book.show" : "book.showGrid")}
            onPress={() => setIsGrid(!isGrid)}
          />
          <FooterAction {...addPhotos} />
          <FooterAction
            icon="swap-vertical"
            label={t("arrange.title")}
            onPress={() => router.navigate(`/albums/${album.id}/arrange?near=${cursor.index}`)}
          />
          <FooterAction
            icon={isSharing ? "timer-sand" : sharing.icon}
            label={sharing.label}
            disabled={isSharing}
            onPress={share}
          />
        </Footer>
      )}
      <SelectionFooter selection={selection} actions={actions} />
    </>
  );

  return (
    <Page header={<TitleBar title={album.name} action={buttons} />} footer={footer}>
      {hasPhotos && isGrid && <PhotoGrid list={list} selection={selection} onOpen={open} />}
      {hasPhotos && !isGrid && <Book album={album} cursor={cursor} onOpen={open} />}
      {!hasPhotos && (
        <EmptyState
          mood="sleepy"
          title={t("empty.title")}
          message={t("empty.message")}
          action={addPhotos}
        />
      )}
      {menu.element}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" }
});
