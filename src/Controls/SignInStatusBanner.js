import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useControllers from '../Hooks/useControllers';
import Banner from './Banner';

/** Explains `session.signInStatus`; renders nothing for a status that needs no explanation. */
const SignInStatusBanner = () => {
  const { t } = useTranslation();
  const { session } = useControllers();
  const { signInStatus, account } = useSelector(state => state.session);

  switch (signInStatus) {
    case 'waitingForBrowser':
      return (
        <Banner
          tone="info"
          icon="open-in-new"
          message={t('signIn.waitingForBrowser')}
          actionLabel={t('common.cancel')}
          onAction={() => session.cancelSignIn()}
        />
      );
    case 'offline':
      return (
        <Banner
          icon="cloud-off-outline"
          message={account ? t('signIn.offlineAgain') : t('signIn.offline')}
        />
      );
    case 'failed':
      return <Banner tone="danger" message={t('signIn.failed')} />;
    case 'otherAccount':
      return (
        <Banner
          tone="danger"
          icon="account-alert-outline"
          message={t('signIn.otherAccount')}
        />
      );
    default:
      return null;
  }
};

export default SignInStatusBanner;
