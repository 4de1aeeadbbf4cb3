import { useCallback } from "react";
import i18n from "../locales/i18n.js";
import describeError, { isCalledOff } from "../utils/describeError.js";
import SandiqError from "../utils/SandiqError.js";
import { useToast } from "./ToastContext.js";

export default function useShowError() {
  const toast = useToast();
  return useCallback(
    (error) => {
      if (!(error instanceof SandiqError)) console.error(error);
      if (!isCalledOff(error)) toast(describeError(error, i18n.t));
    },
    [toast]
  );
}
