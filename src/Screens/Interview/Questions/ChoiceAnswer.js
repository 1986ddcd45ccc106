import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceRow from '../../../Controls/ChoiceRow';
import FieldError from '../../../Controls/FieldError';
import useLabel from '../../../Hooks/useLabel';
import { SPACING } from '../../../Themes/metrics';
import PickerField from './PickerField';
import { listSelectedIds, selectOption } from './selection';

const MAXIMUM_INLINE_OPTION_COUNT = 8;

/** A single or multiple choice. A long option list moves to a searchable sheet. */
const ChoiceAnswer = ({
  question,
  texts,
  value,
  isReadOnly,
  onChange,
  onOpenPicker,
}) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const selectedIds = listSelectedIds(value);
  const isMultiple = question.type === 'multi';

  if (question.options.length > MAXIMUM_INLINE_OPTION_COUNT) {
    const selectedOptions = question.options.filter(option =>
      selectedIds.includes(option.id),
    );
    return (
      <PickerField
        texts={texts}
        text={selectedOptions.map(option => getLabel(option.label)).join(', ')}
        placeholder={t('interview.options.placeholder', {
          total: question.options.length,
        })}
        icon="magnify"
        disabled={isReadOnly}
        onPress={onOpenPicker}
      />
    );
  }
  return (
    <>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        accessibilityLabel={texts.label}
        style={styles.options}
      >
        {question.options.map(option => (
          <ChoiceRow
            key={option.id}
            label={getLabel(option.label)}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(option.id)}
            disabled={isReadOnly}
            onPress={() => onChange(selectOption(question, value, option.id))}
          />
        ))}
      </View>
      <FieldError message={texts.errorText} />
    </>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});

export default ChoiceAnswer;
