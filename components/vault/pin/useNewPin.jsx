import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../../constants/limits.js";
import useSecretState from "../useSecretState.js";
import PinEntry from "./PinEntry.jsx";

/** The `element` that asks for a new PIN twice, and which of those two is the current `step`. */
export default function useNewPin(title, onChosen) {
  const { t } = useTranslation("vault");
  const [first, setFirst] = useSecretState();
  const [complaint, setComplaint] = useState(null);

  async function compare(second) {
    if (second === first) return onChosen(second);
    setComplaint(t("pin.mismatch"));
    setFirst("");
  }

  const hint = t("pin.shape", { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH });
  const asking = first
    ? { title: t("pin.repeat"), onSubmit: compare }
    : { title, hint, complaint, onSubmit: setFirst };
  const step = first ? 1 : 0;
  return { step, element: <PinEntry key={step} isNew {...asking} /> };
}
