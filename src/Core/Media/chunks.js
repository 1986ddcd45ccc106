import { countSamples } from './adpcm';
import { FRAME_OVERHEAD_BYTES } from './frames';

export const MEDIA_DIRECTORY = 'media';

export const getMediaPath = mediaId => `${MEDIA_DIRECTORY}/${mediaId}`;

export const getChunkPath = (mediaId, chunkIndex) =>
  `${getMediaPath(mediaId)}/${chunkIndex}.chunk`;

export const getThumbnailPath = mediaId => `${getMediaPath(mediaId)}/thumbnail`;

export const createEmptyChunk = chunkIndex => ({
  chunkIndex,
  validBytes: 0,
  frameCount: 0,
  amplitudes: [],
});

export const countChunkSamples = ({ validBytes, frameCount }) =>
  countSamples(validBytes - frameCount * FRAME_OVERHEAD_BYTES);
