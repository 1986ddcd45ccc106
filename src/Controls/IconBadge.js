import { StyleSheet, View } from 'react-native';

import useTheme from '../Hooks/useTheme';
import { RADIUS } from '../Themes/metrics';
import { TONES } from '../Themes/palettes';
import Icon from './Icon';

/** A tinted circle around `icon`, or around `children`. */
const IconBadge = ({ icon, tone = 'primary', size = 44, children }) => {
  const { palette } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: palette[background] },
      ]}
    >
      {children ?? <Icon name={icon} color={foreground} size={size / 2} />}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

export default IconBadge;
