import AlbumGate from "../../../../components/albums/AlbumGate.jsx";
import ArrangeScreen from "../../../../components/albums/ArrangeScreen.jsx";

export default function ArrangeRoute() {
  return <AlbumGate Screen={ArrangeScreen} />;
}
