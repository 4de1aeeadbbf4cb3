import AlbumGate from "../../../../components/albums/AlbumGate.jsx";
import AlbumScreen from "../../../../components/albums/AlbumScreen.jsx";

export default function AlbumRoute() {
  return <AlbumGate Screen={AlbumScreen} />;
}
