import { useCallback, useLayoutEffect, useRef, useState } from "react";
import useShowError from "./useShowError.js";

/**
 * `[run, isRunning]` for what a tap begins. `run` never changes and never rejects: it shows a
 * failure and gives undefined. A second tap is ignored while the first is running.
 */
export default function useAction(action) {
  const showError = useShowError();
  const [isRunning, setIsRunning] = useState(false);
  const latestAction = useRef(action);
  const isBusy = useRef(false);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const run = useCallback(
    async (...values) => {
      if (isBusy.current) return;
      isBusy.current = true;
      setIsRunning(true);
      try {
        return await latestAction.current(...values);
      } catch (error) {
        showError(error);
      } finally {
        isBusy.current = false;
        setIsRunning(false);
      }
    },
    [showError]
  );
  return [run, isRunning];
}
