import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The room to leave for the home bar. None in a tab, where the tab bar leaves it. */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
