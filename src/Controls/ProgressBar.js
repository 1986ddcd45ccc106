import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import useTheme from '../Hooks/useTheme';

/** `progress` is from 0 to 1. `color` and `trackColor` are palette tokens. */
const ProgressBar = ({
  progress,
  label,
  color = 'primary',
  trackColor = 'border',
  height = 6,
  isSquare = false,
}) => {
  const { palette } = useTheme();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={isSquare ? 0 : height / 2}
        color={palette[color]}
        unfilledColor={palette[trackColor]}
      />
    </View>
  );
};

export default ProgressBar;
