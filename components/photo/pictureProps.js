/**
 * How every photo is handed to expo-image. None is cached on disk, where it would outlive a deletion
 * and show for another photo that took its asset id. A private one is not cached at all.
 */
export default function pictureProps(uri, isPrivate) {
  return {
    source: { uri },
    cachePolicy: isPrivate ? "none" : "memory",
    recyclingKey: isPrivate ? null : uri,
    accessibilityLabel: "",
    draggable: false,
    loading: "eager"
  };
}
