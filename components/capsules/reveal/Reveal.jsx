import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { NO_ANCHOR, space } from "../../../constants/layout.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useBottomInset from "../../../contexts/useBottomInset.js";
import useOpenViewer from "../../../contexts/useOpenViewer.js";
import useShowError from "../../../contexts/useShowError.js";
import Button from "../../common/Button.jsx";
import Scene from "../scene/Scene.jsx";
import { OPENING } from "../scene/script.js";
import usePerformance from "../scene/usePerformance.js";
import useStaging, { PRINTS_ON_STAGE } from "../scene/useStaging.js";
import useCapsulePhotos from "../useCapsulePhotos.js";
import Arriving from "./Arriving.jsx";
import Letter from "./Letter.jsx";
import PrintRow, { intoRows } from "./PrintRow.jsx";

/** The chest with its first prints, then the note, then the other prints. Seeing it opens it. */
export default function Reveal({ capsule }) {
  const { id, delay } = capsule;
  const isDue = capsule.state === "due";
  const { t } = useTranslation("capsules");
  const { capsules, library } = useCollection();
  const openViewer = useOpenViewer();
  const showError = useShowError();
  const isCalm = useReducedMotion();
  const paddingBottom = useBottomInset() + space.list;
  const scroller = useRef(null);
  const photoIds = useCapsulePhotos(id);
  const rows = useMemo(() => intoRows(photoIds.slice(PRINTS_ON_STAGE)), [photoIds]);
  const staging = useStaging(photoIds.length);
  const [time, play] = usePerformance(OPENING, !isDue);

  useEffect(() => {
    if (!isDue) return;
    play();
    capsules.open(id).catch(showError);
  }, [isDue, play, capsules, id, showError]);

  const openPhoto = useCallback(
    (photoId) => openViewer({ id: photoId, list: () => photoIds.filter(library.isVisible) }),
    [openViewer, photoIds, library]
  );

  function playAgain() {
    scroller.current.scrollToTop({ animated: false });
    play();
  }

  return (
    <FlashList
      ref={scroller}
      data={rows}
      keyExtractor={String}
      getItemType={(ids) => ids.length}
      renderItem={({ item }) => (
        <Arriving time={time}>
          <PrintRow ids={item} width={staging.width} onOpen={openPhoto} />
        </Arriving>
      )}
      ListHeaderComponent={
        <>
          <Scene {...{ time, staging, photoIds, delay }} onOpenPhoto={openPhoto} />
          <Arriving time={time}>
            <Letter capsule={capsule} width={staging.width} />
          </Arriving>
        </>
      }
      ListFooterComponent={
        isCalm ? null : (
          <Arriving time={time} style={styles.end}>
            <Button kind="text" icon="replay" label={t("reveal.again")} onPress={playAgain} />
          </Arriving>
        )
      }
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: space.list, paddingTop: space.s }
});
