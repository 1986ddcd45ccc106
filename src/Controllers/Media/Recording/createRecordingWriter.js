import { closeRecording } from '../../../Core/Database/mediaRepository';
import { MAX_MEDIA_BYTES } from '../../../Core/limits';
import {
  BLOCK_BYTES,
  SAMPLE_RATE,
  SAMPLES_PER_BLOCK,
} from '../../../Core/Media/adpcm';
import { createAudioEncoder } from '../../../Core/Media/audioEncoder';
import { concatBytes } from '../../../Core/Media/bytes';
import { createChunkWriter } from '../../../Core/Media/chunkWriter';
import { FRAME_OVERHEAD_BYTES } from '../../../Core/Media/frames';
import { createWriteQueue } from '../../../Core/Media/writeQueue';
import { attachMediaFile } from '../owners';

const BLOCKS_PER_FRAME = 64;
const FULL_FRAME_BYTES = BLOCKS_PER_FRAME * BLOCK_BYTES + FRAME_OVERHEAD_BYTES;
const KINDS = { interview: 'audio', plant: 'voiceNote' };

/**
 * Turns the samples of one recording into MediaFiles. Sample counts drive every
 * step, because timers stop while the screen is locked.
 */
export const createRecordingWriter = (context, { owner, onWriteError }) => {
  const { services, database } = context;
  const queue = createWriteQueue();
  const mediaIds = [];
  const blocks = [];
  let file = null;
  let blockCount = 0;

  const queueTransaction = work =>
    queue.addWrite(() => database.transaction(work));

  const openFile = () => {
    const id = services.crypto.createUuid();
    const chunkWriter = createChunkWriter(context, id);
    file = { id, chunkWriter, bytes: 0, firstBlockIndex: blockCount };
    mediaIds.push(id);
    queueTransaction(executor =>
      attachMediaFile(executor, services.clock, {
        id,
        owner,
        kind: KINDS[owner.type],
        mime: 'audio/x-ima-adpcm',
        state: 'recording',
        bytes: 0,
      }),
    );
  };

  const queueClose = ({ id }) =>
    queueTransaction(executor => closeRecording(executor, id));

  const queueFrame = () => {
    if (blocks.length === 0) {
      return;
    }
    const plaintext = concatBytes(blocks.splice(0));
    const { chunkWriter } = file;
    queue.addWrite(() => chunkWriter.writeFrame(plaintext));
    file.bytes += plaintext.length + FRAME_OVERHEAD_BYTES;
    if (file.bytes + FULL_FRAME_BYTES > MAX_MEDIA_BYTES) {
      queueClose(file);
      openFile();
    }
  };

  const encoder = createAudioEncoder(block => {
    blocks.push(block);
    blockCount += 1;
    if (blocks.length === BLOCKS_PER_FRAME) {
      queueFrame();
      // One retry, so that a transient error does not pause a pocketed phone.
      queue.flushWrites().catch(queue.flushWrites).catch(onWriteError);
    }
  });

  const flushAudio = () => {
    queueFrame();
    return queue.flushWrites();
  };

  // The closing write is not queued, so recording can resume if it fails.
  const closeFile = async () => {
    encoder.padLastBlock();
    await flushAudio();
    await database.transaction(executor => closeRecording(executor, file.id));
  };

  const convertToSeconds = count => (count * SAMPLES_PER_BLOCK) / SAMPLE_RATE;

  openFile();

  return {
    addSamples: encoder.addSamples,
    flushAudio,
    closeFile,
    discardAudio: queue.discardWrites,
    hasMediaId: mediaId => mediaIds.includes(mediaId),
    getElapsedS: () => convertToSeconds(blockCount),
    getPosition: () => ({
      recordingId: file.id,
      offsetS: convertToSeconds(blockCount - file.firstBlockIndex),
    }),
  };
};
