import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useAsyncValue from '../../Hooks/useAsyncValue';
import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import { SIZES } from '../../Themes/metrics';
import Waveform from './Waveform';

const BAR_COUNT = 32;
const SEEK_STEP_S = 10;
const FLAT_PEAKS = new Array(BAR_COUNT).fill(0);
const SEEK_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const loadPeaks = ({ playback }, mediaId) =>
  playback.loadPeaks(mediaId, BAR_COUNT);

/** The waveform of an audio `file`; a tap or a horizontal drag seeks on release. */
const SeekBar = ({ file, label, positionS }) => {
  const { playback } = useControllers();
  const { formatDuration } = useFormat();
  const peaks = useAsyncValue(loadPeaks, file.id) ?? FLAT_PEAKS;
  const widthRef = useRef(1);
  const [dragPositionS, setDragPositionS] = useState(null);
  const shownPositionS = dragPositionS ?? positionS;

  const clampPosition = seconds =>
    Math.min(Math.max(seconds, 0), file.durationS);
  const getTouchPosition = event =>
    clampPosition(
      (event.nativeEvent.locationX / widthRef.current) * file.durationS,
    );
  const handleDrag = event => setDragPositionS(getTouchPosition(event));
  const handleRelease = event => {
    setDragPositionS(null);
    playback.seekPlayback(file.id, getTouchPosition(event));
  };
  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
    const stepS = actionName === 'increment' ? SEEK_STEP_S : -SEEK_STEP_S;
    playback.seekPlayback(file.id, clampPosition(positionS + stepS));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={formatDuration(shownPositionS)}
      accessibilityActions={SEEK_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={event => {
        widthRef.current = event.nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleDrag}
      onResponderMove={handleDrag}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDragPositionS(null)}
      style={styles.seekBar}
    >
      <Waveform
        levels={peaks}
        color="primary"
        height={28}
        progress={shownPositionS > 0 ? shownPositionS / file.durationS : 1}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  seekBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.target,
  },
});

export default SeekBar;
