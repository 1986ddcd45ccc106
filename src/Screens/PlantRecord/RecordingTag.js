import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../Controls/Icon';
import Text from '../../Controls/Text';
import useFormat from '../../Hooks/useFormat';
import useTheme from '../../Hooks/useTheme';
import { RADIUS, SPACING } from '../../Themes/metrics';
import { TONES } from '../../Themes/palettes';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import { joinDetails } from '../../Utils/formatters';

/** Shows the interview recording, whose own control the sheet covers. */
const RecordingTag = () => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatDuration } = useFormat();
  const status = useSelector(state => state.recording.interview.status);
  const elapsedS = useSelector(state => state.recording.interview.elapsedS);

  if (status === 'idle') {
    return null;
  }
  const isRecording = status === 'recording';
  const { foreground, background } = TONES[isRecording ? 'danger' : 'warning'];
  const time = formatDuration(elapsedS);

  return (
    <View
      accessible
      accessibilityLabel={joinDetails(
        isRecording
          ? t('media.recorder.recording')
          : t('media.recorder.paused'),
        time,
      )}
      style={[styles.tag, { backgroundColor: palette[background] }]}
    >
      <Icon
        name={isRecording ? 'record' : 'pause'}
        size={16}
        color={foreground}
      />
      <Text
        variant="tag"
        color={foreground}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {time}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.xs + 2,
    paddingRight: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

export default RecordingTag;
