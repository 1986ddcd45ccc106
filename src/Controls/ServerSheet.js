import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useAction from '../Hooks/useAction';
import { SPACING } from '../Themes/metrics';
import { formatServerUrl } from '../Utils/formatters';
import Banner from './Banner';
import Button from './Button';
import Sheet from './Sheet';
import TextField from './TextField';

/**
 * `onSave(address)` resolves to an error code or null. With `isProposed`,
 * `serverUrl` came from a link and has yet to be confirmed.
 */
const ServerSheet = ({ serverUrl, hint, isProposed, onSave, onClose }) => {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const [address, setAddress] = useState(formatServerUrl(serverUrl));
  const [errorCode, setErrorCode] = useState(null);

  // A link can arrive while the sheet is open.
  useEffect(() => {
    setAddress(formatServerUrl(serverUrl));
    setErrorCode(null);
  }, [serverUrl]);

  const [saveAddress] = useAction(async () => {
    const code = await onSave(address);
    setErrorCode(code);
    if (!code) {
      sheetRef.current?.hide();
    }
  });

  const changeAddress = text => {
    setAddress(text);
    setErrorCode(null);
  };

  return (
    <Sheet
      ref={sheetRef}
      title={t('signIn.server.title')}
      footer={<Button title={t('signIn.server.save')} onPress={saveAddress} />}
      onClose={onClose}
    >
      <TextField
        label={t('signIn.server.label')}
        hint={isProposed ? undefined : hint}
        error={errorCode && t(`signIn.server.errors.${errorCode}`)}
        value={address}
        placeholder="campo.example.org"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={changeAddress}
        onSubmitEditing={saveAddress}
      />
      {isProposed && (
        <Banner
          icon="link-variant"
          message={t('signIn.server.proposedHint')}
          style={styles.banner}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md },
});

export default ServerSheet;
