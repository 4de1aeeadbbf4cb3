import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import { openingOf } from "../../contexts/useOpenViewer.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import Viewer from "./Viewer.jsx";

/** Opens the Viewer once its photo is in the list. A link can come before that, or name no photo. */
export default function ViewerEntrance({ id, opening }) {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const [start] = useState(() => ({
    ...openingOf(library, opening),
    firstId: /^\d+$/.test(id) ? Number(id) : null
  }));
  const { firstId, list = library.photos, readOnly, moreActions, onClose } = start;
  const isLoaded = useSignal(library.isLoaded);
  const hasAccess = useSignal(library.hasAccess);
  const [wasFound, setWasFound] = useState(false);
  const isFound = useLive(
    () => wasFound || list().indexOf(firstId) >= 0,
    [wasFound, list, firstId]
  );
  if (isFound && !wasFound) setWasFound(true);

  if (isFound && hasAccess)
    return <Viewer {...{ list, firstId, readOnly, moreActions, onClose }} />;
  return (
    <Page header={<TitleBar title={t("photo")} />}>
      <PhotoAccessGate>
        {isLoaded ? (
          <EmptyState mood="sleepy" title={t("viewer.gone")} message={t("viewer.goneWhy")} />
        ) : (
          <Loading />
        )}
      </PhotoAccessGate>
    </Page>
  );
}
