import { untracked } from "@preact/signals-core";
import { useIsFocused } from "expo-router";
import useLive from "./useLive.js";

/** Like `useLive` for a `read` that keeps its identity, but still while another screen is in front. */
export default function useLiveInFront(read) {
  const isFocused = useIsFocused();
  return useLive(() => (isFocused ? read() : untracked(read)), [isFocused, read]);
}
