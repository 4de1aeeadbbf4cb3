import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";

/** A capsule's photo ids. Those that have left the library come last, so that none lies on top. */
export default function useCapsulePhotos(id) {
  const { capsules, library } = useCollection();
  return useLive(() => {
    const ids = capsules.photoIdsOf(id);
    return [...ids.filter(library.isVisible), ...ids.filter((one) => !library.isVisible(one))];
  }, [capsules, library, id]);
}
