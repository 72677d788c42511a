export function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    addListener: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach(listener => listener()),
  };
}
