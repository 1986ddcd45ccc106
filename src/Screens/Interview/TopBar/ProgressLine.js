import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../Controls/Icon';
import Text from '../../../Controls/Text';
import { SPACING } from '../../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../../Themes/typography';
import useAnswerProgress from './useAnswerProgress';

const SAVE_ICONS = {
  saved: 'check',
  saving: 'dots-horizontal',
  failed: 'alert-outline',
};
const MINIMUM_FULL_TEXT_WIDTH = 380;

/** "7 of 12 answered · Saved". A narrow header shortens the count, never the save status. */
const ProgressLine = () => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const progress = useAnswerProgress();
  const saveStatus = useSelector(state => state.interviewEditor.saveStatus);
  const isNarrow =
    width / Math.min(fontScale, BAR_FONT_SCALE_LIMIT) < MINIMUM_FULL_TEXT_WIDTH;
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
