import { NavigationContext } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import useControllers from './useControllers';

/**
 * Runs `load(controllers)` on mount, when `dependencies` change and after each
 * database write. Writes that arrive during a query, or while the screen is not
 * focused, cause one further query. `data` is undefined until the first result.
 */
const useLiveQuery = (load, dependencies = []) => {
  const controllers = useControllers();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState({ data: undefined, error: null });
  const invalidateRef = useRef(null);

  useEffect(() => {
    let isSubscribed = true;
    let isLoading = false;
    let isStale = true;

    const canLoad = () => isSubscribed && (navigation?.isFocused() ?? true);

    const loadResult = async () => {
      try {
        const data = await load(controllers);
        const nextResult = { data, error: null };
        // Most writes concern other rows; an equal result must not render again.
        return previous =>
          isEqual(previous, nextResult) ? previous : nextResult;
      } catch (error) {
        return previous => ({ data: previous.data, error });
      }
    };

    const refreshResult = async () => {
      if (isLoading) {
        return;
      }
      isLoading = true;
      while (isStale && canLoad()) {
        isStale = false;
        const updateResult = await loadResult();
        if (isSubscribed) {
          setResult(updateResult);
        }
      }
      isLoading = false;
    };

    const invalidateResult = () => {
      isStale = true;
      refreshResult();
    };

    invalidateRef.current = invalidateResult;
    const removeChangeListener =
      controllers.changes.addListener(invalidateResult);
    const removeFocusListener = navigation?.addListener('focus', refreshResult);
    refreshResult();

    return () => {
      isSubscribed = false;
      removeChangeListener();
      removeFocusListener?.();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `load` reads
  }, [controllers, navigation, ...dependencies]);

  const reload = useCallback(() => invalidateRef.current(), []);

  return { ...result, reload };
};

export default useLiveQuery;
