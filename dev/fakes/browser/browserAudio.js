import { SAMPLE_RATE } from '../generatedAudio';

const INT16_MAX = 32767;

const captureStream = async (stream, onSamples) => {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule('/captureProcessor.js');
  const processor = new AudioWorkletNode(context, 'capture');
  processor.port.onmessage = ({ data }) =>
    onSamples(
      Int16Array.from(
        data,
        sample => Math.max(-1, Math.min(1, sample)) * INT16_MAX,
      ),
    );
  context.createMediaStreamSource(stream).connect(processor);
  return () => {
    stream.getTracks().forEach(track => track.stop());
    context.close();
  };
};

/** The browser's microphone, or fallbackSource when there is none to use. */
export const createBrowserAudioSource = ({ isEnabled, fallbackSource }) => {
  let stopCapture = null;

  return {
    start: async onSamples => {
      const stream =
        isEnabled() &&
        (await navigator.mediaDevices
          .getUserMedia({ audio: true })
          .catch(() => null));
      if (stream) {
        stopCapture = await captureStream(stream, onSamples);
      } else {
        await fallbackSource.start(onSamples);
        stopCapture = fallbackSource.stop;
      }
    },
    stop: () => {
      stopCapture?.();
      stopCapture = null;
    },
  };
};

export const createBrowserSpeaker = () => {
  let context = null;
  let queueEndS = 0;

  return {
    play: (samples, sampleRate) => {
      context ??= new AudioContext({ sampleRate });
      const buffer = new AudioBuffer({ length: samples.length, sampleRate });
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      const startS = Math.max(context.currentTime, queueEndS);
      source.connect(context.destination);
      source.start(startS);
      queueEndS = startS + buffer.duration;
    },
    stop: () => {
      context?.close();
      context = null;
      queueEndS = 0;
    },
  };
};
