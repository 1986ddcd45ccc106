import { useTranslation } from 'react-i18next';

import useControllers from '../../Hooks/useControllers';
import useToast from '../../Hooks/useToast';

/**
 * These commands settle only when the whole queue has run, which can take
 * hours. The returned functions do not wait, so their buttons stay responsive.
 */
const useSendActions = () => {
  const { t } = useTranslation();
  const { outbox, sync } = useControllers();
  const showToast = useToast();

  const detachCommand =
    command =>
    (...parameters) => {
      command(...parameters).catch(() =>
        showToast(t('common.actionFailed'), 'danger'),
      );
    };

  return {
    sendAll: detachCommand(sync.sendAll),
    retryItem: detachCommand(outbox.retryItem),
    retryAnswer: detachCommand(outbox.retryAnswer),
  };
};

export default useSendActions;
