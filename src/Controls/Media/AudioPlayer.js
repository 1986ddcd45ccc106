import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import useToast from '../../Hooks/useToast';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import { joinDetails } from '../../Utils/formatters';
import FieldError from '../FieldError';
import Text from '../Text';
import MediaRow from './MediaRow';
import RowAction from './RowAction';
import SeekBar from './SeekBar';

const STOPPED = { status: 'idle', positionS: 0 };

/** Plays a stored recording or voice note called `name`. Without `onDelete` it cannot be deleted. */
const AudioPlayer = ({ file, name, onDelete }) => {
  const { t } = useTranslation();
  const { playback } = useControllers();
  const { formatDuration } = useFormat();
  const showToast = useToast();
  const { status, positionS } = useSelector(state =>
    state.playback.mediaId === file.id ? state.playback : STOPPED,
  );
  const isPlaying = status === 'playing';

  const startPlayback = async () => {
    if ((await playback.startPlayback(file.id)) === 'busy') {
      showToast(t('media.player.busy'), 'warning');
    }
  };

  if (file.state === 'uploaded') {
    return (
      <MediaRow icon="cloud-check-outline">
        <Text color="muted" style={styles.sent}>
          {joinDetails(formatDuration(file.durationS), t('media.sent'))}
        </Text>
      </MediaRow>
    );
  }
  return (
    <View>
      <MediaRow
        icon={isPlaying ? 'pause' : 'play'}
        label={
          isPlaying
            ? t('media.player.pause', { name })
            : t('media.player.play', { name })
        }
        onPress={isPlaying ? playback.pausePlayback : startPlayback}
      >
        <SeekBar
          file={file}
          label={t('media.player.position', { name })}
          positionS={positionS}
        />
        <Text
          variant="secondary"
          color="muted"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {formatDuration(positionS || file.durationS)}
        </Text>
        {onDelete && (
          <RowAction
            icon="trash-can-outline"
            label={t('media.player.delete', { name })}
            onPress={onDelete}
          />
        )}
      </MediaRow>
      {status === 'failed' && <FieldError message={t('media.player.failed')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  sent: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});

export default AudioPlayer;
