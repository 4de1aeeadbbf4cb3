import { useTranslation } from "react-i18next";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoPicker from "../photo/PhotoPicker.jsx";
import useMoveToVaultAction from "./useMoveToVaultAction.js";
import useThenGoBack from "./useThenGoBack.js";

export default function AddToVaultScreen() {
  const { t } = useTranslation("vault");
  const { label, run } = useMoveToVaultAction();
  const [move, isMoving] = useThenGoBack(run);
  return (
    <Page header={<TitleBar title={t("grid.choose")} />}>
      <PhotoPicker confirmLabel={label} busy={isMoving} onConfirm={move} />
    </Page>
  );
}
