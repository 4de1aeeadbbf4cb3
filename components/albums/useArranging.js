import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useChoose, useConfirm } from "../../contexts/DialogContext.js";
import useAction from "../../contexts/useAction.js";
import useShowError from "../../contexts/useShowError.js";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import useRemoveAction from "./useRemoveAction.js";

/** The ways to change an album's order. Each shows its own failure. */
export default function useArranging(albumId) {
  const { t } = useTranslation("albums");
  const { albums, library } = useCollection();
  const choose = useChoose();
  const confirm = useConfirm();
  const showError = useShowError();
  const describe = usePhotoLabel();
  const removal = useRemoveAction(albumId);

  const move = (id, targetId) => albums.move(albumId, id, targetId).catch(showError);

  const [offerMoves] = useAction(async (id) => {
    const choice = await choose({
      title: albums.caption(albumId, id) || describe(library.photo(id)),
      options: [
        { value: "start", icon: "arrow-collapse-up", label: t("arrange.toStart") },
        { value: "end", icon: "arrow-collapse-down", label: t("arrange.toEnd") },
        { value: "remove", icon: removal.icon, label: removal.label }
      ]
    });
    if (choice === "start") await move(id, albums.photos(albumId)[0]);
    if (choice === "end") await move(id, albums.photos(albumId).at(-1));
    if (choice === "remove") await removal.run([id]);
  });

  const [sortByDate] = useAction(async () => {
    const isSure = await confirm({
      title: t("arrange.byDateTitle"),
      message: t("arrange.byDateMessage"),
      confirmLabel: t("arrange.byDateConfirm")
    });
    if (isSure) await albums.sortByDate(albumId);
  });

  return { move, offerMoves, sortByDate };
}
