import fc from 'fast-check';

import { decodeHex, encodeHex } from '../../../src/Core/bytes';
import { decodeBlocks, SAMPLES_PER_BLOCK } from '../../../src/Core/Media/adpcm';
import { createAudioEncoder } from '../../../src/Core/Media/audioEncoder';
import { concatBytes } from '../../../src/Core/Media/bytes';
import vector from '../../../test-vectors/media-frames.json';

const { inputSamples, encodedHex, decodedSamples } = vector.audio;

const encodeBuffers = buffers => {
  const blocks = [];
  const encoder = createAudioEncoder(block => blocks.push(block));
  buffers.forEach(buffer => encoder.addSamples(Int16Array.from(buffer)));
  encoder.padLastBlock();
  return concatBytes(blocks);
};

test('decoding gives the samples that SoX decodes from the same blocks', () => {
  expect([...decodeBlocks(decodeHex(encodedHex))]).toEqual(decodedSamples);
});

test('encoding gives the test vector wherever the input is split into buffers', () => {
  fc.assert(
    fc.property(fc.nat(inputSamples.length), splitIndex => {
      const encoded = encodeBuffers([
        inputSamples.slice(0, splitIndex),
        inputSamples.slice(splitIndex),
      ]);

      expect(encodeHex(encoded)).toBe(encodedHex);
    }),
  );
});

test('padding repeats the last sample when the final block is partial', () => {
  const decoded = decodeBlocks(encodeBuffers([[-1200]]));

  expect([...decoded]).toEqual(new Array(SAMPLES_PER_BLOCK).fill(-1200));
});

test('encoding saturates instead of wrapping when the input is at full scale', () => {
  const input = [0, ...new Array(SAMPLES_PER_BLOCK - 1).fill(32767)];

  const decoded = decodeBlocks(encodeBuffers([input]));

  expect(Math.min(...decoded.subarray(20))).toBeGreaterThan(28000);
});
