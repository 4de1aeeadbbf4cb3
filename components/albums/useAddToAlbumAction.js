export default function useAddToAlbumAction() {
  return null;
}
