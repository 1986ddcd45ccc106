// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';
import { es } from './es';
import { pt } from './pt';

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: en },
      es: { translation: es },
      pt: { translation: pt },
    },
  });
  return i18n;
};
