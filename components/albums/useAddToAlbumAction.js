import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import AlbumChoice, { NEW_ALBUM } from "./AlbumChoice.jsx";
import useAddedToast from "./useAddedToast.js";
import useAsking from "./useAsking.js";
import { useNameDialog } from "./useWritingDialogs.jsx";

export default function useAddToAlbumAction() {
  const { t } = useTranslation("albums");
  const { albums, library } = useCollection();
  const choosing = useAsking();
  const naming = useNameDialog();
  const tellAdded = useAddedToast();

  async function addToNew(ids) {
    const albumId = await naming.create(ids);
    if (albumId !== null) tellAdded(albumId, albums.photos(albumId));
    return albumId !== null;
  }

  return {
    key: "addToAlbum",
    icon: "book-plus-outline",
    label: t("add.action"),
    element: (
      <>
        {choosing.question && <AlbumChoice {...choosing} />}
        {naming.element}
      </>
    ),
    async run(ids) {
      const isFirst = library.isLoaded.value && albums.ids().length === 0;
      const choice = isFirst ? NEW_ALBUM : await choosing.ask();
      if (choice === NEW_ALBUM) return addToNew(ids);
      if (choice !== null) tellAdded(choice, await albums.add(choice, ids));
      return choice !== null;
    }
  };
}
