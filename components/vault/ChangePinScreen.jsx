import { useTranslation } from "react-i18next";
import { useToast } from "../../contexts/ToastContext.js";
import useGoBack from "../../contexts/useGoBack.js";
import PinEntry from "./pin/PinEntry.jsx";
import useNewPin from "./pin/useNewPin.jsx";
import StepsPage from "./StepsPage.jsx";
import useLock from "./useLock.js";
import useSecretState from "./useSecretState.js";

export default function ChangePinScreen() {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const toast = useToast();
  const goBack = useGoBack();
  const [currentPin, setCurrentPin] = useSecretState();

  const newPin = useNewPin(t("pin.chooseNew"), async (pin) => {
    await lock.changePin(currentPin, pin);
    toast(t("pin.changed"));
    goBack();
  });

  return (
    <StepsPage
      title={t("pin.change")}
      labels={[t("pin.current"), t("pin.new"), t("setUp.repeat")]}
      current={currentPin ? 1 + newPin.step : 0}
    >
      {currentPin ? (
        newPin.element
      ) : (
        <PinEntry
          title={t("pin.enterCurrent")}
          onSubmit={(pin) => lock.checkPin(pin).then(() => setCurrentPin(pin))}
        />
      )}
    </StepsPage>
  );
}
