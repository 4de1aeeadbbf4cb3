import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import useFormat from "../../contexts/useFormat.js";

/** `describe({ takenAt, isScreenshot })` names a photo for screen readers. */
export default function usePhotoLabel() {
  const { t } = useTranslation("library");
  const format = useFormat();
  const photoWord = t("photo");
  const screenshotWord = t("screenshot");

  return useCallback(
    (photo) =>
      photo
        ? `${photo.isScreenshot ? screenshotWord : photoWord}, ${format.dateTime(photo.takenAt)}`
        : photoWord,
    [format, photoWord, screenshotWord]
  );
}
