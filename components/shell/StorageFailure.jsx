import { useTranslation } from "react-i18next";
import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";
import describeError from "../../utils/describeError.js";
import EmptyState from "../common/EmptyState.jsx";
import Page from "../common/Page.jsx";

export default function StorageFailure() {
  const { t } = useTranslation();
  const { status, reopen } = useGallery();
  const { error } = useSignal(status);
  return (
    <Page>
      <EmptyState
        mood="sleepy"
        title={t("couldNotOpen")}
        message={`${describeError(error, t)} ${t("photosAreSafe")}`}
        action={{ label: t("retry"), onPress: reopen }}
      />
    </Page>
  );
}
