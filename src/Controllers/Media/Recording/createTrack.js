import { createLevelMeter } from '../../../Core/Media/levelMeter';
import { addTrackLevel, setTrackStatus } from '../../../Redux/recordingSlice';
import { createRecordingWriter } from './createRecordingWriter';

const STORAGE_CHECK_INTERVAL_S = 60;

/** One owner's open recording: its writer, its meter and its Redux state. */
export const createTrack = (context, { owner, onStorageFailure }) => {
  const { store, storage, foreground } = context;
  const writer = createRecordingWriter(context, {
    owner,
    onWriteError: onStorageFailure,
  });
  let status = 'idle';
  let lastElapsedS = 0;
  let nextStorageCheckS = STORAGE_CHECK_INTERVAL_S;

  const getProgress = () => ({
    mediaId: writer.getPosition().recordingId,
    elapsedS: Math.round(writer.getElapsedS()),
  });

  // In the background nobody sees the meter, and rendering it costs battery.
  const publishReading = reading => {
    const progress = getProgress();
    if (foreground.getIsForeground() || progress.elapsedS !== lastElapsedS) {
      lastElapsedS = progress.elapsedS;
      store.dispatch(addTrackLevel({ owner, ...reading, ...progress }));
    }
  };

  let meter = createLevelMeter(publishReading);

  const setStatus = nextStatus => {
    status = nextStatus;
    meter = createLevelMeter(publishReading);
    store.dispatch(setTrackStatus({ owner, status, ...getProgress() }));
  };

  const checkStorage = async () => {
    nextStorageCheckS = writer.getElapsedS() + STORAGE_CHECK_INTERVAL_S;
    if (await storage.checkIsFull()) {
      onStorageFailure();
    }
  };

  const addSamples = samples => {
    writer.addSamples(samples);
    meter.addSamples(samples);
    if (writer.getElapsedS() >= nextStorageCheckS) {
      checkStorage();
    }
  };

  return {
    owner,
    writer,
    addSamples,
    setStatus,
    getIsRecording: () => status === 'recording',
  };
};
