import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TRASH_DAYS } from "../../constants/limits.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import useLive from "../../contexts/useLive.js";
import useSelection from "../../contexts/useSelection.js";
import useCleanupInFront from "../cleanup/useCleanupInFront.js";
import Button from "../common/Button.jsx";
import EmptyState from "../common/EmptyState.jsx";
import Footer from "../common/Footer.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import SelectionFooter from "../photo/SelectionFooter.jsx";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import DaysLeft from "./DaysLeft.jsx";
import TrashHeader from "./TrashHeader.jsx";
import TrashViewer from "./TrashViewer.jsx";
import useTrashActions from "./useTrashActions.js";

export default function TrashScreen() {
  const { t } = useTranslation("trash");
  const { library, trash } = useCollection();
  const describe = usePhotoLabel();
  const isLoaded = useCleanupInFront();
  const list = useLive(
    () => (isLoaded && library.hasAccess.value ? trash.list() : []),
    [isLoaded, library, trash]
  );
  const selection = useSelection(list);
  const actions = useTrashActions();
  const [emptyAll, isEmptying] = useAction(() => trash.deleteNow(list));
  const [opened, setOpened] = useState(null);
  const hasPhotos = list.length > 0;

  const labelOf = useCallback(
    (id) =>
      `${describe(library.trashedPhoto(id))}, ${t("daysLeft", { count: trash.daysLeft(id) })}`,
    [describe, library, trash, t]
  );

  function closeViewer(lastSeen) {
    if (lastSeen !== undefined) opened.reveal(lastSeen);
    setOpened(null);
  }

  const header = (
    <TitleBar title={t("title")} action={hasPhotos && <SelectButton selection={selection} />} />
  );
  const footer = (
    <>
      {hasPhotos && !selection.isActive && (
        <Footer>
          <Button
            icon="delete-forever-outline"
            label={t("emptyAll")}
            busy={isEmptying}
            onPress={emptyAll}
          />
        </Footer>
      )}
      <SelectionFooter selection={selection} actions={actions} />
    </>
  );
  const empty = (
    <EmptyState
      mood="sleepy"
      title={t("empty.title")}
      message={t("empty.message", { days: TRASH_DAYS })}
    />
  );

  return (
    <>
      <View aria-hidden={Boolean(opened)} style={styles.page}>
        <Page header={header} footer={footer}>
          <PhotoAccessGate showsLimited>
            <PhotoGrid
              {...{ list, selection, labelOf }}
              photoOf={library.trashedPhoto}
              Overlay={DaysLeft}
              header={hasPhotos && <TrashHeader />}
              empty={isLoaded ? empty : <Loading />}
              onOpen={(id, reveal) => setOpened({ id, reveal })}
            />
          </PhotoAccessGate>
        </Page>
      </View>
      {opened && <TrashViewer firstId={opened.id} onClose={closeViewer} {...{ list, actions }} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 }
});
