import { useLocalSearchParams } from "expo-router";
import NewCapsuleScreen from "../../../components/capsules/NewCapsuleScreen.jsx";

export default function NewCapsuleRoute() {
  const { photos } = useLocalSearchParams();
  return <NewCapsuleScreen givenIds={String(photos).match(/\d+/g)?.map(Number) ?? []} />;
}
