import { sumMediaBytes } from '../../Core/Database/mediaRepository';
import { BLOCK_BYTES, countSamples, SAMPLE_RATE } from '../../Core/Media/adpcm';
import { updateStorage } from '../../Redux/storageSlice';

// Media capture leaves this much free, so that answers can still be saved.
// Android also counts reserved blocks as free.
const RESERVED_BYTES = 50e6;
const LOW_STORAGE_BYTES = 250e6;

const computeLevel = freeBytes => {
  if (freeBytes < RESERVED_BYTES) {
    return 'full';
  }
  return freeBytes < LOW_STORAGE_BYTES ? 'low' : 'ok';
};

const computeRemainingRecordingS = freeBytes => {
  const usableBytes = Math.max(freeBytes - RESERVED_BYTES, BLOCK_BYTES);
  return Math.floor(countSamples(usableBytes) / SAMPLE_RATE);
};

export const createStorageController = ({ services, store, database }) => {
  const refreshFreeBytes = async () => {
    const freeBytes = await services.files.getFreeBytes();
    store.dispatch(
      updateStorage({
        freeBytes,
        level: computeLevel(freeBytes),
        remainingRecordingS: computeRemainingRecordingS(freeBytes),
      }),
    );
  };

  /** Never rejects: free space that cannot be read keeps its previous value. */
  const refreshStorage = () => refreshFreeBytes().catch(() => {});

  const checkIsFull = async () => {
    await refreshStorage();
    return store.getState().storage.level === 'full';
  };

  /** Resolves with the status that `command` returns, or the cause of its error. */
  const runCommand = async command => {
    try {
      return await command();
    } catch {
      return (await checkIsFull()) ? 'diskFull' : 'failed';
    }
  };

  const getStoredBytes = () => sumMediaBytes(database);

  return { refreshStorage, getStoredBytes, checkIsFull, runCommand };
};
