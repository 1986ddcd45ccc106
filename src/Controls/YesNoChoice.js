import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../Themes/metrics';
import ChoiceRow from './ChoiceRow';

/** Yes and No side by side. Neither is selected unless `value` is a boolean. */
const YesNoChoice = ({ label, value, disabled, onChange }) => {
  const { t } = useTranslation();

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={styles.row}
    >
      {[true, false].map(choice => (
        <ChoiceRow
          key={String(choice)}
          label={choice ? t('common.yes') : t('common.no')}
          isSelected={value === choice}
          disabled={disabled}
          onPress={() => onChange(choice)}
          style={styles.choice}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  choice: { flex: 1 },
});

export default YesNoChoice;
