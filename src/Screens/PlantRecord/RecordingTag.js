import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Tag from '../../Controls/Tag';
import useFormat from '../../Hooks/useFormat';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import { joinDetails } from '../../Utils/formatters';

/** Shows the interview recording, whose own control the sheet covers. */
const RecordingTag = () => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const status = useSelector(state => state.recording.interview.status);
  const elapsedS = useSelector(state => state.recording.interview.elapsedS);

  if (status === 'idle') {
    return null;
  }
  const isRecording = status === 'recording';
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
    >
      <Tag
        tone={isRecording ? 'danger' : 'warning'}
        icon={isRecording ? 'record' : 'pause'}
        label={time}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      />
    </View>
  );
};

export default RecordingTag;
