import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isOn` and this screen is in front, Android's Back calls `onBack` and does not leave. */
export default function useAndroidBack(isOn, onBack) {
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isOn || !isFocused || Platform.OS !== "android") return;
    const listening = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => listening.remove();
  }, [isOn, isFocused]);
}
