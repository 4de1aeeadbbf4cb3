import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToasts } from "../../contexts/ToastContext.js";

export default function useShareAction() {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const toasts = useToasts();

  return {
    key: "share",
    icon: "share-variant-outline",
    label: t("share.action"),
    hasShortcut: true,
    async run(ids) {
      if (ids.length > 1) toasts.show(t("share.preparing", { count: ids.length }));
      const isShared = await albums.share(ids);
      toasts.dismiss();
      return isShared;
    }
  };
}
