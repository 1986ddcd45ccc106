import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../../Controls/Button';
import AudioList from '../../../Controls/Media/AudioList';
import ElapsedTime from '../../../Controls/Media/ElapsedTime';
import LevelMeter from '../../../Controls/Media/LevelMeter';
import MediaRow from '../../../Controls/Media/MediaRow';
import Sheet from '../../../Controls/Sheet';
import Text from '../../../Controls/Text';
import { selectTrack } from '../../../Redux/recordingSlice';
import { SPACING } from '../../../Themes/metrics';

const RecordingsSheet = ({ owner, recorder, files, isReadOnly, onClose }) => {
  const { t } = useTranslation();
  const isOpen = useSelector(
    state => selectTrack(state, owner).status !== 'idle',
  );

  return (
    <Sheet title={t('interview.recordings.title')} onClose={onClose}>
      <View style={styles.content}>
        <AudioList files={files} isReadOnly={isReadOnly} hasCaptions />
        {isOpen && (
          <>
            <MediaRow icon="microphone" tone="danger">
              <ElapsedTime owner={owner} variant="bodyStrong" />
              <LevelMeter owner={owner} height={28} barWidth={4} />
            </MediaRow>
            <Text variant="secondary" color="muted">
              {t('interview.recordings.stopHint')}
            </Text>
            <Button
              variant="soft"
              icon="stop"
              title={t('interview.recordings.stop')}
              onPress={recorder.stopRecording}
            />
          </>
        )}
        {!isOpen && files.length === 0 && (
          <Text color="muted">{t('interview.recordings.empty')}</Text>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
});

export default RecordingsSheet;
