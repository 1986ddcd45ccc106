import AudioRecord from 'react-native-audio-record';
import { toByteArray } from 'react-native-quick-base64';
import { SAMPLE_RATE } from '../Core/Media/adpcm';

// MediaRecorder.AudioSource.MIC. The library's default source disables gain
// control, which leaves a distant speaker too quiet.
const ANDROID_AUDIO_SOURCE = 1;

/** Relies on the react-native-audio-record patch; see patches/README.md. */
export const createMicrophone = () => ({
  start: async ({ onData, onInterruption }) => {
    AudioRecord.init({
      sampleRate: SAMPLE_RATE,
      channels: 1,
      bitsPerSample: 16,
      audioSource: ANDROID_AUDIO_SOURCE,
    });
    // on() replaces the previous listener of its event.
    AudioRecord.on('data', base64 =>
      onData(new Int16Array(toByteArray(base64).buffer)),
    );
    AudioRecord.on('interruption', () => onInterruption());
    await AudioRecord.start();
  },

  stop: async () => {
    await AudioRecord.stop();
  },
});
