import { useLocalSearchParams } from "expo-router";
import CapsuleScreen from "../../../components/capsules/CapsuleScreen.jsx";

export default function CapsuleRoute() {
  const { capsuleId } = useLocalSearchParams();
  return <CapsuleScreen key={capsuleId} id={Number(capsuleId)} />;
}
