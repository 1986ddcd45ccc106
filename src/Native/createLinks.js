import { Linking } from 'react-native';

export const createLinks = () => ({
  openBrowser: url => Linking.openURL(url),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  addListener: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
});
