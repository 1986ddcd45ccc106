import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTrack } from '../../Redux/recordingSlice';
import Waveform from './Waveform';

/** The microphone's latest levels, newest at the right; as many as the width holds. */
const LevelMeter = ({ owner, color = 'danger', height = 24, barWidth = 3 }) => {
  const levels = useSelector(state => selectTrack(state, owner).levels);
  const [width, setWidth] = useState(0);
  const barCount = Math.max(1, Math.floor(width / (barWidth * 2)));

  return (
    <View
      style={styles.meter}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Waveform
        levels={levels.slice(-barCount)}
        color={color}
        height={height}
        barWidth={barWidth}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  meter: { flex: 1, flexDirection: 'row', minWidth: 0 },
});

export default LevelMeter;
