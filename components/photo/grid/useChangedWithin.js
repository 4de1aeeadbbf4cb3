import { useEffect, useState } from "react";

/** Whether `signal` has changed in the last `span` milliseconds. */
export default function useChangedWithin(signal, span) {
  const [hasChanged, setHasChanged] = useState(false);

  useEffect(() => {
    let last = signal.peek();
    let timer;
    const stop = signal.subscribe((value) => {
      if (value === last) return;
      last = value;
      setHasChanged(true);
      clearTimeout(timer);
      timer = setTimeout(() => setHasChanged(false), span);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [signal, span]);

  return hasChanged;
}
