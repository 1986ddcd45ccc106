import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import useTheme from '../Hooks/useTheme';
import Sprig from './Sprig';

const SPRIGS = [
  {
    transform: 'translate(400 640) rotate(-22) scale(2.1)',
    pairCount: 6,
    leafWidth: 17,
    color: 'leafDark',
  },
  {
    transform: 'translate(150 660) rotate(14) scale(1.45)',
    pairCount: 5,
    leafWidth: 12,
    color: 'leafMedium',
  },
  {
    transform: 'translate(20 650) rotate(12) scale(1.05)',
    pairCount: 4,
    leafWidth: 21,
    color: 'leafLight',
  },
  {
    transform: 'translate(290 640) rotate(6) scale(0.8)',
    pairCount: 4,
    leafWidth: 10,
    color: 'accent',
  },
];

/** Fills its parent with sprigs that grow from the bottom edge. */
const BrandBackdrop = () => {
  const { palette } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 160 390 460"
        preserveAspectRatio="xMidYMax slice"
      >
        {SPRIGS.map(({ color, ...sprig }) => (
          <Sprig
            key={color}
            {...sprig}
            color={palette[color]}
            veinColor={palette.header}
          />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
});

export default BrandBackdrop;
