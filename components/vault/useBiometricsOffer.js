import { useTranslation } from "react-i18next";
import { useConfirm } from "../../contexts/DialogContext.js";
import useAction from "../../contexts/useAction.js";
import useBiometrics from "./useBiometrics.js";
import useLock from "./useLock.js";

/** `offer(pin)` asks whether to open by biometrics, just after the owner has given the PIN. */
export default function useBiometricsOffer() {
  const { t } = useTranslation("vault");
  const lock = useLock();
  const { sign } = useBiometrics();
  const confirm = useConfirm();

  const [offer] = useAction(async (pin) => {
    if (!sign) return;
    const isWanted = await confirm({
      title: sign.label,
      message: t("biometrics.offer"),
      confirmLabel: t("biometrics.turnOn"),
      cancelLabel: t("common:notNow")
    });
    // Once the vault has locked, the answer may be someone else's.
    if (lock.phase.value !== "unlocked") return;
    await (isWanted ? lock.turnBiometricsOn(pin) : lock.turnBiometricsOff());
  });
  return offer;
}
