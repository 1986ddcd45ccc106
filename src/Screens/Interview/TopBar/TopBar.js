import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Header from '../../../Controls/Header';
import IconButton from '../../../Controls/IconButton';
import { SPACING } from '../../../Themes/metrics';
import AnswerProgressBar from './AnswerProgressBar';
import HeaderChip from './HeaderChip';
import LocationChip from './LocationChip';
import ProgressLine from './ProgressLine';
import RecordControl from './RecordControl';

/** `onOpenSheet` receives the name of one of the interview's sheets. */
const TopBar = ({
  owner,
  interview,
  title,
  recorder,
  photoCount,
  onBack,
  onOpenSheet,
}) => {
  const { t } = useTranslation();
  const isAudioDeclined = interview.consent?.audio === false;

  return (
    <Header
      title={title}
      subtitle={<ProgressLine />}
      onBack={onBack}
      right={
        <IconButton
          icon="dots-vertical"
          color="onHeader"
          label={t('interview.menu.title')}
          onPress={() => onOpenSheet('menu')}
        />
      }
    >
      <View style={styles.controls}>
        {isAudioDeclined || interview.isAcknowledged ? (
          <HeaderChip
            icon={isAudioDeclined ? 'microphone-off' : 'microphone-outline'}
            label={
              isAudioDeclined ? t('interview.noAudio') : t('interview.audio')
            }
            onPress={() =>
              onOpenSheet(isAudioDeclined ? 'consent' : 'recordings')
            }
            style={styles.audioChip}
          />
        ) : (
          <RecordControl owner={owner} recorder={recorder} />
        )}
        <LocationChip
          owner={owner}
          interview={interview}
          onOpenDetails={() => onOpenSheet('location')}
        />
        <HeaderChip
          icon={
            interview.consent?.photos === false
              ? 'camera-off-outline'
              : 'camera-outline'
          }
          label={photoCount}
          accessibilityLabel={t('interview.photos.chip', { total: photoCount })}
          onPress={() => onOpenSheet('photos')}
        />
      </View>
      <AnswerProgressBar />
    </Header>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  audioChip: { flexGrow: 1 },
});

export default TopBar;
