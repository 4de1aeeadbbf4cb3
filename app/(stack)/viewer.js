import { Stack, useLocalSearchParams } from "expo-router";
import ViewerEntrance from "../../components/viewer/ViewerEntrance.jsx";

// A swipe to the right is the previous photo, not iOS's way back.
const OPTIONS = { animation: "fade", fullScreenGestureEnabled: false };

export default function ViewerRoute() {
  const { id, opening } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <ViewerEntrance key={opening} id={id} opening={opening} />
    </>
  );
}
