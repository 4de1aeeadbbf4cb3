import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import ZoomablePicture from "../photo/ZoomablePicture.jsx";

/** A pager's page for a library photo. Whatever the list holds, the picture passes the gate. */
export default function LibraryPicture({ id }) {
  const { t } = useTranslation("library");
  const { library } = useCollection();
  const describe = usePhotoLabel();
  const photo = useLive(() => library.photo(id), [library, id]);
  return (
    <ZoomablePicture
      uri={photo?.uri}
      label={describe(photo)}
      problem={!photo && t("viewer.gone")}
    />
  );
}
