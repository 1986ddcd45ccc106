import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../../Controls/Icon';
import Text from '../../../Controls/Text';
import Touchable from '../../../Controls/Touchable';
import useLabel from '../../../Hooks/useLabel';
import useStyles from '../../../Hooks/useStyles';
import { SIZES, SPACING } from '../../../Themes/metrics';
import { splitSectionText } from './questionRows';

const SectionHeading = ({ section, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getLabel = useLabel();
  const { title, note } = splitSectionText(getLabel(section));

  return (
    <>
      <Touchable
        accessibilityHint={t('interview.sections.title')}
        onPress={onPress}
        style={styles.heading}
      >
        <Text
          variant="title"
          color="primary"
          maxFontSizeMultiplier={1.6}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="format-list-bulleted" size={22} color="primary" />
      </Touchable>
      {note !== '' && (
        <Text color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.target,
      marginTop: SPACING.sm,
      paddingVertical: SPACING.sm,
      paddingRight: SPACING.xs,
      borderBottomWidth: 1,
      borderBottomColor: palette.border,
    },
    title: { flex: 1 },
    note: { marginTop: SPACING.sm },
  });

export default SectionHeading;
