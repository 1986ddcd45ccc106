import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useControllers from '../Hooks/useControllers';
import { SPACING } from '../Themes/metrics';
import Card from './Card';
import IconBadge from './IconBadge';
import SignInButton from './SignInButton';
import SignInStatusBanner from './SignInStatusBanner';
import SummaryRow from './SummaryRow';

const ExpiredSessionCard = ({ style }) => {
  const { t } = useTranslation();
  const { session } = useControllers();

  return (
    <Card tone="warning" style={[styles.card, style]}>
      <SummaryRow
        left={<IconBadge icon="account-lock-outline" tone="warning" />}
        title={t('toSend.signInAgain')}
        detail={t('toSend.signInAgainDetail')}
      />
      <SignInStatusBanner />
      <SignInButton onPress={() => session.signIn()} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});

export default ExpiredSessionCard;
