import { createListeners } from './createListeners';

export const createFakeLifecycle = () => {
  const listeners = createListeners();
  let isForeground = true;

  return {
    addListener: listeners.add,

    /** Pass false for a locked screen or another app in front. */
    setForeground: value => {
      isForeground = value;
      listeners.emit(isForeground);
    },
    isForeground: () => isForeground,
    handleProcessExit: () => {
      listeners.clear();
      isForeground = true;
    },
  };
};
