import { createListeners } from './createListeners';

export const createFakeLinks = ({ onOpenBrowser } = {}) => {
  const listeners = createListeners();
  const browserUrls = [];
  let initialUrl = null;

  return {
    openBrowser: async url => {
      browserUrls.push(url);
      await onOpenBrowser?.(url);
    },
    getInitialUrl: async () => initialUrl,
    addListener: listeners.add,

    /** Delivers a deep link to the running app, or to its next launch. */
    openDeepLink: url => {
      if (listeners.getCount() > 0) {
        listeners.emit(url);
      } else {
        initialUrl = url;
      }
    },
    getBrowserUrls: () => browserUrls,
    handleProcessExit: () => {
      listeners.clear();
      initialUrl = null;
    },
  };
};
