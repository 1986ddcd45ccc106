import { generateSignal } from '../../../dev/fakes/generatedAudio';
import { createJpeg } from '../../../dev/fakes/node/jpegImages';
import { PART_BYTES } from '../../../src/Core/limits';
import { SAMPLE_RATE } from '../../../src/Core/Media/adpcm';
import { createAudioEncoder } from '../../../src/Core/Media/audioEncoder';

/** Every text and photo contains it, so one search finds any plaintext. */
export const PLAINTEXT_MARKER = 'confidential';

const JPEG = createJpeg({ width: 8, height: 8 });
const audioByKey = new Map();

const encodeAudio = samples => {
  const blocks = [];
  const encoder = createAudioEncoder(block => blocks.push(block));
  encoder.addSamples(samples);
  encoder.padLastBlock();
  return Buffer.concat(blocks);
};

const getAudio = (index, seconds) => {
  const key = `${index}:${seconds}`;
  if (!audioByKey.has(key)) {
    const samples = generateSignal(index * 997, seconds * SAMPLE_RATE);
    audioByKey.set(key, { samples, content: encodeAudio(samples) });
  }
  return audioByKey.get(key);
};

/** Creates texts, photos and audio that all differ from each other. */
export const createContent = () => {
  let textCount = 0;
  let audioCount = 0;
  const createText = () => `${PLAINTEXT_MARKER} uña ${++textCount}.`;

  return {
    createText,
    createPhoto: size =>
      Buffer.concat([
        JPEG,
        Buffer.from(createText()),
        Buffer.alloc(size === 'large' ? PART_BYTES : 0),
      ]),
    createAudio: seconds => getAudio(++audioCount, seconds),
  };
};
