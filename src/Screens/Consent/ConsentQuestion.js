import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FieldError from '../../Controls/FieldError';
import Icon from '../../Controls/Icon';
import Text from '../../Controls/Text';
import YesNoChoice from '../../Controls/YesNoChoice';
import { SPACING } from '../../Themes/metrics';

const ConsentQuestion = ({
  icon,
  label,
  value,
  isMissing,
  onChange,
  onLayout,
}) => {
  const { t } = useTranslation();

  return (
    <View onLayout={onLayout}>
      <View style={styles.heading}>
        <Icon name={icon} size={22} color="primary" />
        <Text variant="question" style={styles.label}>
          {label}
        </Text>
      </View>
      <YesNoChoice label={label} value={value} onChange={onChange} />
      {isMissing && <FieldError message={t('consent.missingChoice')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  label: { flex: 1 },
});

export default ConsentQuestion;
