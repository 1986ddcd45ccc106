import { useWindowDimensions } from 'react-native';

const MINIMUM_ROW_WIDTH = 280;

/** True when enlarged text leaves too little width for labels side by side. */
const useIsCompact = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_ROW_WIDTH;
};

export default useIsCompact;
