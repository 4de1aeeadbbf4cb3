import { computed } from "@preact/signals-core";
import { shallowEqual } from "@xstate/react";
import { useMemo, useSyncExternalStore } from "react";

const LONGEST_COMPARED_LIST = 100;

function watch(read) {
  let last;
  const current = computed(() => {
    const next = read();
    const isCheapToCompare = Array.isArray(next)
      ? next.length <= LONGEST_COMPARED_LIST
      : next?.constructor === Object;
    if (!isCheapToCompare || !shallowEqual(last, next)) last = next;
    return last;
  });
  return { subscribe: (notify) => current.subscribe(notify), get: () => current.peek() };
}

/** What `read` returns from the gallery, drawn again when it changes by shallow comparison. */
export default function useLive(read, dependencies) {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- checked at each call
  const { subscribe, get } = useMemo(() => watch(read), dependencies);
  return useSyncExternalStore(subscribe, get);
}
