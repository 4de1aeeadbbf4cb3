import { FlashList } from "@shopify/flash-list";
import { useRouter, useScrollToTop } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NO_ANCHOR, space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import HeaderBand from "../common/HeaderBand.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import NoPhotos from "../library/NoPhotos.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import BandButton from "../photo/BandButton.jsx";
import MonthCard from "./MonthCard.jsx";
import QuickWins from "./QuickWins.jsx";
import useCleanupInFront from "./useCleanupInFront.js";

const keyOf = (month) => month.key;
const drawMonth = ({ item }) => <MonthCard monthKey={item.key} coverId={item.ids[0]} />;

export default function CleanupScreen() {
  const { presence } = useGallery();
  const { library } = useCollection();
  const isLoaded = useCleanupInFront();
  const { months } = useLiveInFront(library.photos);
  const scroller = useRef(null);
  useScrollToTop(scroller);

  const band = (
    <HeaderBand>
      <TrashButton />
    </HeaderBand>
  );

  return (
    <Page header={band}>
      <PhotoAccessGate showsLimited>
        {months.length === 0 && (isLoaded ? <NoPhotos /> : <Loading />)}
        {months.length > 0 && (
          <FlashList
            ref={scroller}
            data={months}
            keyExtractor={keyOf}
            renderItem={drawMonth}
            ListHeaderComponent={QuickWins}
            onScroll={presence.noteGesture}
            maintainVisibleContentPosition={NO_ANCHOR}
            contentContainerStyle={styles.content}
          />
        )}
      </PhotoAccessGate>
    </Page>
  );
}

function TrashButton() {
  const { t } = useTranslation("cleanup");
  const router = useRouter();
  const { count } = useLiveInFront(useCollection().trash.total);
  return (
    <BandButton
      icon="trash-can-outline"
      label={count ? `${t("trash:title")} · ${t("common:photos", { count })}` : t("trash:title")}
      onPress={() => router.navigate("/trash")}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.m }
});
