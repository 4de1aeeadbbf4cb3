import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";
import i18n from "../../locales/i18n.js";
import EmptyState from "../common/EmptyState.jsx";
import Page from "../common/Page.jsx";

/** Stands in for the whole root layout, so it can count on none of that layout's providers. */
export default function CrashScreen({ retry }) {
  const t = i18n.getFixedT(useSignal(useGallery().language), "common");
  return (
    <Page>
      <EmptyState
        mood="searching"
        title={t("crashed")}
        message={t("photosAreSafe")}
        action={{ label: t("startAgain"), onPress: retry }}
      />
    </Page>
  );
}
