import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ActionRow from '../../Controls/ActionRow';
import BottomBar from '../../Controls/BottomBar';
import Card from '../../Controls/Card';
import ExpiredSessionCard from '../../Controls/ExpiredSessionCard';
import Header from '../../Controls/Header';
import LanguagePicker from '../../Controls/LanguagePicker';
import RecordingBar from '../../Controls/Media/RecordingBar';
import Screen from '../../Controls/Screen';
import ScrollContent from '../../Controls/ScrollContent';
import SectionHeader from '../../Controls/SectionHeader';
import SegmentedControl from '../../Controls/SegmentedControl';
import ServerSheet from '../../Controls/ServerSheet';
import SignInStatusBanner from '../../Controls/SignInStatusBanner';
import useControllers from '../../Hooks/useControllers';
import { SPACING } from '../../Themes/metrics';
import AccountCard from './AccountCard';
import PhoneCard from './PhoneCard';
import SignOutSheet from './SignOutSheet';

const APPEARANCES = ['system', 'light', 'dark'];

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { settings, session, outbox } = useControllers();
  const { account, isExpired } = useSelector(state => state.session);
  const selectedAppearance = useSelector(state => state.settings.appearance);
  const [unsentCounts, setUnsentCounts] = useState(null);
  const [isEditingServer, setIsEditingServer] = useState(false);

  const confirmSignOut = async () =>
    setUnsentCounts(await outbox.countUnsent());

  return (
    <Screen>
      <Header title={t('common.settings')} onBack={navigation.goBack} />
      <ScrollContent>
        {account && <AccountCard account={account} />}
        {isExpired && <ExpiredSessionCard style={styles.card} />}
        <SectionHeader title={t('settings.language')} />
        <LanguagePicker />
        <SectionHeader title={t('settings.appearance')} />
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={selectedAppearance}
          onChange={appearance => settings.updateSettings({ appearance })}
        />
        <SectionHeader title={t('settings.onThisPhone')} />
        <PhoneCard />
        <View style={[styles.card, styles.server]}>
          {!isExpired && <SignInStatusBanner />}
          <Card style={styles.rowCard}>
            <ActionRow
              icon="server-network"
              title={t('settings.moveServer.action')}
              onPress={() => setIsEditingServer(true)}
            />
          </Card>
        </View>
        <Card style={[styles.card, styles.rowCard]}>
          <ActionRow
            icon="logout"
            color="danger"
            title={t('settings.signOut.action')}
            onPress={confirmSignOut}
          />
        </Card>
      </ScrollContent>
      <RecordingBar />
      <BottomBar />
      {account && isEditingServer && (
        <ServerSheet
          serverUrl={account.serverUrl}
          hint={t('settings.moveServer.hint')}
          onSave={session.signInAtAddress}
          onClose={() => setIsEditingServer(false)}
        />
      )}
      {account && unsentCounts && (
        <SignOutSheet
          unsentCounts={unsentCounts}
          onClose={() => setUnsentCounts(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  server: { gap: SPACING.md },
  rowCard: { paddingVertical: 0 },
});

export default SettingsScreen;
