import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../Controls/Icon';
import ElapsedTime from '../../../Controls/Media/ElapsedTime';
import LevelMeter from '../../../Controls/Media/LevelMeter';
import Text from '../../../Controls/Text';
import Touchable from '../../../Controls/Touchable';
import useStyles from '../../../Hooks/useStyles';
import useTheme from '../../../Hooks/useTheme';
import { RADIUS, SIZES, SPACING } from '../../../Themes/metrics';
import { CHIP_FONT_SCALE_LIMIT } from './HeaderChip';
import useRecordButton from './useRecordButton';

const BUTTON_SIZE = 40;

/** The whole pill is the record, pause and resume button. */
const RecordControl = ({ owner, recorder }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { palette, isDark } = useTheme();
  const { status, icon, color, background, label, onPress } = useRecordButton(
    owner,
    recorder,
  );

  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.pill, isDark && styles.darkPill]}
    >
      <View style={[styles.button, { backgroundColor: palette[background] }]}>
        <Icon name={icon} size={22} color={color} />
      </View>
      {status === 'idle' ? (
        <Text
          variant="secondaryStrong"
          maxFontSizeMultiplier={CHIP_FONT_SCALE_LIMIT}
        >
          {t('media.recorder.recordAction')}
        </Text>
      ) : (
        <ElapsedTime
          owner={owner}
          maxFontSizeMultiplier={CHIP_FONT_SCALE_LIMIT}
        />
      )}
      {status === 'recording' && <LevelMeter owner={owner} />}
    </Touchable>
  );
};

const createStyles = palette =>
  StyleSheet.create({
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs + 2,
      minWidth: 116,
      minHeight: SIZES.target,
      paddingLeft: SPACING.xs,
      paddingRight: SPACING.sm + 2,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.surface,
    },
    // The dark surface colour is almost that of the header.
    darkPill: { backgroundColor: palette.headerSoft },
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: RADIUS.pill,
    },
  });

export default RecordControl;
