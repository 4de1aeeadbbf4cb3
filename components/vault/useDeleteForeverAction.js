import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useToast } from "../../contexts/ToastContext.js";

export default function useDeleteForeverAction() {
  const { t } = useTranslation("vault");
  const { deleteItems } = useCollection().vault;
  const confirm = useConfirm();
  const toast = useToast();

  async function run(items) {
    const count = items.length;
    const isSure = await confirm({
      title: t("delete.question", { count }),
      message: t("delete.message"),
      confirmLabel: t("common:delete")
    });
    if (!isSure) return false;
    await deleteItems(items);
    toast(t("delete.done", { count }));
    return true;
  }

  return { key: "delete", icon: "delete-forever-outline", label: t("delete.action"), run };
}
