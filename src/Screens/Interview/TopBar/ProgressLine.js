import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../Controls/Icon';
import Text from '../../../Controls/Text';
import { SPACING } from '../../../Themes/metrics';
import useIsHeaderNarrow from '../../../Hooks/useIsHeaderNarrow';
import { BAR_FONT_SCALE_LIMIT } from '../../../Themes/typography';
import useAnswerProgress from './useAnswerProgress';

const SAVE_ICONS = {
  saved: 'check',
  saving: 'dots-horizontal',
  failed: 'alert-outline',
};

/** "7 of 12 answered · Saved". A narrow header shortens the count, never the save status. */
const ProgressLine = () => {
  const { t } = useTranslation();
  const progress = useAnswerProgress();
  const saveStatus = useSelector(state => state.interviewEditor.saveStatus);
  const isNarrow = useIsHeaderNarrow();
  const color = saveStatus === 'failed' ? 'accent' : 'onHeaderMuted';
  const textProps = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
  };

  return (
    <View accessible style={styles.line}>
      <Text {...textProps} color="onHeaderMuted" style={styles.count}>
        {isNarrow
          ? t('interview.progressShort', progress)
          : t('interview.progress', progress)}{' '}
        ·
      </Text>

      <Icon name={SAVE_ICONS[saveStatus]} size={14} color={color} />
      <Text {...textProps} color={color}>
        {t(`interview.saveStatus.${saveStatus}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  count: { flexShrink: 1 },
});

export default ProgressLine;
