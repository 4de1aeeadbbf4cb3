import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useChoose, useConfirm } from "../../contexts/DialogContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useAction from "../../contexts/useAction.js";
import { useNameDialog } from "./useWritingDialogs.jsx";

/** What can be done with the album as a whole. Keep `element` mounted. */
export default function useAlbumMenu(album) {
  const { t } = useTranslation("albums");
  const router = useRouter();
  const { albums } = useCollection();
  const choose = useChoose();
  const confirm = useConfirm();
  const toast = useToast();
  const naming = useNameDialog();

  async function deleteAlbum() {
    const isSure = await confirm({
      title: t("delete.title", { name: album.name }),
      message: t("delete.message"),
      confirmLabel: t("common:delete")
    });
    if (!isSure) return;
    router.dismissTo("/albums");
    await albums.delete(album.id);
    toast(t("delete.done"));
  }

  const [open] = useAction(async () => {
    const choice = await choose({
      title: album.name,
      options: [
        { value: "rename", icon: "pencil-outline", label: t("rename") },
        { value: "cover", icon: "palette-swatch-outline", label: t("cover.change") },
        { value: "delete", icon: "trash-can-outline", label: t("delete.action") }
      ]
    });
    if (choice === "rename") naming.rename(album);
    if (choice === "cover") router.navigate(`/albums/${album.id}/cover`);
    if (choice === "delete") await deleteAlbum();
  });

  return { open, element: naming.element };
}
