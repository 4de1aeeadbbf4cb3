import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../contexts/ToastContext.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import useSignal from "../../contexts/useSignal.js";
import EraseVault from "./EraseVault.jsx";
import useNewPin from "./pin/useNewPin.jsx";
import RecoveryCodeForm from "./RecoveryCodeForm.jsx";
import StepsPage from "./StepsPage.jsx";
import useLock from "./useLock.js";
import useSecretState from "./useSecretState.js";

/** The recovery code and then a new PIN. Without the code, the only way on is to erase. */
export default function ForgotPin({ onBack }) {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const toast = useToast();
  const hasCode = useSignal(lock.recoveryStatus) !== "none";
  const [code, setCode] = useSecretState();
  const [isCodeLost, setIsCodeLost] = useState(false);
  useAndroidBack(true, onBack);

  const newPin = useNewPin(t("pin.chooseNew"), async (pin) => {
    await lock.resetPin(code, pin);
    toast(t("pin.changed"));
  });

  if (!hasCode || isCodeLost) return <EraseVault onBack={onBack} />;
  return (
    <StepsPage
      title={t("forgot.title")}
      labels={[t("setUp.code"), t("pin.new"), t("setUp.repeat")]}
      current={code ? 1 + newPin.step : 0}
      onBack={onBack}
    >
      {code ? (
        newPin.element
      ) : (
        <RecoveryCodeForm onAccepted={setCode} onLost={() => setIsCodeLost(true)} />
      )}
    </StepsPage>
  );
}
