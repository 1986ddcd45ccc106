import { saveChunk } from '../Database/chunkRepository';
import { saveRecordingSize } from '../Database/mediaRepository';
import { countSamples, SAMPLE_RATE } from './adpcm';
import {
  countChunkSamples,
  createEmptyChunk,
  getChunkPath,
  getMediaPath,
} from './chunks';
import { measureAmplitudes } from './waveform';

const SAMPLES_PER_CHUNK = 60 * SAMPLE_RATE;

/** Appends frames of ADPCM blocks to the chunk files of one recording. */
export const createChunkWriter = (context, mediaId) => {
  const { services, database, mediaFiles } = context;
  const cipher = mediaFiles.createCipher(mediaId);
  let chunk = createEmptyChunk(0);
  let file = { bytes: 0, frameCount: 0, sampleCount: 0 };

  const startNextChunk = () => {
    chunk = createEmptyChunk(chunk.chunkIndex + 1);
  };

  const commitFrame = async (frame, blocks) => {
    const nextChunk = {
      chunkIndex: chunk.chunkIndex,
      validBytes: chunk.validBytes + frame.length,
      frameCount: chunk.frameCount + 1,
      amplitudes: [...chunk.amplitudes, ...measureAmplitudes(blocks)],
    };
    const nextFile = {
      bytes: file.bytes + frame.length,
      frameCount: file.frameCount + 1,
      sampleCount: file.sampleCount + countSamples(blocks.length),
    };
    await database.transaction(
      async executor => {
        await saveChunk(executor, mediaId, nextChunk);
        await saveRecordingSize(executor, mediaId, {
          bytes: nextFile.bytes,
          durationS: Math.round(nextFile.sampleCount / SAMPLE_RATE),
        });
      },
      { shouldNotify: false },
    );
    chunk = nextChunk;
    file = nextFile;
  };

  /** Calls must not overlap. A rejected call may be repeated with the same `blocks`. */
  const writeFrame = async blocks => {
    if (countChunkSamples(chunk) >= SAMPLES_PER_CHUNK) {
      startNextChunk();
    }
    try {
      if (file.bytes === 0) {
        await services.files.createDirectory(getMediaPath(mediaId));
      }
      const frame = cipher.encryptFrame(blocks, file.frameCount);
      const path = getChunkPath(mediaId, chunk.chunkIndex);
      await mediaFiles.appendBytes(path, frame, chunk.validBytes);
      await commitFrame(frame, blocks);
    } catch (error) {
      // The chunk file may now be longer than validBytes, so it cannot be extended.
      startNextChunk();
      throw error;
    }
  };

  return { writeFrame };
};
