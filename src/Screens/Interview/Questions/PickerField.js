import { StyleSheet } from 'react-native';

import Card from '../../../Controls/Card';
import FieldError from '../../../Controls/FieldError';
import Icon from '../../../Controls/Icon';
import Text from '../../../Controls/Text';
import useStyles from '../../../Hooks/useStyles';
import { SIZES, SPACING } from '../../../Themes/metrics';

/** Looks like a text field and opens a sheet. Shows `placeholder` while `text` is empty. */
const PickerField = ({ texts, text, placeholder, icon, disabled, onPress }) => {
  const styles = useStyles(createStyles);

  return (
    <>
      <Card
        accessibilityLabel={`${texts.label} ${text || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.field,
          !disabled && styles.enabled,
          texts.errorText && styles.invalid,
        ]}
      >
        <Text
          color={text ? 'text' : 'muted'}
          numberOfLines={6}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
        {!disabled && <Icon name={icon} size={22} />}
      </Card>
      <FieldError message={texts.errorText} />
    </>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.control,
      paddingVertical: SPACING.md,
    },
    enabled: { borderColor: palette.outline },
    invalid: { borderWidth: 2, borderColor: palette.danger },
    text: { flex: 1 },
  });

export default PickerField;
