export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const RADIUS = { control: 12, sheet: 20, pill: 999 };

export const SIZES = {
  target: 48,
  control: 52,
  floatingClearance: 96,
  contentMaxWidth: 640,
};

export const PRESSED_OPACITY = 0.6;

export const FLOATING_SHADOW = '0px 3px 10px rgba(0, 0, 0, 0.25)';
