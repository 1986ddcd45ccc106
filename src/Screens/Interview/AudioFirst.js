import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../Controls/Icon';
import LevelMeter from '../../Controls/Media/LevelMeter';
import ScrollContent from '../../Controls/ScrollContent';
import Text from '../../Controls/Text';
import Touchable from '../../Controls/Touchable';
import useFormat from '../../Hooks/useFormat';
import useTheme from '../../Hooks/useTheme';
import useTrack from '../../Hooks/useTrack';
import { RADIUS, SPACING } from '../../Themes/metrics';
import { BAR_FONT_SCALE_LIMIT } from '../../Themes/typography';
import LinkedPlants from './LinkedPlants';
import useRecordButton from './TopBar/useRecordButton';

const BUTTON_SIZE = 88;

/** The large recorder that "Record audio first" shows in place of the questions. */
const AudioFirst = ({ owner, recorder, plants, onOpenPlant }) => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatDuration } = useFormat();
  const { elapsedS } = useTrack(owner);
  const { status, icon, color, background, label, onPress } = useRecordButton(
    owner,
    recorder,
  );
  const statusTexts = {
    idle: t('interview.audioFirst.ready'),
    recording: t('media.recorder.recording'),
  };

  return (
    <ScrollContent>
      <View style={styles.recorder}>
        <Text
          variant="bodyStrong"
          color={status === 'recording' ? 'danger' : 'muted'}
          isCentered
        >
          {statusTexts[status] ?? t('media.recorder.paused')}
        </Text>
        <Text
          variant="display"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {formatDuration(elapsedS)}
        </Text>
        <View style={styles.meter}>
          <LevelMeter
            owner={owner}
            color={status === 'recording' ? 'danger' : 'outline'}
            height={56}
            barWidth={5}
          />
        </View>
        <Touchable
          accessibilityLabel={label}
          onPress={onPress}
          style={[styles.button, { backgroundColor: palette[background] }]}
        >
          <Icon name={icon} size={40} color={color} />
        </Touchable>
        <Text color="muted" isCentered style={styles.hint}>
          {t('interview.audioFirst.hint')}
        </Text>
      </View>
      <LinkedPlants
        title={t('interview.otherPlants')}
        plants={plants}
        onOpen={onOpenPlant}
      />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  meter: { flexDirection: 'row', width: 240, marginVertical: SPACING.md },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  hint: { maxWidth: 320 },
});

export default AudioFirst;
