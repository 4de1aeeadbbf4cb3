import { useTranslation } from "react-i18next";
import useSignal from "../../contexts/useSignal.js";
import useLock from "./useLock.js";

/** The state of opening by biometrics, and its `sign` (an icon and a label) if the phone has any. */
export default function useBiometrics() {
  const { t } = useTranslation("vault");
  const { kind, state } = useSignal(useLock().biometrics);
  const icon = kind === "face" ? "face-recognition" : "fingerprint";
  return { state, sign: kind && { icon, label: t(`biometrics.${kind}`) } };
}
