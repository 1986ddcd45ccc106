export const createForegroundMonitor = lifecycle => {
  let isForeground = true;
  const resolvers = [];

  lifecycle.addListener(isNowForeground => {
    isForeground = isNowForeground;
    if (isForeground) {
      resolvers.splice(0).forEach(resolve => resolve());
    }
  });

  const waitForForeground = async () => {
    if (!isForeground) {
      await new Promise(resolve => resolvers.push(resolve));
    }
  };

  return { getIsForeground: () => isForeground, waitForForeground };
};
