import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useFormat from '../../Hooks/useFormat';
import useTrack from '../../Hooks/useTrack';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import Text from '../Text';

/** The elapsed time of the recording of `owner`, after "Paused" unless it is running. */
const ElapsedTime = ({ owner, ...textProps }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { status, elapsedS } = useTrack(owner);
  const time = formatDuration(elapsedS);

  return (
    <Text
      variant="secondaryStrong"
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      style={styles.time}
      {...textProps}
    >
      {status === 'recording' ? time : t('media.recorder.pausedAt', { time })}
    </Text>
  );
};

const styles = StyleSheet.create({
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});

export default ElapsedTime;
