import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "../../../constants/limits.js";
import PinEntry from "./PinEntry.jsx";

/** The `element` that asks for a new PIN twice, and which of those two is the current `step`. */
export default function useNewPin(title, onChosen) {
  const { t } = useTranslation("vault");
  const [{ first, complaint }, setTyped] = useState({});

  const asking = first
    ? {
        title: t("pin.repeat"),
        onSubmit: (pin) =>
          pin === first ? onChosen(pin) : setTyped({ complaint: t("pin.mismatch") })
      }
    : {
        title,
        complaint,
        hint: t("pin.shape", { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH }),
        onSubmit: (pin) => setTyped({ first: pin })
      };
  const step = first ? 1 : 0;
  return { step, element: <PinEntry key={step} isNew {...asking} /> };
}
