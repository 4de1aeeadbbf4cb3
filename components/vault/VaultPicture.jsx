import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import describeError from "../../utils/describeError.js";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import ZoomablePicture from "../photo/ZoomablePicture.jsx";

export default function VaultPicture({ id: item }) {
  const { t } = useTranslation();
  const { vault } = useCollection();
  const describe = usePhotoLabel();
  const { uri, details, error } = useLive(() => vault.picture(item), [vault, item]) ?? {};
  return (
    <ZoomablePicture
      isPrivate
      uri={uri}
      label={describe(details)}
      problem={error && describeError(error, t)}
    />
  );
}
