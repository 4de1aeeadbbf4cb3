import { createContext, use } from "react";

const GalleryContext = createContext(null);

export function GalleryProvider({ gallery, children }) {
  return <GalleryContext value={gallery}>{children}</GalleryContext>;
}

export const useGallery = () => use(GalleryContext);

export const useServices = () => useGallery().services;
