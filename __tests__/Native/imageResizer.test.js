import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { createJpeg } from '../../dev/fakes/node/jpegImages';
import { createImageResizer } from '../../src/Native/createImageResizer';

jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromEncodedImageDataAsync: jest.fn() },
}));

const { resizeToJpeg } = createImageResizer();

/** Makes the decoder return an image that records the operations on it. */
const mockImage = (width, height) => {
  const operations = [];
  const recordOperation =
    name =>
    async (...args) => {
      operations.push([name, ...args].join(' '));
      return image;
    };
  const image = {
    width,
    height,
    resizeAsync: recordOperation('resize'),
    mirrorHorizontallyAsync: recordOperation('mirror'),
    rotateAsync: recordOperation('rotate'),
    toEncodedImageDataAsync: jest.fn(async () => ({
      buffer: Uint8Array.of(1, 2).buffer,
    })),
  };
  Images.loadFromEncodedImageDataAsync.mockResolvedValue(image);
  return { image, operations };
};

const createOrientedJpeg = orientation => {
  const jpeg = createJpeg();
  // An APP1 segment: a big-endian TIFF header and one tag, 0x0112.
  const exif = Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
  return Uint8Array.from([
    ...jpeg.subarray(0, 2),
    ...exif,
    ...jpeg.subarray(2),
  ]);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  [4000, 3000, 'resize 2048 1536'],
  [3000, 4000, 'resize 1536 2048'],
  [640, 480, 'resize 640 480'],
  [10000, 1, 'resize 2048 1'],
])('resizeToJpeg redraws %i x %i with %s', async (width, height, expected) => {
  const { operations } = mockImage(width, height);

  await resizeToJpeg(createJpeg(), 2048);

  expect(operations).toEqual([expected]);
});

test("resizeToJpeg encodes with a quality on the library's 0 to 100 scale", async () => {
  const { image } = mockImage(64, 48);

  await resizeToJpeg(createJpeg(), 64);

  expect(image.toEncodedImageDataAsync).toHaveBeenCalledWith('jpg', 85);
});

test('resizeToJpeg returns the encoded bytes', async () => {
  mockImage(64, 48);

  expect(await resizeToJpeg(createJpeg(), 64)).toEqual(Uint8Array.of(1, 2));
});

test('resizeToJpeg decodes only the range of a subarray', async () => {
  mockImage(64, 48);

  await resizeToJpeg(Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 64);

  const [{ buffer }] = Images.loadFromEncodedImageDataAsync.mock.lastCall;
  expect(new Uint8Array(buffer)).toEqual(Uint8Array.of(2, 3));
});

test('resizeToJpeg rejects when the bytes are not an image', async () => {
  Images.loadFromEncodedImageDataAsync.mockRejectedValue(new Error('Decode'));

  await expect(resizeToJpeg(Uint8Array.of(1), 64)).rejects.toThrow('Decode');
});

test('resizeToJpeg leaves the EXIF orientation to the decoder on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { operations } = mockImage(48, 64);

  await resizeToJpeg(createOrientedJpeg(6), 64);

  expect(operations).toEqual(['resize 48 64']);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test.each([
    [1, []],
    [2, ['mirror']],
    [3, ['rotate 180 false']],
    [4, ['mirror', 'rotate 180 false']],
    [5, ['mirror', 'rotate 270 false']],
    [6, ['rotate 90 false']],
    [7, ['mirror', 'rotate 90 false']],
    [8, ['rotate 270 false']],
  ])(
    'resizeToJpeg corrects EXIF orientation %i with %j',
    async (orientation, expected) => {
      const { operations } = mockImage(64, 48);

      await resizeToJpeg(createOrientedJpeg(orientation), 64);

      expect(operations).toEqual(['resize 64 48', ...expected]);
    },
  );

  test.each([
    ['a JPEG without EXIF', createJpeg()],
    ['a JPEG with truncated EXIF', createOrientedJpeg(6).slice(0, 22)],
    ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ])('resizeToJpeg does not rotate %s', async (_description, bytes) => {
    const { operations } = mockImage(64, 48);

    await resizeToJpeg(bytes, 64);

    expect(operations).toEqual(['resize 64 48']);
  });
});
