import AlbumGate from "../../../../components/albums/AlbumGate.jsx";
import AddPhotosScreen from "../../../../components/albums/AddPhotosScreen.jsx";

export default function AddPhotosRoute() {
  return <AlbumGate Screen={AddPhotosScreen} />;
}
