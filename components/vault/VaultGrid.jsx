import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCollection } from "../../contexts/CollectionContext.js";
import useBottomInset from "../../contexts/useBottomInset.js";
import useSelection from "../../contexts/useSelection.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import Page from "../common/Page.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import SelectionFooter from "../photo/SelectionFooter.jsx";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import useDeleteForeverAction from "./useDeleteForeverAction.js";
import useExportAction from "./useExportAction.js";
import VaultThumbnail from "./VaultThumbnail.jsx";
import VaultViewer from "./VaultViewer.jsx";

/** An open vault's photos. `drawHeader` is handed the selection, unless there is nothing to select. */
export default function VaultGrid({ drawHeader, notice, emptyAction }) {
  const { t } = useTranslation("vault");
  const { vault } = useCollection();
  const items = useSignal(vault.items);
  const selection = useSelection(items);
  const actions = [useExportAction(), useDeleteForeverAction()];
  const describe = usePhotoLabel();
  const bottomRoom = useBottomInset();
  const [viewing, setViewing] = useState(null);
  const hasItems = items.length > 0;

  const labelOf = useCallback(
    (item) =>
      vault.isDamaged(item) ? t("grid.damaged") : describe(vault.thumbnail(item)?.details),
    [vault, describe, t]
  );

  function closeViewer(lastSeen) {
    if (lastSeen) viewing.reveal(lastSeen);
    setViewing(null);
  }

  const empty = (
    <EmptyState
      mood="open"
      title={t("grid.empty")}
      message={t("grid.emptyMessage")}
      action={emptyAction}
    />
  );

  return (
    <>
      <View aria-hidden={Boolean(viewing)} inert={Boolean(viewing)} style={styles.grid}>
        <Page
          header={drawHeader(hasItems ? selection : null)}
          footer={<SelectionFooter selection={selection} actions={actions} />}
        >
          <PhotoGrid
            list={items}
            selection={selection}
            Picture={VaultThumbnail}
            labelOf={labelOf}
            header={hasItems ? notice : null}
            empty={empty}
            bottomRoom={bottomRoom}
            onOpen={(item, reveal) => setViewing({ item, reveal })}
          />
        </Page>
      </View>
      {viewing && (
        <VaultViewer
          items={items}
          firstItem={viewing.item}
          actions={actions}
          onClose={closeViewer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 }
});
