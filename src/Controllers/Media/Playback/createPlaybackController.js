import { listAmplitudes } from '../../../Core/Database/chunkRepository';
import { openAudioReader } from '../../../Core/Media/audioReader';
import { computePeaks } from '../../../Core/Media/waveform';
import { clearPlayback, updatePlayback } from '../../../Redux/playbackSlice';
import { startPlayerSession } from './startPlayerSession';

const POSITION_INTERVAL_MS = 250;

export const createPlaybackController = context => {
  const { services, store, database, audioMutex } = context;
  const { player, clock } = services;
  let session = null;
  let positionTimerId = null;

  const getPlayback = () => store.getState().playback;

  const publishPosition = () =>
    store.dispatch(updatePlayback({ positionS: session.getPositionS() }));

  const schedulePositionUpdate = () => {
    positionTimerId = clock.setTimeout(() => {
      publishPosition();
      schedulePositionUpdate();
    }, POSITION_INTERVAL_MS);
  };

  const endSession = async () => {
    if (session) {
      clock.clearTimeout(positionTimerId);
      publishPosition();
      session = null;
      await player.stop().catch(() => {});
    }
  };

  /** The caller must hold audioMutex. */
  const releasePlayer = async () => {
    await endSession();
    store.dispatch(clearPlayback());
  };

  const runExclusive = command =>
    audioMutex.runExclusive(async () => {
      try {
        return await command();
      } catch {
        await endSession();
        store.dispatch(updatePlayback({ status: 'failed' }));
        return 'failed';
      }
    });

  const feedPlayer = async () => {
    await session?.fillQueue();
    if (session?.getHasEnded()) {
      await releasePlayer();
    }
  };

  const playFrom = async (mediaId, positionS) => {
    await endSession();
    store.dispatch(updatePlayback({ mediaId, positionS, status: 'playing' }));
    session = await startPlayerSession({
      player,
      reader: await openAudioReader(context, mediaId),
      startS: positionS,
      onBufferEnded: () => runExclusive(feedPlayer),
    });
    schedulePositionUpdate();
    await feedPlayer();
  };

  const getIsPlaying = mediaId =>
    session !== null && getPlayback().mediaId === mediaId;

  const startPlayback = mediaId =>
    runExclusive(async () => {
      const { recording, playback } = store.getState();
      // On iOS the player and the microphone share one audio session.
      if (
        Object.values(recording).some(track => track.status === 'recording')
      ) {
        return 'busy';
      }
      if (!getIsPlaying(mediaId)) {
        const isCurrent = playback.mediaId === mediaId;
        await playFrom(mediaId, isCurrent ? playback.positionS : 0);
      }
      return 'playing';
    });

  const pausePlayback = () =>
    runExclusive(async () => {
      if (session) {
        await endSession();
        store.dispatch(updatePlayback({ status: 'paused' }));
      }
    });

  const seekPlayback = (mediaId, requestedPositionS) =>
    runExclusive(async () => {
      const positionS = requestedPositionS > 0 ? requestedPositionS : 0;
      if (getIsPlaying(mediaId)) {
        await playFrom(mediaId, positionS);
      } else {
        await endSession();
        store.dispatch(
          updatePlayback({ mediaId, positionS, status: 'paused' }),
        );
      }
    });

  const stopPlayback = () => runExclusive(releasePlayer);

  const stopPlaybackOf = mediaIds =>
    runExclusive(async () => {
      if (mediaIds.includes(getPlayback().mediaId)) {
        await releasePlayer();
      }
    });

  const loadPeaks = async (mediaId, barCount) =>
    computePeaks(await listAmplitudes(database, mediaId), barCount);

  return {
    startPlayback,
    pausePlayback,
    seekPlayback,
    stopPlayback,
    stopPlaybackOf,
    releasePlayer,
    loadPeaks,
  };
};
