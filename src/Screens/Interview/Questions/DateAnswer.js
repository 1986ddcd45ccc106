import { useTranslation } from 'react-i18next';

import useFormat from '../../../Hooks/useFormat';
import PickerField from './PickerField';

const DateAnswer = ({ texts, value, isReadOnly, onOpenPicker }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return (
    <PickerField
      texts={texts}
      text={value ? formatDate(value) : ''}
      placeholder={t('interview.date.placeholder')}
      icon="calendar-outline"
      disabled={isReadOnly}
      onPress={onOpenPicker}
    />
  );
};

export default DateAnswer;
