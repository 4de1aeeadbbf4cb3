import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToast } from "../../contexts/ToastContext.js";

/** What can be done with trashed photos, selected or seen large. `TrashWatcher` tells of deletes. */
export default function useTrashActions() {
  const { t } = useTranslation("trash");
  const { trash } = useCollection();
  const toast = useToast();

  async function restore(ids) {
    toast(t("restored", { count: await trash.restore(ids) }));
    return true;
  }

  const deleteNow = async (ids) => !(await trash.deleteNow(ids))?.error;

  return [
    { key: "restore", icon: "restore", label: t("restore"), run: restore },
    { key: "deleteNow", icon: "delete-forever-outline", label: t("deleteNow"), run: deleteNow }
  ];
}
