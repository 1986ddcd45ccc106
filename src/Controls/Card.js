import { StyleSheet, View } from 'react-native';

import useStyles from '../Hooks/useStyles';
import useTheme from '../Hooks/useTheme';
import { RADIUS, SPACING } from '../Themes/metrics';
import { TONES } from '../Themes/palettes';
import Touchable from './Touchable';

/** A bordered surface, pressable when it has `onPress`. `tone` colours the border. */
const Card = ({ tone, style, ...containerProps }) => {
  const styles = useStyles(createStyles);
  const { palette } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const toneStyle = tone && { borderColor: palette[TONES[tone].foreground] };

  return (
    <Container style={[styles.card, toneStyle, style]} {...containerProps} />
  );
};

const createStyles = palette =>
  StyleSheet.create({
    card: {
      padding: SPACING.card,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
    },
  });

export default Card;
