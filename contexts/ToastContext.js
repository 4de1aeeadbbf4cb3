import { signal } from "@preact/signals-core";
import { createContext, use, useState } from "react";

const ToastContext = createContext(null);

function createToasts() {
  const current = signal(null);
  const barHeights = signal({});
  const overlayCount = signal(0);
  let shown = 0;
  return {
    current,
    barHeights,
    overlayCount,
    show: (message, action) => void (current.value = { id: ++shown, message, action }),
    dismiss: () => void (current.value = null),
    setBarHeight: (bar, height) => void (barHeights.value = { ...barHeights.value, [bar]: height }),
    countOverlay() {
      overlayCount.value++;
      return () => void overlayCount.value--;
    }
  };
}

export function ToastProvider({ children }) {
  const [toasts] = useState(createToasts);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}

export const useToasts = () => use(ToastContext);

/** `toast(message)` or `toast(message, { label, onPress })`. A new one replaces the last. */
export const useToast = () => useToasts().show;
