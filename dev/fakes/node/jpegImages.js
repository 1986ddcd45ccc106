import jpeg from 'jpeg-js';

const JPEG_QUALITY = 80;
const CHANNEL_COUNT = 4;

const encodeJpeg = (width, height, getPixel) => {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(getPixel(x, y), (y * width + x) * CHANNEL_COUNT);
    }
  }
  const image = jpeg.encode({ data, width, height }, JPEG_QUALITY);
  return new Uint8Array(image.data);
};

/** Returns the bytes of a real JPEG; each seed gives another picture. */
export const createJpeg = ({ width = 64, height = 48, seed = 0 } = {}) =>
  encodeJpeg(width, height, (x, y) => [x * 4, y * 5, seed * 37 + x * y, 255]);

/** @returns {{width: number, height: number, data: Uint8Array}} */
export const decodeJpeg = bytes => jpeg.decode(bytes, { useTArray: true });

export const createFakeImageResizer = () => ({
  resizeToJpeg: async (bytes, maxSidePixels) => {
    const { width, height, data } = decodeJpeg(bytes);
    const scale = Math.min(1, maxSidePixels / Math.max(width, height));
    const scaleSide = side => Math.max(1, Math.round(side * scale));
    return encodeJpeg(scaleSide(width), scaleSide(height), (x, y) => {
      const pixelIndex = Math.floor(y / scale) * width + Math.floor(x / scale);
      const offset = pixelIndex * CHANNEL_COUNT;
      return data.subarray(offset, offset + CHANNEL_COUNT);
    });
  },
});
