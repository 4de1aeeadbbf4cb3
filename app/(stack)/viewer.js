import { useLocalSearchParams, useNavigation } from "expo-router";
import { useLayoutEffect } from "react";
import ViewerEntrance from "../../components/viewer/ViewerEntrance.jsx";

// A swipe to the right is the previous photo, not iOS's way back.
const OPTIONS = { animation: "fade", animationDuration: 200, fullScreenGestureEnabled: false };

export default function ViewerRoute() {
  const { id, opening } = useLocalSearchParams();
  const navigation = useNavigation();

  // Straight from a tab, what comes and goes is the whole stack of sub-screens.
  useLayoutEffect(() => {
    const moving = navigation.getState().index === 0 ? navigation.getParent() : navigation;
    moving.setOptions(OPTIONS);
  }, [navigation]);

  return <ViewerEntrance key={opening} id={id} opening={opening} />;
}
