import { useCollection } from "../../contexts/CollectionContext.js";
import { useServices } from "../../contexts/GalleryContext.js";
import useAction from "../../contexts/useAction.js";
import useSignal from "../../contexts/useSignal.js";

export default function usePhotoAccess() {
  const { links } = useServices();
  const { library } = useCollection();
  const [openSettings] = useAction(() => links.openSettings());
  const [pickMore] = useAction(library.pickMore);
  return { access: useSignal(library.access), openSettings, pickMore };
}
