import { useLayoutEffect, useMemo, useState } from "react";
import createSelection from "./createSelection.js";
import { useServices } from "./GalleryContext.js";
import useAndroidBack from "./useAndroidBack.js";
import useSignal from "./useSignal.js";

/** A selection from a timeline or an array of ids. Only `isActive` draws the caller again. */
export default function useSelection(list, options = {}) {
  const { haptics } = useServices();
  const [selection] = useState(() => createSelection(haptics, options));
  const isActive = useSignal(selection.isOn);

  useLayoutEffect(() => selection.follow(list), [selection, list]);
  useAndroidBack(isActive && !options.alwaysOn, selection.finish);
  return useMemo(() => ({ ...selection, isActive }), [selection, isActive]);
}
