import { Divider } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../Controls/Card';
import SwitchRow from '../../Controls/SwitchRow';
import useControllers from '../../Hooks/useControllers';
import useTheme from '../../Hooks/useTheme';
import RefreshFormsRow from './RefreshFormsRow';
import StorageRow from './StorageRow';

const PhoneCard = () => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { settings } = useControllers();
  const isEnabled = useSelector(state => state.settings.isMediaWifiOnly);
  const divider = <Divider width={1} color={palette.border} />;

  return (
    <Card style={styles.card}>
      <RefreshFormsRow />
      {divider}
      <SwitchRow
        icon="wifi"
        label={t('settings.wifiOnly')}
        description={t('settings.wifiOnlyDescription')}
        value={isEnabled}
        onValueChange={isMediaWifiOnly =>
          settings.updateSettings({ isMediaWifiOnly })
        }
      />
      {divider}
      <StorageRow />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});

export default PhoneCard;
