export default function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell(news) {
      for (const listener of [...listeners]) if (listeners.has(listener)) listener(news);
    },
    any: () => listeners.size > 0
  };
}
