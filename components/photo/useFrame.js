import { useCallback, useState } from "react";

/** `[{ width, height }, onLayout]`: null until laid out, and unchanged while the view is hidden. */
export default function useFrame() {
  const [frame, setFrame] = useState(null);
  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setFrame({ width, height: Math.round(height) });
  }, []);
  return [frame, onLayout];
}
