import { createContext, use } from "react";
import stageOf from "../gallery/account/stageOf.js";
import { useGallery } from "./GalleryContext.js";
import useLive from "./useLive.js";

const CollectionContext = createContext(null);

// The stage and the collection change in one render. So the layouts' guards have removed a screen
// before it could see its collection closed, or another owner's.
export function CollectionProvider({ children }) {
  const gallery = useGallery();
  const value = useLive(() => stageOf(gallery), [gallery]);
  return <CollectionContext value={value}>{children}</CollectionContext>;
}

/** The owner's features: `library`, `screenshots`, `trash` and the rest. */
export const useCollection = () => use(CollectionContext).collection;

export const useStage = () => use(CollectionContext).stage;
