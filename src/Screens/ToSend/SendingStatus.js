import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../Controls/Banner';
import ExpiredSessionCard from '../../Controls/ExpiredSessionCard';
import { SPACING } from '../../Themes/metrics';
import ProgressCard from './ProgressCard';

/** The top of To send: why nothing can be sent, or how far the current run is. */
const SendingStatus = () => {
  const { t } = useTranslation();
  const isOnline = useSelector(state => state.sync.isOnline);
  const isSending = useSelector(state => state.sync.isSending);
  const isExpired = useSelector(state => state.session.isExpired);

  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message={t('toSend.offline')}
          style={styles.status}
        />
      )}
      {isExpired && <ExpiredSessionCard style={styles.status} />}
      {isSending && <ProgressCard style={styles.status} />}
    </>
  );
};

const styles = StyleSheet.create({
  status: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});

export default SendingStatus;
