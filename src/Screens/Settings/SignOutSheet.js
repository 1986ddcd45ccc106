import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../Controls/ConfirmSheet';
import useControllers from '../../Hooks/useControllers';
import { describeUnsent } from './descriptions';

/** `unsentCounts` is the result of `outbox.countUnsent`. */
const SignOutSheet = ({ unsentCounts, onClose }) => {
  const { t } = useTranslation();
  const { session } = useControllers();
  const count = unsentCounts.itemCount;
  const signOut = () => session.signOut();

  const content =
    count > 0
      ? {
          title: t('settings.signOut.unsentTitle', { count }),
          message: t('settings.signOut.unsentMessage', {
            contents: describeUnsent(unsentCounts, t),
          }),
          actions: [
            {
              label: t('settings.signOut.confirmLoss', { count }),
              onPress: signOut,
            },
          ],
        }
      : {
          icon: 'logout',
          tone: 'primary',
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message'),
          actions: [{ label: t('settings.signOut.confirm'), onPress: signOut }],
        };

  return (
    <ConfirmSheet
      {...content}
      cancelLabel={t('settings.signOut.cancel')}
      onClose={onClose}
    />
  );
};

export default SignOutSheet;
