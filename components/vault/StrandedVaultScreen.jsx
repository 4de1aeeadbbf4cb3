import { useTranslation } from "react-i18next";
import { useGallery } from "../../contexts/GalleryContext.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import EmptyState from "../common/EmptyState.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import VaultGate from "./VaultGate.jsx";
import VaultGrid from "./VaultGrid.jsx";

/** The vault of an owner who is signed out. No other screen of theirs can be reached from it. */
export default function StrandedVaultScreen() {
  const { t } = useTranslation("vault");
  const { account } = useGallery();
  const leave = () => account.visit(null);
  useAndroidBack(true, leave);

  const drawHeader = (selection) => (
    <TitleBar
      title={t("title")}
      action={selection && <SelectButton selection={selection} />}
      onBack={leave}
    />
  );

  const erased = (
    <Page header={drawHeader()}>
      <EmptyState
        mood="sleepy"
        title={t("grid.empty")}
        action={{ label: t("common:done"), onPress: leave }}
      />
    </Page>
  );

  return (
    <VaultGate header={drawHeader()} whenUnset={erased}>
      <VaultGrid drawHeader={drawHeader} />
    </VaultGate>
  );
}
