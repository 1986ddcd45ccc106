import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from './Button';

const TITLE_KEYS = {
  checking: 'signIn.checking',
  downloading: 'signIn.downloading',
  waitingForBrowser: 'signIn.openBrowserAgain',
};
const BUSY_STATUSES = ['checking', 'downloading'];

/** Its title and spinner follow `session.signInStatus`. */
const SignInButton = ({ onPress }) => {
  const { t } = useTranslation();
  const signInStatus = useSelector(state => state.session.signInStatus);

  return (
    <Button
      title={t(TITLE_KEYS[signInStatus] ?? 'signIn.action')}
      isLoading={BUSY_STATUSES.includes(signInStatus)}
      onPress={onPress}
    />
  );
};

export default SignInButton;
