export default function createAlbums() {
  return {};
}
