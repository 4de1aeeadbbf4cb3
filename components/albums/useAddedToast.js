import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useToast } from "../../contexts/ToastContext.js";

/** `tellAdded(albumId, addedIds)` */
export default function useAddedToast() {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const toast = useToast();
  return (albumId, { length: count }) =>
    toast(t(count ? "add.done" : "add.already", { count, name: albums.get(albumId).name }));
}
