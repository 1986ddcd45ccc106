import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import useInterviewNavigation from '../../Hooks/useInterviewNavigation';
import useInterviewTitle from '../../Hooks/useInterviewTitle';
import useLiveQuery from '../../Hooks/useLiveQuery';
import useOwner from '../../Hooks/useOwner';
import useStyles from '../../Hooks/useStyles';
import { selectTrack } from '../../Redux/recordingSlice';
import { SIZES, SPACING } from '../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import { joinDetails } from '../../Utils/formatters';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import ElapsedTime from './ElapsedTime';

const OpenRecordingBar = ({ interviewId }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const getInterviewTitle = useInterviewTitle();
  const { showInterview } = useInterviewNavigation();
  const owner = useOwner('interview', interviewId);
  const isRecording = useSelector(
    state => selectTrack(state, owner).status === 'recording',
  );
  const { data: interview } = useLiveQuery(
    ({ interviews }) => interviews.getInterviewSummary(interviewId),
    [interviewId],
  );
  const title = interview ? getInterviewTitle(interview) : '';
  const color = isRecording ? 'onRecording' : 'warning';

  return (
    <Touchable
      accessibilityLabel={joinDetails(
        isRecording
          ? t('media.recorder.recording')
          : t('media.recorder.paused'),
        title,
      )}
      accessibilityHint={t('media.recorder.returnHint')}
      onPress={() => showInterview({ interviewId })}
      style={[styles.bar, !isRecording && styles.paused]}
    >
      <Icon
        name={isRecording ? 'record-circle-outline' : 'pause-circle-outline'}
        size={22}
        color={color}
      />
      <View>
        <ElapsedTime owner={owner} color={color} />
      </View>
      <Text
        variant="secondary"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {title}
      </Text>
      <Icon name="chevron-right" size={22} color={color} />
    </Touchable>
  );
};

/** Shows the open interview recording, if any, and leads back to its interview. */
const RecordingBar = ({ exceptInterviewId }) => {
  const interviewId = useSelector(state => state.recording.interview.ownerId);

  return interviewId && interviewId !== exceptInterviewId ? (
    <OpenRecordingBar interviewId={interviewId} />
  ) : null;
};

const createStyles = palette =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.target,
      paddingHorizontal: SPACING.lg,
      backgroundColor: palette.recording,
    },
    paused: { backgroundColor: palette.warningSoft },
    title: { flex: 1 },
  });

export default RecordingBar;
