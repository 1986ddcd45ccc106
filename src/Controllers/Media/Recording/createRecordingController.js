import {
  closeRecording,
  listOpenRecordingIds,
} from '../../../Core/Database/mediaRepository';
import { findRefusal } from '../owners';
import { createRecorder } from './createRecorder';

export const createRecordingController = (context, releasePlayer) => {
  const { database, permissions, storage, foreground } = context;
  const recorder = createRecorder(context);

  const findStartRefusal = async owner =>
    (await findRefusal(database, owner, 'audio')) ??
    ((await storage.checkIsFull()) ? 'diskFull' : null);

  const requestPermissions = async () => {
    if (!(await permissions.ensurePermission('microphone'))) {
      return 'denied';
    }
    // The foreground service also runs if its notification is not permitted.
    await permissions.ensurePermission('notifications', {
      shouldAskAgain: false,
    });
    await foreground.waitForForeground();
    return null;
  };

  const startTrack = async owner => {
    const track = recorder
      .listTracks()
      .find(candidate => candidate.owner.type === owner.type);
    const isOwnTrack = track?.owner.id === owner.id;
    if (track?.getIsRecording()) {
      return isOwnTrack ? 'recording' : 'busy';
    }
    await releasePlayer();
    if (isOwnTrack) {
      await recorder.resumeTrack(track);
    } else {
      if (track) {
        await recorder.storeTrack(track);
      }
      await recorder.openTrack(owner);
    }
    return 'recording';
  };

  // The permission dialog is inside the lock, so a stop that is requested
  // meanwhile runs after the start and not before it.
  const startRecording = owner =>
    recorder.runExclusive(
      async () =>
        (await findStartRefusal(owner)) ??
        (await requestPermissions()) ??
        startTrack(owner),
    );

  const pauseRecording = owner =>
    recorder.runExclusive(async () => {
      await recorder.pauseTrack(recorder.findTrack(owner), 'paused');
      return 'paused';
    });

  const stopRecording = owner =>
    recorder.runExclusive(async () => {
      const track = recorder.findTrack(owner);
      if (track) {
        await recorder.storeTrack(track);
      }
      return 'stored';
    });

  const getPosition = interviewId => {
    const track = recorder.findTrack({ id: interviewId });
    return track?.getIsRecording() ? track.writer.getPosition() : null;
  };

  /** Ends the tracks that write to `mediaIds` without saving their last audio. */
  const discardRecordings = mediaIds =>
    recorder.runExclusive(async () => {
      for (const track of recorder.listTracks()) {
        if (mediaIds.includes(track.writer.getPosition().recordingId)) {
          await recorder.discardTrack(track);
        }
      }
    });

  const releaseRecordings = () =>
    recorder.runExclusive(async () => {
      for (const track of recorder.listTracks()) {
        await recorder
          .storeTrack(track)
          .catch(() => recorder.discardTrack(track));
      }
    });

  /** Stores the recordings that a terminated process left open. */
  const recoverRecordings = () =>
    recorder.runExclusive(async () => {
      const tracks = recorder.listTracks();
      for (const mediaId of await listOpenRecordingIds(database)) {
        if (!tracks.some(track => track.writer.hasMediaId(mediaId))) {
          await database.transaction(executor =>
            closeRecording(executor, mediaId),
          );
        }
      }
      return 'stored';
    });

  return {
    startRecording,
    pauseRecording,
    stopRecording,
    getPosition,
    discardRecordings,
    releaseRecordings,
    recoverRecordings,
  };
};
