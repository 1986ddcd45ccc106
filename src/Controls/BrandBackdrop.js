import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import useTheme from '../Hooks/useTheme';
import Sprig from './Sprig';

const LARGE_SPRIG = {
  transform: 'translate(400 640) rotate(-22) scale(2.1)',
  pairCount: 6,
  leafWidth: 17,
  color: 'leafDark',
};
const MEDIUM_SPRIG = {
  transform: 'translate(150 660) rotate(14) scale(1.45)',
  pairCount: 5,
  leafWidth: 12,
  color: 'leafMedium',
};
const BROAD_SPRIG = {
  transform: 'translate(20 650) rotate(12) scale(1.05)',
  leafWidth: 21,
  color: 'leafLight',
};
const ACCENT_SPRIG = {
  transform: 'translate(290 640) rotate(6) scale(0.8)',
  leafWidth: 10,
  color: 'accent',
};

// Each layer keeps to one edge, so that a short area shrinks the sprigs uncropped.
const LAYERS = [
  { alignment: 'xMaxYMax', sprigs: [LARGE_SPRIG, ACCENT_SPRIG] },
  { alignment: 'xMinYMax', sprigs: [MEDIUM_SPRIG, BROAD_SPRIG] },
];

/** Sprigs that grow from the bottom of the parent. Only the darkest rises above its top. */
const BrandBackdrop = () => {
  const { palette } = useTheme();
  return LAYERS.map(({ alignment, sprigs }) => (
    <View key={alignment} aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 130 390 490"
        preserveAspectRatio={`${alignment} meet`}
      >
        {sprigs.map(({ color, ...sprig }) => (
          <Sprig
            key={color}
            {...sprig}
            color={palette[color]}
            veinColor={palette.header}
          />
        ))}
      </Svg>
    </View>
  ));
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: -80, right: 0, bottom: 0, left: 0 },
});

export default BrandBackdrop;
