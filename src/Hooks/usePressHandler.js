import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

import useAction from './useAction';

/**
 * Guards `onPress` against a double tap: the second one is ignored while the
 * first is pending, or while its screen is animating out.
 */
const usePressHandler = onPress => {
  const navigation = useContext(NavigationContext);
  const [handlePress] = useAction(() =>
    navigation?.isFocused() === false ? undefined : onPress?.(),
  );
  return handlePress;
};

export default usePressHandler;
