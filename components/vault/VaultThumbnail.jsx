import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import PicturePlaceholder from "../photo/PicturePlaceholder.jsx";
import Thumbnail from "../photo/Thumbnail.jsx";

export default function VaultThumbnail({ id: item }) {
  const { t } = useTranslation("vault");
  const { vault } = useCollection();
  const { uri, details, error, isDamaged } = useLive(
    () => ({ ...vault.thumbnail(item), isDamaged: vault.isDamaged(item) }),
    [vault, item]
  );

  if (error || isDamaged) {
    return <PicturePlaceholder icon="image-broken-variant" message={t("grid.damaged")} />;
  }
  return <Thumbnail isPrivate uri={uri} fromTop={details?.isScreenshot} />;
}
