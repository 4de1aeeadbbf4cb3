import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import useCursor from "../../contexts/useCursor.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import usePhotoLabel from "../photo/usePhotoLabel.js";
import ZoomablePicture from "../photo/ZoomablePicture.jsx";
import Lightbox from "../viewer/Lightbox.jsx";
import PhotoFacts from "../viewer/PhotoFacts.jsx";

/** Trashed photos, full screen, over the Trash. `onClose` gets the id last seen, if any is left. */
export default function TrashViewer({ list, firstId, actions, onClose }) {
  const { t } = useTranslation("trash");
  const format = useFormat();
  const { library, trash } = useCollection();
  const cursor = useCursor(list, firstId);
  const { id } = cursor;
  const photo = useLive(() => library.trashedPhoto(id), [library, id]);
  const { bytes, count } = useLive(
    () => ({ bytes: library.sizes.get(id), count: trash.daysLeft(id) }),
    [library, trash, id]
  );
  const close = () => onClose(id);
  useAndroidBack(true, close);

  const shown = photo && {
    title: format.date(photo.takenAt),
    subtitle: t("daysLeft", { count }),
    details: <PhotoFacts photo={photo} bytes={bytes} />
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Lightbox Picture={TrashedPicture} onClose={close} {...{ cursor, actions }} {...shown} />
    </View>
  );
}

function TrashedPicture({ id }) {
  const { library } = useCollection();
  const describe = usePhotoLabel();
  const photo = useLive(() => library.trashedPhoto(id), [library, id]);
  return <ZoomablePicture uri={photo?.uri} label={describe(photo)} />;
}
