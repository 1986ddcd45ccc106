/**
 * A permission starts undecided: check gives 'denied' until request grants it.
 */
export const createFakePermissions = () => {
  const statuses = {};
  const requestedNames = [];
  let settingsOpenCount = 0;

  return {
    check: async name => statuses[name] ?? 'denied',
    request: async name => {
      requestedNames.push(name);
      statuses[name] ??= 'granted';
      return statuses[name];
    },
    openSettings: async () => {
      settingsOpenCount++;
    },

    /** Fixes what check and request return: 'granted', 'denied' or 'blocked'. */
    setStatus: (name, status) => {
      statuses[name] = status;
    },
    isGranted: name => statuses[name] === 'granted',
    getRequestedNames: () => requestedNames,
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
