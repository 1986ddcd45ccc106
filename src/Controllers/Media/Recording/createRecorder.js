import { clearTrack } from '../../../Redux/recordingSlice';
import { createMicrophoneStream } from './createMicrophoneStream';
import { createRecordingNotifier } from './createRecordingNotifier';
import { createTrack } from './createTrack';

/**
 * Holds at most one track per owner type, and moves tracks between states.
 * Every transition must run inside `runExclusive`.
 */
export const createRecorder = context => {
  const { services, store, storage, audioMutex } = context;
  const notifier = createRecordingNotifier(context);
  const stream = createMicrophoneStream(services, () => interruptTracks());
  const tracksByOwnerType = new Map();

  const listTracks = () => [...tracksByOwnerType.values()];

  const findTrack = owner =>
    listTracks().find(track => track.owner.id === owner.id);

  /** Resolves with the status of `transition`, and then updates the notification. */
  const runExclusive = transition =>
    audioMutex.runExclusive(async () => {
      const status = await storage.runCommand(transition);
      await notifier.updateNotification(listTracks()).catch(() => {});
      return status;
    });

  const findFailureStatus = async () =>
    (await storage.checkIsFull()) ? 'diskFull' : 'writeFailed';

  const writeOrReport = async (track, write) => {
    try {
      await write();
    } catch (error) {
      track.setStatus(await findFailureStatus());
      throw error;
    }
  };

  const pauseTrack = async (track, status) => {
    if (track?.getIsRecording()) {
      await stream.removeConsumer(track);
      track.setStatus(status);
      await writeOrReport(track, track.writer.flushAudio);
    }
  };

  const interruptTracks = () =>
    Promise.all(
      listTracks().map(track =>
        runExclusive(() => pauseTrack(track, 'interrupted')),
      ),
    );

  const pauseOnStorageFailure = owner =>
    runExclusive(async () =>
      pauseTrack(findTrack(owner), await findFailureStatus()),
    );

  const discardTrack = async track => {
    await stream.removeConsumer(track);
    await track.writer.discardAudio();
    tracksByOwnerType.delete(track.owner.type);
    store.dispatch(clearTrack(track.owner));
  };

  const storeTrack = async track => {
    await stream.removeConsumer(track);
    await writeOrReport(track, track.writer.closeFile);
    await discardTrack(track);
  };

  // Android grants the microphone to a locked phone only if the service started first.
  const resumeTrack = async track => {
    await track.writer.flushAudio();
    await notifier.showNotification('recording');
    await stream.addConsumer(track);
    track.setStatus('recording');
  };

  const openTrack = async owner => {
    const track = createTrack(context, {
      owner,
      onStorageFailure: () => pauseOnStorageFailure(owner),
    });
    tracksByOwnerType.set(owner.type, track);
    try {
      await resumeTrack(track);
    } catch (error) {
      await discardTrack(track);
      await track.writer.closeFile();
      throw error;
    }
  };

  return {
    runExclusive,
    listTracks,
    findTrack,
    openTrack,
    resumeTrack,
    pauseTrack,
    storeTrack,
    discardTrack,
  };
};
