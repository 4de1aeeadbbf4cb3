import AlbumGate from "../../../../components/albums/AlbumGate.jsx";
import CoverScreen from "../../../../components/albums/CoverScreen.jsx";

export default function CoverRoute() {
  return <AlbumGate Screen={CoverScreen} />;
}
