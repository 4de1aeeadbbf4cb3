import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import useLiveInFront from "../../contexts/useLiveInFront.js";
import useSelection from "../../contexts/useSelection.js";
import Button from "../common/Button.jsx";
import Footer from "../common/Footer.jsx";
import Text from "../common/Text.jsx";
import NoPhotos from "../library/NoPhotos.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import PhotoGrid from "./PhotoGrid.jsx";

/**
 * A page's body for choosing up to `limit` library photos. `onConfirm` gets them as picked, and so
 * does `onChange`, which must keep its identity, on the way.
 */
export default function PhotoPicker({
  limit,
  initialIds,
  confirmLabel,
  busy,
  onChange,
  onConfirm
}) {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const list = useLiveInFront(library.photos);
  const selection = useSelection(list, { limit, initialIds, alwaysOn: true });
  const count = useLive(() => selection.count(), [selection]);
  const isRefusing = useLive(() => selection.isRefusing(), [selection]);

  useEffect(() => {
    onChange?.(selection.ids());
  }, [onChange, selection, count]);

  return (
    <PhotoAccessGate showsLimited>
      <PhotoGrid list={list} selection={selection} empty={<NoPhotos />} />
      <Footer>
        {isRefusing && (
          <Text role="alert" variant="small" color="accent" strong centered>
            {t("selection.limit", { limit })}
          </Text>
        )}
        <Text aria-live="polite" variant="small" color="secondText" centered>
          {t(limit ? "selection.countOf" : "selection.count", { count, limit })}
        </Text>
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={count === 0 || count > selection.limit}
          onPress={() => onConfirm(selection.ids())}
        />
      </Footer>
    </PhotoAccessGate>
  );
}
