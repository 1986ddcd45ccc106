import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import useTheme from '../Hooks/useTheme';
import Button from './Button';
import EmptyState from './EmptyState';

/** Shown in place of a query's data: a spinner, or the `error` state with Retry. */
const QueryState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const { palette } = useTheme();

  if (!error) {
    return (
      <ActivityIndicator
        size="large"
        color={palette.primary}
        accessibilityLabel={t('common.loading')}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button
        variant="soft"
        icon="refresh"
        title={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});

export default QueryState;
