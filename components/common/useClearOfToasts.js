import { useIsFocused } from "expo-router";
import { useEffect, useId } from "react";
import { useToasts } from "../../contexts/ToastContext.js";
import useMeasured from "./useMeasured.js";

/** The `onLayout` for a bar at the foot of a screen, so that toasts show above it. */
export default function useClearOfToasts() {
  const { setBarHeight } = useToasts();
  const bar = useId();
  const isFocused = useIsFocused();
  const [{ height }, onLayout] = useMeasured();

  useEffect(() => {
    if (!isFocused) return;
    setBarHeight(bar, height);
    return () => setBarHeight(bar, 0);
  }, [setBarHeight, bar, height, isFocused]);
  return onLayout;
}
