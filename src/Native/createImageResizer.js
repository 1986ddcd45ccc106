import { createReader } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

const JPEG_QUALITY_PERCENT = 85;
const JPEG_FIRST_BYTE = 0xff;

// By EXIF orientation: mirror horizontally first, then rotate clockwise.
const CORRECTIONS = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { degrees: 270 },
};

const exifReader = createReader({ formats: [jpeg], tags: [Orientation] });

/** nitro-image applies the EXIF orientation on iOS and ignores it on Android. */
const getCorrection = async bytes => {
  if (Platform.OS === 'ios' || bytes[0] !== JPEG_FIRST_BYTE) {
    return {};
  }
  const tags = await exifReader.load(bytes);
  return CORRECTIONS[tags.exif?.Orientation?.value] ?? {};
};

const getScaledSize = ({ width, height }, maxSidePixels) => {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  return [width, height].map(side => Math.max(1, Math.round(side * scale)));
};

const resizeToJpeg = async (bytes, maxSidePixels) => {
  // The decoder reads a whole ArrayBuffer and ignores the other three fields.
  let image = await Images.loadFromEncodedImageDataAsync({
    buffer: bytes.slice().buffer,
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
  // Also at scale 1: on iOS only redrawing makes the pixels upright.
  image = await image.resizeAsync(...getScaledSize(image, maxSidePixels));

  const { isMirrored, degrees } = await getCorrection(bytes);
  if (isMirrored) {
    image = await image.mirrorHorizontallyAsync();
  }
  if (degrees) {
    image = await image.rotateAsync(degrees, false);
  }
  const { buffer } = await image.toEncodedImageDataAsync(
    'jpg',
    JPEG_QUALITY_PERCENT,
  );
  return new Uint8Array(buffer);
};

export const createImageResizer = () => ({ resizeToJpeg });
