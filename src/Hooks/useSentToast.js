import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import useToast from './useToast';

/** Shows a toast whenever the server confirms an item, with the total of the current run. */
const useSentToast = () => {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const sentCountRef = useRef(store.getState().sync.sentCount);

  useEffect(
    () =>
      store.subscribe(() => {
        const { sentCount, progress } = store.getState().sync;
        if (sentCount > sentCountRef.current) {
          showToast(t('toSend.sent', { count: progress.sentItemCount }));
        }
        sentCountRef.current = sentCount;
      }),
    [store, showToast, t],
  );
};

export default useSentToast;
