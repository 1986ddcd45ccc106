import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionRow from '../../../Controls/ActionRow';
import Button from '../../../Controls/Button';
import ConfirmSheet from '../../../Controls/ConfirmSheet';
import Sheet from '../../../Controls/Sheet';
import useControllers from '../../../Hooks/useControllers';
import useFormat from '../../../Hooks/useFormat';
import { joinDetails } from '../../../Utils/formatters';
import { CONSENT_ITEMS } from '../../Consent/consentItems';

/** What the informant agreed to. Each part can be withdrawn until the interview is sent. */
const ConsentSheet = ({ interview, onClose }) => {
  const { t } = useTranslation();
  const { interviews } = useControllers();
  const { formatDateTime } = useFormat();
  const [nameToWithdraw, setNameToWithdraw] = useState(null);
  const { consent } = interview;

  return (
    <Sheet
      title={t('consent.title')}
      subtitle={t('consent.recordedAt', {
        time: formatDateTime(consent.recordedAt, { isInSentence: true }),
      })}
      onClose={onClose}
    >
      {CONSENT_ITEMS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <View style={styles.item}>
            <ActionRow
              icon={icon}
              title={t(`consent.items.${name}`)}
              description={
                consent[name] ? t('consent.agreed') : t('consent.declined')
              }
            />
          </View>
          {consent[name] && !interview.isAcknowledged && (
            <Button
              isSmall
              variant="danger"
              title={t('consent.withdraw.action')}
              accessibilityLabel={joinDetails(
                t('consent.withdraw.action'),
                t(`consent.items.${name}`),
              )}
              onPress={() => setNameToWithdraw(name)}
            />
          )}
        </View>
      ))}
      {nameToWithdraw && (
        <ConfirmSheet
          title={t(`consent.withdraw.title.${nameToWithdraw}`)}
          message={t(`consent.withdraw.message.${nameToWithdraw}`)}
          actions={[
            {
              label: t('consent.withdraw.confirm'),
              onPress: () =>
                interviews.withdrawConsent(interview.id, nameToWithdraw),
            },
          ]}
          onClose={() => setNameToWithdraw(null)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  item: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});

export default ConsentSheet;
