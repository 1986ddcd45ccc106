const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.85 };
const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 900;
const LEAF_PAIR_COUNT = 6;
const LEAF_PATH = 'M0 0C60-70 190-70 290 0C190 70 60 70 0 0Z';
const PHOTO_PALETTES = [
  { sky: '#DCE9CB', ground: '#8FB573', leaf: '#2F6B3C', vein: '#BBD9A0' },
  { sky: '#F3E5C3', ground: '#C9A56A', leaf: '#55782E', vein: '#DDE7A8' },
  { sky: '#CFE3E0', ground: '#5F9488', leaf: '#1D5548', vein: '#9FD0BC' },
  { sky: '#F2DCCF', ground: '#BE8A72', leaf: '#7C3B35', vein: '#EDB9A0' },
];

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

const encodeJpeg = async canvas =>
  readBlob(await canvas.convertToBlob(JPEG_OPTIONS));

const drawLeaf = (context, palette, { y, angle, scale }) => {
  context.save();
  context.translate(0, y);
  context.rotate(angle);
  context.scale(scale, scale);
  context.fillStyle = palette.leaf;
  context.fill(new Path2D(LEAF_PATH));
  context.fillStyle = palette.vein;
  context.fillRect(20, -2, 220, 4);
  context.restore();
};

/** Draws a sprig; photoIndex picks its colours and its tilt. */
export const generatePhoto = photoIndex => {
  const palette = PHOTO_PALETTES[photoIndex % PHOTO_PALETTES.length];
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  const context = canvas.getContext('2d');
  const gradient = context.createLinearGradient(0, 0, 0, PHOTO_HEIGHT);
  gradient.addColorStop(0, palette.sky);
  gradient.addColorStop(1, palette.ground);
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);

  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT + 20);
  context.rotate(((photoIndex % 3) - 1) * 0.18 + 0.08);
  context.fillStyle = palette.leaf;
  context.fillRect(-6, -690, 12, 690);
  for (let index = 0; index < LEAF_PAIR_COUNT; index++) {
    const pair = { y: -110 - index * 110, scale: 1.25 - index * 0.13 };
    drawLeaf(context, palette, { ...pair, angle: -0.55 });
    drawLeaf(context, palette, { ...pair, angle: Math.PI + 0.55 });
  }
  drawLeaf(context, palette, { y: -680, scale: 0.6, angle: -Math.PI / 2 });
  return encodeJpeg(canvas);
};

/** Opens the file chooser, and returns each chosen file's bytes. */
export const chooseImageFiles = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      onchange: () => resolve(Promise.all([...input.files].map(readBlob))),
      oncancel: () => resolve([]),
    });
    input.click();
  });

export const createBrowserImageResizer = () => ({
  resizeToJpeg: async (bytes, maxSidePixels) => {
    const image = await createImageBitmap(new Blob([bytes]));
    const longSide = Math.max(image.width, image.height);
    const scale = Math.min(1, maxSidePixels / longSide);
    const [width, height] = [image.width, image.height].map(side =>
      Math.max(1, Math.round(side * scale)),
    );
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(image, 0, 0, width, height);
    return encodeJpeg(canvas);
  },
});
