import { useNavigation, useRouter } from "expo-router";
import { useCallback } from "react";
import { useCollection } from "./CollectionContext.js";

// A route's address holds only text, so the rest waits here, and goes with its owner's library.
const latestOpenings = new WeakMap();

/** What the Viewer was opened with. Nothing after a reload or a link. */
export function openingOf(library, key) {
  const opening = latestOpenings.get(library);
  return opening?.key === Number(key) ? opening : {};
}

/**
 * `open({ id, list, onClose, readOnly, moreActions })`. `list()` is tracked and gives a timeline or
 * an array of ids; without it the Viewer pages through the library. `onClose` gets the id last seen.
 */
export default function useOpenViewer() {
  const router = useRouter();
  const navigation = useNavigation();
  const { library } = useCollection();

  return useCallback(
    ({ id, ...opening }) => {
      // A second tap can land before the Viewer covers the screen.
      if (!navigation.isFocused()) return;
      const key = (latestOpenings.get(library)?.key ?? 0) + 1;
      latestOpenings.set(library, { ...opening, key });
      router.navigate({ pathname: "/viewer", params: { id, opening: key } });
    },
    [router, navigation, library]
  );
}
