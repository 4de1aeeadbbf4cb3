import { useCallback } from "react";
import i18n from "../locales/i18n.js";
import describeError from "../utils/describeError.js";
import SandiqError from "../utils/SandiqError.js";
import { useToast } from "./ToastContext.js";

// Work that the app itself called off.
const UNREMARKABLE = ["closed", "interrupted"];

export default function useShowError() {
  const toast = useToast();
  return useCallback(
    (error) => {
      if (!(error instanceof SandiqError)) console.error(error);
      if (!UNREMARKABLE.includes(error?.code)) toast(describeError(error, i18n.t));
    },
    [toast]
  );
}
