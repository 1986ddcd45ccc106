import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../Utils/formatters';
import useClock from './useClock';

const useFormat = () => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const clock = useClock();
  return useMemo(
    () => createFormatters({ t, language, clock }),
    [t, language, clock],
  );
};

export default useFormat;
