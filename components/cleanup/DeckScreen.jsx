import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import { DELETED, KEPT, UNREVIEWED } from "../../gallery/cleanup/review.js";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import Deck from "./deck/Deck.jsx";
import useNextMonth from "./deck/useNextMonth.js";
import useCleanupInFront from "./useCleanupInFront.js";

export default function DeckScreen({ pileKey }) {
  const { t } = useTranslation("cleanup");
  const format = useFormat();
  const { cleanup } = useCollection();
  const isLoaded = useCleanupInFront();
  const pile = useMemo(
    () => (isLoaded ? cleanup.pile(pileKey) : null),
    [isLoaded, cleanup, pileKey]
  );
  const hasPhotos = useLive(() => pile?.total(UNREVIEWED, KEPT, DELETED).count > 0, [pile]);
  const title = pile && (pile.isMonth ? format.month(pileKey) : t(`piles.${pileKey}`));

  return (
    <Page header={<TitleBar title={title ?? t("common:tabs.cleanup")} />}>
      <PhotoAccessGate>
        {!isLoaded && <Loading />}
        {isLoaded && (hasPhotos ? <Deck pile={pile} /> : <NoCards pileKey={pileKey} />)}
      </PhotoAccessGate>
    </Page>
  );
}

function NoCards({ pileKey }) {
  const { t } = useTranslation("cleanup");
  return (
    <EmptyState
      mood="sleepy"
      title={t("nothingToReview")}
      message={t("emptyPile")}
      action={useNextMonth(pileKey)}
    />
  );
}
