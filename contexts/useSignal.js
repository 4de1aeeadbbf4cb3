import useLive from "./useLive.js";

/** The current `value` of one of the gallery's signals or records. */
export default function useSignal(signal) {
  return useLive(() => signal.value, [signal]);
}
