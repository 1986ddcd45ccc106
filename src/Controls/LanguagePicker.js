import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LANGUAGES } from '../Core/languages';
import useControllers from '../Hooks/useControllers';
import SegmentedControl from './SegmentedControl';

const NATIVE_NAMES = { es: 'Español', en: 'English', pt: 'Português' };
const OPTIONS = LANGUAGES.map(value => ({ value, label: NATIVE_NAMES[value] }));

const LanguagePicker = () => {
  const { t } = useTranslation();
  const { settings } = useControllers();
  const selectedLanguage = useSelector(state => state.settings.language);

  return (
    <SegmentedControl
      label={t('settings.language')}
      options={OPTIONS}
      value={selectedLanguage}
      onChange={language => settings.updateSettings({ language })}
    />
  );
};

export default LanguagePicker;
