import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useShowError from "../../contexts/useShowError.js";

export default function useRemoveAction(albumId) {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const toast = useToast();
  const showError = useShowError();

  return {
    key: "removeFromAlbum",
    icon: "book-minus-outline",
    label: t("remove.action"),
    async run(ids) {
      const putBack = await albums.remove(albumId, ids);
      const undo = { label: t("common:undo"), onPress: () => putBack().catch(showError) };
      toast(t("remove.done", { count: ids.length }), undo);
      return true;
    }
  };
}
