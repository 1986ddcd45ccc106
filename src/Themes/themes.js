import { createTheme } from '@rneui/themed';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

const colors = { lightColors: LIGHT_PALETTE, darkColors: DARK_PALETTE };

export const THEMES = {
  light: createTheme({ ...colors, mode: 'light' }),
  dark: createTheme({ ...colors, mode: 'dark' }),
};
