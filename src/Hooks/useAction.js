import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import useToast from './useToast';

/**
 * Returns `[runAction, isRunning]`. `runAction` has a stable identity, ignores
 * calls while the promise of `action` is pending, and shows a failure as a toast.
 */
const useAction = action => {
  const { i18n } = useTranslation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isPendingRef = useRef(false);
  const actionRef = useRef(action);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  const runAction = useCallback(
    async (...parameters) => {
      if (isPendingRef.current) {
        return;
      }
      try {
        const result = actionRef.current?.(...parameters);
        if (typeof result?.then === 'function') {
          isPendingRef.current = true;
          setIsRunning(true);
          await result;
        }
      } catch {
        showToast(i18n.t('common.actionFailed'), 'danger');
      }
      if (isPendingRef.current) {
        isPendingRef.current = false;
        setIsRunning(false);
      }
    },
    [i18n, showToast],
  );

  return [runAction, isRunning];
};

export default useAction;
