import { useNavigationContainerRef, useRoute } from "expo-router";
import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";
import i18n from "../../locales/i18n.js";
import EmptyState from "../common/EmptyState.jsx";
import Page from "../common/Page.jsx";

/** Stands in for the whole root layout, so it can count on none of that layout's providers. */
export default function CrashScreen() {
  const t = i18n.getFixedT(useSignal(useGallery().language), "common");
  const navigation = useNavigationContainerRef();
  const { name } = useRoute();
  // A plain retry could reopen the screen that broke. This starts the layout anew, with no history.
  const startAgain = () => navigation.resetRoot({ routes: [{ name }] });

  return (
    <Page>
      <EmptyState
        mood="searching"
        title={t("crashed")}
        message={t("photosAreSafe")}
        action={{ label: t("startAgain"), onPress: startAgain }}
      />
    </Page>
  );
}
