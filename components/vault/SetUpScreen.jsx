import { useTranslation } from "react-i18next";
import useGoBack from "../../contexts/useGoBack.js";
import TitleBar from "../common/TitleBar.jsx";
import useNewPin from "./pin/useNewPin.jsx";
import RecoveryCode from "./RecoveryCode.jsx";
import StepsPage from "./StepsPage.jsx";
import useBiometricsOffer from "./useBiometricsOffer.js";
import useLock from "./useLock.js";
import VaultGate from "./VaultGate.jsx";

export default function SetUpScreen() {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const goBack = useGoBack();
  const offerBiometrics = useBiometricsOffer();
  const title = t("setUp.title");
  const labels = [t("setUp.pin"), t("setUp.repeat"), t("setUp.code")];

  const newPin = useNewPin(t("pin.choose"), async (pin) => {
    await lock.setPin(pin);
    offerBiometrics(pin);
  });

  const choosing = (
    <StepsPage title={title} labels={labels} current={newPin.step}>
      {newPin.element}
    </StepsPage>
  );

  return (
    <VaultGate header={<TitleBar title={title} />} whenUnset={choosing}>
      <StepsPage title={title} labels={labels} current={labels.length - 1}>
        <RecoveryCode onDone={goBack} />
      </StepsPage>
    </VaultGate>
  );
}
