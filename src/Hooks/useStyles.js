import { useMemo } from 'react';

import useTheme from './useTheme';

/** Returns the StyleSheet that `createStyles(palette)` builds for the current palette. */
const useStyles = createStyles => {
  const { palette } = useTheme();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
};

export default useStyles;
