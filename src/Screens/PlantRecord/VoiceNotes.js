import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AudioList from '../../Controls/Media/AudioList';
import ElapsedTime from '../../Controls/Media/ElapsedTime';
import LevelMeter from '../../Controls/Media/LevelMeter';
import MediaRow from '../../Controls/Media/MediaRow';
import RecorderBanner from '../../Controls/Media/RecorderBanner';
import Text from '../../Controls/Text';
import Touchable from '../../Controls/Touchable';
import useRecorder from '../../Hooks/useRecorder';
import { selectTrack } from '../../Redux/recordingSlice';

/** The voice notes of a plant, and its recorder while it has none or one is running. */
const VoiceNotes = ({ owner, files, isDeclined, isReadOnly }) => {
  const { t } = useTranslation();
  const recorder = useRecorder(owner);
  const status = useSelector(state => selectTrack(state, owner).status);
  const canStart = status === 'idle' && files.length === 0 && !isReadOnly;

  if (isDeclined) {
    return (
      <MediaRow icon="microphone-off" tone="neutral">
        <Text variant="secondary" color="muted" style={styles.label}>
          {t('media.declined.audio')}
        </Text>
      </MediaRow>
    );
  }
  return (
    <>
      <AudioList files={files} isReadOnly={isReadOnly} />
      {canStart && (
        <Touchable
          accessibilityLabel={t('plant.recordVoiceNote')}
          onPress={recorder.startRecording}
        >
          <MediaRow icon="microphone">
            <Text variant="bodyStrong" color="primary" style={styles.label}>
              {t('plant.recordVoiceNote')}
            </Text>
          </MediaRow>
        </Touchable>
      )}
      {status !== 'idle' && (
        <MediaRow
          icon="stop"
          tone="danger"
          label={t('plant.stopVoiceNote')}
          onPress={recorder.stopRecording}
        >
          <LevelMeter owner={owner} height={28} barWidth={4} />
          <ElapsedTime owner={owner} color="danger" />
        </MediaRow>
      )}
      <RecorderBanner owner={owner} recorder={recorder} />
    </>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
});

export default VoiceNotes;
