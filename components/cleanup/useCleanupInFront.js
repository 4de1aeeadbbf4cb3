import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useCollection } from "../../contexts/CollectionContext.js";
import useSignal from "../../contexts/useSignal.js";

/** Keeps sizes coming for a screen that shows totals. Gives whether every record has loaded. */
export default function useCleanupInFront() {
  const { library, cleanup } = useCollection();
  const isLoaded = useSignal(library.isLoaded);
  useFocusEffect(
    useCallback(() => {
      if (isLoaded) cleanup.refresh();
    }, [isLoaded, cleanup])
  );
  return isLoaded;
}
