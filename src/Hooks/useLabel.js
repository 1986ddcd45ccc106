import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getLabel } from '../Core/Forms/labels';

/** Returns a function that reads a text map in the interface language, with fallback. */
const useLabel = () => {
  const { language } = useTranslation().i18n;
  return useCallback(textMap => getLabel(textMap, language), [language]);
};

export default useLabel;
