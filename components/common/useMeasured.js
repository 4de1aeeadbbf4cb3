import { useCallback, useState } from "react";

/** `[{ width, height }, onLayout]`. Both are 0 until the view has been laid out. */
export default function useMeasured() {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  return [layout, useCallback(({ nativeEvent }) => setLayout(nativeEvent.layout), [])];
}
