import { DARK_PALETTE, LIGHT_PALETTE, TONES } from '../../src/Themes/palettes';

const TEXT_COLORS = ['text', 'muted', 'primary', 'danger', 'warning', 'info'];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ...['header', 'headerSoft'].flatMap(background => [
    ['onHeader', background],
    ['onHeaderMuted', background],
  ]),
  ['text', 'primarySoft'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onRecording', 'recording'],
];

const computeLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The contrast ratio of WCAG 2. */
const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('the contrast formula gives 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('both palettes define the same tokens', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in the %s palette', (_, palette) => {
  test.each(TEXT_PAIRS)(
    '%s text on %s has a contrast of 4.5',
    (foreground, background) => {
      expect(
        computeContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['background', 'surface'])(
    'an input outline on %s has a contrast of 3',
    background => {
      expect(
        computeContrast(palette.outline, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
