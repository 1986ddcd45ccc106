import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the style that extends a bar's background under the side insets of Screen. */
const useFullBleedStyle = () => {
  const { left, right } = useSafeAreaInsets();
  return {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
  };
};

export default useFullBleedStyle;
