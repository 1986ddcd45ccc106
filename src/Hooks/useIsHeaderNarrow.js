import { useWindowDimensions } from 'react-native';

import { BAR_FONT_SCALE_LIMIT } from '../Themes/typography';

const MINIMUM_FULL_TEXT_WIDTH = 380;

/** True when a small screen or enlarged text leaves a header line little room. */
const useIsHeaderNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  const headerFontScale = Math.min(fontScale, BAR_FONT_SCALE_LIMIT);
  return width / headerFontScale < MINIMUM_FULL_TEXT_WIDTH;
};

export default useIsHeaderNarrow;
