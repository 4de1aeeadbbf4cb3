import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useShowError from "../../contexts/useShowError.js";

export default function useDeleteAction() {
  const { t } = useTranslation("trash");
  const { trash } = useCollection();
  const { haptics } = useServices();
  const toast = useToast();
  const showError = useShowError();

  async function run(ids) {
    const { count, undo } = await trash.add(ids);
    haptics.impact();
    toast(t("added", { count }), {
      label: t("common:undo"),
      onPress: () => undo().catch(showError)
    });
    return true;
  }

  return { key: "delete", icon: "trash-can-outline", label: t("common:delete"), run };
}
