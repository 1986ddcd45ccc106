import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../Controls/IconButton';
import Text from '../../../Controls/Text';
import { SIZES, SPACING } from '../../../Themes/metrics';
import { TYPOGRAPHY } from '../../../Themes/typography';

/** With `isClearable`, room is kept for the clear button, so that answering moves nothing. */
const QuestionHeading = ({
  number,
  texts,
  isRequired,
  isClearable,
  onClear,
}) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.heading, isClearable && styles.clearable]}>
      <Text variant="question" accessibilityRole="header">
        <Text color="muted" style={styles.number}>
          {number}
          {'\u2002'}
        </Text>
        {texts.label}
        {isRequired && (
          <Text variant="caption" color="muted" style={styles.required}>
            {'\u2002'}
            {t('interview.requiredLabel')}
          </Text>
        )}
      </Text>
      {texts.hint !== '' && (
        <Text variant="secondary" color="muted">
          {texts.hint}
        </Text>
      )}
      {isClearable && onClear && (
        <IconButton
          icon="eraser"
          color="muted"
          label={t('interview.clearAnswer', { question: texts.label })}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const { fontSize, lineHeight } = TYPOGRAPHY.question;

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  clearable: { paddingRight: SIZES.target - SPACING.sm },
  number: { fontSize, lineHeight },
  required: { lineHeight },
  clear: { position: 'absolute', right: -SPACING.sm, bottom: -SPACING.xs },
});

export default QuestionHeading;
