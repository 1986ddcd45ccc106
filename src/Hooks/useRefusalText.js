import { useTranslation } from 'react-i18next';

/** Returns a function that translates a refusal's `code`, or else gives the server's `reason`. */
const useRefusalText = () => {
  const { t, i18n } = useTranslation();
  return ({ code, reason }) => {
    const key = `refusals.${code}`;
    return i18n.exists(key)
      ? t(key)
      : reason || t('common.refusedWithoutReason');
  };
};

export default useRefusalText;
