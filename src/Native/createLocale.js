import { getLocales } from 'react-native-localize';

export const createLocale = () => ({
  getPreferredLanguages: () =>
    getLocales().map(({ languageCode }) => languageCode),
});
