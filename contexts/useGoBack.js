import { useNavigation, useRouter } from "expo-router";
import { useCallback } from "react";

/**
 * Back, or home when a link opened this screen and nothing lies behind it. Once the screen has been
 * left, a second tap or a slow result does nothing.
 */
export default function useGoBack() {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // The router queues its moves, so it would still be in front for a second tap.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [router, navigation]);
}
