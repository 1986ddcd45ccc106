import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import useToast from './useToast';

// The other statuses are successes, or have a banner or a sheet of their own.
const FAILURE_STATUSES = ['diskFull', 'noConsent', 'notImage', 'readOnly'];

/** Returns a function that shows the `status` of a media `command` if it is a failure. */
const useMediaFailureToast = () => {
  const { i18n } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (command, status) => {
      if (status === 'failed') {
        showToast(i18n.t(`media.failed.${command}`), 'danger');
      } else if (FAILURE_STATUSES.includes(status)) {
        showToast(i18n.t(`media.refused.${status}`), 'danger');
      }
    },
    [i18n, showToast],
  );
};

export default useMediaFailureToast;
