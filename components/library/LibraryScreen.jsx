import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/layout.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useOpenViewer from "../../contexts/useOpenViewer.js";
import useSelection from "../../contexts/useSelection.js";
import useSignal from "../../contexts/useSignal.js";
import HeaderBand from "../common/HeaderBand.jsx";
import Page from "../common/Page.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import BandButton from "../photo/BandButton.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import SelectionFooter from "../photo/SelectionFooter.jsx";
import usePhotoActions from "../photo/usePhotoActions.js";
import NoPhotos from "./NoPhotos.jsx";
import ScanNotice from "./ScanNotice.jsx";

const NONE = [];

export default function LibraryScreen() {
  const { t } = useTranslation("library");
  const router = useRouter();
  const { library } = useCollection();
  const photos = useLiveInFront(library.photos);
  const list = useSignal(library.hasAccess) ? photos : NONE;
  const selection = useSelection(list);
  const actions = usePhotoActions();
  const openViewer = useOpenViewer();

  const band = (
    <HeaderBand>
      <View style={styles.buttons}>
        <BandButton
          icon="book-open-page-variant-outline"
          label={t("albums")}
          onPress={() => router.navigate("/albums")}
          style={styles.button}
        />
        {list.length > 0 && (
          <SelectButton Face={BandButton} selection={selection} style={styles.button} />
        )}
      </View>
    </HeaderBand>
  );

  return (
    <Page header={band} footer={<SelectionFooter selection={selection} actions={actions} />}>
      <PhotoAccessGate showsLimited>
        <PhotoGrid
          list={list}
          selection={selection}
          empty={<NoPhotos />}
          onOpen={(id, reveal) => openViewer({ id, onClose: reveal })}
        />
        {list.length > 0 && <ScanNotice />}
      </PhotoAccessGate>
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: space.s },
  button: { flex: 1 }
});
