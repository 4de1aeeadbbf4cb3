import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAction from "../../contexts/useAction.js";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoPicker from "../photo/PhotoPicker.jsx";
import useAddedToast from "./useAddedToast.js";

export default function AddPhotosScreen({ album }) {
  const { t } = useTranslation("albums");
  const router = useRouter();
  const { albums } = useCollection();
  const tellAdded = useAddedToast();

  const [add, isAdding] = useAction(async (ids) => {
    const added = await albums.add(album.id, ids);
    tellAdded(album.id, added);
    router.dismissTo(`/albums/${album.id}?turnTo=${added[0] ?? ids[0]}`);
  });

  return (
    <Page header={<TitleBar title={t("add.photos")} />}>
      <PhotoPicker confirmLabel={t("add.confirm")} busy={isAdding} onConfirm={add} />
    </Page>
  );
}
