import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import BrandLayout from '../../Controls/BrandLayout';
import LanguagePicker from '../../Controls/LanguagePicker';
import ServerSheet from '../../Controls/ServerSheet';
import SignInButton from '../../Controls/SignInButton';
import SignInStatusBanner from '../../Controls/SignInStatusBanner';
import Text from '../../Controls/Text';
import useControllers from '../../Hooks/useControllers';
import ServerLink from './ServerLink';

// In any other status a banner takes the room of the notes.
const NOTE_STATUSES = ['idle', 'checking', 'downloading'];

const SignInScreen = () => {
  const { t } = useTranslation();
  const { session } = useControllers();
  const { serverUrl, proposedServerUrl, signInStatus } = useSelector(
    state => state.session,
  );
  const [isEditingServer, setIsEditingServer] = useState(false);

  useEffect(() => {
    if (proposedServerUrl) {
      setIsEditingServer(true);
    }
  }, [proposedServerUrl]);

  const openServerSheet = () => setIsEditingServer(true);

  const closeServerSheet = () => {
    setIsEditingServer(false);
    session.dismissProposedServer();
  };

  return (
    <>
      <BrandLayout>
        <LanguagePicker />
        <SignInStatusBanner />
        <SignInButton
          onPress={serverUrl ? () => session.signIn() : openServerSheet}
        />
        <View>
          {NOTE_STATUSES.includes(signInStatus) && (
            <>
              <Text variant="secondary" color="muted" isCentered>
                {t('signIn.browserNote')}
              </Text>
              <Text variant="secondary" color="muted" isCentered>
                {t('signIn.passwordNote')}
              </Text>
            </>
          )}
          <ServerLink
            serverUrl={serverUrl}
            disabled={signInStatus === 'downloading'}
            onPress={openServerSheet}
          />
        </View>
      </BrandLayout>
      {isEditingServer && (
        <ServerSheet
          serverUrl={proposedServerUrl ?? serverUrl}
          hint={t('signIn.server.hint')}
          onSave={session.changeServerUrl}
          isProposed={proposedServerUrl !== null}
          onClose={closeServerSheet}
        />
      )}
    </>
  );
};

export default SignInScreen;
