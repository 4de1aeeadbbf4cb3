import { useLocalSearchParams } from "expo-router";
import DeckScreen from "../../../components/cleanup/DeckScreen.jsx";

export default function DeckRoute() {
  const { pile } = useLocalSearchParams();
  return <DeckScreen key={pile} pileKey={pile} />;
}
