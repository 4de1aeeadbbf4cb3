import { useTranslation } from "react-i18next";
import { useServices } from "./GalleryContext.js";
import { useToast } from "./ToastContext.js";
import useAction from "./useAction.js";

export default function useCopy() {
  const { t } = useTranslation("screenshots");
  const { clipboard } = useServices();
  const toast = useToast();
  const [copy] = useAction(async (text) => {
    await clipboard.copy(text);
    toast(t("copied"));
  });
  return copy;
}
