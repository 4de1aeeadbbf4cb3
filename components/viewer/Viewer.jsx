import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useCursor from "../../contexts/useCursor.js";
import useFormat from "../../contexts/useFormat.js";
import useGoBack from "../../contexts/useGoBack.js";
import useLive from "../../contexts/useLive.js";
import usePhotoActions from "../photo/usePhotoActions.js";
import ScreenshotDetails from "../screenshots/ScreenshotDetails.jsx";
import LibraryPicture from "./LibraryPicture.jsx";
import Lightbox from "./Lightbox.jsx";
import PhotoFacts from "./PhotoFacts.jsx";

/** Library photos, full screen, beginning at `firstId`. */
export default function Viewer({ list, firstId, readOnly, moreActions = [], onClose }) {
  const { report } = useGallery();
  const { library } = useCollection();
  const navigation = useNavigation();
  const format = useFormat();
  const goBack = useGoBack();
  const actions = [...usePhotoActions(), ...moreActions];
  const ids = useLive(() => list(), [list]);
  const cursor = useCursor(ids, firstId);
  const { id } = cursor;
  const photo = useLive(() => (id === undefined ? null : library.photo(id)), [library, id]);
  const bytes = useLive(() => photo && library.sizes.get(photo.id), [library, photo]);

  useEffect(() => {
    if (id === undefined) return;
    navigation.setParams({ id: String(id) });
    library.sizes.measure([id]).catch(report);
  }, [id, navigation, library, report]);

  const reportLastSeen = useEffectEvent(() => id !== undefined && onClose?.(id));
  useEffect(() => () => void reportLastSeen(), []);

  const shown = photo && {
    title: format.date(photo.takenAt),
    subtitle: format.time(photo.takenAt) + (bytes ? ` · ${format.bytes(bytes)}` : ""),
    hasText: photo.isScreenshot,
    details: (
      <>
        {photo.isScreenshot && <ScreenshotDetails id={id} />}
        <PhotoFacts photo={photo} bytes={bytes} />
      </>
    )
  };

  return (
    <Lightbox
      cursor={cursor}
      Picture={LibraryPicture}
      actions={readOnly ? [] : actions}
      isUnavailable={!photo}
      onClose={goBack}
      {...shown}
    />
  );
}
