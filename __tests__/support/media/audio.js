import { generateSignal } from '../../../dev/fakes/generatedAudio';
import { createNodeCrypto } from '../../../dev/fakes/node/createNodeCrypto';
import { decodeBlocks, SAMPLE_RATE } from '../../../src/Core/Media/adpcm';
import { concatBytes } from '../../../src/Core/Media/bytes';
import { createFrameCipher } from '../../../src/Core/Media/frames';

/** A gap or repeat of one sample in the generated signal gives about 21 dB. */
export const MIN_SIGNAL_TO_NOISE_DB = 30;

/** Decrypts the bytes that an upload of `file` would send. */
export const readPlaintext = async ({ media }, file) =>
  createFrameCipher({
    crypto: createNodeCrypto(),
    key: media.getFileKey(file.id),
    fileId: file.id,
  }).decryptFile(await media.readEncryptedRange(file.id, 0, file.bytes));

/** Decodes the owner's recordings, in order, as one signal. */
export const readOwnerSamples = async (controllers, owner) => {
  const files = await controllers.media.listMedia(owner);
  const plaintexts = await Promise.all(
    files.map(file => readPlaintext(controllers, file)),
  );
  return decodeBlocks(concatBytes(plaintexts));
};

export const getDurationS = samples => samples.length / SAMPLE_RATE;

/** Compares `samples` with the fake microphone's signal from `startS` on. */
export const measureSignalToNoiseDb = (samples, startS = 0) => {
  // The last 0.1 s may be the padding of the final block.
  const sampleCount = samples.length - SAMPLE_RATE / 10;
  const expected = generateSignal(startS * SAMPLE_RATE, sampleCount);
  let signalEnergy = 0;
  let noiseEnergy = 0;
  for (let index = 0; index < sampleCount; index++) {
    signalEnergy += expected[index] ** 2;
    noiseEnergy += (expected[index] - samples[index]) ** 2;
  }
  return 10 * Math.log10(signalEnergy / noiseEnergy);
};

/** Asserts that `samples` is `durationS` of the fake microphone's signal. */
export const expectInputSignal = (samples, { startS = 0, durationS }) => {
  expect(getDurationS(samples)).toBeCloseTo(durationS, 1);
  expect(measureSignalToNoiseDb(samples, startS)).toBeGreaterThan(
    MIN_SIGNAL_TO_NOISE_DB,
  );
};
