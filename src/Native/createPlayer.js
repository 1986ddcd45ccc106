import { Mutex } from 'async-mutex';
import { AudioContext, AudioManager } from 'react-native-audio-api';

const createQueue = ({ sampleRate, onBufferEnded }) => {
  const context = new AudioContext({ sampleRate });
  const source = context.createBufferQueueSource();
  source.onBufferEnded = () => onBufferEnded();
  source.connect(context.destination);
  // The default offset, -1, fails the library's own range check.
  source.start(0, 0);

  let enqueuedSeconds = 0;
  let queueEndTime = 0;

  const enqueue = samples => {
    const buffer = context.createBuffer(1, samples.length, sampleRate);
    // copyToChannel copies the whole ArrayBuffer behind a view.
    buffer.copyToChannel(samples.slice(), 0);
    source.enqueueBuffer(buffer);
    enqueuedSeconds += buffer.duration;
    queueEndTime =
      Math.max(queueEndTime, context.currentTime) + buffer.duration;
  };

  // currentTime also advances while the queue is empty.
  const getPositionSeconds = () =>
    enqueuedSeconds - Math.max(0, queueEndTime - context.currentTime);

  const close = () => {
    source.onBufferEnded = null;
    return context.close();
  };

  return { enqueue, getPositionSeconds, close };
};

export const createPlayer = () => {
  const mutex = new Mutex();
  let queue = null;

  const closeQueue = async () => {
    if (!queue) {
      return;
    }
    const closingQueue = queue;
    queue = null;
    await closingQueue.close();
    // The library selects iOS's playback category only when it activates the
    // session. Left active, it would keep the recorder's, which has no output.
    await AudioManager.setAudioSessionActivity(false);
  };

  return {
    start: options =>
      mutex.runExclusive(async () => {
        await closeQueue();
        await AudioManager.setAudioSessionActivity(true);
        queue = createQueue(options);
      }),
    enqueue: samples => queue?.enqueue(samples),
    getPositionSeconds: () => queue?.getPositionSeconds() ?? 0,
    stop: () => mutex.runExclusive(closeQueue),
  };
};
