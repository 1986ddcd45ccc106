export const createListeners = () => {
  const listeners = new Set();
  return {
    add: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) =>
      [...listeners].forEach(listener => listener(...values)),
    getCount: () => listeners.size,
    clear: () => listeners.clear(),
  };
};
