import { router } from "expo-router";
import { useEffect } from "react";
import { SECOND } from "../../constants/time.js";
import { useCollection, useStage } from "../../contexts/CollectionContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import useSignal from "../../contexts/useSignal.js";

/** Opens the capsule whose notification was tapped, and notices when the phone's date is changed. */
export default function CapsuleWatcher() {
  const { capsules } = useCollection();
  const isHome = useStage() === "home";
  const isActive = useSignal(useGallery().presence.isActive);
  const isAnyWaiting = useSignal(capsules.isAnyWaiting);
  const tappedId = useSignal(capsules.tappedId);

  useEffect(() => {
    if (!isActive || !isAnyWaiting) return;
    const watching = setInterval(capsules.checkDate, SECOND);
    return () => clearInterval(watching);
  }, [capsules, isActive, isAnyWaiting]);

  useEffect(() => {
    if (tappedId === null || !isHome) return;
    capsules.forgetTap();
    router.navigate(`/capsule/${tappedId}`);
  }, [capsules, tappedId, isHome]);

  return null;
}
