import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { SECOND } from "../../constants/time.js";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import { useToasts } from "../../contexts/ToastContext.js";
import useShowError from "../../contexts/useShowError.js";
import useSignal from "../../contexts/useSignal.js";
import Toast from "../common/Toast.jsx";

const TIME_PER_LETTER = 50;

const timeToRead = ({ message, action }) =>
  (action ? 6 : 3) * SECOND + message.length * TIME_PER_LETTER;

/** Announces and ends each toast, and makes one of each failure that no tap began. */
export default function ToastHost() {
  const { problem } = useGallery();
  const collection = useCollection();
  const { current, dismiss } = useToasts();
  const toast = useSignal(current);
  const showError = useShowError();

  useEffect(() => problem.subscribe((error) => error && showError(error)), [problem, showError]);

  // An owner's toast leaves with them.
  useEffect(() => (collection ? dismiss : undefined), [collection, dismiss]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, timeToRead(toast));
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  return <Toast />;
}
