import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';

/** Keeps the stack at the tabs plus one interview, so that Back always returns to the tabs. */
const useInterviewNavigation = () => {
  const navigation = useNavigation();

  return useMemo(() => {
    const showTabs = () => navigation.dispatch(StackActions.popTo('Main'));
    const showInterview = params =>
      navigation.dispatch(state =>
        CommonActions.reset({
          index: 1,
          routes: [state.routes[0], { name: 'Interview', params }],
        }),
      );
    return { showTabs, showInterview };
  }, [navigation]);
};

export default useInterviewNavigation;
