import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from './Header';
import IconButton from './IconButton';

const TabHeader = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      right={
        <IconButton
          icon="cog-outline"
          color="onHeader"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {children}
    </Header>
  );
};

export default TabHeader;
