import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Text from '../../Controls/Text';
import Touchable from '../../Controls/Touchable';
import { SIZES, SPACING } from '../../Themes/metrics';
import { formatServerUrl } from '../../Utils/formatters';

const ServerLink = ({ serverUrl, disabled, onPress }) => {
  const { t } = useTranslation();
  const server = formatServerUrl(serverUrl);

  return (
    <Touchable
      accessibilityLabel={
        server
          ? t('signIn.server.changeLabel', { server })
          : t('signIn.server.set')
      }
      disabled={disabled}
      onPress={onPress}
      style={styles.link}
    >
      {server !== '' && (
        <Text variant="secondary" color="muted" isCentered style={styles.text}>
          {server}
        </Text>
      )}
      <Text
        variant="secondaryStrong"
        color={disabled ? 'muted' : 'primary'}
        isCentered
        style={styles.text}
      >
        {server ? t('signIn.server.change') : t('signIn.server.set')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    minHeight: SIZES.target,
    paddingVertical: SPACING.sm,
  },
  text: { maxWidth: '100%' },
});

export default ServerLink;
