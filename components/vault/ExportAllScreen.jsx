import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useSignal from "../../contexts/useSignal.js";
import Button from "../common/Button.jsx";
import GreetingArt from "../onboarding/art/GreetingArt.jsx";
import Poster from "../onboarding/Poster.jsx";
import GatedPage from "./GatedPage.jsx";
import useExportAction from "./useExportAction.js";
import useThenGoBack from "./useThenGoBack.js";

export default function ExportAllScreen() {
  const { t } = useTranslation("vault");
  const items = useSignal(useCollection().vault.items);
  const [exportItems, isExporting] = useThenGoBack(useExportAction().runUnasked);
  const count = items?.length ?? 0;

  return (
    <GatedPage title={t("title")}>
      <Poster
        art={<GreetingArt mood="open" />}
        title={count ? t("export.question", { count }) : t("grid.empty")}
        message={t("export.message")}
      />
      <Button
        label={t("export.all")}
        disabled={!count}
        busy={isExporting}
        onPress={() => exportItems(items)}
      />
    </GatedPage>
  );
}
