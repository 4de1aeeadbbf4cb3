import { useTranslation } from "react-i18next";
import { MAX_ALBUM_NAME_LENGTH, MAX_CAPTION_LENGTH } from "../../constants/limits.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import useFormat from "../../contexts/useFormat.js";
import useAsking from "./useAsking.js";
import WritingDialog from "./WritingDialog.jsx";

function useWritingDialog(field) {
  const { ask, number, ...asking } = useAsking();
  return {
    ask: (question) => ask({ ...field, ...question }),
    element: asking.question && <WritingDialog key={number} {...asking} />
  };
}

/** `create(photoIds)` gives the new album's id, or null. Keep `element` mounted. */
export function useNameDialog() {
  const { t } = useTranslation("albums");
  const { albums } = useCollection();
  const { ask, element } = useWritingDialog({ label: t("name"), limit: MAX_ALBUM_NAME_LENGTH });

  return {
    element,
    create: (photoIds) =>
      ask({
        title: t("newAlbum"),
        confirmLabel: t("create"),
        save: (name) => albums.create(name, photoIds)
      }),
    rename: ({ id, name: initial }) =>
      ask({ title: t("rename"), initial, save: (name) => albums.rename(id, name) })
  };
}

export function useCaptionDialog(albumId) {
  const { t } = useTranslation("albums");
  const { albums, library } = useCollection();
  const format = useFormat();
  const { ask, element } = useWritingDialog({
    label: t("caption.label"),
    limit: MAX_CAPTION_LENGTH,
    multiline: true
  });

  return {
    element,
    write: (id) =>
      ask({
        title: format.date(library.takenAt(id)),
        initial: albums.caption(albumId, id),
        save: (text) => albums.setCaption(albumId, id, text)
      })
  };
}
