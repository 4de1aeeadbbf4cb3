import { useTranslation } from "react-i18next";
import useGoBack from "../../contexts/useGoBack.js";
import GatedPage from "./GatedPage.jsx";
import RecoveryCode from "./RecoveryCode.jsx";

export default function RecoveryCodeScreen() {
  const { t } = useTranslation("vault");
  return (
    <GatedPage title={t("recovery.title")}>
      <RecoveryCode onDone={useGoBack()} />
    </GatedPage>
  );
}
